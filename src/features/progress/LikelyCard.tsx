import { useState } from 'react';
import { likelyDateQuery } from '../../state/forecast';
import { useSetting } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { Card } from '../../ui/Card';
import { formatDate } from '../../ui/format';
import { Text } from '../../ui/Text';

export function LikelyCard({ now }: { now: number }) {
  const latest = useQuery(likelyDateQuery, useSetting('studyHours'));
  // The last date stays while the next is worked out, so that the hours never move under a finger.
  const [likely, setLikely] = useState(latest);
  if (latest !== undefined && latest !== likely) setLikely(latest);

  const from = likely && formatDate(likely.earliest, now);
  const until = likely && formatDate(likely.latest, now);
  const range = from === until ? `On ${from}` : `Between ${from} and ${until}`;
  return (
    <Card title="Likely date" gap="xs" testID="likely-date">
      <Text variant="display">{likely ? formatDate(likely.at, now) : '…'}</Text>
      <Text>{likely ? range : 'Working it out'}</Text>
      <Text variant="caption" tone="muted">
        Four times in five it falls in this range, going by your accuracy and your study hours.
      </Text>
    </Card>
  );
}
