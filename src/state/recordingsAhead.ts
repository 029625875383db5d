import { firstVoices } from '../domain/recordings';
import { DAY } from '../domain/time';
import { readDueRecordings, readLessonRecordings } from '../storage/recordings';
import type { App } from './app';

/** Fewer than a browser's cache keeps, so that fetching ahead never evicts its own files. */
const MOST_RECORDINGS = 250;
const MOST_LESSONS = 50;
/** One file may be missing from the host. This many in a row mean that the network has gone. */
const MOST_FAILURES = 3;

async function readWanted({ storage, clock }: App): Promise<string[]> {
  const [due, lessons] = await Promise.all([
    readDueRecordings(storage, MOST_RECORDINGS, clock.now() + DAY),
    readLessonRecordings(storage, MOST_LESSONS),
  ]);
  const forLessons = lessons.flatMap(firstVoices);
  const forReviews = due.flatMap(firstVoices).slice(0, MOST_RECORDINGS - forLessons.length);
  return [...forReviews, ...forLessons].map(({ url }) => url);
}

/**
 * After each sync, caches the recordings for the next day's reviews and the next lessons, one at
 * a time so as to leave the network to what the learner is waiting for. Returns how to stop.
 */
export function fetchRecordingsAhead(app: App): () => void {
  let latestRound = 0;

  async function fetchRound() {
    const round = ++latestRound;
    let failures = 0;
    const [wanted, isCached] = await Promise.all([
      readWanted(app),
      app.device.files.cachedRecordings(),
    ]);
    for (const url of wanted.filter(each => !isCached(each))) {
      if (round !== latestRound || !app.account.store.getState().connected) return;
      failures = (await app.device.files.recording(url)) === null ? failures + 1 : 0;
      if (failures === MOST_FAILURES) return;
    }
  }

  // What is missed is fetched after the next sync, or when it is played.
  const stopWatching = app.storage.watch(['synced'], () => void fetchRound().catch(() => {}));
  return () => {
    latestRound++;
    stopWatching();
  };
}
