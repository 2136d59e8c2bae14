import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import { instantAt, sampleAt, sessionOf } from '@gaugelark/core/sessions/testing/sampleRecords';
import type { Owner } from '@gaugelark/core/storage/layout';
import { createMemoryStore } from '@gaugelark/core/storage/testing/memoryStore';
import { Outbox } from '@gaugelark/core/sync/outbox';
import type { Page } from '@playwright/test';
import { entryOf } from '../server/testing/entries';
import { expectAccessible } from './support/accessibility';
import { button, confirm } from './support/controls';
import { expect, test } from './support/fixtures';
import { createOrganisation, MANAGER_EMAIL } from './support/organisation';
import { signIn } from './support/signIn';
import { storeValues } from './support/storedResults';

/** Leaves on the device what earlier drives would have: each has 3 samples and a result. */
async function storeDrives(page: Page, owner: Owner, ids: string[]) {
  const store = createMemoryStore();
  const { sessions, results } = new Outbox(store);
  for (const id of ids) {
    await sessions.samples.append(id, [sampleAt(0), sampleAt(1), sampleAt(2)]);
    await results.save(sampleResult({ id: `${id}-result`, sessionId: id }), owner);
    await sessions.save(sessionOf({ id, state: 'stopped', endedAt: instantAt(3) }), owner);
  }
  await storeValues(page, [...store.values]);
}

test('a member’s records wait, go on Send now, report a refusal and follow a deletion', async ({
  page,
  context,
  server,
}) => {
  const org = await createOrganisation(server);
  const { email, userId } = await org.addMember();
  const resultsOnServer = async () =>
    (await org.manager.call('readSession', { params: { id: 'own' } })).results;
  // The server refuses a session whose id another member already uses.
  await org.manager.send(entryOf('session', { id: 'taken' }));
  await storeDrives(page, { memberId: userId, serverUrl: server.url }, ['taken', 'own']);

  await page.clock.install();
  await page.route('**/sync', (route) => route.abort());
  await signIn(page, server, email);
  const waiting = page.getByTestId('sync-waiting');
  await expect(waiting).toContainText(/10 records wait to be sent.*The server did not answer/);
  await expectAccessible(page);
  // With the page's timers standing still, only the tap can start another try.
  await page.clock.pauseAt(Date.now() + 5000);
  await expect(button(page, 'Send now')).toBeEnabled();
  await page.unroute('**/sync');
  await button(page, 'Send now').dispatchEvent('click');
  await expect.poll(() => org.manager.allSamples('own').catch(() => [])).toHaveLength(3);
  await page.clock.resume();
  await expect(waiting).toHaveCount(0);
  const refused = page.getByTestId('sync-refused');
  await expect(refused).toContainText(/1 item could not be sent.*belongs to another member/s);
  expect(await resultsOnServer()).toHaveLength(1);
  await button(page, 'Dismiss').click();
  await expect(refused).toHaveCount(0);

  await page.goto('/history');
  const rows = page.getByTestId('history-row');
  await rows.first().click();
  await context.setOffline(true);
  await button(page, 'Delete').click();
  await expect(page.getByText('deleted on your organisation’s server too')).toBeVisible();
  await confirm(page);
  await expect(rows).toHaveCount(1);
  expect(await resultsOnServer()).toHaveLength(1);
  await context.setOffline(false);
  await expect.poll(resultsOnServer).toEqual([]);

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByText('2 items have not been sent')).toBeVisible();
  await confirm(page);
  await expect(page.getByText('Not signed in')).toBeVisible();
  await page.goto('/history');
  await expect(page.getByText('No tests yet')).toBeVisible();
});

test('a manager reads the feedback summary', async ({ page, server }) => {
  const org = await createOrganisation(server);
  await signIn(page, server, MANAGER_EMAIL);
  await button(page, 'Feedback Summary').click();
  await expect(page.getByText('No feedback yet')).toBeVisible();

  await org.manager.send(
    entryOf('feedback'),
    entryOf('feedback', { lat: null, lon: null, carrier: null, category: 'dropped_call' }),
    entryOf('feedback', { lat: 52.6, lon: 13.5, auto: true, category: 'no_signal' }),
  );
  await button(page, 'Refresh').last().click();
  await expect(page.getByTestId('feedback-reports')).toHaveText('2');
  await expect(page.getByTestId('feedback-automatic')).toHaveText('1');
  await expect(page.getByTestId('feedback-categories')).toHaveText(
    'No signal1Slow data1Dropped call1Other0',
  );
  await expect(page.getByTestId('feedback-carriers')).toHaveText('Skyline2Unknown carrier1');
  await expect(page.getByTestId('feedback-areas')).toHaveText('On the map2Without a location1');
  await expect(page.getByTestId('map-area')).toHaveCount(2);
  await expectAccessible(page);
});
