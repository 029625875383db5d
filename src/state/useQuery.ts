import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { watchTopics, type Query } from './query';
import { useApp } from './useApp';

/** A sync announces changes many times a second. Reading that often would only slow it down. */
const REST_BETWEEN_READS = 200;

type Result<Value> = { key: string; value: Value } | { key: string; error: unknown };

/**
 * A query's value, read again when it goes stale, but never while its screen is out of sight.
 * Undefined until it is first read for these arguments, which must be plain JSON.
 * A failed read throws, for the screen's error boundary.
 */
export function useQuery<Value, Args extends unknown[]>(
  query: Query<Value, Args>,
  ...args: Args
): Value | undefined {
  const app = useApp();
  const navigation = useContext(NavigationContext);
  const key = JSON.stringify(args);
  const [result, setResult] = useState<Result<Value>>();

  useEffect(() => {
    let stale = false;
    let busy = false;
    let ended = false;
    let cancelRest = () => {};

    async function read() {
      stale = false;
      busy = true;
      const loaded = await query.load(app, ...(JSON.parse(key) as Args)).then(
        value => ({ key, value }),
        (error: unknown) => ({ key, error }),
      );
      if (ended) return;
      setResult(loaded);
      cancelRest = app.clock.after(REST_BETWEEN_READS, () => {
        busy = false;
        refresh();
      });
    }

    function refresh() {
      if (stale && !busy && navigation?.isFocused() !== false) void read();
    }

    const stopWatching = watchTopics(app, query.topics, () => {
      stale = true;
      refresh();
    });
    const stopListening = navigation?.addListener('focus', refresh);
    void read();
    return () => {
      ended = true;
      cancelRest();
      stopWatching();
      stopListening?.();
    };
  }, [app, navigation, query, key]);

  if (result?.key !== key) return undefined;
  if ('error' in result) throw result.error;
  return result.value;
}
