import { facetOf } from '../src/domain/question';
import { promptOf } from '../src/domain/session/session';
import type { App } from '../src/state/app';

/** The question on screen, with a right answer and a wrong one. Null once the session is over. */
export function onScreen({ quiz }: App) {
  const { session, item, turn } = quiz.store.getState();
  const prompt = session && promptOf(session);
  if (!prompt || !item) return null;
  const facet = prompt.question === 'writing' ? 'meaning' : facetOf(prompt.question);
  const answers = facet === 'meaning' ? item.subject.meanings : item.subject.readings;
  return {
    subjectId: prompt.subjectId,
    question: prompt.question,
    turn,
    right: answers.find(answer => answer.accepted)!.text,
    wrong: facet === 'meaning' ? 'quizzical zebra' : 'ぬぺぬぺぬぺ',
  };
}

/** Answers the question on screen, and stays on its mark. */
export async function answer(app: App, how: 'right' | 'wrong' = 'right') {
  const prompt = onScreen(app)!;
  await app.quiz.submit(prompt.turn, prompt[how]);
  return prompt;
}

export const moveOn = ({ quiz }: App) => quiz.moveOn(quiz.store.getState().turn);

/** Answers everything that is left rightly. */
export async function finishSession(app: App) {
  while (onScreen(app)) {
    await answer(app);
    await moveOn(app);
    if (app.quiz.store.getState().saveFailed) throw new Error('An answer was not saved.');
  }
}
