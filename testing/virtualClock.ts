/** A clock that moves only when told to. `isBusy` says whether real work is still under way. */
export function virtualClock(start: number, isBusy: () => boolean) {
  let now = start;
  const timers = new Set<{ at: number; callback: () => void }>();

  async function idle() {
    do await new Promise(resolve => setImmediate(resolve));
    while (isBusy());
  }

  function fireNext(limit: number): boolean {
    const next = [...timers].reduce((a, b) => (a && a.at <= b.at ? a : b), undefined as any);
    if (!next || next.at > limit) return false;
    timers.delete(next);
    now = Math.max(now, next.at);
    next.callback();
    return true;
  }

  return {
    now: () => now,
    after(delay: number, callback: () => void) {
      const timer = { at: now + delay, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Lets all that needs no time run to its end. */
    idle,
    /** Moves on, firing each timer on the way. */
    async advance(duration: number) {
      const end = now + duration;
      do await idle();
      while (fireNext(end));
      now = end;
    },
    /** Moves on with no timer firing early, as when the app is closed or asleep. */
    jump(duration: number) {
      now += duration;
    },
    /** Moves on for as long as it takes a promise to settle, up to a day. */
    async until<Result>(promise: Promise<Result>): Promise<Result> {
      let settled = false;
      promise.finally(() => (settled = true)).catch(() => {});
      const limit = now + 86_400_000;
      for (await idle(); !settled; await idle()) {
        if (!fireNext(limit)) throw new Error('The promise never settled.');
      }
      return promise;
    },
  };
}
