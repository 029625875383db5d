import { createStore } from 'zustand/vanilla';
import type { Clock } from '../device/clock';
import { MINUTE } from '../domain/time';

/** The service's time, renewed on each minute, so that counts move on as the hours pass. */
export function createMinutes(clock: Clock) {
  const store = createStore(() => ({ now: clock.now() }));
  let cancel = () => {};

  /** Also for a return to the app, since timers stand still in the background. */
  function tick() {
    cancel();
    const now = clock.now();
    store.setState({ now });
    cancel = clock.after(MINUTE - (now % MINUTE), tick);
  }

  return { store, tick, stop: () => cancel() };
}

export type Minutes = ReturnType<typeof createMinutes>;
