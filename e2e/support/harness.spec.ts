import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';

test('the app draws an unknown path under the content policy, accessibly', async ({ page }) => {
  await page.goto('/no/such/screen');
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expectAccessible(page);
});

test('the guard notes other hosts, also where the content policy blocks them', async ({
  page,
  guard,
}) => {
  const stranger = createServer((_request, response) => response.end()).listen(0, '127.0.0.1');
  await once(stranger, 'listening');
  const host = `127.0.0.1:${(stranger.address() as AddressInfo).port}`;
  await page.goto('/');

  await page.evaluate((url) => fetch(url, { mode: 'no-cors' }).then(() => {}), `http://${host}/`);
  expect(guard.takeProblems()).toEqual([`Request to ${host}`]);

  await page.evaluate((url) => void (new Image().src = url), `http://${host}/pixel.png`);
  await expect.poll(() => guard.takeProblems()).toEqual([`Request to ${host}`]);
  guard.allow(`http://${host}`);
  stranger.close().closeAllConnections();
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
