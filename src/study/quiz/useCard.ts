import { useState } from 'react';
import { canUndo, openItem, type Prompt, type Session } from '../../domain/session/session';
import type { Facet } from '../../domain/subject';
import type { Feedback } from '../../state/quiz/judge';
import { useApp } from '../../state/useApp';
import { useToast } from '../../ui/Toast';
import type { Commands } from './shortcuts';

const CLOSED = { revealed: false, details: false, comparing: false, addingSynonym: false };

/** What is open on the card, and what can be done with it. All of it lapses with the turn. */
export function useCard(session: Session, prompt: Prompt, turn: number, feedback: Feedback | null) {
  const { quiz } = useApp();
  const toast = useToast();
  const [state, setState] = useState({ turn, ...CLOSED });
  const open = state.turn === turn ? state : CLOSED;
  const set = (changes: Partial<typeof CLOSED>) => setState({ ...open, ...changes, turn });

  const { mark, plan, progress } = session;
  const answered = mark !== null || open.revealed;

  async function skip() {
    const result = await quiz.skip(turn);
    if (result) toast(result === 'skipped' ? 'Skipped' : 'Last item');
  }

  const commands: Commands = {
    ...(!answered && { skip: () => void skip() }),
    ...(canUndo(session) && { undo: () => void quiz.undo(turn) }),
    ...(mark?.verdict === 'close' && { countAsWrong: () => void quiz.countAsWrong(turn) }),
    ...(answered && { details: () => set({ details: !open.details }) }),
    // A synonym is a write, and practice sends none.
    ...(answered &&
      plan.policy.purpose !== 'practice' && { addSynonym: () => set({ addingSynonym: true }) }),
    ...(feedback?.mixUp && !open.comparing && { compare: () => set({ comparing: true }) }),
    ...(plan.policy.purpose !== 'lesson' && !progress.wrappingUp && { wrapUp: quiz.wrapUp }),
  };

  const covered = openItem(progress, prompt.subjectId)?.questions.find(
    (question): question is Facet =>
      question !== prompt.question && (question === 'meaning' || question === 'reading'),
  );

  return { open, set, answered, commands, covered };
}
