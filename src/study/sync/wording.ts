import type { SyncStatus } from '../../state/syncing';
import { formatCount, plural } from '../../ui/format';

export const PROBLEMS: Record<
  NonNullable<SyncStatus['problem']>,
  { message: string; detail: string }
> = {
  unreachable: {
    message: "Can't reach the course service",
    detail: 'You can keep studying. Your work is kept here and uploads when the service is back.',
  },
  hibernating: {
    message: 'Your account is hibernating',
    detail: 'Sign in on the WaniKani website to wake it, then sync again.',
  },
  revoked: {
    message: 'Your token is no longer accepted',
    detail: 'Connect again with a new one. Work that has not been uploaded is kept.',
  },
  storage: {
    message: 'Can’t save to this device',
    detail: 'Its storage may be full. Free some space, then sync again.',
  },
};

export const VACATION = {
  message: 'You are on vacation',
  detail: 'Unsent work is held here until you end the vacation on the WaniKani website.',
};

export const describeMissing = (missing: SyncStatus['missingPermissions']) =>
  `Your token lacks the ${missing.join(' and ')} ${plural(missing.length, 'permission')}`;

/** "3 results", "1 synonym or note", "3 results and 2 synonyms or notes" */
export function describeUnsent({ results, edits }: { results: number; edits: number }): string {
  return [
    results > 0 && formatCount(results, 'result'),
    edits > 0 && formatCount(edits, 'synonym or note', 'synonyms or notes'),
  ]
    .filter(Boolean)
    .join(' and ');
}
