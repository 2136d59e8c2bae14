import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { storeResults } from './support/storedResults';

test('a fresh install invites a test and follows the connection', async ({ page, context }) => {
  await page.goto('/');
  await expect(page).toHaveTitle('Gaugelark');
  await expect(page.getByRole('heading', { name: 'How fast is your network?' })).toBeVisible();
  const network = page.getByTestId('home-network');
  await expect(network).toContainText('Connected');
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(network).toContainText('No connection');
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(network).toContainText('Connected');
});

test('the last result fits a small phone and opens its detail', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await storeResults(page, [sampleResult(), sampleResult({ id: 'newest', downloadMbps: 1240 })]);
  await page.reload();
  const card = page.getByTestId('last-result');
  await expect(card).toContainText('1,240');
  await expect(card).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Start Test' })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await card.click();
  await expect(page).toHaveURL('/results/newest');
});

test('an unknown address leads back to Home', async ({ page }) => {
  await page.goto('/no/such/screen');
  await expect(page).toHaveTitle('Page not found · Gaugelark');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByTestId('home-network')).toBeVisible();
});
