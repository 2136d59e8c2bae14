import { readFile } from 'node:fs/promises';
import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { button, confirm } from './support/controls';
import { expect, test } from './support/fixtures';
import { createOrganisation } from './support/organisation';
import { saveReport } from './support/report';
import { signIn } from './support/signIn';
import { storeResults } from './support/storedResults';

async function exported(page: Page, what: string) {
  const download = page.waitForEvent('download');
  await button(page, new RegExp(`^Export ${what}`)).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a report is checked, kept on the device, shared and exported', async ({ page, context }) => {
  await context.grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
  await context.setGeolocation({ latitude: 48.1234, longitude: 11.5 });
  await storeResults(page, [sampleResult({ carrier: '=1+1' })]);
  await page.reload();
  await button(page, 'Report Problem').click();
  await expect(page.getByTestId('destination-note')).toContainText('stays on this device');
  await page.getByLabel('Details').fill('📶'.repeat(501));
  await button(page, 'Save report').click();
  await expect(page.getByText('Choose what went wrong.')).toBeVisible();
  await expect(page.getByText('501 of 500 characters. Shorten it')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  const text = '📶'.repeat(500);
  await saveReport(page, ` ${text}\n`);
  await expectAccessible(page);
  await button(page, 'Share report').click();
  await expect(page.getByText('Summary copied')).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toMatch(/Slow data\n(📶){500}\n.*Download 48\.3 Mbps/u);
  expect(shared).not.toContain('48.12');
  await button(page, 'Done').click();

  await button(page, 'Settings').click();
  expect(JSON.parse(await exported(page, 'everything'))).toMatchObject({
    results: [{ id: 'result-1', carrier: '=1+1' }],
    feedback: [{ category: 'slow_data', text, resultId: 'result-1', lat: 48.1234, userId: null }],
  });
  expect(await exported(page, 'results')).toMatch(/^\uFEFFid,createdAt,.*\r\nresult-1,.*"'=1\+1"/);
  await expect(page.getByText('The file holds 1 record.')).toBeVisible();
});

test("a member's report is sent with its result, and hidden after sign-out", async ({
  page,
  server,
  context,
}) => {
  const org = await createOrganisation(server);
  const engineer = await org.addMember();
  await storeResults(page, [sampleResult()]);
  await signIn(page, server, engineer.email);
  await page.goto('/report');
  await saveReport(page, 'Sent from the site');
  const summary = () => org.manager.call('feedbackSummary', {});
  await expect.poll(summary).toMatchObject({ total: 1 });

  await button(page, 'Done').click();
  await button(page, 'Report Problem').click();
  await context.setOffline(true);
  await saveReport(page, 'Still waiting');
  await button(page, 'Done').click();
  await button(page, 'Settings').click();
  expect(JSON.parse(await exported(page, 'everything'))).toMatchObject({
    feedback: [{ text: 'Sent from the site' }, { text: 'Still waiting' }],
    results: [{ synced: true }],
  });

  await button(page, 'Sign out').click();
  await confirm(page);
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await exported(page, 'everything')).not.toMatch(/feedback|the site|waiting|engineer@/);
  await button(page, 'Delete all local data').click();
  await expect(page.getByText('A member who has signed out has unsent work')).toBeVisible();
});
