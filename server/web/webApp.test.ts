import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { precompress } from '../../scripts/build/precompress';
import { tempFolder } from '../testing/folders';
import { rawRequest } from '../testing/rawClient';
import { startTestServer, TEST_PAGE } from '../testing/testServer';
import { serveWebApp } from './webApp';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `_expo/static/js/web/entry-${HASH}.js`;
const FONT = `assets/_node_modules/@fonts/Inter.${HASH}.ttf`;
const IMAGE = `assets/icon.${HASH}@2x.png`;
const CONTENT = 'content '.repeat(200);
const NAVIGATION = { headers: { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' } };

async function startSite() {
  const files = { [SCRIPT]: CONTENT, [FONT]: CONTENT, [IMAGE]: CONTENT, 'favicon.ico': CONTENT };
  const webRoot = tempFolder({ ...files, 'index.html': TEST_PAGE, '.hidden': 'secret' });
  await precompress(webRoot);
  return (await startTestServer({ webRoot })).url;
}

describe('files', () => {
  it.each([
    [SCRIPT, 'gzip, deflate, br', 'br', brotliDecompressSync, 'javascript'],
    [SCRIPT, 'gzip', 'gzip', gunzipSync, 'javascript'],
    [SCRIPT, 'identity', undefined, Buffer.from, 'javascript'],
    [FONT, 'br', 'br', brotliDecompressSync, 'font/ttf'],
    [IMAGE, 'gzip, br', undefined, Buffer.from, 'image/png'],
  ])('serves %s to "%s" as %s, for good', async (path, accepted, encoding, decode, type) => {
    const url = `${await startSite()}/${path}`;
    const { headers, body } = await rawRequest(url, { headers: { 'accept-encoding': accepted } });
    expect(headers['content-encoding']).toBe(encoding);
    expect(decode(body).toString()).toBe(CONTENT);
    expect(headers['content-type']).toContain(type);
    expect(headers['cache-control']).toContain('immutable');
    expect(headers.vary).toContain('Accept-Encoding');
  });

  it.each(['/', '/favicon.ico'])('has browsers fetch %s anew', async (path) => {
    const { status, headers } = await rawRequest((await startSite()) + path);
    expect(status).toBe(200);
    expect(headers['cache-control']).toBe('no-cache');
    expect(headers.etag ?? headers['last-modified']).toBeUndefined();
  });

  it('refuses to start without a built app', async () => {
    const webRoot = join(tempFolder(), 'web');
    await expect(startTestServer({ webRoot })).rejects.toThrow(/npm run build.*no such file/);
  });
});

describe('unknown paths', () => {
  it.each(['/history', '/results/a1?from=x.y', '/assets', '/old.page'])(
    'gives a browser the app at %s',
    async (path) => {
      const { status, text, headers } = await rawRequest((await startSite()) + path, NAVIGATION);
      expect([status, text]).toEqual([200, TEST_PAGE]);
      expect(headers.vary).toContain('Accept,');
    },
  );

  it.each([
    ['GET', '/history', '*/*'],
    ['GET', `/entry-${HASH}.js`, '*/*'],
    ['GET', '/assets', 'application/json'],
    ['GET', '/.hidden', '*/*'],
    ['POST', '/history', 'text/html'],
  ])('answers %s %s for %s with a JSON 404', async (method, path, accept) => {
    const reply = await rawRequest((await startSite()) + path, { method, headers: { accept } });
    expect([reply.status, JSON.parse(reply.text)]).toEqual([404, { message: 'Not found' }]);
  });

  it.each(['/%', '/%00', '/../outside', '/%2e%2e/outside', '/assets/', `/${'a'.repeat(3000)}`])(
    'refuses the malformed path %#',
    async (path) => {
      const { status, text } = await rawRequest(await startSite(), { path });
      expect([400, 403, 404]).toContain(status);
      expect(JSON.parse(text)).toEqual({ message: expect.any(String) });
    },
  );

  it('shares a path between a screen and an API route', async () => {
    const app = Fastify();
    await serveWebApp(app, tempFolder({ 'index.html': TEST_PAGE }));
    app.get('/campaigns', () => ['from the API']);

    const page = await app.inject({ url: '/campaigns', ...NAVIGATION });
    const data = await app.inject({ url: '/campaigns', headers: { accept: 'application/json' } });
    expect(page.body).toBe(TEST_PAGE);
    expect(data.json()).toEqual(['from the API']);
    expect(data.headers.vary).toContain('Accept,');
  });
});

it('lets pages load nothing from other origins, and connect only to speed servers', async () => {
  const otherServers = [{ id: 'b', name: 'B', url: 'http://127.0.0.2:81' }];
  const { url } = await startTestServer({ speedtest: { id: 'a', name: 'A', otherServers } });
  const { headers } = await rawRequest(`${url}/history`, NAVIGATION);
  const directives = String(headers['content-security-policy']).split(';');
  expect(directives).toContain("default-src 'self'");
  expect(directives.filter((directive) => /http|\*/.test(directive))).toEqual([
    "connect-src 'self' data: blob: https: http://localhost:* http://127.0.0.1:* http://127.0.0.2:81",
  ]);
});
