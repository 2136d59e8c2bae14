import type { Channel, RequestTiming } from './channel';
import { SpeedTestError } from './failure';
import { randomPayload } from './payload';
import { CONNECT_TIMEOUT_MS } from './plan';
import type { UploadBody } from './platform';
import { SPEEDTEST_PATHS, timelineReportSchema, uploadReplySchema } from './protocol';
import {
  MAX_JSON_LENGTH,
  parseJson,
  randomToken,
  readChunks,
  readCheckedReply,
  request,
  type Endpoint,
} from './request';
import type { Scope } from './scope';
import { Trace } from './trace';

/**
 * Counts an upload by the server's timeline of received bytes. What the sender knows includes
 * bytes that are still in its own socket buffers.
 */
export class UploadChannel implements Channel {
  readonly trace: Trace;
  nowMs: number | null = null;
  peakStreams = 0;
  private readonly test = randomToken();
  private payload: UploadBody = new Uint8Array();

  constructor(
    private readonly endpoint: Endpoint,
    roundTripMs: number,
  ) {
    this.trace = new Trace(roundTripMs);
  }

  /** Makes the one file that every request sends all or part of. */
  makePayload(length: number): void {
    this.payload = (this.endpoint.platform.makeUploadBody ?? randomPayload)(length);
  }

  /** Follows the timeline for as long as the scope lasts. Resolves at its first line. */
  async follow(scope: Scope): Promise<void> {
    const answered = scope.failAfter(CONNECT_TIMEOUT_MS, 'stalled');
    const { response } = await request(this.endpoint, scope, SPEEDTEST_PATHS.timeline, {
      query: { test: this.test },
    }).finally(answered);
    const flowing = scope.failAfter(CONNECT_TIMEOUT_MS, 'buffered');
    await new Promise<void>((resolve, reject) => {
      const decoder = new TextDecoder();
      let partial = '';
      const reading = readChunks(response, (chunk) => {
        const lines = (partial + decoder.decode(chunk, { stream: true })).split('\n');
        partial = lines.pop()!;
        if (partial.length > MAX_JSON_LENGTH) throw new SpeedTestError('intercepted');
        for (const line of lines) this.record(line);
        if (lines.length > 0) resolve();
      }).then(() => Promise.reject(new SpeedTestError('dropped')));
      reading.catch(reject);
      scope.spawn(reading);
    }).finally(flowing);
  }

  async send(scope: Scope, stream: number, bytes: number): Promise<RequestTiming> {
    const { payload, endpoint } = this;
    const sentAtMs = endpoint.platform.clock.nowMs();
    const { response } = await request(endpoint, scope, SPEEDTEST_PATHS.upload, {
      query: { test: this.test, stream },
      body: 'subarray' in payload ? payload.subarray(0, bytes) : payload.slice(0, bytes),
    });
    const reply = await readCheckedReply(response, uploadReplySchema);
    if (reply.bytes !== bytes) throw new SpeedTestError('truncated');
    const totalMs = endpoint.platform.clock.nowMs() - sentAtMs;
    return { waitMs: totalMs - reply.durationMs, bodyMs: reply.durationMs };
  }

  private record(line: string): void {
    const [nowMs, peakStreams, arrivals] = parseJson(line, timelineReportSchema);
    for (const arrival of arrivals) this.trace.add(...arrival);
    this.nowMs = nowMs;
    this.peakStreams = peakStreams;
  }
}
