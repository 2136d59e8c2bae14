import { SpeedTestError, type FailureCode } from '@gaugelark/core/speedtest/failure';
import { fetchServerList } from '@gaugelark/core/speedtest/servers';
import { readConnectivity } from '@/services/connectivity';
import { enginePlatform } from '@/services/enginePlatform';

export type ServerProblem = 'offline' | 'unreachable' | 'busy' | 'redirected' | 'foreign';

const PROBLEMS: Partial<Record<FailureCode, ServerProblem>> = {
  busy: 'busy',
  redirected: 'redirected',
  rejected: 'foreign',
  intercepted: 'foreign',
  cached: 'foreign',
};

/** Asks the address for its list of speed servers. Null means that a Gaugelark server answered. */
export async function checkServer(url: string, signal: AbortSignal): Promise<ServerProblem | null> {
  try {
    await fetchServerList(enginePlatform, url, signal);
    return null;
  } catch (error) {
    const problem = error instanceof SpeedTestError ? PROBLEMS[error.code] : undefined;
    return problem ?? ((await readConnectivity()).connected ? 'unreachable' : 'offline');
  }
}
