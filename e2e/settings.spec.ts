import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const field = (page: Page, label: string) => page.getByRole('button', { name: `${label}: ` });

async function choose(page: Page, label: string, choice: string) {
  await field(page, label).click();
  await page.getByRole('radio', { name: choice }).click();
}

async function enterAddress(page: Page, address: string) {
  await page.getByRole('textbox', { name: 'Server address' }).fill(address);
  await page.getByRole('button', { name: 'Check and save' }).click();
}

test('a pasted address is checked and kept, and the default can be restored', async ({
  page,
  server,
  startServer,
}) => {
  const other = await startServer({ args: [] });
  await page.goto('/settings');
  const current = page.getByTestId('current-server');
  await expect(current).toHaveText(server.url);
  await expectAccessible(page);

  await enterAddress(page, ` <${other.url.toUpperCase()}/history?x=1> `);
  await expect(page.getByRole('status').filter({ hasText: 'Server saved' })).toBeVisible();
  await page.reload();
  await expect(current).toHaveText(other.url);

  await page.getByRole('button', { name: 'Use the default server' }).click();
  await expect(current).toHaveText(server.url);
  await expect(page.getByRole('textbox', { name: 'Server address' })).toHaveValue('');
});

test('an address that fails says why, stays in the field, and is not kept', async ({
  page,
  context,
  server,
  guard,
}) => {
  const website = createServer((_request, response) =>
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('<h1>Welcome</h1>'),
  ).listen(0, '127.0.0.1');
  await once(website, 'listening');
  const address = `127.0.0.1:${(website.address() as AddressInfo).port}`;
  guard.allow(`http://${address}`);
  await page.goto('/settings');
  const alert = page.getByRole('alert');

  await enterAddress(page, 'bad host!');
  await expect(alert).toContainText('not a server address');
  await enterAddress(page, address);
  await expect(alert).toContainText('not a Gaugelark server');
  await expectAccessible(page);

  website.close().closeAllConnections();
  await enterAddress(page, address);
  await expect(alert).toContainText('Server unreachable');
  await context.setOffline(true);
  await enterAddress(page, address);
  await expect(alert).toContainText('No connection');

  await expect(page.getByRole('textbox', { name: 'Server address' })).toHaveValue(address);
  await expect(page.getByTestId('current-server')).toHaveText(server.url);
});

test('choices made in two tabs are all kept', async ({ page, context }) => {
  const second = await context.newPage();
  await Promise.all([page.goto('/settings'), second.goto('/settings')]);
  await expect(field(second, 'Speed')).toHaveText('Mbps');

  await choose(page, 'Speed', 'MB/s');
  await choose(second, 'Distance', 'Miles');
  await choose(page, 'Data limit per test', '100 MB');
  await expect(field(page, 'Data limit per test')).toHaveText('100 MB');

  await second.reload();
  await expect(field(second, 'Speed')).toHaveText('MB/s');
  await expect(field(second, 'Distance')).toHaveText('Miles');
  await expect(field(second, 'Data limit per test')).toHaveText('100 MB');
});

test('a choice that cannot be stored is reported, and Retry stores it', async ({ page }) => {
  await page.goto('/settings');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      // The app's start-up may still be writing other keys.
      if (key !== 'documents/preferences') return put.call(this, value, key);
      IDBObjectStore.prototype.put = put;
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await choose(page, 'Speed', 'MB/s');
  await expect(page.getByRole('alert')).toContainText('The change was not saved');
  await expect(field(page, 'Speed')).toHaveText('Mbps');

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(field(page, 'Speed')).toHaveText('MB/s');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the location permission is shown as the browser has it', async ({ page, context }) => {
  await page.goto('/settings');
  await expect(page.getByTestId('location-permission')).toHaveText('Not asked yet');
  await context.grantPermissions(['geolocation']);
  await page.getByRole('button', { name: 'Allow location' }).click();
  await expect(page.getByTestId('location-permission')).toHaveText('Allowed');
});
