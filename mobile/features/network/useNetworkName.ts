import type { TestResult } from '@gaugelark/core/records/testResult';
import { useTranslation } from 'react-i18next';

type Network = Pick<TestResult, 'networkType' | 'carrier'>;

/** Words a network as "LTE · Example Mobile", or as its type alone when it has no carrier. */
export function useNetworkName(): (network: Network) => string {
  const { t } = useTranslation();
  return ({ networkType, carrier }) =>
    [t(`networkType.${networkType}`), carrier].filter(Boolean).join(' · ');
}
