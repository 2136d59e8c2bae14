import type { KpiSeries } from '@gaugelark/core/rf/kpiSeries';

/** The axis moves in whole tens of decibels, so that it holds still while a line grows. */
const AXIS_STEP_DB = 10;

export interface LevelAxis {
  bottom: number;
  top: number;
}

/** The round levels just outside a range. */
export function levelAxisOf({ lowest, highest }: NonNullable<KpiSeries['range']>): LevelAxis {
  return {
    bottom: (Math.ceil(lowest / AXIS_STEP_DB) - 1) * AXIS_STEP_DB,
    top: (Math.floor(highest / AXIS_STEP_DB) + 1) * AXIS_STEP_DB,
  };
}

interface KpiPlot extends LevelAxis {
  width: number;
  height: number;
  spanMs: number;
}

/** One SVG path for all runs. Each ends in a line of no length, which draws a lone point as a dot. */
export function kpiPath(runs: KpiSeries['runs'], plot: KpiPlot): string {
  const { width, height, spanMs, bottom, top } = plot;
  return runs
    .map((run) => {
      const points = run.map(({ atMs, level }) => {
        const [x, y] = [(atMs / spanMs) * width, ((top - level) / (top - bottom)) * height];
        return `${x.toFixed(1)} ${y.toFixed(1)}`;
      });
      return `M${points.join('L')}h0`;
    })
    .join('');
}
