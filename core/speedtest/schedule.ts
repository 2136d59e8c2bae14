import { mean } from '../statistics';
import { leadInMs } from './leadIn';
import { OPTION_RANGES } from './options';
import { repairMs, WARM_UP_MS } from './plan';
import { bytesInFlight, mbpsBetween, stepMbps, type Span } from './throughput';
import type { Trace } from './trace';

const MIN_DURATION_MS = OPTION_RANGES.durationS.min * 1000;

/** An unsteady link runs until here. */
const AUTO_MAX_DURATION_MS = 8000;

/** An automatic transfer grows by this much at a time, and steadiness is judged in such steps. */
const STEP_MS = 500;

/** Steady means that the standard error of the steps' mean is below this share of it. */
const STEADY_ERROR = 0.01;

/** BBR all but stops a connection this long after it last saw an empty queue, as at its opening. */
const PAUSE_AFTER_MS = 10_000;

/** The pause takes 200 ms and two round trips. The queue was last empty at the first byte or before. */
const PAUSE_MS = 200;
const PAUSE_ROUND_TRIPS = 2;

/** A pausing sender keeps four packets under way. A link that holds little more stays full. */
const PAUSE_MATTERS_ABOVE_BYTES = 30_000;

/** On a near link the ramp is over by now, and streams that join sooner need no more warm-up. */
const NEAR_RAMP_MS = 400;

/** Streams that join later get this many round trips, and at least the warm-up's time. */
const JOIN_ROUND_TRIPS = 8;

/** They helped if the rate grew by this much. */
const JOIN_GAIN = 1.1;

export interface SchedulePlan {
  roundTripMs: number;
  /** Null leaves the duration to the link's steadiness. */
  durationS: number | null;
  /** How long the streams' connections had been open when the transfer was asked for. */
  connectionAgeMs: number;
}

export function isSteady(trace: Trace, { startMs, endMs }: Span): boolean {
  const steps = stepMbps(trace, { startMs: startMs + WARM_UP_MS, endMs }, STEP_MS);
  const average = mean(steps) ?? 0;
  const variance = mean(steps.map((mbps) => (mbps - average) ** 2)) ?? 0;
  return Math.sqrt(variance / (steps.length - 1)) < STEADY_ERROR * average;
}

/** Decides, as a transfer's bytes come in, when its timed span starts and ends. */
export class Schedule {
  private startMs: number | null = null;
  private durationMs: number;
  private pauseAtMs: number;
  private joinedAtMs: number | null = null;

  constructor(
    private readonly trace: Trace,
    private readonly plan: SchedulePlan,
  ) {
    this.durationMs = plan.durationS === null ? MIN_DURATION_MS : plan.durationS * 1000;
    this.pauseAtMs = PAUSE_AFTER_MS - plan.connectionAgeMs;
  }

  /** The span as now planned; null during a lead-in whose end is not known yet. */
  get span(): Span | null {
    const { startMs, durationMs } = this;
    return startMs === null ? null : { startMs, endMs: startMs + durationMs };
  }

  isPastRamp(nowMs: number): boolean {
    return this.startMs !== null && nowMs >= NEAR_RAMP_MS;
  }

  /** Takes in that more streams have started. */
  noteJoin(atMs: number): void {
    if (atMs >= NEAR_RAMP_MS) this.joinedAtMs = atMs;
  }

  /** Takes in that a stream has dropped. The link is not full until its successor has ramped up. */
  noteReopening(atMs: number): void {
    if (this.startMs === null) return;
    this.startAt(Math.max(this.startMs, this.rampedFrom(atMs) - WARM_UP_MS));
  }

  /** Takes in that the count is final up to `settledMs`. Returns the span once it is complete. */
  advance(settledMs: number): Span | null {
    if (this.startMs === null) this.startAt(leadInMs(this.trace, this.plan.roundTripMs));
    if (this.joinedAtMs !== null && !this.judgeJoin(this.joinedAtMs, settledMs)) return null;
    for (let span = this.span; span && span.endMs <= settledMs; span = this.span) {
      if (!this.mayGrow(span) || isSteady(this.trace, span)) return span;
      this.durationMs += STEP_MS;
    }
    return null;
  }

  private rampedFrom(joinedAtMs: number): number {
    return joinedAtMs + Math.max(WARM_UP_MS, JOIN_ROUND_TRIPS * this.plan.roundTripMs);
  }

  private mayGrow({ endMs }: Span): boolean {
    const { durationS, roundTripMs } = this.plan;
    const settlesByMs = endMs + STEP_MS + repairMs(roundTripMs) / 2;
    const room = this.durationMs < AUTO_MAX_DURATION_MS && settlesByMs <= this.pauseAtMs;
    return durationS === null && room;
  }

  /** The sender's pause says nothing of the link, so a span too late to end before it follows it. */
  private startAt(startMs: number | null): void {
    const { roundTripMs } = this.plan;
    this.startMs = startMs;
    if (startMs === null || startMs + MIN_DURATION_MS <= this.pauseAtMs) return;
    if (bytesInFlight(this.trace, roundTripMs) < PAUSE_MATTERS_ABOVE_BYTES) return;
    const resumedMs = PAUSE_AFTER_MS + PAUSE_MS + PAUSE_ROUND_TRIPS * roundTripMs;
    this.startMs = Math.max(startMs, resumedMs - WARM_UP_MS);
    this.pauseAtMs = resumedMs + PAUSE_AFTER_MS;
  }

  /** Starts the span anew if late streams changed the rate. False while it is too early to tell. */
  private judgeJoin(joinedAtMs: number, settledMs: number): boolean {
    const rampedMs = this.rampedFrom(joinedAtMs);
    if (this.startMs === null || settledMs < rampedMs + WARM_UP_MS) return false;
    this.joinedAtMs = null;
    const before = mbpsBetween(this.trace, joinedAtMs / 2, joinedAtMs);
    const after = mbpsBetween(this.trace, rampedMs, rampedMs + WARM_UP_MS);
    if (after <= JOIN_GAIN * before) return true;
    // The new streams are not due BBR's pause, and fill the link through that of the old ones.
    this.startMs = Math.max(this.startMs, rampedMs - WARM_UP_MS);
    this.pauseAtMs = joinedAtMs + PAUSE_AFTER_MS;
    return true;
  }
}
