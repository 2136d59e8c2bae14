import { failedWith, SpeedTestError } from '../speedtest/failure';
import type { EnginePlatform, FetchResponse } from '../speedtest/platform';
import { MAX_JSON_LENGTH, parseJson, readChunks, readCheckedReply } from '../speedtest/request';
import { runScoped, type Scope } from '../speedtest/scope';
import {
  CONFIRMATION_STATUS,
  EVENTS_TYPE,
  refusalSchema,
  RUN_PATH,
  toolEventSchema,
  type Figures,
} from './protocol';
import type { ToolRequest } from './request';

/** As for every other call to the backend. No tool is silent for this long. */
const SILENCE_LIMIT_MS = 15_000;

export interface ToolServer {
  platform: EnginePlatform;
  url: string;
  token: string | null;
}

export interface ToolWatcher {
  signal?: AbortSignal;
  onLine(text: string): void;
}

export type ToolOutcome =
  | ({ kind: 'done' } & Figures)
  /** The tool ran and failed, or the server would not run it. The reason is the server's. */
  | { kind: 'failed' | 'refused' | 'signedOut' | 'unconfirmed'; reason: string }
  /** `dropped` is a run that was cut off, and `foreign` a reply that is not this protocol. */
  | { kind: 'cancelled' | 'unreachable' | 'dropped' | 'foreign' };

function send(server: ToolServer, request: ToolRequest, scope: Scope): Promise<FetchResponse> {
  const { platform, url, token } = server;
  return platform.fetch(`${url}${RUN_PATH}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(token !== null && { authorization: `Bearer ${token}` }),
    },
    body: new TextEncoder().encode(JSON.stringify(request)),
    signal: scope.signal,
    redirect: 'manual',
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
    cache: 'no-store',
  });
}

async function readRefusal(response: FetchResponse): Promise<ToolOutcome> {
  const { status } = response;
  if (status === 502 || status === 504) return { kind: 'unreachable' };
  if (status < 400 || status === 404) return { kind: 'foreign' };
  const { message: reason } = await readCheckedReply(response, refusalSchema);
  if (status === CONFIRMATION_STATUS) return { kind: 'unconfirmed', reason };
  return { kind: status === 401 ? 'signedOut' : 'refused', reason };
}

function readEvents(response: FetchResponse, onLine: (text: string) => void): Promise<ToolOutcome> {
  const decoder = new TextDecoder();
  let unfinished = '';
  return new Promise((resolve, reject) => {
    readChunks(response, (chunk) => {
      const lines = (unfinished + decoder.decode(chunk, { stream: true })).split('\n');
      unfinished = lines.pop() ?? '';
      if (unfinished.length > MAX_JSON_LENGTH) throw new SpeedTestError('intercepted');
      for (const line of lines) {
        const event = parseJson(line, toolEventSchema);
        if (event.type === 'line') onLine(event.text);
        else if (event.failure !== null) resolve({ kind: 'failed', reason: event.failure });
        else resolve({ kind: 'done', latencyMs: event.latencyMs, lossPct: event.lossPct });
      }
    }).then(() => resolve({ kind: 'dropped' }), reject);
  });
}

/** Runs a tool on the server and hands over each line as it comes. It never rejects. */
export async function streamTool(
  server: ToolServer,
  request: ToolRequest,
  { signal, onLine }: ToolWatcher,
): Promise<ToolOutcome> {
  let answered = false;
  try {
    return await runScoped(server.platform.clock, signal, async (scope) => {
      let callOff = scope.failAfter(SILENCE_LIMIT_MS, 'stalled');
      const response = await send(server, request, scope);
      answered = true;
      if (!response.headers.get('content-type')?.startsWith(EVENTS_TYPE)) {
        return readRefusal(response);
      }
      return readEvents(response, (text) => {
        if (scope.ended) return;
        callOff();
        callOff = scope.failAfter(SILENCE_LIMIT_MS, 'stalled');
        onLine(text);
      });
    });
  } catch (error) {
    if (failedWith(error, 'cancelled')) return { kind: 'cancelled' };
    if (failedWith(error, 'intercepted')) return { kind: 'foreign' };
    return { kind: answered ? 'dropped' : 'unreachable' };
  }
}
