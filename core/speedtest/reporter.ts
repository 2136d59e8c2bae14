import type { Clock } from '../clock';
import { WARM_UP_MS } from './plan';
import { STARTING, type Direction, type Phase, type Progress } from './progress';
import { curveOf, mbpsBetween } from './throughput';
import type { TransferState } from './transfer';

const INTERVAL_MS = 100;

/** The gauge shows the mean of this much of the latest data. */
const LIVE_WINDOW_MS = 1000;

/** The gauge waits this long at most for a stream whose count is not final. */
const MAX_LAG_MS = 700;

/** Keeps the snapshot of a running test, and hands it out about ten times a second. */
export class Reporter {
  snapshot: Progress = STARTING;
  private dueAtMs = -Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly onProgress: (progress: Progress) => void = () => {},
  ) {}

  /** Hands out a change at once. */
  set(change: Partial<Progress>): void {
    this.snapshot = { ...this.snapshot, ...change };
    this.dueAtMs = this.clock.nowMs() + INTERVAL_MS;
    this.onProgress(this.snapshot);
  }

  enter(phase: Phase, change: Partial<Progress> = {}): void {
    this.set({ ...change, phase, fraction: 0, liveMbps: null });
  }

  advance(fraction: number): void {
    if (this.clock.nowMs() >= this.dueAtMs) this.set({ fraction });
  }

  follow(
    direction: Direction,
    { trace, nowMs, settledMs, span }: TransferState,
    earlierBytes: number,
  ): void {
    const shownMs = Math.max(settledMs, nowMs - MAX_LAG_MS);
    if (this.clock.nowMs() < this.dueAtMs || shownMs <= 0) return;
    const { fraction, curves } = this.snapshot;
    const windowMs = shownMs < 2 * WARM_UP_MS ? shownMs / 2 : LIVE_WINDOW_MS;
    const curve = span && curveOf(trace, { ...span, endMs: Math.min(shownMs, span.endMs) });
    this.set({
      fraction: Math.max(fraction, span ? Math.min(1, shownMs / span.endMs) : 0),
      liveMbps: mbpsBetween(trace, shownMs - windowMs, shownMs),
      curves: { ...curves, [direction]: curve },
      bytesUsed: earlierBytes + trace.totalBytes,
    });
  }
}
