import Sound from 'react-native-sound';
import type { Audio } from './audio';
import { mixWithMusic } from './mixWithMusic';

export function createAudio(): Audio {
  let current: Sound | null = null;

  function stop() {
    current?.release();
    current = null;
  }

  return {
    stop,
    play: (location, cue) =>
      new Promise((resolve, reject) => {
        stop();
        mixWithMusic(cue);
        const sound: Sound = new Sound(location, '', (error: unknown) => {
          if (error) return reject(new Error('The recording cannot be played.', { cause: error }));
          // Releasing does nothing while a sound loads, so one that was overtaken is released here.
          if (sound === current) sound.play(() => sound.release());
          else sound.release();
          resolve();
        });
        current = sound;
      }),
  };
}
