import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const confirm = (page: Page) => page.getByTestId('dialog-confirm').click();

/** Picks an option of a select field, by how the option's name begins. */
export async function choose(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: new RegExp(`^${option}`) }).click();
  await expect(page.getByRole('radiogroup')).toBeHidden();
}
