import { useRef, useState } from 'react';
import { useApp } from '../../state/useApp';

interface Draft {
  turn: number;
  text: string;
  /** Typed after moving on but before its card appeared, and so not yet turned into kana. */
  early?: boolean;
}

/** What is typed and not yet marked. From the moment of moving on, it is the next card's. */
export function useDraft(turn: number) {
  const { quiz } = useApp();
  const [draft, setDraft] = useState<Draft>({ turn, text: '' });
  // A ref, since a phone can report several keys between two renders.
  const turnLeft = useRef<number>(null);

  const isLeaving = () => turnLeft.current === turn;

  return {
    /** Null once it belongs to a card that has gone. */
    draft: draft.turn === turn || (draft.early && draft.turn === turn + 1) ? draft : null,
    isLeaving,

    write: (text: string) =>
      setDraft(isLeaving() ? { turn: turn + 1, text, early: true } : { turn, text }),

    /** False if a save failed, and the card stays. */
    async moveOn(answer: string) {
      turnLeft.current = turn;
      setDraft({ turn: turn + 1, text: '', early: true });
      await quiz.moveOn(turn);
      if (quiz.store.getState().turn !== turn) return true;
      turnLeft.current = null;
      setDraft({ turn, text: answer });
      return false;
    },
  };
}
