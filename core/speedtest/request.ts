import type { z } from 'zod';
import { SpeedTestError, type FailureCode } from './failure';
import type { EnginePlatform, FetchResponse, UploadBody } from './platform';
import { ECHO_HEADER } from './protocol';
import type { Scope } from './scope';

/** A server, and the means to reach it. */
export interface Endpoint {
  platform: EnginePlatform;
  url: string;
}

export interface RequestDetails {
  query?: Record<string, string | number>;
  body?: UploadBody;
}

/** Larger than any list or report that a speed server sends. */
export const MAX_JSON_LENGTH = 256 * 1024;

/** Unique enough to tell requests apart. It is no secret. */
export function randomToken(): string {
  return Math.floor(Math.random() * 2 ** 52).toString(36);
}

function problemWith(response: FetchResponse, nonce: string): FailureCode | null {
  const { status, type, headers } = response;
  if (type === 'opaqueredirect' || (status >= 300 && status < 400)) return 'redirected';
  if (status === 429 || status === 503) return 'busy';
  if (status === 502 || status === 504) return 'unreachable';
  if (status === 511) return 'intercepted';
  if (status >= 400) return 'rejected';
  const echo = headers.get(ECHO_HEADER);
  if (echo !== nonce) return echo === null ? 'intercepted' : 'cached';
  return null;
}

function dropped(cause: unknown): never {
  throw new SpeedTestError('dropped', cause);
}

/** Sends one request, and accepts only the speed server's own answer to that very request. */
export async function request(
  endpoint: Endpoint,
  scope: Scope,
  path: string,
  { query, body }: RequestDetails = {},
): Promise<{ response: FetchResponse; url: string }> {
  const nonce = randomToken();
  const pairs = Object.entries({ ...query, n: nonce }).map(([name, value]) => `${name}=${value}`);
  const url = `${endpoint.url}${path}?${pairs.join('&')}`;
  const response = await endpoint.platform
    .fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { 'accept-encoding': 'identity' },
      body,
      signal: scope.signal,
      redirect: 'manual',
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      cache: 'no-store',
    })
    .catch(dropped);
  const problem = problemWith(response, nonce);
  if (problem) throw new SpeedTestError(problem, new Error(`HTTP status ${response.status}`));
  return { response, url };
}

/** Hands over each chunk of the body as it arrives, and keeps none. */
export async function readChunks(
  response: FetchResponse,
  onChunk: (chunk: Uint8Array) => void,
  readerOf: EnginePlatform['thriftyReaderOf'] = (body) => body.getReader(),
): Promise<void> {
  const reader = response.body && readerOf(response.body);
  while (reader) {
    const { done, value } = await reader.read().catch(dropped);
    if (done) return;
    onChunk(value);
  }
}

export function parseJson<T>(text: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new SpeedTestError('intercepted', cause);
  }
}

export async function readCheckedReply<T>(
  response: FetchResponse,
  schema: z.ZodType<T>,
): Promise<T> {
  const decoder = new TextDecoder();
  let text = '';
  await readChunks(response, (chunk) => {
    text += decoder.decode(chunk, { stream: true });
    if (text.length > MAX_JSON_LENGTH) throw new SpeedTestError('intercepted');
  });
  return parseJson(text, schema);
}
