import type { ServiceClock } from '../course/serviceClock';
import type { Device } from '../device/device';
import type { Storage } from '../storage/storage';

/** Fixed by the build or the launcher, so that no link can redirect the token. */
export interface Config {
  apiUrl: string;
  /** Present when the API is the sample service. */
  sampleToken?: string;
}

/** What the stores are built on. */
export interface Ground {
  config: Config;
  device: Device;
  storage: Storage;
  clock: ServiceClock;
}
