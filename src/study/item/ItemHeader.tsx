import { BURNED_STAGE, stageName } from '../../domain/srs';
import type { Standing } from '../../domain/standing';
import type { ItemRecord } from '../../state/item';
import { useNow } from '../../state/useApp';
import { formatMoment } from '../../ui/format';
import { SubjectBanner } from './SubjectBanner';

interface Props {
  record: ItemRecord | null | undefined;
  /** With this it is the top of a screen, clear of the status bar. Without, a card in a pane. */
  onBack?: () => void;
}

export function ItemHeader({ record, onBack }: Props) {
  const now = useNow();
  return (
    <SubjectBanner
      subject={record?.subject}
      loading={record === undefined}
      note={record ? describe(record.standing, now) : undefined}
      exit={onBack && { icon: 'back', label: 'Back', onPress: onBack }}
    />
  );
}

function describe(standing: Standing, now: number): string {
  switch (standing.is) {
    case 'locked':
      return 'Locked';
    case 'lesson':
      return standing.available ? 'Lesson available' : 'Lesson on hold';
    case 'unsent':
      return 'Waiting to upload';
    case 'learned': {
      const { stage, reviewAt } = standing;
      if (stage >= BURNED_STAGE) return stageName(stage);
      if (reviewAt === null) return `${stageName(stage)} · reviews on hold`;
      const next =
        reviewAt <= now ? 'review due now' : `next review ${formatMoment(reviewAt, now)}`;
      return `${stageName(stage)} · ${next}`;
    }
  }
}
