export interface Clock {
  now(): number;
  /** Calls back once, after a delay in milliseconds. Returns how to cancel. */
  after(delay: number, callback: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delay, callback) {
    const timer = setTimeout(callback, delay);
    return () => clearTimeout(timer);
  },
};
