import { createStore } from 'zustand/vanilla';
import { promptOf, type Plan, type Session } from '../../domain/session/session';
import { resume } from '../../domain/session/steps';
import { savePlan } from '../../storage/sessions';
import type { Storage, Write } from '../../storage/storage';
import { createItemCache, type QuizItem } from './items';
import type { Feedback } from './judge';
import { placeWrites } from './records';

export interface QuizState {
  session: Session | null;
  /** The item on screen. Null once the session is over. */
  item: QuizItem | null;
  /** Counts the cards shown. An action names its turn, and is dropped if that card has gone. */
  turn: number;
  feedback: Feedback | null;
  /** The last action could not be saved, and was taken back. */
  saveFailed: boolean;
}

/** What is on screen in a session, kept in step with what is on disk. */
export function createStage(storage: Storage) {
  const store = createStore<QuizState>(() => ({
    session: null,
    item: null,
    turn: 0,
    feedback: null,
    saveFailed: false,
  }));
  const items = createItemCache(storage);
  let savedPlan: Plan | null = null;
  let lastAction: Promise<unknown> = Promise.resolve();

  /** The state that shows a session's next card, passing over any that the course has withdrawn. */
  async function nextCard(session: Session): Promise<Partial<QuizState> & { session: Session }> {
    const prompt = promptOf(session);
    const item = prompt && (await items.get(prompt.subjectId));
    if (prompt && !item)
      return nextCard(resume(session, card => card.subjectId !== prompt.subjectId));
    return { session, item, feedback: null, turn: store.getState().turn + 1 };
  }

  function readAhead({ progress, mark }: Session) {
    items.keepOnly(
      [...progress.inPlay.slice(0, 3), ...(mark ? [mark] : [])].map(item => item.subjectId),
    );
  }

  return {
    store,
    items,
    nextCard,

    show(state: Partial<QuizState>) {
      store.setState({ ...state, saveFailed: false });
      if (state.session) readAhead(state.session);
    },

    /** Shows a step at once and saves it. If that fails, `act` takes it back. */
    async commit(state: Partial<QuizState> & { session: Session }, writes: Write[]) {
      const { plan } = state.session;
      const isNewPlan = plan !== savedPlan && plan.policy.purpose !== 'practice';
      const saving = storage.write(
        isNewPlan ? savePlan(plan) : [],
        placeWrites(state.session),
        writes,
      );
      this.show(state);
      await saving;
      savedPlan = plan;
    },

    /** Runs actions one at a time, so that no card follows an answer that is not yet on disk. */
    act<Result>(action: (state: QuizState) => Promise<Result>): Promise<Result | undefined> {
      const done = lastAction.then(async () => {
        const before = store.getState();
        try {
          return await action(before);
        } catch {
          store.setState({ ...before, saveFailed: true });
          return undefined;
        }
      });
      lastAction = done;
      return done;
    },
  };
}
