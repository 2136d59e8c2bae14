import type { Curve } from '../records/testResult';
import { toMbps } from './formulas';
import { WARM_UP_MS } from './plan';
import type { Trace } from './trace';

/** A timed transfer's place on its trace. It starts later than 0 only after a lead-in. */
export interface Span {
  startMs: number;
  endMs: number;
}

const CURVE_POINTS = 50;
const MIN_CURVE_STEP_MS = 200;

export function mbpsBetween(trace: Trace, fromMs: number, toMs: number): number {
  return toMbps(trace.bytesBy(toMs) - trace.bytesBy(fromMs), toMs - fromMs);
}

/** The bytes that the path has lately carried in one round trip. */
export function bytesInFlight(trace: Trace, roundTripMs: number): number {
  const windowMs = Math.max(500, 2 * roundTripMs);
  const fromMs = Math.max(0, trace.lastArrivalMs() - windowMs);
  return ((trace.totalBytes - trace.bytesBy(fromMs)) * roundTripMs) / windowMs;
}

/** The figure: all bytes after the warm-up second, over all the time after it. */
export function measuredMbps(trace: Trace, { startMs, endMs }: Span): number {
  return mbpsBetween(trace, startMs + WARM_UP_MS, endMs);
}

/** The speed in each whole step of a span. */
export function stepMbps(trace: Trace, { startMs, endMs }: Span, stepMs: number): number[] {
  const length = Math.max(0, Math.floor((endMs - startMs) / stepMs + 1e-9));
  return Array.from({ length }, (_, index) =>
    mbpsBetween(trace, startMs + index * stepMs, startMs + (index + 1) * stepMs),
  );
}

export function curveOf(trace: Trace, span: Span): Curve {
  const steps = Math.ceil((span.endMs - span.startMs) / CURVE_POINTS / MIN_CURVE_STEP_MS);
  const stepMs = Math.max(1, steps) * MIN_CURVE_STEP_MS;
  return { stepMs, mbps: stepMbps(trace, span, stepMs).map((mbps) => Number(mbps.toPrecision(3))) };
}
