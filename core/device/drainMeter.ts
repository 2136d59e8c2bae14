import type { Battery } from './battery';

/** A fall that was seen within this time of the reading before it can be dated. */
const SHARP_WITHIN_MS = 60_000;
/** A longer gap between readings could hide a whole charge. */
const MAX_GAP_MS = 30 * 60_000;
/** Over less than this, the unevenness of the system's own estimate outweighs the drain. */
const MIN_MEASURED_MS = 5 * 60_000;
const HOUR_MS = 3600_000;

interface Level {
  atMs: number;
  pct: number;
}

export interface Drain {
  pctPerHour: number;
  measuredMs: number;
}

/**
 * The battery's drain over the unplugged stretches of a session. Systems give the level in steps
 * of up to 5 points, so only the time from one fall to a later one counts: the first reading may
 * lie anywhere within its step.
 */
export class DrainMeter {
  private previous: Level | null = null;
  private lastFall: Level | null = null;
  private usedPct = 0;
  private measuredMs = 0;

  /** `atMs` is wall time, since monotonic clocks stand still while a phone sleeps. */
  observe({ batteryPct: pct, power }: Pick<Battery, 'batteryPct' | 'power'>, atMs: number): void {
    const { previous } = this;
    const level = power === 'unplugged' && pct !== null ? { atMs, pct } : null;
    this.previous = level;
    if (!level || !previous || !continues(previous, level)) this.lastFall = null;
    else if (level.pct < previous.pct && atMs - previous.atMs <= SHARP_WITHIN_MS) this.fall(level);
  }

  /** Null until there is enough to go by. */
  get drain(): Drain | null {
    const { usedPct, measuredMs } = this;
    if (measuredMs < MIN_MEASURED_MS) return null;
    return { pctPerHour: (usedPct / measuredMs) * HOUR_MS, measuredMs };
  }

  private fall(level: Level): void {
    const from = this.lastFall ?? level;
    this.usedPct += from.pct - level.pct;
    this.measuredMs += level.atMs - from.atMs;
    this.lastFall = level;
  }
}

function continues(previous: Level, next: Level): boolean {
  const gapMs = next.atMs - previous.atMs;
  return gapMs >= 0 && gapMs <= MAX_GAP_MS && next.pct <= previous.pct;
}
