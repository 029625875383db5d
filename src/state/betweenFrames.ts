import type { Clock } from '../device/clock';

/** Milliseconds of work between frames. */
const SLICE = 5;

export async function betweenFrames<Result>(clock: Clock, steps: Generator<void, Result>) {
  for (;;) {
    for (const until = clock.now() + SLICE; clock.now() < until;) {
      const step = steps.next();
      if (step.done) return step.value;
    }
    await new Promise<void>(resolve => clock.after(0, resolve));
  }
}
