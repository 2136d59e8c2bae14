import {
  formatBytes,
  formatDistance,
  formatDuration,
  formatMilliseconds,
  formatPercent,
  formatSpeed,
  type Quantity,
} from '@gaugelark/core/format/quantities';
import type { SpeedUnit } from '@gaugelark/core/format/units';
import type { TFunction } from 'i18next';
import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/stores/preferences';

/** Figures in the user's units. Null is written as a dash. */
export interface Format {
  speedUnit: SpeedUnit;
  speed(mbps: number | null): Quantity;
  milliseconds(ms: number | null): Quantity;
  percent(percent: number | null): Quantity;
  bytes(bytes: number | null): Quantity;
  distance(metres: number | null): Quantity;
  duration(ms: number | null): string;
  /** "Today, 09:41", in the device's time zone. */
  time(instant: string): string;
  /** "6 Jan 2027, 09:41", for text that is read on another day. */
  fullTime(instant: string): string;
}

function fullTime(instant: string): string {
  return moment(instant).format('D MMM YYYY, HH:mm');
}

function recentTime(instant: string, t: TFunction<'settings'>): string {
  const then = moment(instant);
  const now = moment();
  const time = then.format('HH:mm');
  if (then.isSame(now, 'day')) return t('time.today', { time });
  if (then.isSame(moment(now).subtract(1, 'day'), 'day')) return t('time.yesterday', { time });
  return then.isSame(now, 'year') ? then.format('D MMM, HH:mm') : fullTime(instant);
}

export function useFormat(): Format {
  const { t } = useTranslation('settings');
  const { speedUnit, distanceUnit } = usePreferences();
  return useMemo(
    () => ({
      speedUnit,
      speed: (mbps) => formatSpeed(mbps, speedUnit),
      milliseconds: formatMilliseconds,
      percent: formatPercent,
      bytes: formatBytes,
      distance: (metres) => formatDistance(metres, distanceUnit),
      duration: formatDuration,
      time: (instant) => recentTime(instant, t),
      fullTime,
    }),
    [speedUnit, distanceUnit, t],
  );
}
