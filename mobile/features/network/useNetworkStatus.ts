import type { NetworkType } from '@gaugelark/core/records/fields';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@/features/queryKeys';
import { watchConnectivity } from '@/services/connectivity';
import { watchForeground } from '@/services/foreground';
import { readNetwork } from '@/services/radio';

export interface NetworkStatus {
  /** False only once the system has said so. */
  connected: boolean;
  networkType: NetworkType;
  carrier: string | null;
}

/** A move between LTE and 5G raises no event, so it is found by asking again. */
const POLL_MS = 10_000;

export function useNetworkStatus(): NetworkStatus {
  const client = useQueryClient();
  const { data } = useQuery({
    queryKey: queryKeys.network,
    queryFn: readNetwork,
    refetchInterval: POLL_MS,
  });

  useEffect(() => {
    const filter = { queryKey: queryKeys.network };
    // A read that is under way may describe the network before the change.
    const refresh = (): void =>
      void client.cancelQueries(filter).then(() => client.invalidateQueries(filter));
    const stops = [
      watchConnectivity(refresh),
      watchForeground((inForeground) => inForeground && refresh()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client]);

  const networkType = data?.networkType ?? 'UNKNOWN';
  return { connected: networkType !== 'NONE', networkType, carrier: data?.carrier ?? null };
}
