import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';
import { followRequests } from './support/speedTest';

async function expectNothingSaved(page: Page) {
  await page.goto('/history');
  await expect(page.getByText('No tests yet')).toBeVisible();
}

test('a link starts the test once, and a reload does not start it again', async ({ page }) => {
  await page.goto('/speed-test?start=1');
  await expect(page.getByLabel('Download: running')).toBeVisible();
  await expect(page).toHaveURL('/speed-test');
  await page.reload();
  await expect(button(page, 'Start Test')).toBeVisible();
  await expectNothingSaved(page);
});

for (const [action, phase] of [
  ['Cancel', 'Upload'],
  ['Back', 'Download'],
] as const) {
  test(`${action} during the ${phase} phase leaves no request running`, async ({ page }) => {
    const { running } = followRequests(page);
    await page.goto('/speed-test?start=1');
    await expect(page.getByLabel(`${phase}: running`)).toBeVisible({ timeout: 45_000 });
    await expect(page.getByTestId(`curve-${phase.toLowerCase()}`)).toBeAttached();
    await button(page, action).click();
    await expect(button(page, 'Start Test')).toBeVisible();
    await expect.poll(() => running.size).toBe(0);
    await expectNothingSaved(page);
  });
}

test('with the server gone, the test fails by name and saves nothing', async ({ page, server }) => {
  await page.goto('/');
  await expect(button(page, 'Start Test')).toBeVisible();
  await server.stop();
  await button(page, 'Start Test').click();
  await expect(page.getByText('Server unreachable')).toBeVisible();
  await expect(button(page, 'Retry')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'History').click();
  await expect(page.getByText('No tests yet').last()).toBeVisible();
});
