import type { ComponentProps } from 'react';
import type { Dialog } from './Dialog';

/** The props of a `Dialog` that asks before typed text is thrown away. */
export const askToDiscard = (
  onDiscard: () => void,
  onKeep: () => void,
): ComponentProps<typeof Dialog> => ({
  title: 'Discard what you typed?',
  actions: [{ label: 'Discard', variant: 'destructive', onPress: onDiscard }],
  closeLabel: 'Keep editing',
  onClose: onKeep,
});
