import { isLoopbackUrl } from '../address/serverAddress';
import type { Measurement } from '../records/testResult';
import type { Channel } from './channel';
import { DownloadChannel } from './download';
import { failedWith, SpeedTestError } from './failure';
import { latencyFigures } from './formulas';
import type { TestOptions } from './options';
import { randomPayload } from './payload';
import {
  AUTO_REQUEST_BYTES,
  AUTO_STREAMS,
  DOWNLOAD_LIMIT_SHARE,
  METHOD_VERSION,
  PAYLOAD_SHARE,
} from './plan';
import { pilotIsSlow } from './pilot';
import type { EnginePlatform } from './platform';
import { drain, openConnections, sampleRoundTrips } from './probes';
import type { Direction } from './progress';
import type { SpeedServer } from './protocol';
import type { Reporter } from './reporter';
import type { Scope } from './scope';
import { tidy, tidyOrNull, transferDetail } from './summary';
import { measuredMbps } from './throughput';
import { runTransfer, type TransferSamples } from './transfer';
import { UploadChannel } from './upload';

/** Connections kept free of transfers: one for probes, and in an upload one for the timeline. */
const RESERVED_CONNECTIONS = { download: 1, upload: 2 };

/** A download below this suggests an uplink too slow for several streams. */
const SLOW_UPLINK_BELOW_MBPS = 2;

export interface TestContext {
  platform: EnginePlatform;
  options: TestOptions;
  reporter: Reporter;
}

function streamsFor({ platform, options }: TestContext, direction: Direction): number {
  const room = platform.connectionLimit - RESERVED_CONNECTIONS[direction];
  return Math.max(1, Math.min(options.streams ?? AUTO_STREAMS, room));
}

export function connectionsFor(context: TestContext, direction: Direction): number {
  return streamsFor(context, direction) + RESERVED_CONNECTIONS[direction];
}

/** Runs latency, download and upload against one server whose connections are open. */
export async function measure(
  context: TestContext,
  scope: Scope,
  server: SpeedServer,
): Promise<Omit<Measurement, 'elapsedMs'>> {
  const { platform, options, reporter } = context;
  const endpoint = { platform, url: server.url };
  const budgetBytes = (options.dataLimitBytes ?? Infinity) * PAYLOAD_SHARE;
  const requestBytesFor = (direction: Direction): number =>
    options.requestBytes ?? AUTO_REQUEST_BYTES[direction];

  reporter.enter('latency', { server });
  const idle = latencyFigures(await sampleRoundTrips(endpoint, scope, (f) => reporter.advance(f)));
  if (idle.latencyMs === null) throw new SpeedTestError('unreachable');
  const latencyMs = tidy(idle.latencyMs);
  const latency = { latencyMs, jitterMs: tidyOrNull(idle.jitterMs), lossPct: idle.lossPct };

  const transfer = (
    own: Scope,
    direction: Direction,
    channel: Channel,
    budget: number,
    seemsSlow: boolean,
  ): Promise<TransferSamples> => {
    const plan = {
      direction,
      roundTripMs: latencyMs,
      durationS: options.durationS,
      streams: streamsFor(context, direction),
      seemsSlow: seemsSlow && options.streams === null,
      requestBytes: requestBytesFor(direction),
      exactSize: options.requestBytes !== null,
      budgetBytes: budget,
    };
    return runTransfer(endpoint, own, channel, plan, (state) => reporter.follow(direction, state));
  };

  reporter.enter('download', latency);
  const downChannel = new DownloadChannel(endpoint);
  const slow = await pilotIsSlow(endpoint, scope, latencyMs);
  const downBudget = budgetBytes * DOWNLOAD_LIMIT_SHARE;
  const down = await transfer(scope, 'download', downChannel, downBudget, slow);
  const downloadMbps = tidy(measuredMbps(down.trace, down.span));
  const download = transferDetail(down);
  const downBytes = down.trace.totalBytes;

  const curves = { download: download.curve, upload: null };
  reporter.enter('upload', { downloadMbps, curves, bytesUsed: downBytes });
  const up = await scope.run(async (own) => {
    // Ending the download closed its connections. The payload is made while new ones open.
    const opening = openConnections(endpoint, own, connectionsFor(context, 'upload'));
    const bytes = randomPayload(requestBytesFor('upload'));
    const channel = new UploadChannel(endpoint, platform.toUploadBody?.(bytes) ?? bytes);
    await opening.catch((error: unknown) => {
      throw failedWith(error, 'unreachable') ? new SpeedTestError('dropped', error) : error;
    });
    await Promise.all([channel.follow(own), drain(endpoint, own, latencyMs)]);
    return transfer(
      own,
      'upload',
      channel,
      budgetBytes - downBytes,
      downloadMbps < SLOW_UPLINK_BELOW_MBPS,
    );
  });

  return {
    methodVersion: METHOD_VERSION,
    downloadMbps,
    uploadMbps: tidy(measuredMbps(up.trace, up.span)),
    ...latency,
    bytesUsed: downBytes + up.trace.totalBytes,
    serverId: server.id,
    serverName: server.name,
    sameDevice: isLoopbackUrl(server.url),
    download,
    upload: transferDetail(up),
  };
}
