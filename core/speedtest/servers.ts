import { isLoopbackUrl, parseServerAddress } from '../address/serverAddress';
import { SpeedTestError } from './failure';
import { CONNECT_TIMEOUT_MS } from './plan';
import type { EnginePlatform } from './platform';
import { firstSuccess, probe } from './probes';
import { serverListSchema, SPEEDTEST_PATHS, type SpeedServer } from './protocol';
import { readCheckedReply, request } from './request';
import { runScoped, type Scope } from './scope';

/** Drops entries without TLS, and ones by which a remote list points at this device. */
function usableServers(servers: SpeedServer[], homeUrl: string): SpeedServer[] {
  return servers.flatMap(({ self, ...server }) => {
    // Behind a proxy that rewrites Host, only the client knows the server's own address.
    const address = parseServerAddress(self ? homeUrl : server.url);
    if (!address.ok || (isLoopbackUrl(address.url) && !isLoopbackUrl(homeUrl))) return [];
    return [{ ...server, url: address.url }];
  });
}

/** The speed servers that the server at `url` lists. Rejects with a SpeedTestError. */
export function fetchServerList(
  platform: EnginePlatform,
  url: string,
  signal?: AbortSignal,
): Promise<SpeedServer[]> {
  return runScoped(platform.clock, signal, async (scope) => {
    scope.failAfter(CONNECT_TIMEOUT_MS, 'unreachable');
    const attempt = request({ platform, url }, scope, SPEEDTEST_PATHS.servers).then(
      ({ response }) => readCheckedReply(response, serverListSchema),
    );
    const servers = usableServers(await firstSuccess([attempt]), url);
    if (servers.length > 0) return servers;
    throw new SpeedTestError('rejected', new Error('it lists no server with a secure address'));
  });
}

/**
 * The server that is quickest to answer. Each is asked twice and the second answer decides, since
 * the first also pays for a look-up and a handshake that some servers have behind them already.
 */
export async function quickestServer(
  platform: EnginePlatform,
  parent: Scope,
  servers: readonly SpeedServer[],
): Promise<SpeedServer> {
  if (servers.length === 1) return servers[0]!;
  return parent.run(async (scope) => {
    const answers: { server: SpeedServer; roundTripMs: number }[] = [];
    const attempts = servers.map(async (server) => {
      const endpoint = { platform, url: server.url };
      await probe(endpoint, scope, CONNECT_TIMEOUT_MS);
      const { roundTripMs } = await probe(endpoint, scope, CONNECT_TIMEOUT_MS);
      answers.push({ server, roundTripMs });
      return roundTripMs;
    });
    // A nearer server needs at most three more of its shorter round trips to catch up.
    const leaderMs = await firstSuccess(attempts);
    await Promise.race([Promise.allSettled(attempts), scope.sleep(3 * leaderMs)]);
    return answers.reduce((best, next) => (next.roundTripMs < best.roundTripMs ? next : best))
      .server;
  });
}
