import { DownloadChannel } from './download';
import { toMbps } from './formulas';
import { stallLimitMs } from './plan';
import type { Endpoint } from './request';
import type { Scope } from './scope';

/** Fits TCP's first window, so its time beyond one round trip is the link's own. */
export const PILOT_BYTES = 13_000;

/** The fastest link that so small a file can tell from a fast one. */
const SLOW_PILOT_MBPS = 0.8;

/** Whether a small file suggests a link too slow for several streams. */
export async function pilotIsSlow(
  endpoint: Endpoint,
  parent: Scope,
  roundTripMs: number,
): Promise<boolean> {
  const { waitMs, bodyMs } = await parent.run((scope) => {
    scope.failAfter(stallLimitMs(roundTripMs), 'stalled');
    return new DownloadChannel(endpoint, roundTripMs).send(scope, 0, PILOT_BYTES);
  });
  const sendingMs = waitMs + bodyMs - roundTripMs;
  // A sender that paces its first window can take a third of a round trip on any link.
  return sendingMs > roundTripMs / 2 && toMbps(PILOT_BYTES, sendingMs) < SLOW_PILOT_MBPS;
}
