import type { Learner } from './learner';
import { MINUTE } from './time';

/** Counts requests against the current calendar minute. */
export function spendAllowance(learner: Learner, requests: number) {
  const minute = Math.floor(learner.now() / MINUTE);
  const spent = requests + (learner.allowance.minute === minute ? learner.allowance.spent : 0);
  learner.allowance = { minute, spent };
  return { spent, resetsAt: (minute + 1) * MINUTE };
}
