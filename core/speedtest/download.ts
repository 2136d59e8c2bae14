import type { Channel, RequestTiming } from './channel';
import { SpeedTestError } from './failure';
import { SPEEDTEST_PATHS } from './protocol';
import { readChunks, request, type Endpoint } from './request';
import type { Scope } from './scope';
import { Trace } from './trace';

/** Counts a download as it arrives, and drops each chunk. */
export class DownloadChannel implements Channel {
  readonly trace: Trace;
  peakStreams = 0;
  private openStreams = 0;
  private firstByteAtMs: number | null = null;

  constructor(
    private readonly endpoint: Endpoint,
    roundTripMs: number,
  ) {
    this.trace = new Trace(roundTripMs);
  }

  get nowMs(): number | null {
    const { firstByteAtMs } = this;
    return firstByteAtMs === null ? null : this.endpoint.platform.clock.nowMs() - firstByteAtMs;
  }

  async send(scope: Scope, stream: number, bytes: number): Promise<RequestTiming> {
    const { clock, thriftyReaderOf } = this.endpoint.platform;
    const sentAtMs = clock.nowMs();
    const { response } = await request(this.endpoint, scope, SPEEDTEST_PATHS.download, {
      query: { bytes },
    });
    const encoding = response.headers.get('content-encoding') ?? 'identity';
    if (encoding !== 'identity') throw new SpeedTestError('compressed');

    let received = 0;
    let bodyAtMs = sentAtMs;
    this.peakStreams = Math.max(this.peakStreams, ++this.openStreams);
    const count = ({ byteLength }: Uint8Array): void => {
      const nowMs = clock.nowMs();
      if (received === 0) bodyAtMs = nowMs;
      received += byteLength;
      if (received > bytes) throw new SpeedTestError('intercepted');
      this.firstByteAtMs ??= nowMs;
      this.trace.add(stream, nowMs - this.firstByteAtMs, byteLength);
    };
    await readChunks(response, count, thriftyReaderOf).finally(() => this.openStreams--);
    if (received < bytes) throw new SpeedTestError('truncated');
    return { waitMs: bodyAtMs - sentAtMs, bodyMs: clock.nowMs() - bodyAtMs };
  }
}
