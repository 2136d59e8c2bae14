import type { z } from 'zod';
import { systemClock, type Clock } from '../clock';
import type { EnginePlatform, FetchInit, FetchResponse } from '../speedtest/platform';
import {
  downloadQuerySchema,
  ECHO_HEADER,
  SPEEDTEST_PATHS,
  timelineQuerySchema,
  uploadQuerySchema,
  type SpeedServer,
} from '../speedtest/protocol';
import { randomPayload } from '../speedtest/payload';
import { TimelineRecorder } from '../speedtest/timeline';
import { jsonReply, toResponse, type Reply } from './replies';
import { SharedLink } from './sharedLink';

export interface StandInRequest {
  origin: string;
  path: string;
  query: Record<string, string>;
  init: FetchInit;
  /** Breaks this request's connection. */
  drop(): void;
}

export interface StandInSettings {
  clock: Clock;
  downloadMbps: number;
  uploadMbps: number;
  /** The most that one connection gets. */
  streamMbps: number;
  roundTripMs: number;
  /** False makes every new request fail as a network error. */
  reachable: boolean;
  otherServers: SpeedServer[];
  /** Stands between client and server. It may delay, replace or alter the server's reply. */
  middlebox(request: StandInRequest, forward: () => Promise<Reply>): Promise<Reply>;
}

const DEFAULTS: StandInSettings = {
  clock: systemClock,
  downloadMbps: 50,
  uploadMbps: 10,
  streamMbps: Infinity,
  roundTripMs: 40,
  reachable: true,
  otherServers: [],
  middlebox: (_request, forward) => forward(),
};

/** What a probe waits behind a full link. */
const QUEUE_MS = 20;

const PAYLOAD = randomPayload(1024 * 1024);

/** The backend's speed endpoints in memory, behind a link. Settings may change at any time. */
export class StandIn {
  readonly settings: StandInSettings;
  /** Requests that have neither finished nor been aborted. */
  readonly open = new Set<StandInRequest>();
  readonly seen: StandInRequest[] = [];
  private readonly down: SharedLink;
  private readonly up: SharedLink;
  private readonly timelines = new Map<string, TimelineRecorder>();

  constructor(settings: Partial<StandInSettings> = {}) {
    this.settings = { ...DEFAULTS, ...settings };
    const streamMbps = () => this.settings.streamMbps;
    this.down = new SharedLink(this.settings.clock, () => this.settings.downloadMbps, streamMbps);
    this.up = new SharedLink(this.settings.clock, () => this.settings.uploadMbps, streamMbps);
  }

  get platform(): EnginePlatform {
    return { fetch: this.fetch, clock: this.settings.clock, connectionLimit: Infinity };
  }

  fetch = (url: string, init: FetchInit): Promise<FetchResponse> => {
    const { origin, pathname: path, searchParams } = new URL(url);
    const connection = new AbortController();
    const request: StandInRequest = {
      origin,
      path,
      query: Object.fromEntries(searchParams),
      init: { ...init, signal: connection.signal },
      drop: () => connection.abort(),
    };
    this.open.add(request);
    this.seen.push(request);
    init.signal.addEventListener('abort', request.drop);
    return new Promise((resolve, reject) => {
      connection.signal.addEventListener('abort', () => {
        this.open.delete(request);
        reject(new TypeError('Network request failed'));
      });
      if (init.signal.aborted || !this.settings.reachable) return request.drop();
      this.settings
        .middlebox(request, () => this.answer(request))
        .then((reply) => resolve(toResponse(reply)), reject);
    });
  };

  /** Resolves after a delay, or never if the request ends first. */
  delay({ init }: StandInRequest, delayMs: number) {
    return new Promise<void>((resolve) => {
      if (init.signal.aborted) return;
      init.signal.addEventListener('abort', this.settings.clock.after(delayMs, resolve));
    });
  }

