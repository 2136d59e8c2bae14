import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import { expectAccessible } from '../support/accessibility';
import { choose } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { storeResults } from '../support/storedResults';

test('check 3: two selected results are charted with their values', async ({ page }) => {
  await storeResults(page, [
    sampleResult({ id: 'first', createdAt: '2025-03-01T08:00:00.000Z', downloadMbps: 40 }),
    sampleResult({ id: 'second', downloadMbps: 160, uploadMbps: 24, latencyMs: 18 }),
  ]);
  await page.goto('/history');
  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('button', { name: 'Compare 1' })).toBeDisabled();
  await page.getByRole('checkbox').last().click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Compare 2' }).click();

  const chart = (name: string) => page.getByRole('img', { name });
  await expect(chart('Download').locator('text')).toHaveText(['40.0', 'A', '160', 'B']);
  await expect(chart('Upload').locator('text')).toHaveText(['9.65', 'A', '24.0', 'B']);
  await expect(chart('Latency').locator('text')).toHaveText(['41', 'A', '18', 'B']);
  const heights = await chart('Download')
    .locator('rect')
    .evaluateAll((bars) => bars.map((bar) => bar.getBoundingClientRect().height));
  expect(heights[1]! / heights[0]!).toBeCloseTo(4);
  await expect(page.getByTestId('compare-key').first()).toContainText('A1 Mar 2025');
  await expectAccessible(page);

  await page.goto('/settings');
  await choose(page, 'Speed', 'MB/s');
  await expect(page.getByRole('button', { name: 'Speed: MB/s' })).toBeVisible();
  await page.goto('/compare?ids=first,second,deleted');
  await expect(chart('Download')).toHaveAccessibleName('Download: A 5.00 MB/s, B 20.0 MB/s');
  await expect(page.getByText('1 of the selected results is no longer')).toBeVisible();
  await page.goto('/compare?ids=first');
  await page.getByRole('button', { name: 'Open History' }).click();
  await expect(page).toHaveURL('/history');
});
