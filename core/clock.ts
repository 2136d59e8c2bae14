/** Monotonic time and timers. Passed in, so tests and background recording can supply their own. */
export interface Clock {
  /** Milliseconds from an arbitrary start. Changes of the wall clock do not move it. */
  nowMs(): number;
  /** Calls back once after the delay. Returns a function that cancels the call. */
  after(delayMs: number, callback: () => void): () => void;
}

export const systemClock: Clock = {
  nowMs: () => performance.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
