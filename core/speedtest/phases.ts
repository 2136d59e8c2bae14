import { isLoopbackUrl } from '../address/serverAddress';
import type { Measurement } from '../records/testResult';
import { runDownload, runUpload, type TestContext } from './directions';
import { SpeedTestError } from './failure';
import { latencyFigures } from './formulas';
import { DOWNLOAD_LIMIT_SHARE, METHOD_VERSION, PAYLOAD_SHARE } from './plan';
import { sampleRoundTrips } from './probes';
import type { SpeedServer } from './protocol';
import type { Scope } from './scope';
import { tidy, tidyOrNull, transferDetail } from './summary';
import { measuredMbps } from './throughput';

/** Runs latency, download and upload against one server whose connections are open. */
export async function measure(
  context: TestContext,
  scope: Scope,
  server: SpeedServer,
): Promise<Omit<Measurement, 'elapsedMs'>> {
  const { platform, options, reporter } = context;
  const endpoint = { platform, url: server.url };
  const budgetBytes = (options.dataLimitBytes ?? Infinity) * PAYLOAD_SHARE;

  reporter.enter('latency', { server });
  const roundTripsMs = await sampleRoundTrips(endpoint, scope, (part) => reporter.advance(part));
  const idle = latencyFigures(roundTripsMs);
  if (idle.latencyMs === null) throw new SpeedTestError('unreachable');
  const latencyMs = tidy(idle.latencyMs);
  const latency = { latencyMs, jitterMs: tidyOrNull(idle.jitterMs), lossPct: idle.lossPct };
  const quickestIdleMs = Math.min(...roundTripsMs.filter((ms) => ms !== null));
  const path = { ...context, endpoint, roundTripMs: latencyMs, quickestIdleMs };

  reporter.enter('download', latency);
  const down = await runDownload(path, scope, budgetBytes * DOWNLOAD_LIMIT_SHARE);
  const downloadMbps = tidy(measuredMbps(down.samples.trace, down.samples.span));
  const download = transferDetail(down.samples);

  const curves = { download: download.curve, upload: null };
  reporter.enter('upload', { downloadMbps, curves, bytesUsed: down.usedBytes });
  const up = await runUpload(path, scope, down, budgetBytes);

  return {
    methodVersion: METHOD_VERSION,
    downloadMbps,
    uploadMbps: tidy(measuredMbps(up.samples.trace, up.samples.span)),
    ...latency,
    bytesUsed: up.usedBytes,
    serverId: server.id,
    serverName: server.name,
    sameDevice: isLoopbackUrl(server.url),
    download,
    upload: transferDetail(up.samples),
  };
}
