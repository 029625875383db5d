import type { Page } from '@playwright/test';

/**
 * Notes each recording that really begins to play. A test browser has no voices, so speech is
 * imitated, with a Japanese voice only once `installVoice` has been called.
 */
export async function listenTo(page: Page) {
  await page.addInitScript(() => {
    const heard = { played: [] as string[], spoken: [] as unknown[], voices: [{ lang: 'en-GB' }] };
    Object.assign(window, { heard, speaking: false });
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      const { src } = this;
      await play.call(this);
      heard.played.push(src);
    };
    (window as any).SpeechSynthesisUtterance = function (this: any, text: string) {
      this.text = text;
    };
    Object.assign(speechSynthesis, {
      getVoices: () => heard.voices.map(voice => ({ ...voice, localService: true })),
      cancel: () => Object.assign(window, { speaking: false }),
      speak({ text, rate }: SpeechSynthesisUtterance) {
        heard.spoken.push({ text, rate });
        Object.assign(window, { speaking: true });
      },
    });
  });
  return {
    played: () => page.evaluate<string[]>('heard.played'),
    spoken: () => page.evaluate<{ text: string; rate: number }[]>('heard.spoken'),
    speaking: () => page.evaluate<boolean>('speaking'),
    installVoice: () => page.evaluate(`heard.voices.push({ lang: 'ja-JP' })`),
  };
}
