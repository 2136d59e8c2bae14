import { SpeedTestError } from './failure';
import type { EnginePlatform } from './platform';

/** Timers on phones fire with display frames, so a tick is late only beyond this. */
const TOLERATED_LATENESS_MS = 20;

/** A tick this late means that the app was suspended, and its connections with it. */
const SUSPENDED_MS = 3000;

/** The thread holds the link back when ticks lose this share of the time, or it is this busy. */
const LATE_SHARE = 0.35;
const BUSY_SHARE = 0.9;

/** Watches whether the JavaScript thread keeps up with a transfer. */
export class ThreadWatch {
  private readonly startedAtMs: number;
  private readonly busyAtStartMs: number;
  private lastTickAtMs: number;
  private lateMs = 0;

  constructor(private readonly platform: EnginePlatform) {
    this.startedAtMs = this.lastTickAtMs = platform.clock.nowMs();
    this.busyAtStartMs = platform.threadBusyMs?.() ?? 0;
  }

  /** Notes a tick that was due `intervalMs` after the last. */
  tick(intervalMs: number): void {
    const nowMs = this.platform.clock.nowMs();
    const latenessMs = nowMs - this.lastTickAtMs - intervalMs;
    if (latenessMs > SUSPENDED_MS) throw new SpeedTestError('interrupted');
    this.lateMs += Math.max(0, latenessMs - TOLERATED_LATENESS_MS);
    this.lastTickAtMs = nowMs;
  }

  get fellBehind(): boolean {
    const elapsedMs = this.lastTickAtMs - this.startedAtMs;
    const busyMs = (this.platform.threadBusyMs?.() ?? 0) - this.busyAtStartMs;
    return this.lateMs > LATE_SHARE * elapsedMs || busyMs > BUSY_SHARE * elapsedMs;
  }
}
