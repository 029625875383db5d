import { sum } from '../../domain/forecast/statistics';
import type { Dashboard } from '../../state/dashboard';
import { useNavigator } from '../../study/routes';
import { BarChart } from '../../ui/BarChart';
import { Card } from '../../ui/Card';
import { formatNumber, formatTime } from '../../ui/format';
import { CardLink } from '../../study/forecast/CardLink';

export function HoursCard({ hours }: Pick<Dashboard, 'hours'>) {
  const navigator = useNavigator();
  const next = formatNumber(hours[0]?.count ?? 0);
  const total = sum(hours, hour => hour.count);
  return (
    <Card
      title="Next 24 hours"
      trailing={
        total > 0 ? `+${next} next hour · +${formatNumber(total)} in all` : 'Nothing arrives'
      }
    >
      {total > 0 && (
        <BarChart
          label="Reviews that arrive each hour"
          bars={hours.map(({ at, count }) => ({ label: formatTime(at), value: count }))}
        />
      )}
      <CardLink label="Next two weeks" onPress={() => navigator.navigate('Workload')} />
    </Card>
  );
}
