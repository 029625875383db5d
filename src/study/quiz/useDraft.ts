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
  // Refs, since a phone can report several keys between two renders.
  const turnLeft = useRef<number>(null);
  const leftover = useRef<{ answer: string; field: string }>(null);

  const isLeaving = () => turnLeft.current === turn;

  return {
    /** Null once it belongs to a card that has gone. */
    draft: draft.turn === turn || (draft.early && draft.turn === turn + 1) ? draft : null,
    isLeaving,

    write: (text: string) =>
      setDraft(isLeaving() ? { turn: turn + 1, text, early: true } : { turn, text }),

    async moveOn(answer: string) {
      turnLeft.current = turn;
      leftover.current = { answer, field: answer };
      setDraft({ turn: turn + 1, text: '', early: true });
      await quiz.moveOn(turn);
      if (quiz.store.getState().turn !== turn) return;
      // A save failed, and the card stays.
      turnLeft.current = leftover.current = null;
      setDraft({ turn, text: answer });
    },

    /** A phone's field cannot be emptied while keys keep coming: they follow the last answer. */
    withoutLeftover(field: string, after: 'key' | 'submit') {
      const left = leftover.current;
      const isStale =
        left && field.startsWith(left.field) && (after === 'submit' || field !== left.field);
      leftover.current = isStale ? { ...left, field } : null;
      return isStale ? field.slice(left.answer.length) : field;
    },
  };
}
