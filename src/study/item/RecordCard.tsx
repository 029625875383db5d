import { facetsOf } from '../../domain/subject';
import type { ItemRecord, Tally } from '../../state/item';
import { ProgressBar } from '../../ui/Bars';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatNumber, formatPercent } from '../../ui/format';
import { Row, Stack } from '../../ui/Stack';
import { Span, Text } from '../../ui/Text';
import { useNavigator } from '../routes';

const MISSES_SHOWN = 5;
const TIMES = ['once', 'twice', 'three times', 'four times', 'five times'];

export const formatTimes = (times: number) => TIMES[times - 1] ?? `${formatNumber(times)} times`;

/** How the learner has fared with an item, and the way to drill it. */
export function RecordCard({ record: { subject, tallies, misses } }: { record: ItemRecord }) {
  const navigator = useNavigator();
  // Not named by its characters: the title stays in view while they are being asked for.
  const chosen = { title: 'This item', subjectIds: [subject.id] };
  return (
    <Card title="Your answers">
      {tallies ? (
        facetsOf(subject.type).map(facet => (
          <Accuracy
            key={facet}
            name={facet === 'meaning' ? 'Meaning' : 'Reading'}
            tally={tallies[facet]}
          />
        ))
      ) : (
        <Text tone="muted">No reviews yet.</Text>
      )}
      {misses.length > 0 && (
        <Stack gap="xs">
          {misses.slice(0, MISSES_SHOWN).map(({ facet, typed, times }) => (
            <Text key={`${facet} ${typed}`} numberOfLines={3}>
              You answered <Span tone="wrong">“{typed}”</Span> {formatTimes(times)}
            </Text>
          ))}
        </Stack>
      )}
      <Button
        variant="secondary"
        icon="practice"
        label="Practise"
        onPress={() => navigator.push('Practice', { chosen })}
      />
    </Card>
  );
}

function Accuracy({ name, tally: { right, wrong, streak } }: { name: string; tally: Tally }) {
  if (right + wrong === 0) return null;
  const share = right / (right + wrong);
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        <Text>
          {name} <Span bold>{formatPercent(share)}</Span>
        </Text>
        <Text variant="caption" tone="muted">
          {`${right} of ${right + wrong} right${streak > 1 ? ` · ${streak} in a row` : ''}`}
        </Text>
      </Row>
      <ProgressBar label={`${name} accuracy`} value={share} />
    </Stack>
  );
}
