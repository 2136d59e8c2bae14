import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import { layoutOf } from '@gaugelark/core/storage/layout';
import { RESULT_KIND } from '@gaugelark/core/storage/resultKind';
import { expectAccessible } from './support/accessibility';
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
  await expect(page.getByText('300 tests')).toBeVisible();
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
