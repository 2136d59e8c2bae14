import { SHORT_ROUND_TRIP_MS, WARM_UP_MS } from './plan';
import { mbpsBetween } from './throughput';
import type { Trace } from './trace';

/** Slow start doubles each round trip, so growth below this over two of them is a plateau. */
const PLATEAU_GROWTH = 1.5;

/** Round trips that TCP takes from the plateau to repair its overshoot. */
const RECOVERY_ROUND_TRIPS = 2;

/** No ramp takes more round trips than this. */
const MAX_RAMP_ROUND_TRIPS = 16;

/**
 * When the timed transfer starts on its trace, or null while that is not known. On a long round
 * trip TCP's ramp outlasts the warm-up second, so the connections get an untimed lead-in first.
 */
export function leadInMs(trace: Trace, roundTripMs: number): number | null {
  if (roundTripMs <= SHORT_ROUND_TRIP_MS) return 0;
  const mbpsOfRounds = (last: number): number =>
    mbpsBetween(trace, (last - 2) * roundTripMs, last * roundTripMs);
  for (let round = 4; round * roundTripMs <= trace.lastArrivalMs(); round++) {
    const level = mbpsOfRounds(round) < PLATEAU_GROWTH * mbpsOfRounds(round - 2);
    if (level || round === MAX_RAMP_ROUND_TRIPS) {
      return Math.max(0, (round + RECOVERY_ROUND_TRIPS) * roundTripMs - WARM_UP_MS);
    }
  }
  return null;
}
