import type { Speech } from './speech';

const VOICE_LIST_WAIT_MS = 500;

export function createSpeech(): Speech {
  let latestRequest = 0;
  const stop = () => {
    speechSynthesis.cancel();
    return ++latestRequest;
  };
  return {
    async speak(text, rate) {
      const request = stop();
      const voice = await japaneseVoice();
      if (!voice) return 'no-voice';
      if (request === latestRequest) {
        const utterance = new SpeechSynthesisUtterance(text);
        speechSynthesis.speak(Object.assign(utterance, { voice, rate, lang: 'ja-JP' }));
      }
      return 'speaking';
    },
    stop: async () => void stop(),
    voiceInstructions:
      'Add a Japanese voice in your system’s language or speech settings, then restart the browser.',
    openVoiceInstaller: null,
  };
}

/** Only a voice on this device: the others send the text to the browser's maker. */
async function japaneseVoice() {
  // The list is empty until the browser has loaded it, and no event comes if there are no voices.
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise(resolve => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICE_LIST_WAIT_MS);
    });
  }
  return speechSynthesis.getVoices().find(voice => voice.localService && /^ja\b/.test(voice.lang));
}
