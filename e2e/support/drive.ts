import { setTimeout } from 'node:timers/promises';
import { expect, type Page } from '@playwright/test';
import { button } from './controls';

export const countOf = async (page: Page, id: string) =>
  Number(await page.getByTestId(id).textContent());

/** Makes a function that drives on, north-east at about 20 m/s, for so many seconds. */
export async function carFor(page: Page) {
  await page.context().grantPermissions(['geolocation']);
  let move = 0;
  return async (seconds: number) => {
    for (const endMs = Date.now() + seconds * 1000; Date.now() < endMs; move++) {
      const [latitude, longitude] = [48 + move * 0.00008, 11.5 + 0.002 * Math.sin(move / 30)];
      await page.context().setGeolocation({ latitude, longitude, accuracy: 4 });
      await setTimeout(500);
    }
  };
}

export async function stopDrive(page: Page) {
  await button(page, 'Stop').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByRole('heading', { name: 'Drive Summary' })).toBeVisible();
}
