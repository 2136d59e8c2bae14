/** Raised whenever a change of method could move a figure. Stored with each result. */
export const METHOD_VERSION = 2;

/** The start of each timed transfer is discarded, because TCP is still finding the link's rate. */
export const WARM_UP_MS = 1000;

export const PROBE_COUNT = 10;

/** The probes that are under way at once, each on a connection of its own. */
export const PROBE_LANES = 3;

/** The most connections that a browser keeps open to one host, as after loading the app from it. */
export const BROWSER_CONNECTIONS = 6;

/** A probe with no reply in this time counts as lost. */
export const PROBE_TIMEOUT_MS = 2000;

/** Long enough for a radio to wake and for TCP to repeat a lost handshake twice. */
export const CONNECT_TIMEOUT_MS = 8000;

/** The fewer streams fill a link, the fewer packets they lose and the truer the count. */
export const AUTO_STREAMS = {
  /** One keeps the link full while the other asks for its next file. */
  fast: 2,
  /** Files go by quickly, or the path holds more than two send buffers do. */
  veryFast: 5,
  /** Where loss or a limit on each connection holds every stream back. */
  heldBack: 8,
} as const;

/** Up to this round trip, TCP reaches any mobile rate within the warm-up second. */
export const SHORT_ROUND_TRIP_MS = 80;

/** Beyond this round trip, a late stream would ramp up for long, so all start together. */
export const FAR_ROUND_TRIP_MS = 150;

/** Beyond this one, the first connections would be due BBR's pause before a download could end. */
export const RENEW_ABOVE_ROUND_TRIP_MS = 220;

/** Beyond this one, as over a satellite, TCP may never settle. */
export const DISTANT_ROUND_TRIP_MS = 400;

/** The size of one request. It bounds the backlog where `fetch` has no back-pressure. */
export const AUTO_REQUEST_BYTES = 32_000_000;

/** An upload's file is held in memory, so behind a slower download it is smaller, down to this. */
export const LEAST_UPLOAD_BYTES = 16_000_000;

/** The share of a data limit that the download may use. Links are mostly faster that way. */
export const DOWNLOAD_LIMIT_SHARE = 0.75;

/** The share of a data limit left for payload once TLS, TCP and IP have had theirs. */
export const PAYLOAD_SHARE = 0.93;

/** How long TCP's repairs can follow one another: six round trips, each through a full queue. */
export function repairMs(roundTripMs: number): number {
  return 6 * (roundTripMs + 100);
}

/** How long a link with this round trip may be silent before it has stalled for good. */
export function stallLimitMs(roundTripMs: number): number {
  return 5000 + Math.min(16 * roundTripMs, 10_000);
}
