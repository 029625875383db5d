import { Fragment } from 'react';
import { sum } from '../../domain/forecast/statistics';
import { workloadQuery, type WorkloadDay } from '../../state/forecast';
import { useSetting } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { useNavigator } from '../../study/routes';
import { BarChart } from '../../ui/BarChart';
import { Card } from '../../ui/Card';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import {
  formatCount,
  formatDate,
  formatDuration,
  formatNumber,
  formatWeekday,
} from '../../ui/format';
import { Divider, ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Columns, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { Figure } from './Figure';

export function WorkloadScreen() {
  const navigator = useNavigator();
  const { wide } = useLayout();
  const days = useQuery(workloadQuery, useSetting('studyHours'));
  return (
    <Screen title="Next two weeks" onBack={navigator.goBack} width={wide ? 'wide' : 'readable'}>
      {!days ? (
        <LoadingState />
      ) : days.some(day => day.reviews > 0) ? (
        <Columns left={<Overview days={days} />} right={<DayList days={days} />} />
      ) : (
        <EmptyState
          icon="calendar"
          title="No reviews in the next two weeks"
          message="Each lesson that you take adds reviews here."
        />
      )}
    </Screen>
  );
}

function Overview({ days }: { days: WorkloadDay[] }) {
  const total = sum(days, day => day.reviews);
  return (
    <Card title="Expected reviews">
      <Row wrap justify="space-between">
        <Figure value={formatNumber(total)} label="In all" />
        <Figure value={formatNumber(total / days.length)} label="A day" />
        <Figure
          value={formatDuration(sum(days, day => day.time) / days.length)}
          label="Time a day"
        />
      </Row>
      <BarChart
        label="Expected reviews each day"
        height={120}
        bars={days.map(({ at, reviews }, index) => ({
          label: index === 0 ? 'Today' : `${formatWeekday(at)} ${new Date(at).getDate()}`,
          value: reviews,
        }))}
      />
      <Text variant="caption" tone="muted">
        Counts the items that will come back, at your accuracy and study hours. New lessons add to
        it.
      </Text>
    </Card>
  );
}

function DayList({ days }: { days: WorkloadDay[] }) {
  return (
    <Card gap="none">
      {days.map(({ at, reviews, time }, index) => (
        <Fragment key={at}>
          {index > 0 && <Divider />}
          <ListRow
            label={index === 0 ? 'Today' : formatDate(at)}
            trailing={
              <Text tone="muted">
                {reviews > 0
                  ? `${formatCount(reviews, 'review')} · ${formatDuration(time)}`
                  : 'None'}
              </Text>
            }
          />
        </Fragment>
      ))}
    </Card>
  );
}
