import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { space } from '../../ui/tokens';
import { COMMAND_LABELS, type Commands } from './shortcuts';

const IN_ORDER = ['undo', 'countAsWrong', 'addSynonym', 'details', 'skip'] as const;

/** Quiet while the learner is answering, so that the field stays the one obvious thing. */
export function QuizActions({
  commands,
  quiet,
  detailsOpen,
}: {
  commands: Commands;
  quiet: boolean;
  detailsOpen: boolean;
}) {
  return (
    <Row wrap justify="center">
      {IN_ORDER.filter(command => commands[command]).map(command => (
        <Button
          key={command}
          label={COMMAND_LABELS[command]}
          icon={command === 'undo' ? 'undo' : undefined}
          variant={quiet ? 'quiet' : 'secondary'}
          grow={!quiet}
          keepFocus
          {...(command === 'details' && { 'aria-expanded': detailsOpen })}
          onPress={commands[command]}
          style={quiet ? styles.quiet : styles.tight}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  quiet: { paddingHorizontal: space.xl },
  tight: { paddingHorizontal: space.sm },
});
