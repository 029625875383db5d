export interface Learner {
  /** The only stable identity: usernames and tokens change. */
  id: string;
  username: string;
  level: number;
  maxLevelGranted: number;
  vacationStartedAt: number | null;
}

/** Whether the learner has gone past what their subscription covers. */
export function isCapped(learner: Learner): boolean {
  return learner.level > learner.maxLevelGranted;
}
