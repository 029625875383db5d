import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { Cue } from './audio';

/** Call before each sound. On iOS, speech shares the session, and the default one stops music. */
export function mixWithMusic(cue: Cue): void {
  // Ambient always mixes, and obeys the silent switch. On Android it is the notification stream.
  if (Platform.OS === 'ios' && cue === 'automatic') Sound.setCategory('Ambient', false);
  else Sound.setCategory('Playback', true);
}
