import type { Direction, Progress } from '@gaugelark/core/speedtest/progress';
import type { StoreApi } from 'zustand';

/** The running test, or null. Each leaf picks its own part, so a snapshot redraws very little. */
export type LiveProgress = StoreApi<Progress | null>;

export const STEPS = ['latency', 'download', 'upload'] as const;
export type Step = 'latency' | Direction;

/** Connecting is shown as part of the latency step, so that nothing changes as the probes begin. */
export function stepOf(progress: Progress | null): Step | null {
  if (progress === null) return null;
  return progress.phase === 'connecting' ? 'latency' : progress.phase;
}
