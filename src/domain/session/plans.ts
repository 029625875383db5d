import type { Ticket } from '../outbox/work';
import { seededRandom, shuffled, type Random } from '../random';
import { STAGE_GROUPS, type SrsSystem } from '../srs';
import { facetsOf, kindOf, SUBJECT_KINDS, type SubjectType } from '../subject';
import { HOUR } from '../time';
import type { ReviewSetup, ReviewSort } from './reviewSetup';
import { USUAL_WIDTH, type Card, type Misses, type Plan } from './session';

/** A review that is due, or a lesson that is waiting. */
export interface Candidate {
  subjectId: number;
  type: SubjectType;
  level: number;
  srsSystemId: number;
  passed: boolean;
  ticket: Ticket;
  misses: Misses | null;
}

export interface Circumstances {
  level: number;
  now: number;
  srsSystems: SrsSystem[];
  seed: number;
}

interface Order {
  rank(candidate: Candidate, circumstances: Circumstances): number;
  /** Whether all of one rank are finished before the next is begun. */
  grouped: boolean;
}

const ORDERS: Record<ReviewSort, Order> = {
  random: { grouped: false, rank: () => 0 },
  level: { grouped: true, rank: ({ level }) => level },
  stage: { grouped: true, rank: ({ ticket }) => ticket.stage },
  type: { grouped: true, rank: ({ type }) => SUBJECT_KINDS.indexOf(kindOf(type)) },
  oldest: { grouped: false, rank: ({ ticket }) => ticket.availableAt ?? 0 },
  levelUp: {
    grouped: true,
    rank({ type, level, passed }, circumstances) {
      if (passed || level !== circumstances.level) return 2;
      return type === 'radical' ? 0 : type === 'kanji' ? 1 : 2;
    },
  },
  overdue: {
    grouped: false,
    rank({ ticket, srsSystemId }, { now, srsSystems }) {
      const interval = srsSystems.find(system => system.id === srsSystemId)?.intervals[
        ticket.stage
      ];
      return ((ticket.availableAt ?? now) - now) / (interval || HOUR);
    },
  },
};

/** The due reviews that pass the filters, before the size limit. */
export function matching(due: Candidate[], setup: ReviewSetup, currentLevel: number): Candidate[] {
  const lowest = setup.currentLevelOnly ? currentLevel : setup.lowestLevel;
  const highest = setup.currentLevelOnly ? currentLevel : setup.highestLevel;
  const groups = setup.stageGroups.map(group => STAGE_GROUPS[group]);
  return due.filter(
    ({ type, level, ticket: { stage } }) =>
      level >= lowest &&
      level <= highest &&
      setup.kinds.includes(kindOf(type)) &&
      groups.some(({ first, last }) => stage >= first && stage <= last),
  );
}

export function planReviews(
  due: Candidate[],
  setup: ReviewSetup,
  circumstances: Circumstances,
): Plan {
  const { seed, level } = circumstances;
  const random = seededRandom(seed);
  const order = ORDERS[setup.sort];
  const cards = shuffled(matching(due, setup, level), random)
    // The index breaks ties, since not every Hermes sorts stably.
    .map((candidate, index) => ({ candidate, index, rank: order.rank(candidate, circumstances) }))
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .slice(0, setup.limit || undefined)
    .map(({ candidate, rank }) => toCard(candidate, order.grouped ? rank : 0, random));
  return {
    policy: { purpose: 'review' },
    cards,
    backToBack: setup.backToBack,
    width: USUAL_WIDTH,
    seed,
  };
}

export function planLessonQuiz(batch: Candidate[], laterIds: number[], seed: number): Plan {
  const random = seededRandom(seed);
  const cards = shuffled(batch, random).map(candidate => toCard(candidate, 0, random));
  return {
    policy: { purpose: 'lesson', laterIds },
    cards,
    backToBack: false,
    width: USUAL_WIDTH,
    seed,
  };
}

function toCard(
  { subjectId, type, ticket, misses }: Candidate,
  group: number,
  random: Random,
): Card {
  const questions = facetsOf(type);
  if (random() < 0.5) questions.reverse();
  return { subjectId, questions, group, ticket, misses: misses ?? undefined };
}
