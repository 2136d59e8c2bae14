import { DownloadChannel } from './download';
import { toMbps } from './formulas';
import { ONE_STREAM_BELOW_MBPS, SHORT_ROUND_TRIP_MS, stallLimitMs } from './plan';
import type { Endpoint } from './request';
import type { Scope } from './scope';

/** Fits TCP's first window, so its time beyond one round trip is the link's own. */
const PILOT_BYTES = 13_000;

/** Whether a small file suggests a link too slow for several streams. Near servers skip it. */
export async function pilotIsSlow(
  endpoint: Endpoint,
  parent: Scope,
  roundTripMs: number,
): Promise<boolean> {
  if (roundTripMs <= SHORT_ROUND_TRIP_MS) return false;
  const { waitMs, bodyMs } = await parent.run((scope) => {
    scope.failAfter(stallLimitMs(roundTripMs), 'stalled');
    return new DownloadChannel(endpoint).send(scope, 0, PILOT_BYTES);
  });
  const sendingMs = waitMs + bodyMs - roundTripMs;
  // A sender that paces its first window can take a third of a round trip on any link.
  return sendingMs > roundTripMs / 2 && toMbps(PILOT_BYTES, sendingMs) < ONE_STREAM_BELOW_MBPS;
}
