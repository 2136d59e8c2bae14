import { once } from 'node:events';
import http, { type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { nodePlatform } from './nodePlatform';

async function serve(listener: RequestListener) {
  const server = http.createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  return async () => {
    const { body } = await nodePlatform.fetch(url, {
      method: 'GET',
      signal: new AbortController().signal,
      redirect: 'manual',
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      cache: 'no-store',
    });
    return text(body as never);
  };
}

it('asks again when a kept connection closes just as it is used', async () => {
  let requests = 0;
  const get = await serve((request, response) =>
    ++requests === 2 ? request.socket.end() : response.end(`reply ${requests}`),
  );
  expect([await get(), await get()]).toEqual(['reply 1', 'reply 3']);
});

it('fails when a new connection closes', async () => {
  let requests = 0;
  const get = await serve((request) => ++requests && request.socket.end());
  await expect(get()).rejects.toMatchObject({ code: 'ECONNRESET' });
  expect(requests).toBe(1);
});
