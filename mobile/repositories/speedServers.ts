import type { SpeedServer } from '@gaugelark/core/speedtest/protocol';
import { fetchServerList } from '@gaugelark/core/speedtest/servers';
import { enginePlatform } from '@/services/enginePlatform';

/** The speed servers that this home server lists now. Without a home server there are none. */
export async function listSpeedServers(
  homeUrl: string | null,
  signal: AbortSignal,
): Promise<SpeedServer[]> {
  return homeUrl === null ? [] : fetchServerList(enginePlatform, homeUrl, signal);
}
