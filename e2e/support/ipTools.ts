import { expect, type Page } from '@playwright/test';

export async function runTool(page: Page, tool: string, host: string, ports?: string) {
  await page.getByRole('tab', { name: tool }).click();
  await page.getByTestId('ip-host').fill(host);
  if (ports) await page.getByTestId('ip-ports').fill(ports);
  await page.getByTestId('ip-run').click();
}

export async function expectDone(page: Page, output: string | RegExp) {
  await expect(page.getByRole('main').getByTestId('ip-output')).toContainText(output);
  await expect(page.getByRole('main').getByTestId('ip-status')).toHaveText('Done');
}
