import type { Battery } from '@gaugelark/core/device/battery';
import { DrainMeter, type Drain } from '@gaugelark/core/device/drainMeter';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/features/queryKeys';
import { readBattery } from '@/services/battery';

export type WatchedBattery = Battery & { drain: Drain | null };

/** Android raises no event for each point of the level, so a fall is found by asking again. */
const POLL_MS = 5000;

/** It lasts as long as the app runs, and that is the session whose drain is shown. */
const meter = new DrainMeter();

async function observeBattery(): Promise<WatchedBattery> {
  const battery = await readBattery();
  meter.observe(battery, Date.now());
  return { ...battery, drain: meter.drain };
}

/** The battery now. The drain is measured for as long as this is in use anywhere. */
export function useBatteryWatch(): UseQueryResult<WatchedBattery> {
  return useQuery({
    queryKey: queryKeys.battery,
    queryFn: observeBattery,
    refetchInterval: POLL_MS,
  });
}
