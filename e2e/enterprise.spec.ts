import type { Page } from '@playwright/test';
import { apiClient } from '../server/testing/apiClient';
import { button, choose, confirm } from './support/controls';
import { field, shown, status } from './support/enterprise';
import { expect, test } from './support/fixtures';
import {
  createOrganisation,
  ENGINEER_EMAIL,
  MANAGER_EMAIL,
  signInByApi,
} from './support/organisation';
import { enterEmailAndCode, signIn } from './support/signIn';

const storedToken = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('gaugelark.token') ?? '{}').data?.token);

test('a manager reassigns an order, cancels it and removes a member', async ({ page, server }) => {
  const org = await createOrganisation(server);
  const first = await org.addMember();
  const second = await org.addMember('second@example.com');
  const order = await org.addOrder({ assigneeId: first.userId });
  const engineer = await signInByApi(server, ENGINEER_EMAIL);
  await signIn(page, server, MANAGER_EMAIL);

  await button(page, /^Ring road/).click();
  await choose(page, 'Assign to', second.email);
  await expect(shown(page, 'Assignee changed')).toBeVisible();
  expect(await engineer.call('listWorkOrders')).toEqual([]);

  await button(page, 'Cancel order').click();
  await button(page, 'Keep it').click();
  await expect(page.getByTestId('dialog-confirm')).toBeHidden();
  await expect(status(page)).toHaveText('Open');
  await button(page, 'Cancel order').click();
  await confirm(page);
  await expect(status(page)).toHaveText('Cancelled');
  await expect(button(page, /^Assign to/)).toBeHidden();
  expect(await org.manager.call('listWorkOrders')).toEqual([
    { ...order, status: 'cancelled', assigneeId: second.userId, assigneeEmail: second.email },
  ]);
  await button(page, 'Back').click();

  await button(page, 'Members').click();
  await button(page, `Remove ${MANAGER_EMAIL}`).click();
  await confirm(page);
  await expect(page.getByTestId('call-failure')).toContainText('last manager');
  await button(page, 'Cancel').click();
  await button(page, `Remove ${ENGINEER_EMAIL}`).click();
  await expect(shown(page, 'Remove this member?')).toBeVisible();
  await expect(page.getByTestId('call-failure')).toBeHidden();
  await confirm(page);
  await expect(page.getByTestId('member-row')).toHaveText([/^manager@/, /^second@/]);
  expect((await engineer.attempt('whoAmI')).status).toBe(401);
});

test('moves made offline survive a restart, and a refused one is reported', async ({
  page,
  server,
  context,
}) => {
  const org = await createOrganisation(server);
  const { userId: assigneeId } = await org.addMember();
  const kept = await org.addOrder({ assigneeId, title: 'Harbour' });
  const dropped = await org.addOrder({ assigneeId, title: 'Airport' });
  await signIn(page, server, ENGINEER_EMAIL);

  await context.setOffline(true);
  await expect(page.getByTestId('last-copy')).toContainText('No connection');
  for (const title of [/^Harbour/, /^Airport/]) {
    await button(page, title).click();
    await button(page, 'Accept').click();
    await expect(status(page)).toHaveText('Accepted');
    await button(page, 'Back').click();
  }
  await org.manager.call('moveWorkOrder', {
    params: { id: dropped.id },
    body: { status: 'cancelled' },
  });

  // A phone starts the app without the server; a browser needs it for the page alone.
  const isApi = /\/(?:campaigns|work-orders)\b/;
  await context.route(isApi, (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
  );
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByTestId('last-copy')).toContainText('last copy');
  await expect(button(page, /Accepted, Pending$/)).toHaveCount(2);

  await context.setOffline(true);
  await context.unroute(isApi);
  await context.setOffline(false);
  await expect(page.getByTestId('refused-moves')).toContainText(
    '“Airport” did not become Accepted: This work order is cancelled',
  );
  await expect(button(page, /^Harbour.*Accepted$/)).toBeVisible();
  await expect(button(page, /^Airport.*Cancelled$/)).toBeVisible();
  expect(await org.manager.call('listWorkOrders', {})).toContainEqual({
    ...kept,
    status: 'accepted',
  });
});

test('a 401 leads to sign-in and back to the form, with what was typed', async ({
  page,
  server,
}) => {
  await createOrganisation(server);
  await signIn(page, server, MANAGER_EMAIL);
  await button(page, 'New campaign').click();
  await field(page, 'Name').fill('Tunnels');
  await field(page, 'Start date').fill('1 Jan 2030');
  await field(page, 'End date').fill('2 Jan 2030');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await apiClient(server.url, await storedToken(page)).call('signOut', {});
  await button(page, 'Create campaign').click();
  await expect(page).toHaveURL(/\/sign-in$/);
  await enterEmailAndCode(page, server, MANAGER_EMAIL);

  await expect(field(page, 'Name')).toHaveValue('Tunnels');
  await button(page, 'Create campaign').click();
  await expect(page.getByRole('heading', { name: 'Tunnels' })).toBeVisible();
});

test('signing out ends the token and leaves nothing for the next user', async ({
  page,
  server,
}) => {
  const org = await createOrganisation(server);
  await org.addMember();
  await org.addOrder({ title: 'Confidential site' });
  await signIn(page, server, MANAGER_EMAIL);
  await expect(shown(page, 'Confidential site')).toBeVisible();
  const { call } = apiClient(server.url, await storedToken(page));

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await confirm(page);
  await expect(shown(page, 'Not signed in')).toBeVisible();
  await expect.poll(() => call('whoAmI', {}).catch(() => 'refused')).toBe('refused');
  expect(await storedToken(page)).toBeUndefined();

  await button(page, 'Sign in').click();
  await enterEmailAndCode(page, server, ENGINEER_EMAIL);
  await expect(shown(page, 'Nothing to do yet')).toBeVisible();
  await expect(page.getByText('Confidential site')).toHaveCount(0);
});
