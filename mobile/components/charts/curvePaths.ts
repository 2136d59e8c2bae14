import type { Curve } from '@gaugelark/core/records/testResult';

export interface Plot {
  width: number;
  height: number;
  /** The time at the right edge. */
  spanMs: number;
  /** The speed at the top edge. */
  ceilingMbps: number;
}

const ROUND_STEPS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];

/** The first round number at or above a value, so that an axis seldom moves as a curve grows. */
export function roundCeiling(value: number): number {
  if (!(value > 0)) return 1;
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * (ROUND_STEPS.find((step) => step * magnitude >= value) ?? 10);
}

export function curveSpanMs(curve: Curve): number {
  return curve.mbps.length * curve.stepMs;
}

/** SVG paths for a curve and the area under it. Each mean is drawn at the middle of its step. */
export function curvePaths(curve: Curve, plot: Plot): { line: string; area: string } | null {
  const [first, last] = [curve.mbps[0], curve.mbps.at(-1)];
  if (first === undefined || last === undefined) return null;
  const point = (atMs: number, mbps: number): string => {
    const x = (atMs / plot.spanMs) * plot.width;
    const y = (1 - mbps / plot.ceilingMbps) * plot.height;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  const middles = curve.mbps.map((mbps, step) => point((step + 0.5) * curve.stepMs, mbps));
  const line = `M${[point(0, first), ...middles, point(curveSpanMs(curve), last)].join('L')}`;
  return { line, area: `${line}V${plot.height}H0Z` };
}
