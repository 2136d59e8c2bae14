import { systemClock } from '@gaugelark/core/clock';
import type { EnginePlatform } from '@gaugelark/core/speedtest/platform';

const BROWSER_CONNECTIONS = 6;

// A full buffer records nothing more, and a single test can fill it.
performance.addEventListener('resourcetimingbufferfull', () => performance.clearResourceTimings());

function roundTripMsOf(url: string): number | null {
  const entry = performance.getEntriesByName(url, 'resource').at(-1);
  // Both times read zero when another origin does not allow its timings to be seen.
  if (!(entry instanceof PerformanceResourceTiming) || entry.requestStart === 0) return null;
  const roundTripMs = entry.responseStart - entry.requestStart;
  return roundTripMs > 0 ? roundTripMs : null;
}

export const enginePlatform: EnginePlatform = {
  fetch: (url, init) => fetch(url, init),
  clock: systemClock,
  connectionLimit: BROWSER_CONNECTIONS,
  // A Blob reaches the network process by reference; bytes are copied for every request.
  toUploadBody: (bytes) => new Blob([bytes]),
  roundTripMsOf,
};
