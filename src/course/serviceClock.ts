import type { Clock } from '../device/clock';
import { HOUR, MINUTE } from '../domain/time';

/** A clock further ahead than this has not drifted. It was set, most likely for another time zone. */
const MOST_DRIFT = 15 * MINUTE;

/** The service's time, which decides what is due. The device's own may be hours out. */
export interface ServiceClock extends Clock {
  /** The service's time minus the device's. */
  offset(): number;
  /** Call as a request leaves. What it gives learns the span of time in which the service answered. */
  awaitReply(): (from: number, span: number) => void;
}

export function createServiceClock(device: Clock, lastOffset: number): ServiceClock {
  let offset = lastOffset;
  return {
    now: () => device.now() + offset,
    after: device.after,
    offset: () => offset,
    awaitReply() {
      const sentAt = device.now();
      return (from, span) => {
        // The reply may be as old as the request, which is hours if the device slept in between.
        const now = device.now();
        const least = from - now;
        offset = likeliest(offset, least, least + span + Math.abs(now - sentAt));
      };
    },
  };
}

function likeliest(last: number, least: number, most: number): number {
  if (least <= 0 && most >= 0) return 0;
  // The end of a span of an hour would bring the next hour's reviews forward by up to that much.
  const wholeHours = Math.floor(most / HOUR) * HOUR;
  if (last > most + MOST_DRIFT && wholeHours >= least) return wholeHours;
  return Math.min(Math.max(last, least), most);
}
