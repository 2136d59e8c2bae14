import { sum } from '../statistics';
import type { Arrival } from './protocol';

/** Chunks this close together were released together, by TLS or by TCP after a repair. */
const BURST_MS = 20;

interface StreamTrace {
  /** When each burst ended, and the stream's running total by then. */
  atMs: number[];
  total: number[];
  burstStartMs: number;
  longestGapMs: number;
  /** The running total that `takeNew` has handed out. */
  taken: number;
}

function totalBy({ atMs, total }: StreamTrace, whenMs: number): number {
  let next = 0;
  for (let end = atMs.length; next < end;) {
    const middle = (next + end) >> 1;
    if (atMs[middle]! <= whenMs) next = middle + 1;
    else end = middle;
  }
  const [fromMs, from] = [atMs[next - 1] ?? 0, total[next - 1] ?? 0];
  if (next === atMs.length) return from;
  return from + ((total[next]! - from) * (whenMs - fromMs)) / (atMs[next]! - fromMs);
}

/**
 * The raw samples of one transfer: when each stream's bytes arrived, from the first byte on.
 *
 * TLS holds bytes back until a record is whole, and TCP until a lost packet is repaired. A burst
 * therefore crossed the link over the whole time since its stream's previous one, and is counted
 * evenly over that time. Otherwise warm-up bytes would leak into the measured window.
 */
export class Trace {
  private readonly streams = new Map<number, StreamTrace>();

  add(stream: number, atMs: number, bytes: number): void {
    const trace = this.streams.get(stream) ?? this.open(stream);
    const total = (trace.total.at(-1) ?? 0) + bytes;
    if (atMs - trace.burstStartMs < BURST_MS) {
      trace.atMs.pop();
      trace.total.pop();
    } else {
      trace.burstStartMs = atMs;
      trace.longestGapMs = Math.max(trace.longestGapMs, atMs - (trace.atMs.at(-1) ?? 0));
    }
    trace.atMs.push(atMs);
    trace.total.push(total);
  }

  get totalBytes(): number {
    return this.bytesBy(Infinity);
  }

  bytesBy(whenMs: number): number {
    return sum([...this.streams.values()].map((trace) => totalBy(trace, whenMs)));
  }

  /** The last arrival on one stream, or on any. */
  lastArrivalMs(stream?: number): number {
    const traces = stream === undefined ? [...this.streams.values()] : [this.streams.get(stream)];
    return Math.max(0, ...traces.map((trace) => trace?.atMs.at(-1) ?? 0));
  }

  /**
   * The time up to which the count is final: the last arrival on the stream that is furthest
   * behind. A stream that has been silent for longer than `patienceMs`, and for twice as long as
   * ever before, is no longer waited for.
   */
  settledMs(nowMs: number, patienceMs: number): number {
    const awaited = [...this.streams.values()]
      .filter((trace) => nowMs - trace.atMs.at(-1)! < Math.max(patienceMs, 2 * trace.longestGapMs))
      .map((trace) => trace.atMs.at(-1)!);
    return Math.min(this.lastArrivalMs(), ...awaited);
  }

  /** The arrivals since the last call, from which another Trace can be built. */
  takeNew(): Arrival[] {
    return [...this.streams].flatMap(([stream, trace]) => {
      const first = trace.total.findLastIndex((total) => total <= trace.taken) + 1;
      return trace.total.slice(first).map((total, offset): Arrival => {
        const bytes = total - trace.taken;
        trace.taken = total;
        return [stream, trace.atMs[first + offset]!, bytes];
      });
    });
  }

  private open(stream: number): StreamTrace {
    const trace = { atMs: [], total: [], burstStartMs: -Infinity, longestGapMs: 0, taken: 0 };
    this.streams.set(stream, trace);
    return trace;
  }
}
