import type { Measurement } from '../records/testResult';

export const ACTIVITIES = ['video', 'calls', 'games'] as const;
export type Activity = (typeof ACTIVITIES)[number];
type Grade = 'good' | 'fair' | 'poor';

const FLOORS = ['downloadMbps', 'uploadMbps'] as const;
const CEILINGS = ['latencyMs', 'jitterMs', 'lossPct'] as const;
type Figure = (typeof FLOORS)[number] | (typeof CEILINGS)[number];

/** The least speed, and the most latency, jitter and loss, that earn a grade. */
type Needs = Partial<Record<Figure, number>>;

/** The reasons for these values are in docs/guide/speed-test.md. */
const THRESHOLDS: Record<Activity, { good: Needs; fair: Needs }> = {
  video: {
    good: { downloadMbps: 15, lossPct: 10 },
    fair: { downloadMbps: 3, lossPct: 20 },
  },
  calls: {
    good: { downloadMbps: 4, uploadMbps: 3, latencyMs: 150, jitterMs: 30, lossPct: 0 },
    fair: { downloadMbps: 1, uploadMbps: 1, latencyMs: 400, jitterMs: 60, lossPct: 10 },
  },
  games: {
    good: { downloadMbps: 3, uploadMbps: 1, latencyMs: 60, jitterMs: 10, lossPct: 0 },
    fair: { downloadMbps: 1, uploadMbps: 0.5, latencyMs: 200, jitterMs: 30, lossPct: 10 },
  },
};

export interface Verdict {
  grade: Grade;
  /** The figures that miss the next grade up; empty when the grade is good. */
  heldBackBy: Figure[];
}

type Figures = Record<Figure, number | null>;

/** Calls and games share the link with other traffic, so the worst latency seen is what counts. */
function figuresOf(measurement: Measurement): Figures {
  const { latencyMs, download, upload } = measurement;
  return {
    ...measurement,
    latencyMs: Math.max(
      latencyMs,
      download.loadedLatencyMs ?? latencyMs,
      upload.loadedLatencyMs ?? latencyMs,
    ),
  };
}

function shortfalls(figures: Figures, needs: Needs): Figure[] {
  return [
    ...FLOORS.filter((name) => (figures[name] ?? Infinity) < (needs[name] ?? 0)),
    ...CEILINGS.filter((name) => (figures[name] ?? 0) > (needs[name] ?? Infinity)),
  ];
}

/** How well the measured link suits an activity. A figure that was not measured is left out. */
export function judge(activity: Activity, measurement: Measurement): Verdict {
  const figures = figuresOf(measurement);
  const belowFair = shortfalls(figures, THRESHOLDS[activity].fair);
  if (belowFair.length > 0) return { grade: 'poor', heldBackBy: belowFair };
  const belowGood = shortfalls(figures, THRESHOLDS[activity].good);
  return { grade: belowGood.length > 0 ? 'fair' : 'good', heldBackBy: belowGood };
}
