import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { SESSIONS_PER_PAGE, SAMPLES_PER_PAGE } from '@gaugelark/core/api/review';
import type { Page } from '@playwright/test';
import { entryOf, samplesOf, secondOfDrive } from '../server/testing/entries';
import { expectAccessible } from './support/accessibility';
import { button, confirm } from './support/controls';
import { expect, test } from './support/fixtures';
import { createOrganisation, MANAGER_EMAIL, signInByApi } from './support/organisation';
import { signIn } from './support/signIn';

async function exported(page: Page, format: string) {
  const download = page.waitForEvent('download');
  await button(page, `Export ${format}`).click();
  return readFile(await (await download).path(), 'utf8');
}

/** All that a summary shows of a drive, and its files. */
async function seenOn(page: Page) {
  const lines = page.getByTestId('map').locator('g[transform] path');
  await expect(lines.first()).toBeAttached();
  return {
    lines: await lines.evaluateAll((paths) => paths.map((path) => path.outerHTML)),
    figures: await page.getByTestId('session-figures').textContent(),
    steps: await page.getByTestId('step-row').allTextContents(),
    csv: await exported(page, 'CSV'),
    features: JSON.parse(await exported(page, 'GeoJSON')).features,
  };
}

test('the manager sees the drive that the engineer recorded', async ({
  page,
  server,
  newPhone,
}) => {
  const org = await createOrganisation(server);
  const engineer = await org.addMember();
  const steps = [{ type: 'ping' as const, durationS: 2, target: null }];
  const campaign = await org.addCampaign({ sequence: { name: 'Pings', steps, loop: true } });
  const assigned = { campaignId: campaign.id, assigneeId: engineer.userId };
  const order = await org.addOrder({ ...assigned, type: 'drive' });
  await signIn(page, server, engineer.email);
  await expect(page.getByText(campaign.name).first()).toBeVisible();

  let move = 0;
  const driveUntil = (words: RegExp) =>
    expect(async () => {
      const [latitude, longitude] = [48 + ++move * 0.0001, 11.5 + 0.001 * Math.sin(move / 4)];
      await page.context().setGeolocation({ latitude, longitude, accuracy: 4 });
      await setTimeout(300);
      expect((await page.getByTestId('step-row').allTextContents()).join()).toMatch(words);
    }).toPass({ intervals: [0] });
  await page.context().grantPermissions(['geolocation']);
  await page.goto(`/drive?workOrderId=${order.id}&start=1`);
  await driveUntil(/0% lossDone/);
  await page.route('**/speedtest/**', (route) => route.fulfill({ status: 503 }));
  await driveUntil(/busy or out of serviceNot measured/);
  await page.route('**/speedtest/**', (route) => route.abort('connectionrefused'));
  await driveUntil(/though the phone had a connectionNo answer/);

  await page.route('**/sync', (route) => route.abort('connectionrefused'));
  await button(page, 'Stop').click();
  await confirm(page);
  await expect(page.getByTestId('session-failed')).toHaveText('0');
  await expect(page.getByTestId('upload-notice')).toContainText('The server did not answer');
  await button(page, 'Upload').hover();
  await page.unroute('**/sync');
  // The next automatic try may come first, and take the button away.
  await button(page, 'Upload').evaluateAll((found) =>
    found.forEach((one: HTMLElement) => one.click()),
  );
  await expect(page.getByTestId('upload-notice')).toContainText('has all of this session');
  const recorded = await seenOn(page);
  const sampleCount = Number(await page.getByTestId('session-samples').textContent());
  expect(recorded.csv.match(/^sample,/gm)).toHaveLength(sampleCount);

  const desk = await newPhone();
  await signIn(desk, server, MANAGER_EMAIL);
  await desk.goto(`${server.url}/work-orders/${order.id}`);
  await expect(desk.getByTestId('session-row')).toContainText(`${sampleCount} samples`);
  await expectAccessible(desk);
  await desk.getByTestId('session-row').click();
  expect(await seenOn(desk)).toEqual(recorded);
  await expectAccessible(desk);
});

test('the list pages to every session, and a session opens whole or not at all', async ({
  page,
  server,
}) => {
  const org = await createOrganisation(server);
  await signIn(page, server, MANAGER_EMAIL);
  await page.goto('/sessions');
  await expect(page.getByText('No sessions yet')).toBeVisible();

  const engineer = await signInByApi(server, (await org.addMember()).email);
  const floorPlan = { width: 390, height: 844 };
  const indoors = { id: 'hall', kind: 'inbuilding' as const, distanceM: null, floorPlan };
  const point = { sessionId: 'hall', lat: null, lon: null, floorY: 0.5 };
  await engineer.send(
    entryOf('session', { ...indoors, state: 'stopped' }),
    ...[0.2, 0.5, 0.8].map((floorX) => entryOf('sample', { ...point, floorX })),
    entryOf('session', { id: 'long', startedAt: secondOfDrive(999) }),
    ...Array.from({ length: SESSIONS_PER_PAGE }, (_, at) =>
      entryOf('session', { startedAt: secondOfDrive(at + 1) }),
    ),
  );
  for (let at = 0; at <= SAMPLES_PER_PAGE; at += 700) {
    await engineer.send(...samplesOf('long', 700, at));
  }
  await button(page, 'Refresh').click();
  const rows = page.getByTestId('session-row');
  await expect(rows.first()).toContainText('No work order');
  await expectAccessible(page);

  await page.route('**/samples?after=*', (route) => route.abort(), { times: 1 });
  await rows.filter({ hasText: '2100 samples' }).click();
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByTestId('session-samples')).toHaveText('2100');
  await button(page, 'Back').click();

  await button(page, 'Older sessions').click();
  const oldest = rows.filter({ hasText: 'In-building test' });
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldest.click();
  await expect(page.getByText('The floor plan has not been uploaded yet')).toBeVisible();
  const jpegBase64 = (await page.screenshot({ type: 'jpeg' })).toString('base64');
  await engineer.call('uploadFloorPlan', { params: { id: 'hall' }, body: { jpegBase64 } });
  await button(page, 'Refresh').click();
  await expect(page.getByTestId('map-point')).toHaveCount(3);
  await expectAccessible(page);
});
