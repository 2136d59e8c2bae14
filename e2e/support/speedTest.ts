import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Waits for the running test to end on its result, and reads the speeds as they are shown. */
export async function finishedResult(page: Page) {
  await expect(page.getByTestId('result-download')).toBeVisible({ timeout: 70_000 });
  return {
    download: await page.getByTestId('result-download').innerText(),
    upload: await page.getByTestId('result-upload').innerText(),
  };
}
