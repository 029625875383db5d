import { StyleSheet } from 'react-native';
import type { StagedSubject } from '../../state/levelUp';
import { StagedTiles } from '../../study/forecast/StagedTiles';
import { useNavigator } from '../../study/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatCount, formatMoment, plural } from '../../ui/format';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

const MOST_TIMES = 5;

export function HoldingLessonsCard({ lessons }: { lessons: StagedSubject[] }) {
  const navigator = useNavigator();
  if (lessons.length === 0) return null;
  return (
    <Card
      title={`${formatCount(lessons.length, 'lesson')} ${plural(lessons.length, 'holds', 'hold')} it up`}
      subtitle="Leave these for a day, and the best case slips."
    >
      <StagedTiles items={lessons} />
      <Button label="Pick lessons" onPress={() => navigator.navigate('LessonPicker')} />
    </Card>
  );
}

interface Props {
  reviews: { at: number; items: StagedSubject[] }[];
  now: number;
}

export function DecidingReviewsCard({ reviews, now }: Props) {
  if (reviews.length === 0) return null;
  const later = reviews.slice(MOST_TIMES).flatMap(({ items }) => items).length;
  return (
    <Card title="Reviews that decide it" subtitle="These have less than a day to spare.">
      {reviews.slice(0, MOST_TIMES).map(({ at, items }) => (
        <Row key={at} align="flex-start">
          <Text variant="label" heading={3} style={styles.time}>
            {at <= now ? 'Due now' : formatMoment(at, now)}
          </Text>
          <Stack grow>
            <StagedTiles items={items} />
          </Stack>
        </Row>
      ))}
      {later > 0 && (
        <Text variant="caption" tone="muted">
          {`And ${formatCount(later, 'later review')}.`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ time: { width: 80, paddingTop: space.md } });
