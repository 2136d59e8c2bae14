export const CALL_TIMEOUT_MS = 15_000;

/** 64 kbit/s, which is a weak EDGE link. */
const SLOWEST_BYTES_PER_MS = 8;

/** The time that a body which cannot be split is given, beyond the call's own. */
export function travelMs(bytes: number): number {
  return Math.floor(bytes / SLOWEST_BYTES_PER_MS);
}
