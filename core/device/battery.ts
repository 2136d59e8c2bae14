/** `held`: plugged in, but the system has paused charging to spare the battery. */
export type PowerState = 'unplugged' | 'charging' | 'full' | 'held';

export interface Battery {
  batteryPct: number | null;
  power: PowerState | null;
  batteryTempC: number | null;
}

export function isCharging(power: PowerState | null): boolean | null {
  return power && (power === 'charging' || power === 'full');
}
