import { matching, planLessonQuiz, planReviews, type Candidate } from '../domain/session/plans';
import { lessonResults } from '../domain/session/results';
import { everything, type ReviewSetup } from '../domain/session/reviewSetup';
import { remainingCount, type Card, type Session } from '../domain/session/session';
import { begin, resume } from '../domain/session/steps';
import { enqueue } from '../storage/outbox';
import { readDue, readLessons, readSrsSystems } from '../storage/schedule';
import { dropProgress, readSession } from '../storage/sessions';
import type { App } from './app';
import { findUnshowable } from './images';
import type { Query } from './query';

export interface Opening {
  /** False when there was nothing to ask. */
  started: boolean;
  /** Radicals left out because their image cannot be had. The learner is to be told. */
  heldBack: number;
}

type Resumable = 'review' | 'lesson';

/** Starts the quiz on a session made from the items that can be shown. */
export async function openSession<Item extends { subjectId: number }>(
  app: App,
  items: Item[],
  toSession: (showable: Item[]) => Session | null,
): Promise<Opening> {
  const unshowable = await findUnshowable(
    app,
    items.map(item => item.subjectId),
  );
  const session = toSession(items.filter(item => !unshowable.has(item.subjectId)));
  const started = !!session && remainingCount(session) > 0 && !!(await app.quiz.start(session));
  return { started, heldBack: unshowable.size };
}

export const dueQuery: Query<Candidate[]> = {
  topics: ['progress', 'outbox', 'learner', 'subjects', 'time'],
  load: app => readOpen(app, 'review'),
};

export async function startReviews(app: App, setup?: ReviewSetup): Promise<Opening> {
  const now = app.clock.now();
  const [due, srsSystems] = await Promise.all([
    readDue(app.storage, now),
    readSrsSystems(app.storage),
  ]);
  const chosen = setup ?? everything(app.settings.store.getState().defaultSort);
  const level = app.account.store.getState().learner?.level ?? 1;
  return openSession(app, matching(due, chosen, level), showable =>
    begin(planReviews(showable, chosen, { level, now, srsSystems, seed: now })),
  );
}

export async function startLessonQuiz(
  app: App,
  batchIds: number[],
  laterIds: number[],
): Promise<Opening> {
  const batch = (await readLessons(app.storage)).filter(lesson =>
    batchIds.includes(lesson.subjectId),
  );
  return openSession(app, batch, showable =>
    begin(planLessonQuiz(showable, laterIds, app.clock.now())),
  );
}

export async function resumeSession(app: App, purpose: Resumable): Promise<Opening> {
  const saved = await readSession(app.storage, purpose);
  const planned = new Set(saved?.plan.cards.map(card => card.subjectId));
  const open = (await readOpen(app, purpose)).filter(item => planned.has(item.subjectId));
  return openSession(app, open, showable => saved && narrow(saved, showable));
}

/** How many items a saved session would have left. 0: there is none to resume. */
export const resumableQuery: Query<number, [purpose: Resumable]> = {
  topics: ['session', 'progress', 'outbox', 'learner', 'subjects', 'time'],
  async load(app, purpose) {
    const saved = await readSession(app.storage, purpose);
    return saved ? remainingCount(narrow(saved, await readOpen(app, purpose))) : 0;
  },
};

/** Starts what a saved lesson quiz had finished, once the rest of its batch has gone elsewhere. */
export async function finishCutShortQuiz(app: App): Promise<void> {
  // A quiz on screen finishes by itself.
  if (app.quiz.store.getState().session?.plan.policy.purpose === 'lesson') return;
  const saved = await readSession(app.storage, 'lesson');
  if (!saved) return;
  const waiting = await readOpen(app, 'lesson');
  if (remainingCount(narrow(saved, waiting)) > 0) return;
  const isWaiting = isAmong(waiting);
  const starts = lessonResults(saved)
    .filter(({ subjectId, work }) => isWaiting({ subjectId, ticket: work.ticket }))
    .map(({ subjectId, work }) => enqueue(subjectId, work, app.clock.now()));
  if (starts.length === 0) return;
  await app.storage.write(starts, dropProgress('lesson'));
  void app.syncing.upload();
}

function readOpen({ storage, clock }: App, purpose: Resumable): Promise<Candidate[]> {
  return purpose === 'review' ? readDue(storage, clock.now()) : readLessons(storage);
}

/** A saved session, less what is no longer open. */
function narrow(saved: Pick<Session, 'plan' | 'progress'>, open: Candidate[]): Session {
  return resume(saved, isAmong(open));
}

/** Whether a card is still the very review or lesson that it was. */
function isAmong(open: Candidate[]) {
  const tickets = new Map(open.map(({ subjectId, ticket }) => [subjectId, ticket]));
  return ({ subjectId, ticket }: Pick<Card, 'subjectId' | 'ticket'>) => {
    const current = tickets.get(subjectId);
    return (
      !!current &&
      current.availableAt === ticket?.availableAt &&
      current.unlockedAt === ticket.unlockedAt
    );
  };
}
