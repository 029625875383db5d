import type { SyncStatus } from '../../state/syncing';
import { formatDateTime, formatMoment, formatNumber, formatTime } from '../../ui/format';

/** "No reviews due — next at 14:00", with the day unless it is today. */
export function describeNothingDue(nextAt: number | null, now: number): string {
  if (nextAt === null) return 'No reviews due';
  const moment = formatMoment(nextAt, now);
  if (moment === formatTime(nextAt)) return `No reviews due — next at ${moment}`;
  return `No reviews due — next on ${formatDateTime(nextAt, now)}`;
}

type Download = NonNullable<SyncStatus['download']>;

/** What each collection is called, and the stretch of the whole download that it takes up. */
const STEPS: Partial<Record<Download['collection'], { name: string; from: number; to: number }>> = {
  subjects: { name: 'Radicals, kanji and words', from: 0, to: 0.65 },
  statistics: { name: 'Your statistics', from: 0.65, to: 0.8 },
  assignments: { name: 'Your progress', from: 0.8, to: 0.95 },
  materials: { name: 'Your synonyms and notes', from: 0.95, to: 0.98 },
  progressions: { name: 'Your levels', from: 0.98, to: 1 },
};

export function describeDownload(download: Download | null): { share: number; step: string } {
  const stretch = download && STEPS[download.collection];
  if (!stretch) return { share: 0, step: 'Starting…' };
  const { saved, total } = download;
  const { name, from, to } = stretch;
  return {
    share: from + (to - from) * (total > 0 ? saved / total : 1),
    step: total > 0 ? `${name}: ${formatNumber(saved)} of ${formatNumber(total)}` : `${name}…`,
  };
}
