import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { stopAudio } from '../../state/audio';
import { useApp } from '../../state/useApp';

/**
 * Starts a sound and holds what came of it. Leaving the page stops it, but never a sound that
 * something else started while this was silent.
 */
export function useSound<Outcome>() {
  const app = useApp();
  const [outcome, setOutcome] = useState<Outcome | 'starting' | null>(null);
  const latest = useRef<Promise<Outcome> | null>(null);

  useFocusEffect(
    useCallback(
      () => () => {
        if (latest.current) stopAudio(app);
      },
      [app],
    ),
  );

  function start(sound: Promise<Outcome>) {
    latest.current = sound;
    setOutcome('starting');
    void sound.then(found => latest.current === sound && setOutcome(found));
  }
  return { outcome, start };
}
