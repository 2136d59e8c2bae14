import { formatBytes } from '@gaugelark/core/format/quantities';
import { OPTION_RANGES } from '@gaugelark/core/speedtest/options';
import { t } from 'i18next';

export const NUMBER_SETTINGS = ['durationS', 'streams', 'requestBytes'] as const;
export type NumberSetting = (typeof NUMBER_SETTINGS)[number];

const NEXT_VALUE: Record<NumberSetting, (value: number) => number> = {
  durationS: (seconds) => seconds + 1,
  streams: (count) => count + 1,
  requestBytes: (bytes) => bytes * 2,
};

/** What a setting offers, from one end of the engine's range to the other. */
export function valuesOf(setting: NumberSetting): number[] {
  const { min, max } = OPTION_RANGES[setting];
  const values: number[] = [];
  for (let value: number = min; value <= max; value = NEXT_VALUE[setting](value))
    values.push(value);
  return values;
}

export function describeSetting(setting: NumberSetting, value: number): string {
  if (setting === 'requestBytes') return formatBytes(value).text;
  return t(`engineering:test.${setting === 'streams' ? 'threads' : 'seconds'}`, { count: value });
}
