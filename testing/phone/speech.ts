import { isIos } from './platform';
import { sound } from './sound';

const VOICES = ['en-GB', 'ja-JP'];

function requireEngine() {
  if (!speech.hasEngine) throw new Error('Failed to initialize TTS engine');
}

/** @mhpdev/react-native-speech. It queues, and accepts a language for which it has no voice. */
export const speech = {
  /** The languages of the voices installed. */
  voices: VOICES,
  hasEngine: true,
  /** Everything handed over, with the rate on the platform's own scale. */
  spoken: [] as { text: string; language: string; rate: number }[],
  /** What has been handed over since the last stop. */
  queue: [] as string[],
  installerOpened: false,

  relaunch() {
    speech.queue = [];
  },

  wipe() {
    Object.assign(speech, { voices: VOICES, hasEngine: true, spoken: [], installerOpened: false });
  },

  native: {
    getConstants: () => ({}),
    async getAvailableVoices(prefix = '') {
      requireEngine();
      return speech.voices
        .filter(language => language.toLowerCase().startsWith(prefix.toLowerCase()))
        .map(language => ({ language, name: language, identifier: language, quality: 'Default' }));
    },
    async speakWithOptions(text: string, { language, rate, silentMode }: any) {
      requireEngine();
      if (isIos() && silentMode === 'respect') sound.native.setCategory('Ambient', false);
      speech.spoken.push({ text, language, rate });
      speech.queue.push(text);
      return String(speech.spoken.length);
    },
    async stop() {
      requireEngine();
      speech.queue = [];
    },
    async openVoiceDataInstaller() {
      speech.installerOpened = true;
    },
  },
};
