import http from 'node:http';
import https from 'node:https';
import { performance } from 'node:perf_hooks';
import { Readable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
import { systemClock } from '@gaugelark/core/clock';
import type { EnginePlatform, FetchInit, FetchResponse } from '@gaugelark/core/speedtest/platform';

/** The default agents close a connection after 5 s of rest, which a distant test outlasts. */
const agents = {
  http: new http.Agent({ keepAlive: true }),
  https: new https.Agent({ keepAlive: true }),
};

/** TLS keeps an encrypted copy of each write until all of it is sent. */
const WRITE_BYTES = 256 * 1024;

const roundTripsMs = new Map<string, number>();

function* slicesOf(body: Uint8Array): Generator<Uint8Array> {
  for (let offset = 0; offset < body.length; offset += WRITE_BYTES) {
    yield body.subarray(offset, offset + WRITE_BYTES);
  }
}

/** Node's own `fetch` copies every request body, which costs an upload hundreds of megabytes. */
function send(url: string, init: FetchInit): Promise<FetchResponse> {
  const { method, headers, body, signal } = init;
  const [client, agent] = url.startsWith('https:') ? [https, agents.https] : [http, agents.http];
  return new Promise((resolve, reject) => {
    const request = client.request(url, { method, headers, signal, agent });
    let sentAtMs = performance.now();
    request.on('socket', (socket) => {
      const stamp = (): number => (sentAtMs = performance.now());
      stamp();
      if (!request.reusedSocket) socket.once('connect', stamp).once('secureConnect', stamp);
    });
    // The server may close a kept connection while a request is on its way. Browsers ask again too.
    let mayRepeat = method === 'GET';
    request.on('error', (error: NodeJS.ErrnoException) => {
      const wasStale = request.reusedSocket && error.code === 'ECONNRESET';
      if (mayRepeat && wasStale) resolve(send(url, init));
      else reject(error);
    });
    request.on('response', (response) => {
      mayRepeat = false;
      roundTripsMs.set(url, performance.now() - sentAtMs);
      resolve({
        status: response.statusCode!,
        type: 'basic',
        headers: { get: (name) => response.headers[name]?.toString() ?? null },
        body: ReadableStream.from(response) as FetchResponse['body'],
      });
    });
    if (!(body instanceof Uint8Array)) return void request.end();
    request.setHeader('content-length', body.length);
    Readable.from(slicesOf(body)).pipe(request);
  });
}

export const nodePlatform: EnginePlatform = {
  fetch: send,
  clock: systemClock,
  connectionLimit: Infinity,
  roundTripMsOf: (url) => roundTripsMs.get(url) ?? null,
  threadBusyMs: () => performance.eventLoopUtilization().active,
};
