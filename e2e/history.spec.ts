import type { TestResult } from '@gaugelark/core/records/testResult';
import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import { layoutOf } from '@gaugelark/core/storage/layout';
import { RESULT_KIND } from '@gaugelark/core/storage/resultKind';
import { expectAccessible } from './support/accessibility';
import { PHONE } from './support/browser';
import { choose } from './support/controls';
import { expect, test } from './support/fixtures';
import { storeResults, storeValues } from './support/storedResults';

const numbered = (count: number) =>
  Array.from({ length: count }, (_, at) =>
    sampleResult({ id: `r${at + 1}`, downloadMbps: at + 1 }),
  );

test('opened by a link, an empty History offers a test and a way Home', async ({ page }) => {
  await page.goto('/history');
  await expect(page.getByRole('heading', { name: 'No tests yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start Test' })).toBeEnabled();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/');
  await expect(page).toHaveTitle('Gaugelark');
});

test('a long History runs from newest to oldest and draws only what is near', async ({ page }) => {
  await storeResults(page, numbered(300));
  await page.reload();
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByRole('banner').getByText('300 tests')).toBeVisible();
  const rows = page.getByTestId('history-row');
  await expect(rows.first()).toHaveAccessibleName(/Download 300 Mbps/);
  expect(await rows.count()).toBeLessThan(40);
  await expectAccessible(page);

  const oldest = page.getByRole('button', { name: /Download 1\.00 Mbps/ });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldest.click();
  await expect(page).toHaveURL('/results/r1');
});

test('a damaged result is reported and hides no other', async ({ page }) => {
  await storeResults(page, numbered(3));
  await storeValues(page, [[layoutOf(RESULT_KIND).itemKey('r3'), '{"version":1,"da']]);
  await page.reload();
  await expect(page.getByTestId('last-result')).toContainText('2.00');

  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('1 saved result was damaged')).toBeVisible();
  await expect(page.getByTestId('history-row')).toHaveCount(2);
  await expectAccessible(page);
});

test('filters narrow the list and the medians, by the days of the device', async ({
  newPhone,
  server,
}) => {
  const page = await newPhone({ ...PHONE, baseURL: server.url, timezoneId: 'Pacific/Auckland' });
  const north = (id: string, downloadMbps: number, change: Partial<TestResult> = {}) =>
    sampleResult({ id, carrier: 'North', downloadMbps, ...change });
  await storeResults(page, [
    north('a', 10, { createdAt: '2025-03-13T11:30:00.000Z' }),
    north('b', 30, { createdAt: '2025-03-14T11:30:00.000Z' }),
    north('c', 500, { createdAt: new Date().toISOString(), networkType: '5G-SA' }),
    sampleResult({ id: 'd', carrier: 'South', createdAt: '2025-01-01T00:00:00.000Z' }),
  ]);
  await page.goto('/history');
  const rows = page.getByTestId('history-row');
  const medians = page.getByRole('group', { name: /^Median of North/ });
  await expect(medians).toHaveAccessibleName(/3 tests\. Download 30\.0 Mbps/);

  await choose(page, 'Carrier', 'North');
  await choose(page, 'Network', 'LTE');
  await expect(page.getByText('2 of 4 tests')).toBeVisible();
  await expect(medians).toHaveAccessibleName(/2 tests\. Download 20\.0 Mbps/);

  await choose(page, 'Date', 'Choose days');
  await page.getByLabel('First day').fill('14 March 2025');
  await page.getByLabel('Last day').fill('2025-03-13');
  await page.getByRole('button', { name: 'Show these days' }).click();
  await expect(page.getByText('The last day is before the first.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Last day').fill('14/3/2025');
  await page.getByRole('button', { name: 'Show these days' }).click();
  await expect(rows).toHaveAccessibleName(/Download 10\.0 Mbps/);

  await choose(page, 'Date', 'Today');
  await expect(page.getByRole('heading', { name: 'No tests match' })).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await choose(page, 'Date', 'Last 7 days');
  await expect(rows).toHaveAccessibleName(/Download 500 Mbps/);
});
