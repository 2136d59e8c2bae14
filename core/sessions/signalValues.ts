import type { Point } from '../geo/plane';
import { isOldReading } from '../rf/reading';
import type { SignalScale } from '../rf/scales';
import { PROBE_TIMEOUT_MS } from '../speedtest/plan';
import type { NewSample, NewStep } from './sessionRecords';
import { wentUnanswered } from './stepFigures';

/** A reading that the modem stopped refreshing may be from anywhere along the way. */
export function freshRsrp(sample: Pick<NewSample, 'rsrp' | 'ageMs'>): number | null {
  return isOldReading(sample) ? null : sample.rsrp;
}

function scaleOf(samples: readonly NewSample[]): SignalScale {
  return samples.some((sample) => freshRsrp(sample) !== null) ? 'rsrp' : 'latency';
}

/** The latency to colour by. A step without a connection is as bad as the longest wait for a reply. */
export function coverageLatencyMs(step: NewStep): number | null {
  if (step.measuredFrom !== 'phone' || wentUnanswered(step)) return null;
  return step.lossPct === 100 ? PROBE_TIMEOUT_MS : step.latencyMs;
}

/** The points of an in-building session. A ping belongs to the sample taken at the same spot. */
export function planPointsOf(
  samples: readonly NewSample[],
  steps: readonly NewStep[],
): { scale: SignalScale; points: (Point & { value: number | null })[] } {
  const scale = scaleOf(samples);
  const pings = new Map(steps.map((it) => [`${it.floorX},${it.floorY}`, coverageLatencyMs(it)]));
  const points = samples.flatMap(({ floorX: x, floorY: y, ...sample }) => {
    if (x === null || y === null) return [];
    return { x, y, value: scale === 'rsrp' ? freshRsrp(sample) : (pings.get(`${x},${y}`) ?? null) };
  });
  return { scale, points };
}
