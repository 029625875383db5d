import { useRef, useState, type ComponentProps } from 'react';
import type { Problem } from '../../state/jottings';
import { askToDiscard } from '../../ui/askToDiscard';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';

interface Props {
  title: string;
  initialText: string;
  field: (text: string) => ComponentProps<typeof TextField>;
  /** The dialog closes once this gives no problem. */
  save: (text: string) => Promise<Problem>;
  onClose: () => void;
}

/** Asks for one piece of text, and never throws away what was typed without a question. */
export function TextDialog({ title, initialText, field, save, onClose }: Props) {
  const [text, setText] = useState(initialText);
  const [problem, setProblem] = useState<Problem>(null);
  const [leaving, setLeaving] = useState(false);
  const saving = useRef(false);
  const input = field(text);

  async function submit() {
    if (saving.current) return;
    saving.current = true;
    const found = await save(text);
    if (found === null) return onClose();
    saving.current = false;
    setProblem(found);
  }

  function close() {
    if (text.trim() === initialText.trim() || (!text.trim() && !initialText)) onClose();
    else setLeaving(true);
  }

  // One dialog with two faces, since iOS cannot show a modal while another is closing.
  return leaving ? (
    <Dialog {...askToDiscard(onClose, () => setLeaving(false))} />
  ) : (
    <Dialog
      typing
      title={title}
      actions={[{ label: 'Save', onPress: () => void submit() }]}
      onClose={close}
    >
      <TextField
        {...input}
        {...(!input.multiline && {
          returnKeyType: 'done',
          submitBehavior: 'submit',
          blurOnSubmit: false,
          onSubmitEditing: () => void submit(),
        })}
        autoFocus
        value={text}
        error={problem}
        onChangeText={typed => {
          setText(typed);
          setProblem(null);
        }}
      />
    </Dialog>
  );
}
