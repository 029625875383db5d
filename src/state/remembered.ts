import { floorToHour } from '../domain/time';
import type { Topic } from '../storage/storage';
import type { App } from './app';
import type { Query } from './query';

/**
 * A costly query whose latest value is shared by all who ask, and worked out again only when its
 * topics, its arguments or the hour have changed.
 */
export function remembered<Value, Args extends unknown[]>(
  topics: readonly Topic[],
  load: Query<Value, Args>['load'],
): Query<Value, Args> {
  const memories = new WeakMap<App, { key: string; value: Promise<Value>; forget(): void }>();

  function remember(app: App, key: string, args: Args) {
    const stopWatching = app.storage.watch(topics, forget);
    const memory = { key, value: load(app, ...args), forget };
    function forget() {
      stopWatching();
      if (memories.get(app) === memory) memories.delete(app);
    }
    memory.value.catch(forget);
    memories.get(app)?.forget();
    memories.set(app, memory);
    return memory.value;
  }

  return {
    topics: [...topics, 'time'],
    async load(app, ...args) {
      // The caller may have heard of a change just before this memory does.
      await Promise.resolve();
      const key = JSON.stringify([floorToHour(app.clock.now()), args]);
      const memory = memories.get(app);
      return memory?.key === key ? memory.value : remember(app, key, args);
    },
  };
}
