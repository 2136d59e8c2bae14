import { expect, type Page } from '@playwright/test';
import { button } from './controls';

export async function saveReport(page: Page, text: string) {
  await button(page, /^What went wrong/).click();
  await page.getByRole('radio', { name: 'Slow data' }).click();
  await page.getByLabel('Details').fill(text);
  await page.getByRole('switch', { name: 'Attach the last result' }).click();
  await button(page, 'Save report').click();
  await expect(page.getByText('Report saved')).toBeVisible();
}
