import { seededRandom, shuffled } from '../random';
import { USUAL_WIDTH, type Plan } from '../session/session';
import { facetsOf, type SubjectType } from '../subject';

export const WAYS = ['review', 'listening', 'reverse', 'writing'] as const;

export type Way = (typeof WAYS)[number];

export const SESSION_SIZE = { least: 5, usual: 20, most: 100 };

export interface PracticeItem {
  subjectId: number;
  type: SubjectType;
  characters: string | null;
  hasReading: boolean;
  hasRecording: boolean;
  /** Higher for an item that was answered more lately, and 0 for one that never was. */
  lastAsked: number;
}

export type Pair = [subjectId: number, otherId: number];

/** An item in its turn. Those that were mixed up with each other share a group. */
export type Queued = PracticeItem & { group: number };

/** Whether an item can be asked in this way, given its recording or its strokes. */
export function suits(item: PracticeItem, way: Way): boolean {
  switch (way) {
    case 'review':
      return true;
    case 'listening':
      return item.hasRecording;
    case 'reverse':
      return item.type === 'vocabulary' && item.hasReading;
    case 'writing':
      return item.type === 'kanji';
  }
}

/**
 * The least recently asked first, so that one session after another works through a large set.
 * Each brings with it those that it is paired with.
 */
export function inTurn(items: PracticeItem[], pairs: Pair[], seed: number): Queued[] {
  const queue = shuffled(items, seededRandom(seed))
    // The index breaks ties, since not every Hermes sorts stably.
    .map((item, index) => ({ item, index }))
    .sort((a, b) => a.item.lastAsked - b.item.lastAsked || a.index - b.index)
    .map(({ item }) => ({ ...item, group: 0 }));
  return pairs.length === 0 ? queue : withPartners(queue, pairs);
}

function withPartners(queue: Queued[], pairs: Pair[]): Queued[] {
  const partners = new Map<number, number[]>();
  for (const [one, other] of pairs) {
    partners.set(one, [...(partners.get(one) ?? []), other]);
    partners.set(other, [...(partners.get(other) ?? []), one]);
  }
  const waiting = new Map(queue.map(item => [item.subjectId, item]));
  const grouped: Queued[] = [];
  queue.forEach(({ subjectId }, group) => {
    const reached = [subjectId];
    for (const id of reached) {
      const item = waiting.get(id);
      if (!item) continue;
      waiting.delete(id);
      grouped.push({ ...item, group });
      reached.push(...(partners.get(id) ?? []));
    }
  });
  return grouped;
}

/** The first `size`, and one more where the last would be parted from its pair. */
export function firstOf(queue: Queued[], size: number): Queued[] {
  const [before, last, next] = [size - 2, size - 1, size].map(index => queue[index]?.group);
  return queue.slice(0, last !== before && last === next ? size + 1 : size);
}

export function planPractice(items: Queued[], way: Way, title: string, seed: number): Plan {
  const random = seededRandom(seed);
  const cards = items.map(({ subjectId, type, group }) => ({
    subjectId,
    group,
    questions: way === 'review' ? shuffled(facetsOf(type), random) : [way],
  }));
  return {
    policy: { purpose: 'practice', title },
    cards,
    backToBack: false,
    width: USUAL_WIDTH,
    seed,
  };
}
