import { sum } from '../statistics';
import type { Arrival } from './protocol';
import { StreamTrace } from './streamTrace';

/** The raw samples of one transfer: when each stream's bytes arrived, from the first byte on. */
export class Trace {
  private readonly streams = new Map<number, StreamTrace>();
  /** Each stream's running total that `takeNew` has handed out. */
  private readonly taken = new Map<number, number>();

  constructor(private readonly roundTripMs = 0) {}

  add(stream: number, atMs: number, bytes: number): void {
    if (!this.streams.has(stream)) this.streams.set(stream, new StreamTrace(this.roundTripMs));
    this.streams.get(stream)!.add(atMs, bytes);
  }

  get totalBytes(): number {
    return this.bytesBy(Infinity);
  }

  bytesBy(whenMs: number): number {
    return sum([...this.streams.values()].map((trace) => trace.totalBy(whenMs)));
  }

  /** The last arrival on one stream, or on any. */
  lastArrivalMs(stream?: number): number {
    const traces = stream === undefined ? [...this.streams.values()] : [this.streams.get(stream)];
    return Math.max(0, ...traces.map((trace) => trace?.last.atMs ?? 0));
  }

  /**
   * The time up to which the count is final on the stream that is furthest behind. A stream that
   * has been silent for longer than `patienceMs`, and for twice as long as ever before, is no
   * longer waited for. Of the `started` streams, some may have yet to bring their first bytes.
   */
  settledMs(nowMs: number, patienceMs: number, started = 0): number {
    if (started > this.streams.size && nowMs < patienceMs) return 0;
    const awaited = [...this.streams.values()]
      .filter((trace) => nowMs - trace.last.atMs < Math.max(patienceMs, 2 * trace.longestGapMs))
      .map((trace) => trace.settledMs);
    return Math.min(this.lastArrivalMs(), ...awaited);
  }

  /** The arrivals since the last call, from which another Trace can be built. */
  takeNew(): Arrival[] {
    return [...this.streams].flatMap(([stream, { points, last }]) => {
      let taken = this.taken.get(stream) ?? 0;
      this.taken.set(stream, last.total);
      const first = points.findLastIndex(({ total }) => total <= taken) + 1;
      return points.slice(first).map(({ atMs, total }): Arrival => {
        const bytes = total - taken;
        taken = total;
        return [stream, atMs, bytes];
      });
    });
  }
}
