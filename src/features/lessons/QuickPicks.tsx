import { StyleSheet } from 'react-native';
import { kindOf, SUBJECT_KINDS } from '../../domain/subject';
import type { WaitingLessons } from '../../state/lessons';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { KIND_PLURALS } from '../../ui/kindNames';
import { Row, Stack } from '../../ui/Stack';
import { space } from '../../ui/tokens';
import type { Ticks } from './useTicks';

export const HOLDING_NOTE = 'level-up';

/** Selections that reach across cards: what holds up the level-up, and a kind on several levels. */
export function QuickPicks({ waiting, ticks }: { waiting: WaitingLessons; ticks: Ticks }) {
  const { lessons, holdingIds } = waiting;
  const allTicked = (ids: number[]) => ids.every(id => ticks.ticked.has(id));
  const spread = SUBJECT_KINDS.flatMap(kind => {
    const ofKind = lessons.filter(({ type }) => kindOf(type) === kind);
    const onOneLevel = ofKind[0]?.level === ofKind[ofKind.length - 1]?.level;
    return onOneLevel ? [] : { kind, ids: ofKind.map(({ id }) => id) };
  });
  if (holdingIds.length + spread.length === 0) return null;

  // Several share one line, which has no room for the verb.
  const [all, none] = spread.length > 1 ? ['All', 'No'] : ['Select all', 'Deselect all'];
  const holdUp = holdingIds.length === 1 ? 'holds up' : 'hold up';
  return (
    <Stack gap="sm" style={styles.picks}>
      {holdingIds.length > 0 && (
        <Banner
          icon="clock"
          message={`${formatCount(holdingIds.length, 'lesson')} ${holdUp} your level-up`}
          action={{
            label: allTicked(holdingIds) ? 'Deselect' : 'Select',
            onPress: () => ticks.toggleAll(holdingIds),
          }}
        />
      )}
      {spread.length > 0 && (
        <Row wrap>
          {spread.map(({ kind, ids }) => (
            <Button
              key={kind}
              variant="secondary"
              tone={kind}
              grow
              style={styles.kind}
              label={`${allTicked(ids) ? none : all} ${KIND_PLURALS[kind].toLowerCase()}`}
              onPress={() => ticks.toggleAll(ids)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  picks: { marginBottom: space.md },
  kind: { paddingHorizontal: space.sm },
});
