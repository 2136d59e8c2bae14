import type { Clock } from '../clock';

/** A clock that jumps from timer to timer, so that a test of many seconds takes milliseconds. */
export class VirtualClock implements Clock {
  private timeMs = 0;
  private timers: { atMs: number; callback: () => void }[] = [];

  nowMs = () => this.timeMs;

  after = (delayMs: number, callback: () => void) => {
    const timer = { atMs: this.timeMs + delayMs, callback };
    this.timers.splice(this.timers.findLastIndex(({ atMs }) => atMs <= timer.atMs) + 1, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  };

  get pendingTimers() {
    return this.timers.length;
  }

  /** Lets time pass with no timer firing, as when the thread is busy or suspended. */
  block(durationMs: number) {
    this.timeMs += durationMs;
  }

  /** Fires timers in order until the work settles. */
  async run<T>(work: Promise<T>): Promise<T> {
    let settled = false;
    work.then(
      () => (settled = true),
      () => (settled = true),
    );
    for (;;) {
      await new Promise((resolve) => setImmediate(resolve));
      if (settled) return work;
      const timer = this.timers.shift();
      if (!timer) throw new Error('The work waits for something that will never happen');
      this.timeMs = Math.max(this.timeMs, timer.atMs);
      timer.callback();
    }
  }
}
