import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { space } from '../../ui/tokens';
import { COMMAND_LABELS, type Command, type Commands } from './shortcuts';
import { useDoubleTap } from './useDoubleTap';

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
  const isSecondTap = useDoubleTap();
  function press(command: Command) {
    // The first tap may have brought another card, with its Skip under the finger.
    if (isSecondTap() && command === 'skip') return;
    commands[command]?.();
  }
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
          onPress={() => press(command)}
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
