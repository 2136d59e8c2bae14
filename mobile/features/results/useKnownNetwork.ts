import type { TestResult } from '@gaugelark/core/records/testResult';
import { useNetworkName } from '@/features/network/useNetworkName';

/** A network's name, or null when there is nothing to tell, as in a browser. */
export function useKnownNetwork(
  network: Pick<TestResult, 'networkType' | 'carrier'>,
): string | null {
  const nameOf = useNetworkName();
  const typeless = network.networkType === 'UNKNOWN' || network.networkType === 'NONE';
  return typeless ? network.carrier : nameOf(network);
}
