import type { Battery, PowerState } from '@gaugelark/core/device/battery';
import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { readBatteryTempC } from '@/modules/device-probe/deviceProbe';

const POWER_STATES: Partial<Record<BatteryState, PowerState>> = {
  [BatteryState.UNPLUGGED]: 'unplugged',
  [BatteryState.CHARGING]: 'charging',
  [BatteryState.FULL]: 'full',
  [BatteryState.NOT_CHARGING]: 'held',
};

/** Never rejects: what cannot be read is unknown. */
export async function readBattery(): Promise<Battery> {
  const [level, state, batteryTempC] = await Promise.all([
    getBatteryLevelAsync().catch(() => -1),
    getBatteryStateAsync().catch(() => BatteryState.UNKNOWN),
    readBatteryTempC().catch(() => null),
  ]);
  return {
    batteryPct: level >= 0 ? Math.round(level * 100) : null,
    power: POWER_STATES[state] ?? null,
    batteryTempC,
  };
}
