import type { Kpi } from '../format/signal';
import { GAP_AFTER_MS } from '../sessions/route';
import type { NewSample } from '../sessions/sessionRecords';
import { isOldReading } from './reading';

interface KpiPoint {
  /** Since the first of the samples. */
  atMs: number;
  level: number;
}

export interface KpiSeries {
  /** Unbroken stretches. A missing value, an old reading or a gap in time ends one. */
  runs: KpiPoint[][];
  spanMs: number;
  /** Null when there is no value at all. */
  range: { lowest: number; highest: number } | null;
}

export function kpiSeriesOf(samples: readonly NewSample[], kpi: Kpi): KpiSeries {
  const runs: KpiPoint[][] = [];
  let run: KpiPoint[] | null = null;
  let [lowest, highest, atMs] = [Infinity, -Infinity, 0];
  let previousMs: number | undefined;
  for (const sample of samples) {
    const sampleMs = Date.parse(sample.ts);
    // A clock that is set back must not fold the line over itself.
    const stepMs = Math.max(0, sampleMs - (previousMs ?? sampleMs));
    previousMs = sampleMs;
    atMs += stepMs;
    const level = isOldReading(sample) ? null : sample[kpi];
    if (level === null || stepMs > GAP_AFTER_MS) run = null;
    if (level === null) continue;
    if (run === null) runs.push((run = []));
    run.push({ atMs, level });
    [lowest, highest] = [Math.min(lowest, level), Math.max(highest, level)];
  }
  return { runs, spanMs: atMs, range: runs.length > 0 ? { lowest, highest } : null };
}
