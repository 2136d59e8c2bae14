import { SpeedTestError } from '../speedtest/failure';
import { latencyFigures } from '../speedtest/formulas';
import { PROBE_LANES } from '../speedtest/plan';
import type { EnginePlatform } from '../speedtest/platform';
import { openConnections, sampleRoundTrips } from '../speedtest/probes';
import type { SpeedServer } from '../speedtest/protocol';
import { runScoped, type Scope } from '../speedtest/scope';
import { fetchServerList, quickestServer } from '../speedtest/servers';
import { tidy } from '../speedtest/summary';
import { measured, unmeasured, type StepFigures } from './stepFigures';

const GATEWAY_ERRORS = [502, 504];
const BUSY_STATUS = 503;

export interface PingRequest {
  platform: EnginePlatform;
  /** The origin of the server that lists the speed servers. */
  homeUrl: string;
  /** The last known list, used if the home server gives none. */
  knownServers?: readonly SpeedServer[];
  signal?: AbortSignal;
}

/** A gateway that reports its server down has been reached, so the coverage is not to blame. */
export function forFieldWork(platform: EnginePlatform): EnginePlatform {
  return {
    ...platform,
    async fetch(url, init) {
      const response = await platform.fetch(url, init);
      const { status, type, headers } = response;
      if (!GATEWAY_ERRORS.includes(status)) return response;
      return { status: BUSY_STATUS, type, headers, body: null };
    },
  };
}

async function ping(request: PingRequest, scope: Scope): Promise<StepFigures> {
  const { platform, homeUrl, knownServers = [] } = request;
  const servers = await fetchServerList(platform, homeUrl, scope.signal).catch((error: unknown) => {
    if (knownServers.every(({ url }) => url === homeUrl)) throw error;
    return knownServers;
  });
  const { url } = await quickestServer(platform, scope, servers);
  await openConnections({ platform, url }, scope, PROBE_LANES);
  const { latencyMs, lossPct } = latencyFigures(await sampleRoundTrips({ platform, url }, scope));
  if (latencyMs === null) return unmeasured('unreachable');
  return measured({ latencyMs: tidy(latencyMs), lossPct });
}

/** Times ten round trips to the speed server. It rejects only when it is cancelled. */
export async function pingSpeedServer(request: PingRequest): Promise<StepFigures> {
  const platform = forFieldWork(request.platform);
  try {
    return await runScoped(platform.clock, request.signal, (scope) =>
      ping({ ...request, platform }, scope),
    );
  } catch (error) {
    if (request.signal?.aborted) throw error;
    return unmeasured(error instanceof SpeedTestError ? error.code : 'unexpected');
  }
}
