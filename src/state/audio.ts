import type { Cue } from '../device/audio/audio';
import { recordingsOf, usualRecordings } from '../domain/recordings';
import type { Recording, Subject } from '../domain/subject';
import type { App } from './app';

/** `none`: there is no such recording. A request that a later one overtook counts as `playing`. */
export type Playback = 'playing' | 'unavailable' | 'none';

const latestRequests = new WeakMap<App, object>();

/** Silences everything, a recording that is still being fetched included. */
export function stopAudio(app: App): void {
  latestRequests.delete(app);
  app.device.audio.stop();
  void app.device.speech.stop();
}

/** Plays the word as the learner read it, or with no reading named, in its usual way. */
export function playWord(
  app: App,
  subject: Subject,
  reading?: string,
  cue?: Cue,
): Promise<Playback> {
  return playFirstOf(
    app,
    reading === undefined ? usualRecordings(subject) : recordingsOf(subject.recordings, reading),
    cue,
  );
}

/** Plays a word that the learner has not asked to hear just now. */
export const autoplayWord = (app: App, subject: Subject, reading?: string) =>
  playWord(app, subject, reading, 'automatic');

/** Plays the first of the recordings that can be had. It never rejects. */
export async function playFirstOf(
  app: App,
  recordings: Recording[],
  cue: Cue = 'asked',
): Promise<Playback> {
  stopAudio(app);
  const request = {};
  latestRequests.set(app, request);
  for (const { url } of recordings) {
    try {
      const location = await app.device.files.recording(url);
      if (latestRequests.get(app) !== request) return 'playing';
      if (location === null) continue;
      await app.device.audio.play(location, cue);
      return 'playing';
    } catch {
      // Another voice may still play.
    }
  }
  return recordings.length > 0 ? 'unavailable' : 'none';
}

/** Speaks on the device, at the learner's chosen speed. It never rejects. */
export function speakSentence(app: App, text: string): Promise<'speaking' | 'no-voice' | 'failed'> {
  stopAudio(app);
  return app.device.speech
    .speak(text, app.settings.store.getState().sentenceRate)
    .catch(() => 'failed');
}
