import type { ServerResponse } from 'node:http';
import { systemClock } from '@gaugelark/core/clock';
import { OPTION_RANGES } from '@gaugelark/core/speedtest/options';
import {
  MAX_REQUEST_BYTES,
  timelineQuerySchema,
  uploadQuerySchema,
} from '@gaugelark/core/speedtest/protocol';
import { TimelineRecorder } from '@gaugelark/core/speedtest/timeline';
import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  queryOf,
  refusal,
  refuseIfBusy,
  seatTransfer,
  startStreaming,
  type TransferHost,
} from './exchange';

/** A dropped stream may be reopened before the server has noticed the drop. */
const MAX_UPLOADS_PER_TEST = 2 * OPTION_RANGES.streams.max;

interface UploadTest {
  recorder: TimelineRecorder;
  uploads: Set<ServerResponse>;
}

/** Receives uploads, and tells each test's client when its bytes arrived. */
export class Uploads {
  private readonly tests = new Map<string, UploadTest>();

  constructor(private readonly host: TransferHost) {}

  /** A test lasts as long as this reply. It is admitted here, where a browser can hear a refusal. */
  streamTimeline(request: FastifyRequest, reply: FastifyReply): void {
    const { test } = queryOf(request, timelineQuerySchema);
    if (this.tests.has(test)) throw refusal(409, 'That test is already being followed');
    refuseIfBusy(this.host, reply);
    seatTransfer(this.host, reply);
    const response = startStreaming(reply, { 'content-type': 'application/x-ndjson' });
    const recorder = new TimelineRecorder(systemClock, (line) => response.write(line));
    const uploads = new Set<ServerResponse>();
    this.tests.set(test, { recorder, uploads });
    response.once('close', () => {
      recorder.close();
      this.tests.delete(test);
      // A client's system goes on sending what an aborted request left in its socket, until reset.
      for (const upload of uploads) upload.destroy();
    });
  }

  receive(request: FastifyRequest, reply: FastifyReply): void {
    // A refused upload's body is not worth reading just to keep its connection.
    reply.header('connection', 'close');
    const { test: token, stream = 0 } = queryOf(request, uploadQuerySchema);
    const test = this.admit(token, request, reply);
    reply.removeHeader('connection');

    const seat = seatTransfer(this.host, reply);
    const startedAtMs = performance.now();
    let bytes = 0;
    if (test) {
      const closeStream = test.recorder.openStream();
      test.uploads.add(reply.raw);
      reply.raw.once('close', () => {
        test.uploads.delete(reply.raw);
        closeStream();
      });
    }
    request.raw
      .on('data', ({ length }: Buffer) => {
        bytes += length;
        seat.count(length);
        test?.recorder.count(stream, length);
        if (bytes > MAX_REQUEST_BYTES) reply.raw.destroy();
      })
      .on('end', () => {
        reply.send({ bytes, durationMs: Math.round(performance.now() - startedAtMs) });
      });
  }

  private admit(
    token: string | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): UploadTest | undefined {
    if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) {
      throw refusal(413, `An upload may be at most ${MAX_REQUEST_BYTES} bytes`);
    }
    if (token === undefined) return void refuseIfBusy(this.host, reply);
    const test = this.tests.get(token);
    if (!test) throw refusal(404, 'That test has no open timeline');
    if (test.uploads.size >= MAX_UPLOADS_PER_TEST) throw refusal(429, 'Too many streams');
    return test;
  }
}
