import { expect, type Page } from '@playwright/test';
import type { ServerProcess } from '../../server/testing/command';
import { readCode } from './organisation';

/** Fills in the sign-in screen that is showing, with the code that a `--local` server prints. */
export async function enterEmailAndCode(page: Page, server: ServerProcess, email: string) {
  await page.getByLabel('Work email').fill(email);
  const send = page.getByRole('button', { name: 'Send code' });
  const code = await readCode(server, email.trim().toLowerCase(), () => send.click());
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Signs a member in as they would themselves, and leaves the page on Campaigns. */
export async function signIn(page: Page, server: ServerProcess, email: string) {
  await page.goto(`${server.url}/sign-in`);
  await enterEmailAndCode(page, server, email);
  await expect(page).toHaveURL(/\/campaigns$/);
  await expect(page.getByRole('heading', { level: 2 }).first()).toBeVisible();
}
