import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { queryKeys } from '@/features/queryKeys';
import { useMembership } from '@/features/signIn/membership';
import { flushStatusMoves } from '@/repositories/statusMoves';
import { readLocalWork, type LocalWork } from '@/repositories/workOrders';
import { fetchPlan } from '@/repositories/workPlan';
import { watchConnectivity } from '@/services/connectivity';
import { watchForeground } from '@/services/foreground';
import { useTestActivity } from '@/stores/testActivity';
import { watchWorkChanges } from '@/stores/workChanges';

const REFRESH_MS = 10_000;

export interface WorkQuery {
  /** Undefined until this device holds a copy. */
  data: LocalWork | undefined;
  /** Why the lists may be out of date, or are missing. */
  error: Error | null;
  /** The server has not yet answered since this screen opened. */
  checking: boolean;
  refresh(): Promise<unknown>;
}

/** Only a screen that is being looked at keeps asking, and never beside a speed test. */
function useMayRefresh(): boolean {
  const [inForeground, setInForeground] = useState(true);
  useEffect(() => watchForeground(setInForeground), []);
  const testing = useTestActivity((activity) => activity.running);
  return useIsFocused() && inForeground && !testing;
}

/** The member's campaigns and orders: the last copy at once, and the server's as it arrives. */
export function useWork(): WorkQuery {
  const client = useQueryClient();
  const { owner, expired } = useMembership();
  const local = useQuery({
    queryKey: queryKeys.localWork(owner),
    queryFn: () => readLocalWork(owner),
  });
  const remote = useQuery({
    queryKey: queryKeys.workRefresh(owner, expired),
    queryFn: async ({ signal }) => {
      // Moves that cannot go stay marked as pending, which is no reason to keep old lists.
      await flushStatusMoves(signal).catch(() => undefined);
      await fetchPlan(owner, signal);
      await client.invalidateQueries({ queryKey: queryKeys.localWork(owner) });
      return true;
    },
    enabled: useMayRefresh(),
    refetchInterval: REFRESH_MS,
  });

  const reread = local.refetch;
  useEffect(() => watchWorkChanges(() => void reread()), [reread]);
  useEffect(() => {
    const filter = { queryKey: queryKeys.workRefresh(owner, expired) };
    // A first attempt that is failing on the old link would otherwise stand in for the new one.
    return watchConnectivity(
      () => void client.cancelQueries(filter).then(() => client.invalidateQueries(filter)),
    );
  }, [client, owner, expired]);

  // A query that has never succeeded drops its error while it tries again, which would flicker.
  const [failure, setFailure] = useState(remote.error);
  if (!remote.isFetching && failure !== remote.error) setFailure(remote.error);

  return {
    data: local.data ?? undefined,
    error: local.error ?? failure,
    checking: !remote.isFetchedAfterMount,
    refresh: remote.refetch,
  };
}
