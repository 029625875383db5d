import { WRONG } from '../../domain/answers/verdict';
import { resultsOf } from '../../domain/session/results';
import { promptOf, remainingCount, type Session } from '../../domain/session/session';
import * as steps from '../../domain/session/steps';
import { MINUTE } from '../../domain/time';
import { forgetLastAnswer } from '../../storage/history';
import { releaseHeld, withdrawHeld } from '../../storage/outbox';
import type { Write } from '../../storage/storage';
import type { Ground } from '../ground';
import type { Syncing } from '../syncing';
import type { QuizItem } from './items';
import { judge, type Feedback } from './judge';
import { answerWrites, cutShortWrites, missWrites } from './records';
import { createStage, type QuizState } from './stage';

/** A longer wait between two answers is a break, not study. */
const LONGEST_ANSWER = MINUTE;

type Showing = QuizState & { session: Session; item: QuizItem };

/** The one running session: reviews, a lesson quiz or practice. No action rejects. */
export function createQuiz({ storage, clock }: Ground, syncing: Syncing) {
  const stage = createStage(storage);
  const { store, act, nextCard } = stage;
  let lastAnswerAt = 0;
  let timeSpent = 0;

  const onTurn = <Result>(turn: number, action: (state: Showing) => Promise<Result>) =>
    act(async ({ session, item, ...state }) =>
      session && item && state.turn === turn ? action({ ...state, session, item }) : undefined,
    );

  /** Sends what a session has finished, and fetches what that unlocks once it is over. */
  function passOn(session: Session, isOver = !promptOf(session)) {
    if (session.plan.policy.purpose !== 'practice')
      void (isOver ? syncing.sync() : syncing.upload());
  }

  const holdsResult = (session: Session) =>
    session.mark?.verdict === 'close' && resultsOf(session).length > 0;

  async function mark(session: Session, feedback: Feedback, ...first: Write[]) {
    const writes = answerWrites(session, feedback, clock.now(), timeSpent);
    await stage.commit({ session, feedback }, [...first, ...writes]);
    if (resultsOf(session).length > 0 && !holdsResult(session)) passOn(session);
  }

  /** Saves a step and shows the card that it leads to. */
  async function stepTo(session: Session, writes: Write[] = []) {
    const next = await nextCard(session);
    await stage.commit(next, [...writes, ...cutShortWrites(session, next.session, clock.now())]);
    if (!next.item) passOn(next.session);
  }

  async function count(session: Session, feedback: Feedback) {
    const { verdict } = feedback.verdict;
    if (verdict === 'retry') return stage.show({ session: steps.retry(session), feedback });
    const now = clock.now();
    timeSpent = Math.max(0, Math.min(now - lastAnswerAt, LONGEST_ANSWER));
    lastAnswerAt = now;
    await mark(steps.answer(session, verdict), feedback);
  }

  return {
    store,

    start: (session: Session) =>
      act(async ({ session: previous }) => {
        // Left over only if leaving could not write. It must not pass for this session's.
        if (previous && holdsResult(previous)) await storage.write(releaseHeld());
        lastAnswerAt = clock.now();
        stage.show(await nextCard(session));
        return true;
      }),

    submit: (turn: number, typed: string) =>
      onTurn(turn, async ({ session, item }) => {
        const question = promptOf(session)?.question;
        if (session.mark || !question || question === 'writing') return;
        const latest = (await stage.items.get(item.subject.id)) ?? item;
        const feedback = await judge(storage, latest, question, typed);
        if (feedback) await count(session, feedback);
      }),

    /** For an answer that is not typed: a drawing, or the learner's own word. */
    grade: (turn: number, right: boolean) =>
      onTurn(turn, async ({ session }) => {
        if (session.mark) return;
        await count(session, {
          typed: '',
          verdict: right ? { verdict: 'correct', matched: '' } : WRONG,
        });
      }),

    moveOn: (turn: number) =>
      onTurn(turn, async ({ session }) => {
        if (!session.mark) return;
        const next = await nextCard(steps.moveOn(session));
        const writes = holdsResult(session) ? [releaseHeld()] : [];
        writes.push(...cutShortWrites(session, next.session, clock.now()));
        if (writes.length > 0) await stage.commit(next, writes);
        else stage.show(next);
        if (holdsResult(session) || !next.item) passOn(next.session);
      }),

    undo: (turn: number) =>
      onTurn(turn, async ({ session }) => {
        const undone = steps.undo(session);
        if (undone === session || !session.last) return;
        const { subjectId } = session.last.mark;
        await stepTo(undone, [forgetLastAnswer(subjectId), ...missWrites(undone, subjectId)]);
      }),

    countAsWrong: (turn: number) =>
      onTurn(turn, async ({ session, item, feedback }) => {
        const missed = steps.countAsWrong(session);
        if (missed === session || !feedback) return;
        await mark(
          missed,
          { ...feedback, verdict: WRONG },
          withdrawHeld(resultsOf(session).map(result => result.subjectId)),
          forgetLastAnswer(item.subject.id),
        );
      }),

    skip: (turn: number) =>
      onTurn(turn, async ({ session }) => {
        if (session.mark) return;
        if (remainingCount(session) === 1) return 'last-item';
        await stepTo(steps.skip(session));
        return 'skipped';
      }),

    wrapUp: () =>
      act(async ({ session }) => {
        if (!session) return;
        const wrapped = steps.wrapUp(session);
        const sameCard = promptOf(wrapped)?.subjectId === promptOf(session)?.subjectId;
        await stage.commit(sameCard ? { session: wrapped } : await nextCard(wrapped), []);
        if (!promptOf(wrapped)) passOn(wrapped);
      }),

    /** Closes the session. An unfinished one stays on disk, to be resumed. */
    leave: () =>
      act(async ({ session }) => {
        if (!session) return;
        if (holdsResult(session)) await storage.write(releaseHeld());
        stage.show({ session: null, item: null, feedback: null });
        if (promptOf(session)) passOn(session, true);
      }),

    /** Runs work on a saved session, so that no step, start or discard overlaps it. */
    betweenSteps: (task: () => Promise<void>) => act(() => task().catch(() => {})),

    /** Closes the session without a write, for when its account is being forgotten. */
    discard: () => act(async () => stage.show({ session: null, item: null, feedback: null })),
  };
}

export type Quiz = ReturnType<typeof createQuiz>;
