import type { Clock } from '../clock';

/** Saves that come together go up together. */
const GATHER_MS = 1000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface SyncStatus {
  sending: boolean;
  /** Why the last round that ran to its end left work behind. */
  failure: Error | null;
}

interface WorkerRig {
  clock: Clock;
  /** Sends what waits. It rejects if it should be tried again, and soon after the signal aborts. */
  round(signal: AbortSignal): Promise<void>;
  onChange(status: SyncStatus): void;
}

/** Decides when to upload: one round at a time, none while held, and ever later after failures. */
export class SyncWorker {
  private due = false;
  private holdCount = 0;
  private failureCount = 0;
  private failure: Error | null = null;
  private cancelTimer: (() => void) | null = null;
  private running: { stop: AbortController; ended: Promise<void> } | null = null;

  constructor(private readonly rig: WorkerRig) {}

  /** There is something new to send. It does not cut a back-off short. */
  nudge(): void {
    if (!this.cancelTimer) this.dueIn(GATHER_MS);
  }

  /** For a tap, a new connection or a new sign-in, after which earlier failures say nothing. */
  sendNow(): void {
    this.failureCount = 0;
    this.clearTimer();
    this.due = true;
    this.startIfDue();
  }

  /** While this is true, a round should begin no further call, and reject instead. */
  get held(): boolean {
    return this.holdCount > 0;
  }

  /**
   * Starts no round until the returned function is called. The one under way is aborted, after
   * `graceMs` if it is given that long to end by itself.
   */
  hold(graceMs = 0): () => void {
    const abort = (): void => this.running?.stop.abort();
    this.holdCount += 1;
    if (graceMs === 0) abort();
    const cancelAbort = graceMs > 0 ? this.rig.clock.after(graceMs, abort) : null;
    return () => {
      cancelAbort?.();
      this.holdCount -= 1;
      this.startIfDue();
    };
  }

  /** Resolves once the round under way has made its last write. */
  async idle(): Promise<void> {
    await this.running?.ended;
  }

  /** Forgets timers and failures, for when the app's root goes. `sendNow` starts afresh. */
  reset(): void {
    this.clearTimer();
    this.failureCount = 0;
    this.failure = null;
  }

  private clearTimer(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  private dueIn(delayMs: number): void {
    this.clearTimer();
    this.cancelTimer = this.rig.clock.after(delayMs, () => {
      this.cancelTimer = null;
      this.due = true;
      this.startIfDue();
    });
  }

  private startIfDue(): void {
    if (!this.due || this.held || this.running) return;
    this.due = false;
    const stop = new AbortController();
    const ended = this.rig
      .round(stop.signal)
      .then(
        () => this.succeed(),
        (error: Error) => this.fail(error, stop.signal.aborted || this.held),
      )
      .then(() => {
        this.running = null;
        this.report();
        this.startIfDue();
      });
    this.running = { stop, ended };
    this.report();
  }

  private succeed(): void {
    this.failureCount = 0;
    this.failure = null;
  }

  private fail(error: Error, paused: boolean): void {
    if (paused) {
      this.due = true;
      return;
    }
    this.failure = error;
    this.dueIn(Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failureCount++));
  }

  private report(): void {
    this.rig.onChange({ sending: this.running !== null, failure: this.failure });
  }
}
