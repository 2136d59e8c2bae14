import { repairMs } from './plan';

/** Chunks this close together were released together, by TLS or by TCP after a repair. */
const BURST_MS = 20;

/** TLS hands over nothing of a record until all of it has come. */
export const TLS_RECORD_BYTES = 16_384;

/** On a slow link, whose queue takes longer, repairs go on for up to this many bytes. */
const REPAIR_BYTES = 8 * TLS_RECORD_BYTES;

/** A stream that has flowed unbroken for this share of the time for repairs holds nothing back. */
const FLOWING_SHARE = 0.25;

/** A stream that stays below this share of its pace across a stall has made nothing up. */
const CAUGHT_UP_SHARE = 0.85;

/** A moment, and the stream's running total by then. */
interface Point {
  atMs: number;
  total: number;
}

/** From the last byte before a stall to the moment when the stream had caught up the most. */
interface Stall {
  from: Point;
  to: Point;
  leastPace: number;
}

const ORIGIN: Point = { atMs: 0, total: 0 };

function paceOf(from: Point, to: Point): number {
  return (to.total - from.total) / (to.atMs - from.atMs);
}

function totalAlong(from: Point, to: Point, atMs: number): number {
  return from.total + paceOf(from, to) * (atMs - from.atMs);
}

/**
 * When one stream's bytes crossed the link.
 *
 * TLS holds bytes back until a record is whole, and TCP until lost packets are repaired. A burst is
 * therefore counted evenly over the time since the previous one, and what a stream makes up after
 * a stall evenly from the stall's start. Otherwise bytes would leak across the window's edges.
 */
export class StreamTrace {
  /** The end of each burst. */
  readonly points: Point[] = [];
  longestGapMs = 0;
  private readonly stalls: Stall[] = [];
  /** The stalls that may yet be made up. */
  private openStalls: Stall[] = [];
  private resumed: Point = { atMs: -Infinity, total: 0 };
  private burstStartMs = -Infinity;
  private readonly repairMs: number;

  constructor(private readonly roundTripMs: number) {
    this.repairMs = repairMs(roundTripMs);
  }

  get last(): Point {
    return this.points.at(-1) ?? ORIGIN;
  }

  /** The time up to which the count is final. Soon after a stall, more may yet be made up. */
  get settledMs(): number {
    const [{ atMs }, waitMs] = [this.last, this.repairMs / 2];
    return atMs - this.resumed.atMs < waitMs ? atMs - waitMs : atMs;
  }

  add(atMs: number, bytes: number): void {
    const point = { atMs, total: this.last.total + bytes };
    if (atMs - this.burstStartMs < BURST_MS) this.points.pop();
    else this.startBurst(point);
    this.points.push(point);
    if (this.openStalls.length > 0) this.makeUp(point);
  }

  totalBy(atMs: number): number {
    const { points, last } = this;
    if (atMs >= last.atMs) return last.total;
    let next = 0;
    for (let end = points.length; next < end;) {
      const middle = (next + end) >> 1;
      if (points[middle]!.atMs <= atMs) next = middle + 1;
      else end = middle;
    }
    return this.stalls.reduce(
      (most, { from, to }) =>
        from.atMs < atMs && atMs < to.atMs ? Math.max(most, totalAlong(from, to, atMs)) : most,
      totalAlong(points[next - 1] ?? ORIGIN, points[next]!, atMs),
    );
  }

  private startBurst(point: Point): void {
    this.burstStartMs = point.atMs;
    if (this.points.length === 0) return;
    const gapMs = point.atMs - this.last.atMs;
    this.longestGapMs = Math.max(this.longestGapMs, gapMs);
    // A repair takes over a round trip. The gaps of TCP's ramp take less.
    if (gapMs <= Math.max(this.roundTripMs, 2 * BURST_MS)) return;
    // On a slow stream, the wait for one record is no stall either.
    const pace = this.recentPace();
    const usualGapMs = pace === null ? 3 * this.roundTripMs : (1.5 * TLS_RECORD_BYTES) / pace;
    if (gapMs < usualGapMs) return;
    // A stream's first few records may themselves have been held back, so they set no standard.
    const earlierPace = pace !== null && this.last.total > REPAIR_BYTES ? pace : 0;
    const stall = { from: this.last, to: point, leastPace: CAUGHT_UP_SHARE * earlierPace };
    this.stalls.push(stall);
    this.openStalls.push(stall);
    this.resumed = point;
  }

  private makeUp(point: Point): void {
    const isPast = (from: Point, limitMs: number): boolean =>
      point.atMs - from.atMs > limitMs && point.total - from.total > REPAIR_BYTES;
    this.openStalls = isPast(this.resumed, FLOWING_SHARE * this.repairMs)
      ? []
      : this.openStalls.filter(({ from }) => !isPast(from, this.repairMs));
    for (const stall of this.openStalls) {
      const pace = paceOf(stall.from, point);
      if (pace >= Math.max(stall.leastPace, paceOf(stall.from, stall.to))) stall.to = point;
    }
  }

  private recentPace(): number | null {
    const { points, last } = this;
    const atMs = Math.max(points[0]!.atMs, last.atMs - this.repairMs);
    return atMs < last.atMs ? paceOf({ atMs, total: this.totalBy(atMs) }, last) : null;
  }
}
