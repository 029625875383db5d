import { facetOf } from '../question';
import { kindOf, type SubjectCore } from '../subject';
import { acceptedReadings } from './acceptedAnswers';
import type { Attempt } from './attempt';
import { hasReading, readingKey } from './keys';

// The weight of each sign that two items were confused. A higher one names a pair sooner.
const LOOK_ALIKE = 6;
const LOOK_ALIKE_PART = 3;
const ALL_PARTS_SHARED = 4;
const SAME_SOUND = 2;
const EACH_PAST_MIX_UP = 2;
const MOST_PAST_MIX_UPS = 5;
/** Only settles the order: a kanji is sooner taken for a kanji than for a word. */
const SAME_KIND = 1.5;
/** Dozens of items share a reading by chance, so a reading needs more evidence than a meaning. */
const LEAST_EVIDENCE = { meaning: 0.5, reading: 1.3 };

/** A subject and what it is made of, so that a word is akin to its own kanji. */
const partsOf = (subject: SubjectCore) => [subject.id, ...subject.componentIds];

function shareOfParts(asked: SubjectCore, other: SubjectCore): number {
  const shared = partsOf(asked).filter(id => partsOf(other).includes(id)).length;
  return shared / Math.max(1, shared, asked.componentIds.length, other.componentIds.length);
}

function likeness({ subject, components, question }: Attempt, other: SubjectCore): number {
  const lookAlike =
    subject.lookAlikeIds.includes(other.id) || other.lookAlikeIds.includes(subject.id);
  // 待つ and 持つ share no kanji, but their kanji look alike.
  const lookAlikePart = [subject, ...components].some(part =>
    part.lookAlikeIds.some(id => partsOf(other).includes(id)),
  );
  const sameSound =
    facetOf(question) === 'meaning' &&
    [subject, other].every(item => kindOf(item.type) === 'vocabulary') &&
    acceptedReadings(subject).some(text => hasReading(acceptedReadings(other), readingKey(text)));
  return (
    (lookAlike ? LOOK_ALIKE : lookAlikePart ? LOOK_ALIKE_PART : 0) +
    (sameSound ? SAME_SOUND : 0) +
    ALL_PARTS_SHARED * shareOfParts(subject, other)
  );
}

/**
 * The learned item that a wrong answer was most likely meant for, if any is plausible.
 * `timesConfused` counts, by subject id, the learner's past mix-ups with the item asked.
 */
export function findMixUp(
  attempt: Attempt,
  timesConfused: Map<number, number>,
): SubjectCore | null {
  const ranked = attempt.owners
    .filter(owner => owner.learned)
    .map(({ subject }) => {
      const past = Math.min(timesConfused.get(subject.id) ?? 0, MOST_PAST_MIX_UPS);
      const evidence = likeness(attempt, subject) + EACH_PAST_MIX_UP * past;
      const sameKind = kindOf(subject.type) === kindOf(attempt.subject.type);
      return { subject, evidence, rank: evidence + (sameKind ? SAME_KIND : 0) };
    })
    .filter(({ evidence }) => evidence >= LEAST_EVIDENCE[facetOf(attempt.question)])
    .sort((a, b) => b.rank - a.rank || a.subject.id - b.subject.id);
  return ranked[0]?.subject ?? null;
}

interface Sides<Part> {
  asked: { part: Part; shared: boolean }[];
  answered: { part: Part; shared: boolean }[];
}

/** Two kanji compare by the ids of their radicals, and any other pair by its characters. */
export type Comparison =
  ({ by: 'components' } & Sides<number>) | ({ by: 'characters' } & Sides<string>);

function sides<Part>(asked: Part[], answered: Part[]): Sides<Part> {
  return {
    asked: asked.map(part => ({ part, shared: answered.includes(part) })),
    answered: answered.map(part => ({ part, shared: asked.includes(part) })),
  };
}

export function compareSubjects(asked: SubjectCore, answered: SubjectCore): Comparison {
  return asked.type === 'kanji' && answered.type === 'kanji'
    ? { by: 'components', ...sides(asked.componentIds, answered.componentIds) }
    : {
        by: 'characters',
        ...sides([...(asked.characters ?? '')], [...(answered.characters ?? '')]),
      };
}
