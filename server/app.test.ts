import { SPEEDTEST_PATHS } from '@gaugelark/core/speedtest/protocol';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from './app';
import { rawRequest } from './testing/rawClient';
import { startTestServer } from './testing/testServer';

describe.each(['/', '/speedtest/servers', '/speedtest/download?bytes=1'])(
  '--local at %s',
  (path) => {
    it.each([
      { host: 'rebound.example' },
      { host: 'localhost.example:8080' },
      { host: '127.0.0.1.example' },
      { origin: 'https://other.example' },
      { origin: 'null' },
      { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'image' },
    ])('refuses %o', async (headers) => {
      const { url } = await startTestServer({ local: true });
      const reply = await rawRequest(url + path, { headers });
      expect(reply.status).toBe(403);
      expect(JSON.parse(reply.text).message).toContain('--local');
      expect(reply.headers['access-control-allow-origin']).toBeUndefined();
    });

    it.each([
      {},
      { host: 'LOCALHOST:9000' },
      { host: '[::1]:9000' },
      { origin: 'http://localhost:8081', 'sec-fetch-site': 'cross-site' },
      { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'document' },
    ])('accepts %o', async (headers) => {
      const { url } = await startTestServer({ local: true });
      expect((await rawRequest(url + path, { headers })).status).toBe(200);
    });
  },
);

it('keeps the replies to probes free of the headers that pages need', async () => {
  const { url } = await startTestServer();
  const { status, headers } = await rawRequest(`${url}/speedtest/ping`);
  expect(status).toBe(204);
  expect(Object.keys(headers).sort()).toEqual(['cache-control', 'connection']);
});

it('serves only the speed endpoints when it has no web app', async () => {
  const { url } = await startTestServer({ webRoot: null });
  const page = await rawRequest(url, { headers: { accept: 'text/html' } });
  expect([page.status, page.text]).toEqual([404, '{"message":"Not found"}']);
  expect((await rawRequest(`${url}/speedtest/ping`)).status).toBe(204);
});

it.each([
  [[], 'https://direct.example'],
  [['10.0.0.0/8'], 'https://direct.example'],
  [['127.0.0.1'], 'https://public.example'],
])('with the trusted proxies %j, lists itself as %s', async (trustedProxies, expected) => {
  const { url } = await startTestServer({ trustedProxies });
  const headers = { host: 'direct.example', 'x-forwarded-host': 'public.example' };
  const { text } = await rawRequest(`${url}/speedtest/servers`, { headers });
  expect(JSON.parse(text)[0].url).toBe(expected);
});

it('answers bad input with a message alone', async () => {
  const { url } = await startTestServer();
  const { status, text } = await rawRequest(`${url}/speedtest/download?bytes=many`);
  expect([status, JSON.parse(text)]).toEqual([400, { message: expect.stringContaining('bytes') }]);
});

it('refuses every odd value in the queries of the speed endpoints', async () => {
  const { url } = await startTestServer();
  const { ping, download, upload, timeline } = SPEEDTEST_PATHS;
  const uploads = ['n=', 'test=', 'stream='].map((query) => `${upload}?${query}`);
  const reads = [`${ping}?n=`, `${download}?bytes=`, `${download}?bytes=1&n=`, `${timeline}?test=`];
  for (const path of [...uploads, ...reads]) {
    for (const odd of ['', '%', '%00', '%ff', '%0d%0aa:b', '1.5', '9'.repeat(400)]) {
      const method = uploads.includes(path) ? 'POST' : 'GET';
      expect((await rawRequest(url + path + odd, { method })).status, path + odd).toBe(400);
    }
  }
});

it('tells the cause of a fault to the operator, and not to the client', async () => {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => logged.mockRestore());
  const speedtest = { id: 'a', name: 'A', otherServers: [] };
  const app = createApp({ speedtest, webRoot: null, local: false, trustedProxies: [] }, null);
  const fault = new Error('a private detail');
  app.get('/broken', () => Promise.reject(fault));

  const reply = await app.inject('/broken?token=secret');
  expect([reply.statusCode, reply.json()]).toEqual([500, { message: 'The server had a fault' }]);
  expect(logged).toHaveBeenCalledExactlyOnceWith('GET /broken failed:', fault);
});