  private async answer(request: StandInRequest): Promise<Reply> {
    await this.delay(request, this.settings.roundTripMs / 2);
    const reply = await this.route(request);
    await this.delay(request, this.settings.roundTripMs / 2);
    const echo: Reply['headers'] = request.query.n ? { [ECHO_HEADER]: request.query.n } : {};
    return { ...reply, headers: { 'cache-control': 'no-store', ...echo, ...reply.headers } };
  }

  private route(request: StandInRequest): Reply | Promise<Reply> {
    const checked = <T>(schema: z.ZodType<T>, handle: (query: T) => Reply | Promise<Reply>) => {
      const { data, error } = schema.safeParse(request.query);
      return error ? jsonReply(400, { message: error.message }) : handle(data);
    };
    switch (request.path) {
      case SPEEDTEST_PATHS.servers: {
        const own = { id: 'stand-in', name: 'Stand-in', url: request.origin, self: true };
        return jsonReply(200, [own, ...this.settings.otherServers]);
      }
      case SPEEDTEST_PATHS.ping:
        return this.ping(request);
      case SPEEDTEST_PATHS.download:
        return checked(downloadQuerySchema, ({ bytes }) => this.download(request, bytes));
      case SPEEDTEST_PATHS.timeline:
        return checked(timelineQuerySchema, ({ test }) => this.timeline(request, test));
      case SPEEDTEST_PATHS.upload:
        return checked(uploadQuerySchema, (query) => this.upload(request, query));
      default:
        return jsonReply(404, { message: 'Not found' });
    }
  }

  private async ping(request: StandInRequest): Promise<Reply> {
    if (this.down.full || this.up.full) await this.delay(request, QUEUE_MS);
    return { status: 204 };
  }

  private streamed(
    { init }: StandInRequest,
    start: (controller: ReadableStreamDefaultController<Uint8Array>) => void,
  ) {
    return new ReadableStream<Uint8Array>({
      start(controller) {
        init.signal.addEventListener('abort', () => controller.error(new TypeError('Reset')));
        start(controller);
      },
    });
  }

  private download(request: StandInRequest, size: number): Reply {
    const body = this.streamed(request, async (controller) => {
      await this.delay(request, this.settings.roundTripMs / 2);
      this.down.carry(size, request.init.signal, (bytes, done) => {
        for (; bytes > 0; bytes -= PAYLOAD.length) controller.enqueue(PAYLOAD.subarray(0, bytes));
        if (done) controller.close();
      });
    });
    return { status: 200, headers: { 'content-length': String(size) }, body };
  }

  private timeline(request: StandInRequest, test: string): Reply {
    if (this.timelines.has(test)) return jsonReply(409, { message: 'Already followed' });
    const { signal } = request.init;
    const body = this.streamed(request, (controller) => {
      const recorder = new TimelineRecorder(this.settings.clock, (line) => {
        if (!signal.aborted) controller.enqueue(new TextEncoder().encode(line));
      });
      this.timelines.set(test, recorder);
      signal.addEventListener('abort', () => {
        recorder.close();
        this.timelines.delete(test);
      });
    });
    return { status: 200, body };
  }

  private upload(
    { init }: StandInRequest,
    { test, stream = 0 }: z.infer<typeof uploadQuerySchema>,
  ) {
    const recorder = test === undefined ? undefined : this.timelines.get(test);
    if (test !== undefined && !recorder) return jsonReply(404, { message: 'No open timeline' });
    const { body = new Uint8Array(), signal } = init;
    const size = 'byteLength' in body ? body.byteLength : body.size;
    const startedAtMs = this.settings.clock.nowMs();
    const closeStream = recorder?.openStream() ?? (() => {});
    signal.addEventListener('abort', closeStream);
    return new Promise<Reply>((resolve) => {
      this.up.carry(size, signal, (bytes, done) => {
        if (bytes > 0) recorder?.count(stream, bytes);
        if (!done) return;
        signal.removeEventListener('abort', closeStream);
        closeStream();
        const durationMs = this.settings.clock.nowMs() - startedAtMs;
        resolve(jsonReply(200, { bytes: size, durationMs }));
      });
    });
  }
}
