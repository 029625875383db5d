import type { Topic } from '../storage/storage';
import type { App } from './app';

/** Something that a screen shows, and what makes it stale. `time` comes once a minute. */
export interface Query<Value, Args extends unknown[] = []> {
  topics: readonly (Topic | 'time')[];
  load(app: App, ...args: Args): Promise<Value>;
}

export function watchTopics(
  app: App,
  topics: Query<unknown>['topics'],
  listener: () => void,
): () => void {
  const stopWatching = app.storage.watch(
    topics.filter(topic => topic !== 'time'),
    listener,
  );
  const stopTicking = topics.includes('time') ? app.minutes.store.subscribe(listener) : null;
  return () => {
    stopWatching();
    stopTicking?.();
  };
}
