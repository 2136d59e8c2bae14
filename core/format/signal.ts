import type { Quantity } from './quantities';

export const KPI_UNITS = { rsrp: 'dBm', rsrq: 'dB', sinr: 'dB', rssi: 'dBm' } as const;
export type Kpi = keyof typeof KPI_UNITS;
export const KPIS = Object.keys(KPI_UNITS) as Kpi[];

/** With a true minus sign, which is as wide as a digit and is read aloud as one. */
export function formatKpi(kpi: Kpi, level: number): Quantity {
  const value = `${level}`.replace('-', '−');
  return { value, unit: KPI_UNITS[kpi], text: `${value} ${KPI_UNITS[kpi]}` };
}
