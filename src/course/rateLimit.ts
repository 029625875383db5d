import type { Clock } from '../device/clock';
import { MINUTE, SECOND } from '../domain/time';
import { CourseError } from './courseError';

export const REQUESTS_PER_MINUTE = 60;
const LONGEST_WAIT = MINUTE + SECOND;

const limited = (wait: number) => new CourseError({ kind: 'rate-limited', wait });

/** Follows the service's allowance of requests. Both calls throw how long to wait, once it is spent. */
export function createRateLimit(clock: Clock) {
  let spentUntil = 0;
  /** When each of the latest replies came. */
  let replies: number[] = [];

  function untilReset(headers: Headers): number {
    const now = clock.now();
    const reset = Number(headers.get('RateLimit-Reset')) * SECOND;
    const date = Date.parse(headers.get('Date') ?? '');
    const wait = reset - (date || now) + SECOND;
    if (reset && date) return Math.min(Math.max(wait, SECOND), LONGEST_WAIT);
    // With no date to go by, a wait that cannot be right shows that the clock is wrong.
    if (wait > 0 && wait <= LONGEST_WAIT) return wait;

    // A browser may hide the headers. If this app spent it all, the minute began by the first reply.
    const spentIn = now - (replies.at(-REQUESTS_PER_MINUTE) ?? now);
    return spentIn > 0 && spentIn < MINUTE ? MINUTE - spentIn : MINUTE;
  }

  return {
    beforeRequest() {
      const wait = Math.min(spentUntil - clock.now(), LONGEST_WAIT);
      spentUntil = 0;
      if (wait > 0) throw limited(wait);
    },

    afterReply({ status, headers }: Response) {
      if (status === 429) {
        const wait = untilReset(headers);
        replies = [];
        throw limited(wait);
      }
      replies = [...replies.slice(1 - REQUESTS_PER_MINUTE), clock.now()];
      if (headers.get('RateLimit-Remaining') === '0')
        spentUntil = clock.now() + untilReset(headers);
    },
  };
}
