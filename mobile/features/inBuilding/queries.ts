import type { StoredSession } from '@gaugelark/core/storage/sessionStore';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/features/queryKeys';
import { floorPlanUri } from '@/repositories/floorPlans';
import { readSession } from '@/repositories/sessions';
import { readCachedOrder, type LocalOrder } from '@/repositories/workOrders';

async function readWalk(id: string): Promise<StoredSession | null> {
  const stored = await readSession(id);
  return stored?.session.kind === 'inbuilding' ? stored : null;
}

export function useStoredWalk(id: string): UseQueryResult<StoredSession | null> {
  return useQuery({ queryKey: queryKeys.walk(id), queryFn: () => readWalk(id), gcTime: 0 });
}

/** A plan never changes, so it is not read again with each point. */
export function usePlanUri(id: string): UseQueryResult<string | null> {
  return useQuery({
    queryKey: queryKeys.floorPlan(id),
    queryFn: () => floorPlanUri(id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

async function readBuildingOrder(id: string | null): Promise<LocalOrder | null> {
  const cached = id === null ? null : await readCachedOrder(id);
  return cached?.order.type === 'inbuilding' ? cached.order : null;
}

/** Null without an id, and when this device knows no in-building order by it. */
export function useBuildingOrder(id: string | null): UseQueryResult<LocalOrder | null> {
  return useQuery({
    queryKey: queryKeys.buildingOrder(id),
    queryFn: () => readBuildingOrder(id),
    gcTime: 0,
  });
}
