import { ACCURACY_DAYS, activityQuery } from '../../state/progress';
import { useQuery } from '../../state/useQuery';
import { Card } from '../../ui/Card';
import { formatCount, formatPercent } from '../../ui/format';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Figure } from './Figure';
import { Heatmap } from './Heatmap';

export function ActivityCard() {
  const activity = useQuery(activityQuery);
  if (!activity) return null;
  const { streak, accuracy, days } = activity;
  return (
    <Card title="Activity" trailing="On this device">
      <Row wrap align="flex-start" justify="space-between">
        <Figure value={formatCount(streak.current, 'day')} label="Streak" />
        <Figure value={formatCount(streak.longest, 'day')} label="Longest" />
        <Figure
          value={accuracy === null ? '–' : formatPercent(accuracy)}
          label={`Correct, ${ACCURACY_DAYS} days`}
        />
      </Row>
      <Heatmap activity={activity} />
      {days.length === 0 && (
        <Text variant="caption" tone="muted">
          Finish a review or a lesson here to begin. Study done elsewhere can’t be counted, since
          the service shares no history.
        </Text>
      )}
    </Card>
  );
}
