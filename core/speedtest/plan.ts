/** Raised whenever a change of method could move a figure. Stored with each result. */
export const METHOD_VERSION = 1;

/** The start of each timed transfer is discarded, because TCP is still finding the link's rate. */
export const WARM_UP_MS = 1000;

export const PROBE_COUNT = 10;

/** A probe with no reply in this time counts as lost. */
export const PROBE_TIMEOUT_MS = 2000;

/** Long enough for a radio to wake and for TCP to repeat a lost handshake twice. */
export const CONNECT_TIMEOUT_MS = 8000;

/**
 * Enough streams that the others keep the link full while one recovers from a loss or asks for its
 * next file, and as many as a browser can upload on beside the probes and the timeline.
 */
export const AUTO_STREAMS = 4;

/** Below this rate, several streams overflow the link's queue and spend it on repeats. */
export const ONE_STREAM_BELOW_MBPS = 0.8;

/** Up to this round trip, TCP reaches any mobile rate within the warm-up second. */
export const SHORT_ROUND_TRIP_MS = 80;

/** The size of one request: about a second of one stream's share of a fast link. */
export const AUTO_REQUEST_BYTES = { download: 32_000_000, upload: 16_000_000 } as const;

/** The share of a data limit that the download may use. Links are mostly faster that way. */
export const DOWNLOAD_LIMIT_SHARE = 0.75;

/** The share of a data limit left for payload once TLS, TCP and IP have had theirs. */
export const PAYLOAD_SHARE = 0.93;

/** How long a link with this round trip may be silent before it has stalled for good. */
export function stallLimitMs(roundTripMs: number): number {
  return 5000 + 4 * roundTripMs;
}
