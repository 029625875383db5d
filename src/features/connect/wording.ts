import type { Permission } from '../../domain/outbox/work';
import { PROBLEMS } from '../../study/sync/wording';
import { formatCount } from '../../ui/format';
import type { Failure, Handover } from './useConnect';

const NOT_ACCEPTED = 'Token not accepted';

export const FAILURES: Record<Failure, { message: string; detail: string }> = {
  empty: { message: 'Paste your token first', detail: 'The steps below say where to find it.' },
  malformed: {
    message: NOT_ACCEPTED,
    detail: 'A token is one short line of Latin letters, digits and hyphens. Copy it again.',
  },
  rejected: {
    message: NOT_ACCEPTED,
    detail: 'The service doesn’t know it. Check that you copied all of it, and that it is current.',
  },
  unreachable: {
    message: PROBLEMS.unreachable.message,
    detail: 'Check your connection, then try again.',
  },
  busy: {
    message: 'The service has had too many requests',
    detail: 'Another app may be using your account. Try again in a minute.',
  },
  hibernating: {
    message: PROBLEMS.hibernating.message,
    detail: 'Sign in on the WaniKani website to wake it, then try again.',
  },
  'not-saved': {
    message: PROBLEMS.storage.message,
    detail: 'Its storage may be full. Free some space, then try again.',
  },
};

export const PERMISSION_USES: Record<Permission, string> = {
  'assignments:start': 'Finish lessons',
  'reviews:create': 'Send reviews',
  'study_materials:create': 'Add synonyms',
  'study_materials:update': 'Edit synonyms',
};

export function describeHandover({ holder, newcomer, unsent }: Handover): string {
  const loss =
    unsent > 0
      ? `${formatCount(unsent, 'change')} not yet uploaded would be lost.`
      : 'Nothing is waiting to upload.';
  return `Switching to ${newcomer} deletes ${holder}’s data and answer history from this device. ${loss}`;
}
