import type { Channel } from './channel';
import { DownloadChannel } from './download';
import { failedWith, SpeedTestError } from './failure';
import type { TestOptions } from './options';
import { pilotIsSlow, PILOT_BYTES } from './pilot';
import {
  AUTO_REQUEST_BYTES,
  AUTO_STREAMS,
  FAR_ROUND_TRIP_MS,
  LEAST_UPLOAD_BYTES,
  PROBE_LANES,
  RENEW_ABOVE_ROUND_TRIP_MS,
} from './plan';
import type { EnginePlatform } from './platform';
import { closeConnections, drain, openConnections } from './probes';
import type { Direction } from './progress';
import type { Reporter } from './reporter';
import type { Endpoint } from './request';
import type { Scope } from './scope';
import { runTransfer, type TransferSamples } from './transfer';
import { UploadChannel } from './upload';

/** Connections kept free of transfers: one for probes, and in an upload one for the timeline. */
const RESERVED_CONNECTIONS = { download: 1, upload: 2 };

export interface TestContext {
  platform: EnginePlatform;
  options: TestOptions;
  reporter: Reporter;
  startedAtMs: number;
}

/** What the transfers know once the latency phase is over. */
export interface Path extends TestContext {
  endpoint: Endpoint;
  roundTripMs: number;
  quickestIdleMs: number;
}

function streamsFor(
  { platform, options }: TestContext,
  direction: Direction,
  automatic: number,
): number {
  const room = platform.connectionLimit - RESERVED_CONNECTIONS[direction];
  return Math.max(1, Math.min(options.streams ?? automatic, room));
}

/** The connections to open ahead of a transfer: its streams' and the probes'. */
export function connectionsFor(context: TestContext, direction: Direction, streams = 1): number {
  return Math.max(PROBE_LANES, streamsFor(context, direction, streams) + 1);
}

/**
 * Opens a transfer's connections, to last however long a slow link holds up their first requests.
 * A server that has answered before and now does not has been lost, not missed.
 */
function reopen(endpoint: Endpoint, scope: Scope, count: number): Promise<number> {
  return openConnections(endpoint, scope, count, 'emptyFile').catch((error: unknown) => {
    throw failedWith(error, 'unreachable') ? new SpeedTestError('dropped', error) : error;
  });
}

/** Connections that are ready to carry a transfer. */
interface Opening {
  channel: Channel;
  openedAtMs: number;
}

interface Leg {
  direction: Direction;
  streams: number;
  requestBytes: number;
  /** The bytes that the test had used before, and may have used at the end. */
  usedBytes: number;
  limitBytes: number;
  open(scope: Scope, streams: number): Promise<Opening>;
}

export interface LegResult {
  samples: TransferSamples;
  usedBytes: number;
}

/** Runs one direction's transfer, and again on more streams after each false start. */
async function runLeg(path: Path, scope: Scope, leg: Leg): Promise<LegResult> {
  const { endpoint, platform, options, reporter, roundTripMs, quickestIdleMs } = path;
  const { direction, requestBytes, usedBytes } = leg;
  const outcome = await scope.run(async (own) => {
    const { channel, openedAtMs } = await leg.open(own, leg.streams);
    const plan = {
      direction,
      roundTripMs,
      quickestIdleMs,
      requestBytes,
      exactSize: options.requestBytes !== null,
      budgetBytes: leg.limitBytes - usedBytes,
      connectionAgeMs: platform.clock.nowMs() - openedAtMs,
      durationS: options.durationS,
      streams: streamsFor(path, direction, leg.streams),
      maxStreams: streamsFor(path, direction, AUTO_STREAMS.heldBack),
    };
    return runTransfer(endpoint, own, channel, plan, (state) =>
      reporter.follow(direction, state, usedBytes),
    );
  });
  if ('trace' in outcome)
    return { samples: outcome, usedBytes: usedBytes + outcome.trace.totalBytes };
  return runLeg(path, scope, {
    ...leg,
    streams: outcome.streams,
    usedBytes: usedBytes + outcome.spentBytes,
  });
}

/** Near the server a download starts on one stream, since more can join in a moment. */
export async function runDownload(
  path: Path,
  scope: Scope,
  limitBytes: number,
): Promise<LegResult> {
  const { endpoint, platform, options, roundTripMs } = path;
  const far = roundTripMs > FAR_ROUND_TRIP_MS;
  const wide = far && !(await pilotIsSlow(endpoint, scope, roundTripMs));
  let connected = !wide || roundTripMs <= RENEW_ABOVE_ROUND_TRIP_MS;
  if (!connected) await closeConnections(endpoint, scope);

  return runLeg(path, scope, {
    direction: 'download',
    streams: wide ? AUTO_STREAMS.fast : 1,
    requestBytes: options.requestBytes ?? AUTO_REQUEST_BYTES,
    usedBytes: far ? PILOT_BYTES : 0,
    limitBytes,
    async open(own, streams) {
      const openedAtMs = connected ? path.startedAtMs : platform.clock.nowMs();
      if (!connected) await reopen(endpoint, own, connectionsFor(path, 'download', streams));
      connected = false;
      return { channel: new DownloadChannel(endpoint, roundTripMs), openedAtMs };
    },
  });
}

export function runUpload(
  path: Path,
  scope: Scope,
  download: LegResult,
  limitBytes: number,
): Promise<LegResult> {
  const { endpoint, platform, options, roundTripMs } = path;
  const downloaded = Math.max(download.samples.trace.totalBytes, LEAST_UPLOAD_BYTES);
  const requestBytes = options.requestBytes ?? Math.min(downloaded, AUTO_REQUEST_BYTES);

  return runLeg(path, scope, {
    direction: 'upload',
    streams: 1,
    requestBytes,
    usedBytes: download.usedBytes,
    limitBytes,
    async open(own, streams) {
      const openedAtMs = platform.clock.nowMs();
      const channel = new UploadChannel(endpoint, roundTripMs);
      // Ending a transfer closed its streams' connections. The timeline asks first, so that it
      // takes the old one that is left, and the payload is made while new ones open.
      const opened = Promise.all([
        channel.follow(own),
        reopen(endpoint, own, connectionsFor(path, 'upload', streams)),
      ]);
      channel.makePayload(requestBytes);
      const [, latestMs] = await opened;
      await drain(endpoint, own, roundTripMs, latestMs);
      return { channel, openedAtMs };
    },
  });
}
