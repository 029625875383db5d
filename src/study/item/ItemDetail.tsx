import type { ItemRecord } from '../../state/item';
import { LoadingState } from '../../ui/EmptyState';
import { Columns, Stack } from '../../ui/Stack';
import { useAfterFirstFrame } from '../useAfterFirstFrame';
import { formatTimes, RecordCard } from './RecordCard';
import { RelatedCard } from './RelatedCard';
import { Unavailable } from './Unavailable';
import { useItemCards, useOpenItem } from './useItemCards';

interface Props {
  /** Undefined while it is being read, and null if it is unavailable. */
  record: ItemRecord | null | undefined;
  /** It has the whole screen, and so takes two columns of a wide one. In a pane it keeps to one. */
  fullWidth?: boolean;
}

/** Everything about an item, to go under its `ItemHeader`. Its parent scrolls. */
export function ItemDetail({ record, fullWidth }: Props) {
  if (record === undefined) return <LoadingState />;
  if (record === null) return <Unavailable />;
  return <Cards key={record.subject.id} record={record} fullWidth={fullWidth} />;
}

function Cards({ record, fullWidth }: { record: ItemRecord; fullWidth?: boolean }) {
  const cards = useItemCards(record);
  const openItem = useOpenItem();
  // What a phone has in view is painted first, and the rest a moment later.
  const whole = useAfterFirstFrame();
  const times = new Map(record.confusedWith.map(({ subject, times }) => [subject.id, times]));
  const taught = (
    <>
      {cards.strokes}
      {cards.meaning}
      {cards.reading}
      {whole && cards.sentences}
    </>
  );
  const around = whole && (
    <>
      {cards.components}
      {cards.lookAlikes}
      {cards.usedIn}
      <RecordCard record={record} />
      <RelatedCard
        title="Confused with"
        subjects={record.confusedWith.map(({ subject }) => subject)}
        detail={({ id }) => `Mixed up ${formatTimes(times.get(id) ?? 0)}`}
        onOpen={openItem}
      />
    </>
  );
  return fullWidth ? (
    <Columns left={taught} right={around} />
  ) : (
    <Stack>
      {taught}
      {around}
    </Stack>
  );
}
