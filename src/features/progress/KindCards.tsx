import { sum } from '../../domain/forecast/statistics';
import { STAGE_GROUPS } from '../../domain/srs';
import type { KindGrid, Shelf } from '../../state/progress';
import { StagedTiles } from '../../study/forecast/StagedTiles';
import { Card } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { KIND_PLURALS } from '../../ui/kindNames';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAfterFirstFrame } from '../../study/useAfterFirstFrame';

function nameOf(shelf: Shelf): string {
  if (shelf === 'unsent') return 'Waiting to upload';
  if (shelf === 'lesson') return 'In lessons';
  return shelf === 'locked' ? 'Locked' : STAGE_GROUPS[shelf].name;
}

/** A level's items. Its words, which are most of them and come last, are drawn a frame later. */
export function KindCards({ kinds }: { kinds: KindGrid[] }) {
  const all = useAfterFirstFrame();
  return kinds
    .filter(({ kind }) => all || kind !== 'vocabulary')
    .map(({ kind, shelves }) => (
      <Card
        key={kind}
        title={KIND_PLURALS[kind]}
        trailing={formatCount(
          sum(shelves, ({ items }) => items.length),
          'item',
        )}
      >
        {shelves.map(({ shelf, items }) => (
          <Stack key={shelf} gap="sm">
            <Text variant="caption" tone="muted" heading={3}>
              {`${nameOf(shelf)} · ${items.length}`}
            </Text>
            <StagedTiles items={items} />
          </Stack>
        ))}
      </Card>
    ));
}
