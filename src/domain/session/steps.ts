import { refill, requeue } from './queue';
import {
  openItem,
  remainingCount,
  wasMissed,
  type Card,
  type Item,
  type Mark,
  type Plan,
  type Progress,
  type Session,
} from './session';

// Each step gives back the very same session when it does not apply.

export function begin(plan: Plan): Session {
  const progress = {
    drawn: 0,
    inPlay: [],
    skipped: [],
    finished: [],
    right: 0,
    wrong: 0,
    wrappingUp: false,
  };
  return { plan, progress: refill(plan, progress), mark: null, last: null };
}

/** Takes up a saved session, less the items that are no longer to be asked. */
export function resume(
  saved: Pick<Session, 'plan' | 'progress'>,
  keep: (card: Card) => boolean,
): Session {
  const { drawn, inPlay, skipped } = saved.progress;
  const plan = {
    ...saved.plan,
    cards: saved.plan.cards.filter((card, index) => index < drawn || keep(card)),
  };
  const progress = {
    ...saved.progress,
    inPlay: inPlay.filter(keep),
    skipped: skipped.filter(keep),
  };
  return { plan, progress: refill(plan, progress), mark: null, last: null };
}

/** Counts an answer to the question on screen, which stays there, marked, until `moveOn`. */
export function answer(session: Session, verdict: Mark['verdict']): Session {
  const { plan, progress } = session;
  const item = progress.inPlay[0];
  const question = item?.questions[0];
  if (session.mark || !item || !question) return session;
  const mark = { subjectId: item.subjectId, question, verdict };
  const answered = { ...item, answers: item.answers + 1 };
  const next = verdict === 'wrong' ? miss(session, answered, mark) : hit(session, answered);
  return { plan, progress: refill(plan, next), mark, last: { mark, item, before: progress } };
}

function miss({ plan, progress }: Session, item: Item, { question }: Mark): Progress {
  const misses = { ...item.misses, [question]: (item.misses[question] ?? 0) + 1 };
  // With no other item to come between, its own other half does.
  const questions =
    progress.inPlay.length === 1 ? [...item.questions.slice(1), question] : item.questions;
  const inPlay = requeue(plan, progress, { ...item, misses, questions }, 'missed');
  return { ...progress, inPlay, wrong: progress.wrong + 1 };
}

function hit({ plan, progress }: Session, item: Item): Progress {
  const rest = { ...item, questions: item.questions.slice(1) };
  const others = progress.inPlay.slice(1);
  const counted = { ...progress, right: progress.right + 1 };
  if (rest.questions.length === 0) {
    const finished = [...progress.finished, { subjectId: item.subjectId, missed: wasMissed(item) }];
    return { ...counted, inPlay: others, finished };
  }
  const inPlay = plan.backToBack ? [rest, ...others] : requeue(plan, progress, rest, 'otherHalf');
  return { ...counted, inPlay };
}

export function moveOn(session: Session): Session {
  if (!session.mark) return session;
  return { ...session, mark: null, last: session.mark.verdict === 'wrong' ? session.last : null };
}

/** An answer that counts for nothing still ends the offer of Undo. */
export function retry(session: Session): Session {
  return session.last ? { ...session, last: null } : session;
}

/** Takes back the last miss and asks that question again, even if the next card is showing. */
export function undo(session: Session): Session {
  const { last, progress } = session;
  if (last?.mark.verdict !== 'wrong') return session;
  const others = (items: Item[]) => items.filter(item => item.subjectId !== last.item.subjectId);
  const inPlay = [last.item, ...others(progress.inPlay)];
  const undone = {
    ...progress,
    inPlay,
    skipped: others(progress.skipped),
    wrong: progress.wrong - 1,
  };
  return { ...session, progress: undone, mark: null, last: null };
}

/** Turns the near miss on screen into a miss. */
export function countAsWrong(session: Session): Session {
  if (session.mark?.verdict !== 'close' || !session.last) return session;
  const missed = answer({ ...session, progress: session.last.before, mark: null }, 'wrong');
  return session.progress.wrappingUp ? wrapUp(missed) : missed;
}

/** Sends the item on screen to the end of the whole queue. It keeps its misses. */
export function skip(session: Session): Session {
  const { plan, progress } = session;
  const [item, ...inPlay] = progress.inPlay;
  if (session.mark || !item || remainingCount(session) === 1) return session;
  return {
    ...session,
    progress: refill(plan, { ...progress, inPlay, skipped: [...progress.skipped, item] }),
  };
}

/** Drops every item that has no counted answer. */
export function wrapUp(session: Session): Session {
  const { plan, progress } = session;
  const begun = (items: Item[]) => items.filter(item => item.answers > 0);
  const narrowed = {
    ...progress,
    drawn: plan.cards.length,
    inPlay: begun(progress.inPlay),
    skipped: begun(progress.skipped),
    wrappingUp: true,
  };
  return { ...session, progress: refill(plan, narrowed) };
}

/** The item that the answer on screen has just finished, if it has. */
export function justFinished({ mark, last, progress }: Session): Item | null {
  return mark && last && !openItem(progress, mark.subjectId) ? last.item : null;
}
