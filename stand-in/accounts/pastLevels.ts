import type { Learner } from '../service/learner';
import { newProgression } from '../service/levelling';
import { DAY, floorToHour, HOUR, timestamp } from '../service/time';
import type { Random } from './random';

// Long enough for a level's radicals to have passed, and the first of the kanji built from them.
const TIME_ON_CURRENT_LEVEL = 8.5 * DAY;
const LONG_BREAK = 140 * DAY;

const levelLength = (random: Random) => floorToHour((10 + 3 * random()) * DAY);

function record(learner: Learner, level: number, from: number, to?: number, abandonedAt?: number) {
  learner.progressions.insert({
    ...newProgression(level, from),
    started_at: timestamp(from + HOUR / 2),
    passed_at: to === undefined ? null : timestamp(to),
    abandoned_at: abandonedAt === undefined ? null : timestamp(abandonedAt),
  });
}

/** An attempt that reached `level` and was reset to level 1 at `resetAt`. Gives its start. */
function recordFalseStart(learner: Learner, level: number, resetAt: number, random: Random) {
  const lengths = Array.from({ length: level }, () => levelLength(random));
  const startedAt = lengths.reduce((at, length) => at - length, resetAt);
  lengths.reduce((from, length, index) => {
    record(learner, index + 1, from, index + 1 < level ? from + length : undefined, resetAt);
    return from + length;
  }, startedAt);
  const at = timestamp(resetAt);
  learner.resets.insert({
    created_at: at,
    original_level: level,
    target_level: 1,
    confirmed_at: at,
  });
  return startedAt;
}

/**
 * Brings the learner to `level`, and gives the time at which each level began, level 1 first.
 * An `eventful` past has a reset and a long break.
 */
export function recordPastLevels(
  learner: Learner,
  level: number,
  eventful: boolean,
  random: Random,
) {
  let first = floorToHour(learner.now() - TIME_ON_CURRENT_LEVEL);
  const starts = [first];
  for (let earlier = level - 1; earlier >= 1; earlier--) {
    first -= eventful && earlier === Math.ceil(level * 0.4) ? LONG_BREAK : levelLength(random);
    starts.unshift(first);
  }
  const signedUpAt = eventful
    ? recordFalseStart(learner, Math.min(level, 7), first, random)
    : first;
  starts.forEach((from, index) => record(learner, index + 1, from, starts[index + 1]));
  learner.updateUser({ level, started_at: timestamp(signedUpAt) });
  return starts;
}
