import type { Scope } from './scope';
import type { Trace } from './trace';

/** How one request's time was spent: waiting for its body to start, then moving it. */
export interface RequestTiming {
  waitMs: number;
  bodyMs: number;
}

/** One direction's way of moving bytes and learning when they arrived. */
export interface Channel {
  readonly trace: Trace;
  /** The trace's own time, up to which arrivals are known. Null before the first byte. */
  readonly nowMs: number | null;
  readonly peakStreams: number;
  /** Moves one file on a stream, and resolves when it is all across. */
  send(scope: Scope, stream: number, bytes: number): Promise<RequestTiming>;
}
