import { expectAccessible } from './support/accessibility';
import { button, confirm } from './support/controls';
import { expect, test } from './support/fixtures';
import { finishedResult } from './support/speedTest';

test.use({
  geolocation: { latitude: 50.1109, longitude: 8.6821 },
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
});

test('a result outlasts a reload, is shared as previewed, and is deleted', async ({ page }) => {
  await page.goto('/speed-test?start=1');
  const { download } = await finishedResult(page);
  const address = page.url();

  await test.step('reload', async () => {
    await page.reload();
    await expect(page.getByTestId('result-download')).toHaveText(download);
    await expect(page.getByTestId('curve-download')).toBeAttached();
    await expect(page.getByTestId('curve-upload')).toBeAttached();
    await expect(page.getByTestId('map')).toContainText('50.1109');
    await expectAccessible(page);
  });

  await test.step('share', async () => {
    await button(page, 'Share').click();
    const preview = page.getByTestId('share-preview');
    await expect(preview).toContainText(`Download: ${download} Mbps`);
    await expect(preview).not.toContainText('50.1109');
    await page.getByRole('switch', { name: 'Include location' }).click();
    await expect(preview).toContainText('Location: 50.1109, 8.6821');
    const shown = await preview.innerText();
    await button(page, 'Share summary').click();
    await expect(page.getByText('Summary copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(shown);
  });

  await test.step('delete', async () => {
    await button(page, 'Delete').click();
    await confirm(page);
    await expect(page).toHaveURL('/');
    await page.goto(address);
    await expect(page.getByText('Result not found')).toBeVisible();
    await button(page, 'Open History').click();
    await expect(page.getByText('No tests yet')).toBeVisible();
  });
});
