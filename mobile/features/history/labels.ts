import type { NetworkType } from '@gaugelark/core/records/fields';
import type { SourceGroup } from '@gaugelark/core/results/sources';
import type { ResultSummary } from '@gaugelark/core/storage/resultKind';
import { t } from 'i18next';
import { describeNetwork } from '@/features/results/describeNetwork';

/** A test against the device itself never crossed the network, which gets no credit for it. */
export function creditedNetwork(result: ResultSummary): string | null {
  return result.sameDevice ? t('history:sameDevice') : describeNetwork(result);
}

export function sourceLabel({ source, carrier }: SourceGroup): string {
  if (source === 'sameDevice') return t('history:sameDevice');
  return carrier ?? t(source === 'wifi' ? 'result:details.wifi' : 'history:unknownCarrier');
}

export function networkLabel(networkType: NetworkType): string {
  return describeNetwork({ networkType, carrier: null }) ?? t('history:unknownNetwork');
}
