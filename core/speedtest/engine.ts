import type { Measurement } from '../records/testResult';
import { connectionsFor, type TestContext } from './directions';
import { SpeedTestError } from './failure';
import { testOptionsSchema, type TestOptions } from './options';
import { measure } from './phases';
import type { EnginePlatform } from './platform';
import { openConnections } from './probes';
import type { Progress } from './progress';
import type { SpeedServer } from './protocol';
import { Reporter } from './reporter';
import { runScoped, type Scope } from './scope';
import { fetchServerList, quickestServer } from './servers';

/** Servers tried one after another before a test gives up. */
const MAX_SERVERS_TRIED = 3;

export interface SpeedTestRequest {
  platform: EnginePlatform;
  /** The origin of the server that lists the speed servers. */
  homeUrl: string;
  /** The last known list, used if the home server gives none. */
  knownServers?: readonly SpeedServer[];
  /** Tests against this server alone, if it is still listed. */
  serverId?: string | null;
  options?: Partial<TestOptions>;
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
  onServerList?: (servers: SpeedServer[]) => void;
}

async function candidatesFor(request: SpeedTestRequest, scope: Scope): Promise<SpeedServer[]> {
  const { platform, homeUrl, knownServers = [], serverId } = request;
  const listed = await fetchServerList(platform, homeUrl, scope.signal).catch((error: unknown) => {
    if (knownServers.length === 0 || scope.ended) throw error;
    return null;
  });
  if (listed) request.onServerList?.(listed);
  const servers = [...(listed ?? knownServers)];
  const chosen = servers.find((server) => server.id === serverId);
  return chosen ? [chosen] : servers;
}

/** Measures against the quickest server, and turns to the next while no data has been spent. */
async function measureAnywhere(
  request: SpeedTestRequest,
  context: TestContext,
  scope: Scope,
): Promise<Omit<Measurement, 'elapsedMs'>> {
  const { platform, homeUrl } = request;
  // At home, the request for the list opens one of them.
  const open = (url: string): Promise<unknown> => {
    const count = connectionsFor(context, 'download') - (url === homeUrl ? 1 : 0);
    return openConnections({ platform, url }, scope, count);
  };

  // The home server is mostly the one tested, so its connections open while it sends the list.
  const listing = candidatesFor(request, scope);
  const homeOpen = open(homeUrl);
  homeOpen.catch(() => {});
  let candidates = await listing;

  for (let tried = 1; ; tried++) {
    const server = await quickestServer(platform, scope, candidates);
    candidates = candidates.filter((other) => other !== server);
    try {
      await (server.url === homeUrl ? homeOpen : open(server.url));
      return await scope.run((own) => measure(context, own, server));
    } catch (error) {
      const spent = context.reporter.snapshot.bytesUsed > 0;
      const last = candidates.length === 0 || tried === MAX_SERVERS_TRIED;
      if (spent || last || scope.ended || !(error instanceof SpeedTestError)) throw error;
    }
  }
}

/**
 * Runs one speed test: latency, then download, then upload. It rejects with a SpeedTestError that
 * names the cause, and however it ends, it leaves no request or timer running.
 */
export async function runSpeedTest(request: SpeedTestRequest): Promise<Measurement> {
  const { platform, signal, onProgress } = request;
  const options = testOptionsSchema.parse(request.options ?? {});
  const reporter = new Reporter(platform.clock, onProgress);
  const startedAtMs = platform.clock.nowMs();
  const figures = await runScoped(platform.clock, signal, (scope) => {
    reporter.enter('connecting');
    return measureAnywhere(request, { platform, options, reporter, startedAtMs }, scope);
  });
  const { uploadMbps, bytesUsed, download, upload } = figures;
  const curves = { download: download.curve, upload: upload.curve };
  reporter.set({ fraction: 1, uploadMbps, bytesUsed, curves });
  return { ...figures, elapsedMs: Math.round(platform.clock.nowMs() - startedAtMs) };
}
