import type { RfStatus } from '@gaugelark/core/rf/availability';
import { RF_REFRESH_MS } from '@gaugelark/core/rf/reading';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { queryKeys } from '@/features/queryKeys';
import { isInForeground, watchForeground } from '@/services/foreground';
import { readRf } from '@/services/radio';

/** Reads the cells for as long as the screen can be seen, and at once when it is seen again. */
export function useRfStatus(): UseQueryResult<RfStatus> {
  const focused = useIsFocused();
  const inForeground = useSyncExternalStore(watchForeground, isInForeground);
  return useQuery({
    queryKey: queryKeys.rf,
    queryFn: readRf,
    enabled: focused && inForeground,
    refetchInterval: RF_REFRESH_MS,
    // The cell of an earlier visit must not pass for the present one.
    gcTime: 0,
  });
}
