import { readFile, truncate, writeFile } from 'node:fs/promises';
import { expectAccessible } from './support/accessibility';
import { launchOptions } from './support/browser';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';
import { choosePlan, expectPoints, finishWalk, shown } from './support/inBuilding';
import { findColour } from './support/planPhoto';

test.use({ launchOptions: launchOptions(['--use-fake-device-for-media-stream']) });

test('without signing in, bad files are refused and a photographed plan works by keyboard', async ({
  page,
  context,
}, testInfo) => {
  await page.goto('/in-building');
  const text = { name: 'plan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('%PDF-1.7') };
  await choosePlan(page, 'Choose a file', text);
  await expect(page.getByRole('alert')).toContainText('This file is not an image');
  const huge = testInfo.outputPath('huge.jpg');
  await writeFile(huge, '');
  await truncate(huge, 100_000_001);
  await choosePlan(page, 'Choose a file', huge);
  await expect(page.getByRole('alert')).toContainText('The limit is 100 MB');
  await expectAccessible(page);

  // Drawings are often exported with a transparent ground.
  const clear = '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="400"/>';
  await choosePlan(page, 'Choose a file', {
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
  await finishWalk(page);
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
