export type SignalScale = 'rsrp' | 'latency';

/** 0 is the best grade and 3 the worst. */
export type Grade = 0 | 1 | 2 | 3;

/** Where each grade ends, best first: dBm for RSRP, milliseconds for latency. */
export const SCALE_BREAKS = {
  rsrp: [-95, -105, -115],
  latency: [50, 100, 200],
} as const satisfies Record<SignalScale, readonly [number, number, number]>;

/** A value exactly on a break gets the better grade. */
export function gradeOf(scale: SignalScale, value: number | null): Grade | null {
  if (value === null) return null;
  const breaks: readonly number[] = SCALE_BREAKS[scale];
  const missed = breaks.filter((limit) => (scale === 'rsrp' ? value < limit : value > limit));
  return missed.length as Grade;
}
