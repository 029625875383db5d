import { explainOutcome } from '../../domain/outbox/receipt';
import { stageName } from '../../domain/srs';
import { MINUTE } from '../../domain/time';
import { REQUESTS_PER_MINUTE, type SyncStatus } from '../../state/syncing';
import type { Upload, UploadCounts } from '../../state/uploads';
import { formatAgo, formatEstimate, formatNumber } from '../../ui/format';

/** "60 of 300 sent · about 5 min left…". `pause` is how long the rate limit still holds. */
export function describeBacklog({ results, edits, sent }: UploadCounts, pause: number) {
  const waiting = results + edits;
  if (waiting === 0) return { share: 1, words: 'All sent' };
  const left = formatEstimate(pause + (waiting / REQUESTS_PER_MINUTE) * MINUTE);
  const limited = pause > 0 || waiting > REQUESTS_PER_MINUTE;
  const why = limited ? `. The service takes ${REQUESTS_PER_MINUTE} a minute.` : '';
  return {
    share: sent / (sent + waiting),
    words: `${formatNumber(sent)} of ${formatNumber(sent + waiting)} sent · ${left} left${why}`,
  };
}

export function describeFetch({ activity, download, pausedUntil }: SyncStatus) {
  if (activity === 'uploading') return { share: 0, words: 'Sending unsent work first…' };
  const share = download?.total ? download.saved / download.total : 0;
  if (pausedUntil !== null) return { share, words: 'The service asked for a minute’s pause.' };
  if (!download?.total) return { share, words: 'Asking the service…' };
  const { collection, saved, total } = download;
  const name = collection === 'subjects' ? 'The course' : 'Your records';
  return { share, words: `${name}: ${formatNumber(saved)} of ${formatNumber(total)}` };
}

/** "Review · 5 min ago · to Guru 1", and under it the reason if it was not simply accepted. */
export function describeUpload(upload: Upload, now: number): string {
  const { doneAt, outcome } = upload;
  const line = `${nameWork(upload)} · ${formatAgo(doneAt, now)}`;
  if (!outcome) return line;
  if (outcome.status !== 'accepted') return `${line}\n${explainOutcome(outcome)}`;
  return outcome.stage === null ? line : `${line} · to ${stageName(outcome.stage)}`;
}

function nameWork({ what, subject }: Upload): string {
  if (what === 'review') return 'Review';
  if (what === 'lesson') return 'Lesson';
  if (what.change === 'set-note') return what.facet === 'meaning' ? 'Meaning note' : 'Reading note';
  // A synonym would give away the meaning of a subject that is withheld.
  const synonym = subject ? `Synonym “${what.text}”` : 'Synonym';
  return `${synonym} ${what.change === 'add-synonym' ? 'added' : 'removed'}`;
}
