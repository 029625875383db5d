import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Subject } from '../../domain/subject';
import { autoplayWord, stopAudio } from '../../state/audio';
import { useApp } from '../../state/useApp';

/** Says a word as its page comes into view, if the learner has asked for that. */
export function useAutoplay(subject: Subject | undefined): void {
  const app = useApp();
  const inView = useIsFocused() ? subject?.id : undefined;
  const play = useEffectEvent(() => subject && void autoplayWord(app, subject));
  useEffect(() => {
    if (inView === undefined || !app.settings.store.getState().autoplayVocab) return;
    play();
    return () => stopAudio(app);
  }, [app, inView]);
}
