import type { DayRange } from '@gaugelark/core/results/filter';
import moment from 'moment';

/** The first and last day of each period, in days before today. */
const DAYS_AGO = { today: [0, 0], yesterday: [1, 1], week: [6, 0], month: [29, 0] } as const;

export type Period = keyof typeof DAYS_AGO;
export const PERIODS = Object.keys(DAYS_AGO) as Period[];

export function daysOf(period: Period | DayRange): DayRange {
  if (typeof period !== 'string') return period;
  const [first, last] = DAYS_AGO[period];
  const dayAgo = (count: number): string => moment().subtract(count, 'days').format('YYYY-MM-DD');
  return { from: dayAgo(first), to: dayAgo(last) };
}
