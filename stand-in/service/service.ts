import type { Catalogue } from './catalogue';
import type { Learner } from './learner';
import type { Permission } from './records';

export interface Settings {
  /** The service's clock, in milliseconds. */
  now: () => number;
  /** Requests in a calendar minute, shared by all of an account's tokens. `Infinity` lifts it. */
  rateLimit: number;
  /** Overrides the size of every page. */
  pageSize?: number;
  /** Clients have met both. */
  missingPermissionStatus: 401 | 403;
  /** Whether a page on another origin may read `RateLimit-*`, `Date` and `ETag`. */
  exposeHeaders: boolean;
}

export interface Grant {
  learner: Learner;
  permissions: readonly Permission[];
}

export interface Service extends Settings {
  apiUrl: string;
  catalogue: Catalogue;
  learners: Learner[];
  tokens: Map<string, Grant>;
}
