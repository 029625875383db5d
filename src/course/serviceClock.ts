import type { Clock } from '../device/clock';

/** The service's time, which decides what is due. The device's own may be hours out. */
export interface ServiceClock extends Clock {
  /** The service's time minus the device's. */
  offset(): number;
  /** Learns from a reply that the service's time is now within these bounds. */
  observe(earliest: number, latest: number): void;
}

export function createServiceClock(device: Clock, lastOffset: number): ServiceClock {
  let offset = lastOffset;
  return {
    now: () => device.now() + offset,
    after: device.after,
    offset: () => offset,
    observe(earliest, latest) {
      const deviceTime = device.now();
      offset =
        deviceTime >= earliest && deviceTime <= latest
          ? 0
          : Math.min(Math.max(offset, earliest - deviceTime), latest - deviceTime);
    },
  };
}
