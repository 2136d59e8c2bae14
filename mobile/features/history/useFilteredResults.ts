import { filterResults, type DayRange, type ResultFilter } from '@gaugelark/core/results/filter';
import type { ResultSummary } from '@gaugelark/core/storage/resultKind';
import { useMemo, useState } from 'react';
import { daysOf, type Period } from './periods';

export interface Filters extends Omit<ResultFilter, 'days'> {
  period: Period | DayRange | null;
}

export const NO_FILTERS: Filters = { source: null, networkType: null, period: null };

export interface FilteredResults {
  all: ResultSummary[];
  shown: ResultSummary[];
  filters: Filters;
  change(change: Partial<Filters>): void;
}

export function useFilteredResults(all: ResultSummary[]): FilteredResults {
  const [filters, setFilters] = useState(NO_FILTERS);
  const shown = useMemo(
    () => filterResults(all, { ...filters, days: filters.period && daysOf(filters.period) }),
    [all, filters],
  );
  return { all, shown, filters, change: (change) => setFilters((now) => ({ ...now, ...change })) };
}
