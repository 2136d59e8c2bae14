import { mean } from '../statistics';
import { OPTION_RANGES } from './options';
import { SHORT_ROUND_TRIP_MS, WARM_UP_MS } from './plan';
import { mbpsBetween, stepMbps, type Span } from './throughput';
import type { Trace } from './trace';

const MIN_DURATION_MS = OPTION_RANGES.durationS.min * 1000;

/** An unsteady link runs until here. BBR pauses at 10 s, which would cost more than it gains. */
const AUTO_MAX_DURATION_MS = 8000;

/** An automatic transfer grows by this much at a time, and steadiness is judged in such steps. */
const STEP_MS = 500;

/** Steady means that the standard error of the steps' mean is below this share of it. */
const STEADY_ERROR = 0.01;

/** Slow start doubles each round trip, so growth below this over two of them is a plateau. */
const PLATEAU_GROWTH = 1.5;

/** Round trips that TCP takes from the plateau to repair its overshoot. */
const RECOVERY_ROUND_TRIPS = 2;

/** No ramp takes more round trips than this. */
const MAX_RAMP_ROUND_TRIPS = 16;

/**
 * When the timed transfer starts on its trace, or null while that is not known. On a long round
 * trip TCP's ramp outlasts the warm-up second, so the connections get an untimed lead-in first.
 */
export function leadInMs(trace: Trace, settledMs: number, roundTripMs: number): number | null {
  if (roundTripMs <= SHORT_ROUND_TRIP_MS) return 0;
  const mbpsOfRounds = (last: number): number =>
    mbpsBetween(trace, (last - 2) * roundTripMs, last * roundTripMs);
  for (let round = 4; round * roundTripMs <= settledMs; round++) {
    const level = mbpsOfRounds(round) < PLATEAU_GROWTH * mbpsOfRounds(round - 2);
    if (level || round === MAX_RAMP_ROUND_TRIPS) {
      return Math.max(0, (round + RECOVERY_ROUND_TRIPS) * roundTripMs - WARM_UP_MS);
    }
  }
  return null;
}

function isSteady(trace: Trace, { startMs, endMs }: Span): boolean {
  const steps = stepMbps(trace, { startMs: startMs + WARM_UP_MS, endMs }, STEP_MS);
  const average = mean(steps) ?? 0;
  const variance = mean(steps.map((mbps) => (mbps - average) ** 2)) ?? 0;
  return Math.sqrt(variance / (steps.length - 1)) < STEADY_ERROR * average;
}

/** Decides, as a transfer's bytes come in, when its timed span starts and ends. */
export class Schedule {
  private startMs: number | null = null;
  private durationMs: number;

  constructor(
    private readonly trace: Trace,
    private readonly roundTripMs: number,
    private readonly fixedDurationS: number | null,
  ) {
    this.durationMs = fixedDurationS === null ? MIN_DURATION_MS : fixedDurationS * 1000;
  }

  /** The span as now planned; null during a lead-in whose end is not known yet. */
  get span(): Span | null {
    const { startMs, durationMs } = this;
    return startMs === null ? null : { startMs, endMs: startMs + durationMs };
  }

  /** Takes in that the count is final up to `settledMs`. Returns the span once it is complete. */
  advance(settledMs: number): Span | null {
    this.startMs ??= leadInMs(this.trace, settledMs, this.roundTripMs);
    for (let span = this.span; span && span.endMs <= settledMs; span = this.span) {
      const mayGrow = this.fixedDurationS === null && this.durationMs < AUTO_MAX_DURATION_MS;
      if (!mayGrow || isSteady(this.trace, span)) return span;
      this.durationMs += STEP_MS;
    }
    return null;
  }
}
