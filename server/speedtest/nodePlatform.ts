import { subscribe } from 'node:diagnostics_channel';
import { performance } from 'node:perf_hooks';
import { systemClock } from '@gaugelark/core/clock';
import type { EnginePlatform } from '@gaugelark/core/speedtest/platform';

interface RequestEvent {
  request: { origin: string; path: string };
}

/** When each URL passed a point in Node's HTTP client, below the milliseconds that `fetch` adds. */
function timesOn(channel: string): Map<string, number> {
  const timesMs = new Map<string, number>();
  subscribe(channel, (event) => {
    const { origin, path } = (event as RequestEvent).request;
    timesMs.set(`${origin}${path}`, performance.now());
  });
  return timesMs;
}

const sentAtMs = timesOn('undici:client:sendHeaders');
const answeredAtMs = timesOn('undici:request:headers');

export const nodePlatform: EnginePlatform = {
  fetch: (url, init) => fetch(url, init),
  clock: systemClock,
  connectionLimit: Infinity,
  roundTripMsOf(url) {
    const [sent, answered] = [sentAtMs.get(url), answeredAtMs.get(url)];
    return sent === undefined || answered === undefined ? null : answered - sent;
  },
  threadBusyMs: () => performance.eventLoopUtilization().active,
};
