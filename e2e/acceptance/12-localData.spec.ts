import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import type { Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { button } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createOrganisation } from '../support/organisation';
import { signIn } from '../support/signIn';
import { storeResults, storeValues } from '../support/storedResults';

/** All that the site keeps, in every database, without the indexes of empty lists. */
async function leftInBrowser(page: Page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  type Origin = { indexedDB?: { stores: { records: { key: string; value: unknown }[] }[] }[] };
  return origins.flatMap((origin) => [
    ...origin.localStorage.map(({ name }) => name),
    ...((origin as Origin).indexedDB ?? [])
      .flatMap(({ stores }) => stores.flatMap(({ records }) => records))
      .filter(({ value }) => !String(value).endsWith('{"pageCount":0,"damagedCount":0}}'))
      .map(({ key }) => key),
  ]);
}

test('check 12: deleting all local data leaves nothing, even during a drive', async ({
  page,
  server,
  context,
}) => {
  const org = await createOrganisation(server);
  const engineer = await org.addMember();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48, longitude: 11.5 });
  await storeResults(page, [sampleResult()]);
  await storeValues(page, [
    ['documents/preferences', '{"version":1,"data":{"speedUnit":"MB/s"}}'],
    ['damaged/records/results/item/old', '{"version":1,"da'],
    ['a/key/of/a/later/version', 'text'],
  ]);
  await signIn(page, server, engineer.email);
  await page.goto('/');
  await button(page, 'History').click();
  await expect(page.getByTestId('history-row')).toContainText('MB/s');
  await button(page, 'Back').click();
  await context.setOffline(true);
  await button(page, 'Network Test').click();
  await expect(page.getByTestId('drive-samples')).toHaveText(/[2-9]/);
  await button(page, 'Back').click();

  await button(page, 'Settings').click();
  await button(page, 'Delete all local data').click();
  await expect(page.getByText(/not reached (its|their) server/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  expect(await leftInBrowser(page)).toEqual(
    expect.arrayContaining(['gaugelark.token', 'records/results/item/result-1']),
  );
  await button(page, 'Delete all local data').click();
  await button(page, 'Delete everything').click();

  await expect(page.getByRole('heading', { name: 'How fast is your network?' })).toBeVisible();
  await context.setOffline(false);
  await button(page, 'History').click();
  await expect(page.getByRole('heading', { name: 'No tests yet' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await expect(button(page, 'Speed: Mbps')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await leftInBrowser(page)).toEqual([]);
});
