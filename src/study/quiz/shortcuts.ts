/**
 * Marks that no answer holds, so that letters always type. A phone hears keys only as text in the
 * answer field, which is why none of these is a modifier or an arrow.
 */
export const SHORTCUTS = {
  '>': 'skip',
  '<': 'undo',
  '?': 'details',
  '+': 'addSynonym',
  '=': 'compare',
  '!': 'countAsWrong',
  '#': 'wrapUp',
} as const;

export type Command = (typeof SHORTCUTS)[keyof typeof SHORTCUTS];

/** What can be done on the card as it stands. A command that does not apply is absent. */
export type Commands = Partial<Record<Command, () => void>>;

export const COMMAND_LABELS: Record<Command, string> = {
  skip: 'Skip',
  undo: 'Undo',
  details: 'Details',
  addSynonym: 'Add synonym',
  compare: 'Compare',
  countAsWrong: 'Count as wrong',
  wrapUp: 'Wrap up',
};

export function commandFor(key: string, commands: Commands): (() => void) | undefined {
  const shortcut = Object.entries(SHORTCUTS).find(([mark]) => mark === key.normalize('NFKC'));
  return shortcut && commands[shortcut[1]];
}
