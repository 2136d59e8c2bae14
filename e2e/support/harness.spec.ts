import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';

/** A site with no content policy, as on a phone. `/script?CODE` serves that code. */
async function startSite() {
  const site = createServer((request, response) => {
    const code = request.url!.split('/script?')[1];
    response.setHeader('content-type', code ? 'text/javascript' : 'text/html');
    response.end(decodeURIComponent(code ?? ''));
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');
  const host = `127.0.0.1:${(site.address() as AddressInfo).port}`;
  return { host, stop: () => site.close().closeAllConnections() };
}

test('the app draws an unknown path under the content policy, accessibly', async ({ page }) => {
  await page.goto('/no/such/screen');
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expectAccessible(page);
});

test('the guard notes other hosts, also where the content policy blocks them', async ({
  page,
  guard,
}) => {
  const { host, stop } = await startSite();
  await page.goto('/');

  await page.evaluate((url) => fetch(url, { mode: 'no-cors' }).then(() => {}), `http://${host}/`);
  expect(guard.takeProblems()).toEqual([`Request to ${host}`]);

  await page.evaluate((url) => void (new Image().src = url), `http://${host}/pixel.png`);
  await expect.poll(() => guard.takeProblems()).toEqual([`Request to ${host}`]);
  guard.allow(`http://${host}`);
  stop();
});

const script = (code: string) => JSON.stringify(`/script?${encodeURIComponent(code)}`);
const fetching = (host: string) => `fetch('http://${host}/', { mode: 'no-cors' }).catch(() => {})`;
const connecting = (host: string) => `new WebSocket('ws://${host}/')`;

const WAYS_OUT: Record<string, (host: string) => string> = {
  'a WebSocket': connecting,
  'a beacon': (host) => `navigator.sendBeacon('http://${host}/', 'text')`,
  'an event stream': (host) => `new EventSource('http://${host}/')`,
  'a frame': (host) => `document.body.innerHTML = '<iframe src="http://${host}/"></iframe>'`,
  'a new window': (host) => `open('http://${host}/')`,
  'a worker': (host) => `new Worker(${script(fetching(host))})`,
  "a worker's WebSocket": (host) => `new Worker(${script(connecting(host))})`,
  'a service worker': (host) => `navigator.serviceWorker.register(${script(fetching(host))})`,
};

test('the guard notes every way out of a page', async ({ page, guard }) => {
  const home = await startSite();
  guard.allow(`http://${home.host}`);
  for (const [way, codeFor] of Object.entries(WAYS_OUT)) {
    const { host, stop } = await startSite();
    await page.goto(`http://${home.host}/`);
    await page.evaluate(`void (${codeFor(host)})`);
    await expect.poll(() => guard.takeProblems(), way).toEqual([`Request to ${host}`]);
    guard.allow(`http://${host}`);
    stop();
  }
  home.stop();
});

test('no browser test goes round the guard', () => {
  const folder = join(import.meta.dirname, '..');
  const unguarded = /\.newContext\(|browser\.newPage\(|\btest\b[^;\n]*\} from '@playwright/;
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter(
    (name) => name.endsWith('.ts') && unguarded.test(readFileSync(join(folder, name), 'utf8')),
  );
  expect(files).toEqual([join('support', 'fixtures.ts')]);
});

test('a second phone has the same screen and server, its own storage, and the guard', async ({
  page,
  newPhone,
  guard,
}) => {
  await page.goto('/');
  await page.evaluate(() => localStorage.setItem('owner', 'first'));
  const second = await newPhone();
  await second.goto('/');
  expect(second.viewportSize()).toEqual(page.viewportSize());
  expect(await second.evaluate(() => localStorage.getItem('owner'))).toBeNull();

  await second.evaluate(() => void Promise.reject(new Error('left unhandled')));
  await expect.poll(() => guard.takeProblems()).toEqual([expect.stringContaining('unhandled')]);
});

test('the axe helper fails on a serious finding', async ({ page }) => {
  await page.setContent('<html lang="en"><title>Test</title><button></button></html>');
  await expect(expectAccessible(page)).rejects.toThrow('button-name');
});
