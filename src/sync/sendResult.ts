import type { RefusalCause } from '../domain/outbox/receipt';
import {
  SAME_WRITE,
  type LessonWork,
  type OutboxEntry,
  type ReviewWork,
  type Ticket,
} from '../domain/outbox/work';
import type { AssignmentRecord } from '../domain/progress';
import { MINUTE, SECOND } from '../domain/time';
import { dropAssignments, saveRecords } from '../storage/cache';
import { readLevel } from '../storage/schedule';
import { attempt, conclude, excuse, fetchOne, lapsesAfter, type Delivery } from './attempt';
import type { SyncContext } from './context';
import { refreshLearner } from './refreshLearner';
import { mayHaveStray, outwaitStray } from './strays';

type Entry = OutboxEntry<ReviewWork | LessonWork>;

/** A result this new goes without its time, which a clock slightly fast would put in the future. */
const FRESH = 5 * SECOND;
/** The first refusal may only be of the result's time, which the second send leaves out. */
const MAX_REFUSALS = 2;
/** Longer than all the reads before a send can take, and far shorter than any wait between reviews. */
const CHECK_HOLDS_FOR = 5 * MINUTE;

/**
 * Sends a review or a lesson start so that it counts exactly once. Whenever there is any doubt, the
 * assignment is fetched first, and the result is sent only if it is still the one that was answered.
 */
export async function sendResult(
  context: SyncContext,
  entry: Entry,
  overtaken: boolean,
  serviceMessage?: string,
): Promise<Delivery> {
  const hasLapsed = lapsesAfter(context, CHECK_HOLDS_FOR);
  let { availableAt } = entry.work.ticket;
  const misdated = entry.doneAt > context.clock.now() + FRESH;
  if (overtaken || misdated || entry.attempts > 0 || entry.refusals > 0) {
    const strayMayLand = mayHaveStray(context, entry);
    const assignment = await fetchOne(context, 'assignments', entry.subjectId);
    if (!assignment)
      return conclude(
        context,
        entry,
        { status: 'refused', cause: 'reset' },
        dropAssignments([entry.subjectId]),
      );
    const ended =
      (await retireIfMoved(context, entry, assignment, strayMayLand)) ??
      (entry.refusals > 0 && (await explainRefusal(context, entry, assignment)));
    if (ended) return ended;
    if (entry.refusals >= MAX_REFUSALS) {
      if (strayMayLand) return outwaitStray(context, entry);
      const outcome = { status: 'refused', cause: 'unexplained', serviceMessage } as const;
      return conclude(context, entry, outcome, saveRecords('assignments', [assignment]));
    }
    availableAt = assignment.availableAt;
  }

  const permission = entry.work.kind === 'review' ? 'reviews:create' : 'assignments:start';
  const time = timeToSend(entry, availableAt, context.clock.now());
  const sent = await attempt(context, entry, permission, hasLapsed, () =>
    write(context, entry, time),
  );
  if (sent.end === 'lapsed') return sendResult(context, entry, true, serviceMessage);
  if (sent.end !== 'refused') return sent;
  return sendResult(context, { ...entry, refusals: entry.refusals + 1 }, true, sent.message);
}

/** Null leaves the time to the service. */
function timeToSend(
  { doneAt, refusals, work }: Entry,
  availableAt: number | null,
  now: number,
): number | null {
  // The service takes only a time after the item became available, which a vacation moves.
  const time = Math.max(doneAt, (availableAt ?? work.ticket.unlockedAt ?? 0) + 1);
  const postponedByVacation = availableAt !== work.ticket.availableAt;
  return refusals > 0 || postponedByVacation || time > now - FRESH ? null : time;
}

async function write(context: SyncContext, entry: Entry, doneAt: number | null): Promise<Delivery> {
  const { work } = entry;
  const { assignmentId } = work.ticket;
  const { assignment, statistic } =
    work.kind === 'review'
      ? await context.api.submitReview({
          assignmentId,
          wrongMeaning: work.wrongMeaning,
          wrongReading: work.wrongReading,
          doneAt,
        })
      : { assignment: await context.api.startLesson(assignmentId, doneAt), statistic: null };
  return conclude(
    context,
    entry,
    { status: 'accepted', stage: assignment.stage },
    saveRecords('assignments', [assignment]),
    saveRecords('statistics', statistic ? [statistic] : []),
  );
}

/** Settles the entry if the service has moved on from what the learner answered. */
async function retireIfMoved(
  context: SyncContext,
  entry: Entry,
  assignment: AssignmentRecord,
  strayMayLand: boolean,
): Promise<Delivery | null> {
  const { ticket } = entry.work;
  const saved = saveRecords('assignments', [assignment]);
  const wasReset =
    assignment.id !== ticket.assignmentId ||
    assignment.unlockedAt === null ||
    assignment.unlockedAt > (ticket.unlockedAt ?? Infinity) ||
    (assignment.stage === 0 && ticket.stage > 0);
  if (wasReset) return conclude(context, entry, { status: 'refused', cause: 'reset' }, saved);
  if (!(await wasAnswered(context, ticket, assignment))) return null;
  // The card was out of date and its next review due, which a send still on its way would take.
  const nextWasDue = (assignment.availableAt ?? Infinity) <= entry.doneAt + MINUTE;
  if (strayMayLand && nextWasDue) return outwaitStray(context, entry);
  const cause = entry.attempts > 0 ? 'earlier-upload' : 'elsewhere';
  return conclude(context, entry, { status: 'recorded', cause, stage: assignment.stage }, saved);
}

async function wasAnswered(
  context: SyncContext,
  ticket: Ticket,
  assignment: AssignmentRecord,
): Promise<boolean> {
  if (assignment.stage !== ticket.stage) return true;
  if (assignment.availableAt === ticket.availableAt) return false;
  // Retiring a subject stamps its statistics too. The service refuses the result either way.
  if (assignment.hidden) return false;
  // A vacation moves the due time, but so does a review that ends on the stage where it began.
  const statistic = await fetchOne(context, 'statistics', assignment.subjectId);
  if (!statistic || statistic.meaningRight <= ticket.reviews) return false;
  // The count alone will not do: the ticket's may have lacked the review that led up to it.
  const { updatedAt } = statistic;
  const lastChangeWasReview = Math.abs(assignment.updatedAt - updatedAt) < SAME_WRITE;
  const earliest = Math.max(ticket.availableAt ?? 0, (ticket.updatedAt ?? 0) + SAME_WRITE);
  return lastChangeWasReview || updatedAt >= earliest;
}

/** Finds why the service refused a result that it has not had. Null: no reason was found. */
async function explainRefusal(
  context: SyncContext,
  entry: Entry,
  assignment: AssignmentRecord,
): Promise<Delivery | null> {
  const refuse = (cause: RefusalCause) =>
    conclude(
      context,
      entry,
      { status: 'refused', cause },
      saveRecords('assignments', [assignment]),
    );

  const learner = await refreshLearner(context);
  if (learner.vacationStartedAt !== null) return excuse(context, entry, 'vacation');
  if (assignment.hidden) return refuse('retired');
  if (((await readLevel(context.storage, entry.subjectId)) ?? 0) > learner.maxLevelGranted)
    return refuse('subscription');
  if (assignment.availableAt !== null) {
    // The service's own word, since it may be the device's clock that made the item look due.
    const due = await context.api.dueReport();
    const isDue = assignment.availableAt <= due.hour || due.subjectIds.includes(entry.subjectId);
    if (!isDue) return excuse(context, entry, 'postponed');
  }
  return null;
}
