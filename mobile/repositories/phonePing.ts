import { pingSpeedServer } from '@gaugelark/core/sessions/phonePing';
import { unmeasured, type StepFigures } from '@gaugelark/core/sessions/stepFigures';
import type { EnginePlatform } from '@gaugelark/core/speedtest/platform';
import { readConnectivity } from '@/services/connectivity';
import { enginePlatform } from '@/services/enginePlatform';
import { loadPreferences } from '@/stores/preferences';
import { useTestActivity } from '@/stores/testActivity';
import { readKnownServers } from './knownServers';
import { serverUrlOf } from './preferences';
import { betweenUploads } from './sync';

/**
 * Round trips from this phone to the speed server, as a step's figures. Offline it is failed with
 * 100% loss, and a busy server is `refused`. It rejects if cancelled, or if storage cannot be read.
 */
export async function pingFromPhone(
  signal?: AbortSignal,
  platform: EnginePlatform = enginePlatform,
): Promise<StepFigures> {
  if (!(await readConnectivity()).connected) return unmeasured('offline');
  // Round trips beside a speed test would be those of a full link.
  if (useTestActivity.getState().running) return unmeasured('alreadyRunning');
  const homeUrl = serverUrlOf(await loadPreferences());
  if (homeUrl === null) return unmeasured('noServer');
  const knownServers = await readKnownServers(homeUrl).catch(() => undefined);
  return betweenUploads(() => pingSpeedServer({ platform, homeUrl, knownServers, signal }));
}
