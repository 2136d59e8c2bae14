import type { TestResult } from '@gaugelark/core/records/testResult';
import { t } from 'i18next';

/** "LTE · Example Mobile", or null when neither part is known. */
export function describeNetwork({
  networkType,
  carrier,
}: Pick<TestResult, 'networkType' | 'carrier'>): string | null {
  if (networkType === 'UNKNOWN' || networkType === 'NONE') return carrier;
  const type = networkType === 'WIFI' ? t('result:details.wifi') : networkType;
  return carrier === null ? type : `${type} · ${carrier}`;
}
