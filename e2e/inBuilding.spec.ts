import { readFile, truncate, writeFile } from 'node:fs/promises';
import type { FileChooser, Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { launchOptions, PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { createOrganisation, ENGINEER_EMAIL, MANAGER_EMAIL } from './support/organisation';
import { CAMERA_NAME, findColour, MARKS, sidewaysPhoto } from './support/planPhoto';
import { signIn } from './support/signIn';

test.use({ launchOptions: launchOptions(['--use-fake-device-for-media-stream']) });

const WORST_COLOUR = '#D55E00';
const NO_READING_COLOUR = '#8A837D';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const coloursOf = (page: Page) =>
  shown(page, 'map-point').evaluateAll((points) => points.map((it) => it.getAttribute('fill')));

async function choose(page: Page, source: string, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(file);
}

async function expectPoints(page: Page, count: number) {
  await expect(shown(page, 'point-status')).toContainText(`${count} point`, { timeout: 20_000 });
  await expect(shown(page, 'map-point')).toHaveCount(count);
}

async function tapMark(page: Page, index: number) {
  const canvas = shown(page, 'map-canvas');
  const find = () => findColour(canvas, MARKS[index]!.rgb);
  await expect.poll(find).not.toBeNull();
  await canvas.tap({ position: (await find())! });
}

async function finish(page: Page) {
  await button(page, 'Finish').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByRole('heading', { name: 'In-Building Summary' })).toBeVisible();
}

test('check 11: three taps on a rotated photo are saved, uploaded and seen by the manager', async ({
  page,
  context,
  server,
  newPhone,
}) => {
  const org = await createOrganisation(server);
  const { userId } = await org.addMember();
  const order = await org.addOrder({ assigneeId: userId, type: 'inbuilding', title: 'Mall' });
  await signIn(page, server, ENGINEER_EMAIL);
  await page.getByRole('button', { name: /^Mall/ }).click();
  await button(page, 'Accept').click();
  await button(page, 'Start').click();
  await expect(page).toHaveURL(`/in-building?workOrderId=${order.id}`);
  await choose(page, 'Choose from photos', await sidewaysPhoto(page));
  await expectPoints(page, 0);

  await tapMark(page, 0);
  await expectPoints(page, 1);
  await tapMark(page, 2);
  await expectPoints(page, 2);
  await button(page, 'Undo').click();
  await expectPoints(page, 1);
  await button(page, 'Zoom in').click();
  const wheelAt = await shown(page, 'map-canvas').boundingBox();
  await page.mouse.move(wheelAt!.x + 250, wheelAt!.y + 150);
  await page.mouse.wheel(0, -200);
  await expect.poll(() => findColour(shown(page, 'map-canvas'), MARKS[0]!.rgb)).toBeNull();
  await tapMark(page, 1);
  await expectPoints(page, 2);
  await expectAccessible(page);

  await page.reload();
  await expectPoints(page, 2);
  await context.setOffline(true);
  await tapMark(page, 2);
  await expectPoints(page, 3);
  await expect(shown(page, 'point-status')).toContainText('100%');
  const colours = await coloursOf(page);
  expect(colours).not.toContain(NO_READING_COLOUR);
  expect(colours[2]).toBe(WORST_COLOUR);

  await finish(page);
  await expect(shown(page, 'upload-notice')).toContainText('wait to be sent');
  await expect(button(page, 'Upload')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(shown(page, 'upload-notice')).toContainText('has all of this session');

  const { session } = (await org.manager.call('listSessions', { query: {} })).items[0]!;
  const params = { id: session.id };
  expect(session).toMatchObject({
    workOrderId: order.id,
    floorPlan: { width: 2304, height: 3072 },
  });
  const { items: samples } = await org.manager.call('listSamples', { params, query: {} });
  expect(samples.map(({ floorX, floorY }) => [floorX, floorY])).toEqual(
    MARKS.map(({ x, y }) => [expect.closeTo(x, 2), expect.closeTo(y, 2)]),
  );
  const { jpegBase64 } = await org.manager.call('readFloorPlan', { params });
  const jpeg = Buffer.from(jpegBase64, 'base64');
  expect([jpeg.includes('Exif'), jpeg.includes(CAMERA_NAME)]).toEqual([false, false]);

  const manager = await newPhone({ ...PHONE, viewport: { width: 900, height: 900 } });
  await signIn(manager, server, MANAGER_EMAIL);
  await manager.goto(`${server.url}/work-orders/${order.id}`);
  await manager.getByTestId('session-row').click();
  await expect.poll(() => coloursOf(manager)).toEqual(colours);
  // With the points hidden, each mark must show exactly where its point was.
  const centres = await shown(manager, 'map-point').evaluateAll((points) =>
    points.map((point) => {
      point.setAttribute('opacity', '0');
      return { x: Number(point.getAttribute('cx')), y: Number(point.getAttribute('cy')) };
    }),
  );
  for (const [index, { x, y }] of centres.entries()) {
    const mark = await findColour(shown(manager, 'map-canvas'), MARKS[index]!.rgb);
    expect(Math.hypot(mark!.x - x, mark!.y - y)).toBeLessThan(2);
  }
});

test('without signing in, bad files are refused and a photographed plan works by keyboard', async ({
  page,
  context,
}, testInfo) => {
  await page.goto('/in-building');
  const text = { name: 'plan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('%PDF-1.7') };
  await choose(page, 'Choose a file', text);
  await expect(page.getByRole('alert')).toContainText('This file is not an image');
  const huge = testInfo.outputPath('huge.jpg');
  await writeFile(huge, '');
  await truncate(huge, 100_000_001);
  await choose(page, 'Choose a file', huge);
  await expect(page.getByRole('alert')).toContainText('The limit is 100 MB');
  await expectAccessible(page);

  // Drawings are often exported with a transparent ground.
  const clear = '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="400"/>';
  await choose(page, 'Choose a file', {
    name: 'plan.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(clear),
  });
  await expectPoints(page, 0);
  expect(await findColour(shown(page, 'map-canvas'), [0, 0, 0])).toBeNull();
  await button(page, 'Use another plan').click();

  await context.grantPermissions(['camera']);
  await button(page, 'Photograph the plan').click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await expectAccessible(page);
  await button(page, 'Take the photo').click();
  await expectPoints(page, 0);
  await button(page, 'Place a point with buttons').press('Enter');
  await button(page, 'Move the cross right').press('Enter');
  await button(page, 'Move the cross up').press('Enter');
  await expect(page.getByText('Cross at 55% across, 43% down')).toBeVisible();
  await button(page, 'Measure at the cross').press('Enter');
  await expectPoints(page, 1);
  await expectAccessible(page);
  await finish(page);
  await expect(shown(page, 'upload-notice')).toContainText('stays on this device');

  await page.goto('/in-building');
  await page.getByTestId('walk-row').click();
  await expect(shown(page, 'map-point')).toHaveCount(1);
  const download = page.waitForEvent('download');
  await button(page, 'Export GeoJSON').click();
  const { features } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  const place = { floorX: expect.closeTo(0.55, 2), floorY: expect.closeTo(0.43, 2) };
  expect(features).toMatchObject([
    { properties: { record: 'sample', ...place } },
    { properties: { record: 'step', outcome: 'done', ...place } },
  ]);
});
