import { toMbps } from './formulas';
import { AUTO_STREAMS, FAR_ROUND_TRIP_MS } from './plan';
import { TLS_RECORD_BYTES } from './streamTrace';
import { bytesInFlight } from './throughput';
import type { Trace } from './trace';

/**
 * Below these rates one stream is best: two overflow a slow link's queue, and one file lasts. Far
 * from the server a second one costs a second ramp, so it takes more.
 */
const FAST_ABOVE_MBPS = { near: 6, far: 12 };

/** A slower link that shows no queue more likely keeps flows apart than has room. */
const HELD_BACK_ABOVE_MBPS = 0.5;

/** Above this rate two streams spend a noticeable share of their time between files. */
const VERY_FAST_ABOVE_MBPS = 100;

/** With more under way than this, one loss outlasts two of Linux's default send buffers. */
const VERY_FAST_ABOVE_BYTES = 2_000_000;

/** Far from the server the ramp shows the rate. Later bursts are repairs, and no reason to restart. */
const FAR_RAMP_ROUND_TRIPS = 12;

/**
 * A stream rests for a round trip between files. With small ones, as a data limit or the user may
 * ask for, more streams cover those rests. The steps are by how long the link takes over one file.
 */
const BRIEF_FILE = { fastBelowMs: 8000, veryFastBelowRoundTrips: 8, heldBackBelowRoundTrips: 2 };

export interface LinkSigns {
  trace: Trace;
  nowMs: number;
  roundTripMs: number;
  fileBytes: number;
  /** Whether probes find no queue although the streams run freely. */
  spareRoom: boolean;
}

/** How many streams an automatic transfer needs at least, by what it has seen so far. */
export function streamsNeeded(signs: LinkSigns): number {
  const { trace, nowMs, roundTripMs, fileBytes, spareRoom } = signs;
  // The first TLS record shows no rate, since the clock starts when it is whole.
  const mbps = toMbps(trace.totalBytes - TLS_RECORD_BYTES, Math.max(nowMs, roundTripMs));
  if (spareRoom && mbps > HELD_BACK_ABOVE_MBPS) return AUTO_STREAMS.heldBack;
  const far = roundTripMs > FAR_ROUND_TRIP_MS;
  if (far && nowMs > FAR_RAMP_ROUND_TRIPS * roundTripMs) return 1;
  const inFlight = bytesInFlight(trace, roundTripMs);
  const fileRoundTrips = fileBytes / inFlight;
  if (fileRoundTrips < BRIEF_FILE.heldBackBelowRoundTrips) return AUTO_STREAMS.heldBack;
  const veryFast = mbps > VERY_FAST_ABOVE_MBPS || inFlight > VERY_FAST_ABOVE_BYTES;
  if (veryFast || fileRoundTrips < BRIEF_FILE.veryFastBelowRoundTrips) return AUTO_STREAMS.veryFast;
  const fastAboveMbps = Math.min(
    FAST_ABOVE_MBPS[far ? 'far' : 'near'],
    toMbps(fileBytes, BRIEF_FILE.fastBelowMs),
  );
  return mbps > fastAboveMbps ? AUTO_STREAMS.fast : 1;
}
