import Synthesiser from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import { mixWithMusic } from '../audio/mixWithMusic';
import type { Speech } from './speech';

const IOS = {
  normalRate: 0.5,
  voiceInstructions:
    'Add a Japanese voice in Settings, under Accessibility, Read & Speak (or Spoken Content), Voices.',
  openVoiceInstaller: null,
};
const ANDROID = {
  normalRate: 1,
  voiceInstructions: 'Install the Japanese voice data in Settings, under Text-to-speech output.',
  openVoiceInstaller: () => Synthesiser.openVoiceDataInstaller(),
};

export function createSpeech(): Speech {
  const { normalRate, ...installing } = Platform.OS === 'ios' ? IOS : ANDROID;
  let turn = 0;

  async function stop() {
    turn++;
    // Every call rejects on an Android phone with no speech engine, where nothing is being said.
    await Synthesiser.stop().catch(() => undefined);
  }

  return {
    ...installing,
    stop,
    async speak(text, rate) {
      const stopped = stop();
      const ownTurn = turn;
      mixWithMusic('asked');
      // Without a Japanese voice, Android would read the text in another language.
      const voices = await Synthesiser.getAvailableVoices('ja').catch(() => []);
      await stopped;
      if (voices.length === 0) return 'no-voice';
      // The library queues, so a sentence that was overtaken must not reach it.
      if (ownTurn === turn) {
        await Synthesiser.speak(text, {
          language: 'ja-JP',
          rate: rate * normalRate,
          // The one mode that leaves the audio session as it is.
          silentMode: 'obey',
        });
      }
      return 'speaking';
    },
  };
}
