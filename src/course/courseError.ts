export type Failure =
  /** No reply, a time-out, a server fault or an unreadable reply: a write may have been applied. */
  | { kind: 'unreachable' }
  | { kind: 'rate-limited'; wait: number }
  /** 401. On a write, this and 403 can both mean a missing permission. */
  | { kind: 'unauthorised' }
  | { kind: 'forbidden' }
  | { kind: 'hibernating' }
  /** The same request would be refused again. */
  | { kind: 'refused'; message: string };

export class CourseError extends Error {
  constructor(readonly failure: Failure) {
    super(`The course service failed: ${failure.kind}`);
  }
}

export const unreachable = () => new CourseError({ kind: 'unreachable' });

/** Null when the error did not come from the service. */
export function failureOf(error: unknown): Failure | null {
  return error instanceof CourseError ? error.failure : null;
}
