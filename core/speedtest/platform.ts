import type { Clock } from '../clock';

export type UploadBody = Uint8Array<ArrayBuffer> | Blob;

export interface FetchInit {
  method: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: UploadBody;
  signal: AbortSignal;
  redirect: 'manual';
  credentials: 'omit';
  referrerPolicy: 'no-referrer';
  cache: 'no-store';
}

/** The part of a response that browsers, Node and `expo/fetch` all provide. */
export interface FetchResponse {
  status: number;
  type: string;
  headers: { get(name: string): string | null };
  body: ReadableStream<Uint8Array> | null;
}

export type ChunkReader = Pick<ReadableStreamDefaultReader<Uint8Array>, 'read'>;

/** Everything the engine needs from the phone, the browser or the command. */
export interface EnginePlatform {
  fetch(url: string, init: FetchInit): Promise<FetchResponse>;
  clock: Clock;
  /** How many requests to one host the platform runs at once without queueing. */
  connectionLimit: number;
  /** Makes at least so many random bytes, in a form that this `fetch` sends more cheaply than an array. */
  makeUploadBody?(length: number): UploadBody;
  /** A reader that makes less garbage, since each of its chunks is good only until the next. */
  thriftyReaderOf?: (body: ReadableStream<Uint8Array>) => ChunkReader;
  /** A finished request's round trip by the network stack's own clock, where it tells. */
  roundTripMsOf?(url: string): number | null;
  /** How long the JavaScript thread has been busy in all, where the runtime tells. */
  threadBusyMs?(): number;
}
