import { useEffect, useEffectEvent, useState } from 'react';
import type { Question } from '../../domain/question';
import type { Subject } from '../../domain/subject';
import { autoplayWord } from '../../state/audio';
import type { Feedback } from '../../state/quiz/judge';
import { useApp } from '../../state/useApp';

/** Long enough to see the green. */
const AUTO_ADVANCE_MS = 450;

/** Plays the word and moves on, where the settings ask. Says whether the recording was missing. */
export function useAfterAnswer(
  subject: Subject,
  question: Question,
  turn: number,
  feedback: Feedback | null,
  lingering: boolean,
): boolean {
  const app = useApp();
  const [silentTurn, setSilentTurn] = useState<number | null>(null);
  const verdict = feedback?.verdict;
  const isRight = verdict?.verdict === 'correct' || verdict?.verdict === 'close';

  const play = useEffectEvent(async () => {
    // After a meaning, the recording would give away a reading that may be still to come.
    const isReading = question === 'reading' || question === 'reverse';
    const mayPlay = isReading || (question === 'meaning' && subject.type === 'kana_vocabulary');
    if (!isRight || !mayPlay || !app.settings.store.getState().autoplayVocab) return;
    const result = await autoplayWord(app, subject, (isReading && verdict.matched) || undefined);
    if (result === 'unavailable') setSilentTurn(turn);
  });
  useEffect(() => void play(), [feedback]);

  const advances = verdict?.verdict === 'correct' && !lingering;
  useEffect(() => {
    if (!advances || !app.settings.store.getState().autoAdvance) return;
    return app.clock.after(AUTO_ADVANCE_MS, () => void app.quiz.moveOn(turn));
  }, [app, advances, turn]);

  return silentTurn === turn;
}
