import { systemClock, type Clock } from '@gaugelark/core/clock';
import { nudgedClock } from '@gaugelark/core/drive/nudgedClock';
import { Platform } from 'react-native';
import { startTicks } from '@/modules/device-probe/deviceProbe';

/** A speed test takes timers over 20 ms late for a phone that cannot keep up. */
const TICK_MS = { coarse: 200, fine: 15 };

const clock = nudgedClock(systemClock);
const demand = { running: false, fine: 0 };
let stopTicks: (() => void) | null = null;

/** On Android, where JavaScript's timers stop in the background, the native tick fires its own. */
export const recordingClock: Clock = clock;

function tickAsDemanded(): void {
  if (Platform.OS !== 'android') return;
  stopTicks?.();
  const intervalMs = TICK_MS[demand.fine > 0 ? 'fine' : 'coarse'];
  stopTicks = demand.running ? startTicks(intervalMs, clock.nudge) : null;
}

/** While it runs, the processor does not sleep. */
export function runRecordingClock(running: boolean): void {
  demand.running = running;
  tickAsDemanded();
}

export async function withFineTicks<T>(work: () => Promise<T>): Promise<T> {
  demand.fine += 1;
  tickAsDemanded();
  try {
    return await work();
  } finally {
    demand.fine -= 1;
    tickAsDemanded();
  }
}
