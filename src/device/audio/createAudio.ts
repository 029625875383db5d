import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { Audio } from './audio';

export function createAudio(): Audio {
  mixWithMusic();
  let current: Sound | null = null;

  function stop() {
    current?.release();
    current = null;
  }

  return {
    stop,
    play: location =>
      new Promise((resolve, reject) => {
        stop();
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

/** Done at launch, because speech shares the audio session and iOS's default one stops music. */
function mixWithMusic() {
  // Ambient always mixes. The library's own flag adds a Bluetooth option meant only for recording.
  if (Platform.OS === 'ios') Sound.setCategory('Ambient', false);
  // On Android, Ambient would be the notification stream.
  else Sound.setCategory('Playback', true);
}
