import { mean, median } from '../statistics';

export function toMbps(bytes: number, durationMs: number): number {
  return (bytes * 8) / (durationMs / 1000) / 1_000_000;
}

export interface LatencyFigures {
  latencyMs: number | null;
  jitterMs: number | null;
  lossPct: number;
}

/** Figures from round trips in the order sent, where null is a probe that got no reply in time. */
export function latencyFigures(samplesMs: readonly (number | null)[]): LatencyFigures {
  const answered = samplesMs.filter((sample) => sample !== null);
  const steps = answered.slice(1).map((sample, index) => Math.abs(sample - answered[index]!));
  return {
    latencyMs: median(answered),
    jitterMs: mean(steps),
    lossPct: ((samplesMs.length - answered.length) * 100) / samplesMs.length,
  };
}
