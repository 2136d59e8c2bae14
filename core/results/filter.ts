import type { NetworkType } from '../records/fields';
import type { ResultSummary } from '../storage/resultKind';
import { carriedBy, sourceOf, type Source } from './sources';

/** Days of the device's own calendar, as `YYYY-MM-DD`. Both ends count. */
export interface DayRange {
  from: string;
  to: string;
}

/** Null lets everything through. */
export interface ResultFilter {
  source: Source | null;
  networkType: NetworkType | null;
  days: DayRange | null;
}

/** Counts calendar days, since one lasts 23 or 25 hours when the clocks change. */
function localMidnightMs(day: string, daysLater = 0): number {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(year, month - 1, date + daysLater).getTime();
}

export function filterResults(
  results: readonly ResultSummary[],
  { source, networkType, days }: ResultFilter,
): ResultSummary[] {
  const span = days && { fromMs: localMidnightMs(days.from), untilMs: localMidnightMs(days.to, 1) };
  return results.filter((result) => {
    if (networkType !== null && carriedBy(result) !== networkType) return false;
    if (source !== null && sourceOf(result) !== source) return false;
    if (span === null) return true;
    const atMs = Date.parse(result.createdAt);
    return atMs >= span.fromMs && atMs < span.untilMs;
  });
}
