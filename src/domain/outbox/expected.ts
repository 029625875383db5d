import { BURNED_STAGE, PASSING_STAGE } from '../srs';
import { floorToHour } from '../time';

/** A review or a lesson that the service has yet to take. */
export interface UnsentResult {
  /** The stage at which it was asked: 0 for a lesson. */
  stage: number;
  misses: number;
  doneAt: number;
}

/**
 * Where the service's published rules should put an item once its result is uploaded. This is for
 * forecasts alone: a stage is shown only when the service has given it.
 */
export function expectedAfter({ stage, misses, doneAt }: UnsentResult, intervals: number[]) {
  const fall = Math.ceil(misses / 2) * (stage >= PASSING_STAGE ? 2 : 1);
  const next = fall === 0 ? stage + 1 : Math.max(1, stage - fall);
  return {
    stage: next,
    availableAt: next === BURNED_STAGE ? null : floorToHour(doneAt + (intervals[next] ?? 0)),
  };
}
