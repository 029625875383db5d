import { StyleSheet, View } from 'react-native';
import { percentCorrect, remainingCount, type Session } from '../../domain/session/session';
import { ProgressBar } from '../../ui/Bars';
import { Button, IconButton } from '../../ui/Button';
import { formatNumber } from '../../ui/format';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, TARGET } from '../../ui/tokens';
import { COMMAND_LABELS } from './shortcuts';

interface Props {
  session: Session;
  onLeave: () => void;
  onWrapUp?: () => void;
}

export function QuizHeader({ session, onLeave, onWrapUp }: Props) {
  const { plan, progress } = session;
  const percent = percentCorrect(progress);
  const left = remainingCount(session);
  const done = progress.finished.length;
  const score = percent === null ? '' : `${percent}% correct · `;
  const note =
    plan.policy.purpose === 'practice'
      ? `Practice: ${plan.policy.title} · nothing is sent`
      : plan.policy.purpose === 'lesson'
        ? 'Lesson quiz'
        : null;
  return (
    <View>
      <Row gap="none" style={styles.row}>
        <View style={styles.side}>
          <IconButton
            icon="close"
            label="Close"
            tone="onFill"
            onPress={onLeave}
            style={styles.start}
          />
        </View>
        <Text variant="label" tone="onFill" align="center" maxFontSizeMultiplier={1.3}>
          {score}
          {formatNumber(left)} left
        </Text>
        <View style={[styles.side, styles.end]}>
          {onWrapUp && (
            <Button
              label={COMMAND_LABELS.wrapUp}
              variant="quiet"
              tone="onFill"
              maxFontSizeMultiplier={1.3}
              keepFocus
              onPress={onWrapUp}
            />
          )}
          {progress.wrappingUp && (
            <Text variant="caption" tone="onFill" maxFontSizeMultiplier={1.3} style={styles.status}>
              Wrapping up
            </Text>
          )}
        </View>
      </Row>
      <ProgressBar label="Items finished" value={done / (done + left)} onFill />
      {note && (
        <Text
          variant="caption"
          tone="onFill"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.note}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, marginHorizontal: -space.sm },
  // Equal sides centre the score. A long one takes the room beside Close before it wraps.
  side: { flex: 1, minWidth: TARGET },
  start: { alignSelf: 'flex-start', marginLeft: -space.xs },
  end: { alignItems: 'flex-end', minWidth: 100 },
  status: { paddingHorizontal: space.sm },
  note: { marginTop: space.xs },
});
