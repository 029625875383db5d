import type { SubjectResource } from '../course/subjectResource';
import type { Learner } from '../service/learner';
import { requiredComponentIds } from '../service/levelling';
import { interval, PASSING_STAGE } from '../service/srs';
import { DAY, floorToHour, HOUR } from '../service/time';
import type { Random } from './random';

/** When the learner met an unlocked subject. `startedAt` is null while it waits as a lesson. */
export interface Timeline {
  subject: SubjectResource;
  unlockedAt: number;
  startedAt: number | null;
  passedAt: number | null;
}

const LONGEST_DELAY = { radical: 0, kanji: 1.2 * DAY, vocabulary: 3 * DAY, kana_vocabulary: DAY };
// Nothing passed more recently than this, so whatever it unlocked has had time to fall due.
const LAST_PASS_AGO = 12 * HOUR;

export const isImageOnly = (subject: SubjectResource) => subject.data.characters === null;

/** The least time from the lesson until the review that leaves `stage`. */
export const waitThrough = (subject: SubjectResource, stage: number): number =>
  stage === 0 ? 0 : interval(subject, stage) + waitThrough(subject, stage - 1);

/** The radicals that hold up the fewest kanji, so that only a few stay locked. */
function radicalsLeftWaiting({ catalogue }: Learner, level: number, count: number) {
  const heldUp = ({ id }: SubjectResource) =>
    catalogue.builtFrom(id).filter(({ data }) => data.level === level).length || Infinity;
  return catalogue
    .atLevel(level)
    .filter(subject => subject.object === 'radical' && !isImageOnly(subject))
    .sort((a, b) => heldUp(a) - heldUp(b))
    .slice(0, count);
}

/** Follows the unlocking rules through the levels, and leaves `lessons` subjects waiting. */
export function timelines(
  learner: Learner,
  levelStarts: number[],
  lessons: number,
  random: Random,
) {
  const level = levelStarts.length;
  const now = floorToHour(learner.now());
  const current = learner.catalogue.atLevel(level);
  const kanji = current.filter(({ object }) => object === 'kanji');
  const radicalLessons = Math.min(2, Math.ceil(lessons / 10), Math.floor(kanji.length / 3));
  const waiting = radicalsLeftWaiting(learner, level, radicalLessons);
  // Enough kanji to keep the level from ending, and an image-only radical, which can then be due.
  const stillLearning = new Set([
    ...kanji.filter((_, index) => index % 3 === 0 || index === 1),
    ...current.filter(isImageOnly).slice(0, 1),
  ]);

  const met = new Map<number, Timeline>();
  for (const subject of learner.catalogue.live()) {
    const unlockedAt = Math.max(
      levelStarts[subject.data.level - 1] ?? Infinity,
      ...requiredComponentIds(learner, subject).map(id => met.get(id)?.passedAt ?? Infinity),
    );
    if (unlockedAt === Infinity) continue;
    const delay = Math.min(
      HOUR / 2 + random() * LONGEST_DELAY[subject.object],
      (now - unlockedAt) / 2,
    );
    const startedAt = waiting.includes(subject) ? null : Math.round(unlockedAt + delay);
    const toGuru = Math.round(waitThrough(subject, PASSING_STAGE - 1) * (1 + random() / 4));
    const passes =
      startedAt !== null && !stillLearning.has(subject) && startedAt + toGuru < now - LAST_PASS_AGO;
    met.set(subject.id, {
      subject,
      unlockedAt,
      startedAt,
      passedAt: passes ? startedAt + toGuru : null,
    });
  }

  // The other lessons are the newest of those on which nothing unlocked depends.
  const all = [...met.values()];
  const newestFirst = [...all].sort((a, b) => b.unlockedAt - a.unlockedAt);
  const unpassedKanji = newestFirst.filter(
    ({ subject }) => subject.object === 'kanji' && stillLearning.has(subject),
  );
  const words = newestFirst.filter(({ subject }) => subject.object === 'vocabulary');
  const kanjiLessons = Math.min(4, Math.floor(lessons / 5), Math.ceil(unpassedKanji.length / 3));
  const alreadyWaiting = all.filter(({ startedAt }) => startedAt === null).length;
  const putOff = new Set(
    [...unpassedKanji.slice(0, kanjiLessons), ...words].slice(0, lessons - alreadyWaiting),
  );
  return all.map(item => (putOff.has(item) ? { ...item, startedAt: null, passedAt: null } : item));
}
