import { expect, type FileChooser, type Page } from '@playwright/test';
import { button } from './controls';

export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export async function choosePlan(
  page: Page,
  source: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(file);
}

export async function expectPoints(page: Page, count: number) {
  await expect(shown(page, 'point-status')).toContainText(`${count} point`);
  await expect(shown(page, 'map-point')).toHaveCount(count);
}

export async function finishWalk(page: Page) {
  await button(page, 'Finish').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByRole('heading', { name: 'In-Building Summary' })).toBeVisible();
}
