import { tidySynonym } from '../../domain/answers/synonyms';
import type { SubjectCore } from '../../domain/subject';
import { addSynonym } from '../../state/jottings';
import { useApp } from '../../state/useApp';
import { TextDialog } from './TextDialog';

interface Props {
  subject: SubjectCore;
  initialText?: string;
  /** Called however the dialog ends, and so also after `onAdded`. */
  onClose: () => void;
  onAdded?: (synonym: string) => void;
}

export function AddSynonymDialog({ subject, initialText = '', onClose, onAdded }: Props) {
  const app = useApp();
  async function save(text: string) {
    const problem = await addSynonym(app, subject, text);
    if (problem === null) onAdded?.(tidySynonym(text));
    return problem;
  }
  return (
    <TextDialog
      title={subject.characters ? `Add a synonym for ${subject.characters}` : 'Add a synonym'}
      initialText={initialText}
      field={() => ({
        label: 'Synonym',
        hint: 'It counts as a right meaning from now on.',
        autoCapitalize: 'none',
        autoComplete: 'off',
      })}
      save={save}
      onClose={onClose}
    />
  );
}
