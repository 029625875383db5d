import { View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_NOTE_LENGTH } from '../../domain/studyMaterial';
import type { Facet, SubjectCore } from '../../domain/subject';
import { removeSynonym, setNote } from '../../state/jottings';
import { useApp } from '../../state/useApp';
import { IconButton } from '../../ui/Button';
import { AddChip, RemovableChip } from '../../ui/Chip';
import { useShowDialog } from '../../ui/DialogHost';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { radius, space } from '../../ui/tokens';
import { AddSynonymDialog } from './AddSynonymDialog';
import { TextDialog } from './TextDialog';

interface Props {
  subject: SubjectCore;
  facet: Facet;
  /** Null while it is withheld. */
  note: string | null;
  /** Only a meaning has them. */
  synonyms?: string[];
}

/** What the learner has written about one half of an item, and the ways to change it. */
export function Jottings({ subject, facet, note, synonyms }: Props) {
  const app = useApp();
  const toast = useToast();
  const styles = useStyles();
  const show = useShowDialog();
  // An edit is a write, and practice sends none.
  const readOnly = useStore(
    app.quiz.store,
    quiz => quiz.session?.plan.policy.purpose === 'practice',
  );

  const addSynonym = () => show(close => <AddSynonymDialog subject={subject} onClose={close} />);
  const editNote = () =>
    show(close => (
      <TextDialog
        title={facet === 'meaning' ? 'Meaning note' : 'Reading note'}
        initialText={note ?? ''}
        field={text => ({
          label: 'Your note',
          multiline: true,
          hint: `${[...text.trim()].length} of ${MAX_NOTE_LENGTH} characters`,
        })}
        save={text => setNote(app, subject.id, facet, text)}
        onClose={close}
      />
    ));

  async function remove(synonym: string) {
    toast((await removeSynonym(app, subject.id, synonym)) ?? `Removed “${synonym}”`);
  }

  if (readOnly ? !note && !synonyms?.length : note === null && !synonyms) return null;
  return (
    <Stack gap="sm">
      {note ? (
        <Row align="flex-start" gap="none" style={styles.note}>
          <View style={styles.words}>
            <Text variant="caption" tone="muted">
              Your note
            </Text>
            <Text selectable>{note}</Text>
          </View>
          {!readOnly && <IconButton icon="edit" label={`Edit ${facet} note`} onPress={editNote} />}
        </Row>
      ) : null}
      {readOnly && !!synonyms?.length && (
        <Text tone="muted">Your synonyms: {synonyms.join(', ')}</Text>
      )}
      {!readOnly && (synonyms || note === '') && (
        <Row wrap style={styles.chips}>
          {synonyms?.map(synonym => (
            <RemovableChip key={synonym} label={synonym} onRemove={() => void remove(synonym)} />
          ))}
          {synonyms && <AddChip label="Add synonym" onPress={addSynonym} />}
          {note === '' && (
            <AddChip label="Add note" aria-label={`Add note on the ${facet}`} onPress={editNote} />
          )}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  note: { borderRadius: radius.control, backgroundColor: colors.background },
  words: { flex: 1, padding: space.md, paddingRight: 0 },
  chips: { rowGap: 0, marginVertical: -space.xs },
}));
