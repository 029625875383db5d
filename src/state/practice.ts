import { loadDrawable } from '../data/strokes';
import {
  firstOf,
  inTurn,
  planPractice,
  suits,
  WAYS,
  type PracticeItem,
  type Queued,
  type Way,
} from '../domain/practice/plan';
import { titleOf, type PracticeSet, type SetSizes } from '../domain/practice/sets';
import { usualRecordings } from '../domain/recordings';
import { begin } from '../domain/session/steps';
import { SECOND } from '../domain/time';
import { readMixUpPairs, readRecordingUrls, readSet, readSetSizes } from '../storage/practice';
import { readSubjects } from '../storage/subjects';
import type { App } from './app';
import { waitAtMost } from './patience';
import type { Query } from './query';
import { openSession, type Opening } from './sessions';

/** How long a start waits for recordings. Those that come later are there for the next one. */
const PATIENCE = 1.5 * SECOND;

const TOPICS = ['progress', 'outbox', 'history', 'learner', 'subjects', 'time'] as const;

export interface PracticeSetup {
  set: PracticeSet;
  /** Asks the items that are due soon as well. */
  includeDue: boolean;
  way: Way;
  size: number;
}

export const setSizesQuery: Query<SetSizes, [chosenIds: number[]]> = {
  topics: TOPICS,
  load: ({ storage, clock }, chosenIds) => readSetSizes(storage, clock.now(), chosenIds),
};

/** How many of a set's items each way of asking suits. */
export const waysQuery: Query<Record<Way, number>, [set: PracticeSet, includeDue: boolean]> = {
  topics: TOPICS,
  async load({ storage, clock }, set, includeDue) {
    const items = await readSet(storage, clock.now(), set, includeDue);
    const counts = { review: 0, listening: 0, reverse: 0, writing: 0 };
    for (const way of WAYS) counts[way] = (await suited(items, way)).length;
    return counts;
  },
};

async function suited(items: PracticeItem[], way: Way): Promise<PracticeItem[]> {
  const fitting = items.filter(item => suits(item, way));
  if (way !== 'writing') return fitting;
  const drawable = await loadDrawable().catch(() => null);
  return fitting.filter(({ characters }) => drawable?.has(characters ?? ''));
}

/** `unheard` is how many words the session is short of, for want of their recordings. */
export async function startPractice(
  app: App,
  { set, includeDue, way, size }: PracticeSetup,
): Promise<Opening & { unheard: number }> {
  const now = app.clock.now();
  const [items, pairs] = await Promise.all([
    readSet(app.storage, now, set, includeDue),
    set.name === 'mixUps' ? readMixUpPairs(app.storage, now) : [],
  ]);
  const queue = inTurn(await suited(items, way), pairs, now);
  const asked = firstOf(way === 'listening' ? await audible(app, queue, size) : queue, size);
  const opening = await openSession(app, asked, showable =>
    begin(planPractice(showable, way, titleOf(set), now)),
  );
  return { ...opening, unheard: Math.max(0, Math.min(size, queue.length) - asked.length) };
}

/** The next words whose recordings can be had, made up from later ones that are cached. */
async function audible(app: App, queue: Queued[], size: number): Promise<Queued[]> {
  const next = firstOf(queue, size);
  const heard = await withRecordingAtHand(app, next);
  if (heard.length === next.length) return heard;

  const later = queue.slice(next.length);
  const recordings = await readRecordingUrls(app.storage, idsOf(later));
  const isCached = await app.device.files.cachedRecordings();
  const cached = new Set(recordings.filter(([, url]) => isCached(url)).map(([id]) => id));
  const spare = later.filter(({ subjectId }) => cached.has(subjectId)).slice(0, size);
  return [...heard, ...(await withRecordingAtHand(app, spare))];
}

async function withRecordingAtHand({ storage, device, clock }: App, words: Queued[]) {
  const atHand = new Set<number>();
  const fetches = (await readSubjects(storage, idsOf(words))).map(async subject => {
    for (const { url } of usualRecordings(subject)) {
      if ((await device.files.recording(url)) !== null) return void atHand.add(subject.id);
    }
  });
  await waitAtMost(clock, PATIENCE, fetches);
  return words.filter(({ subjectId }) => atHand.has(subjectId));
}

const idsOf = (items: Queued[]) => items.map(item => item.subjectId);
