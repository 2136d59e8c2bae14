import { button } from './support/controls';
import { carFor, countOf, stopDrive } from './support/drive';
import { expect, test } from './support/fixtures';
import { createOrganisation } from './support/organisation';
import { signIn } from './support/signIn';

test('a drive is one tab’s, and comes back paused in another when that tab dies', async ({
  page,
  context,
}) => {
  const drive = await carFor(page);
  await drive(1);
  await page.goto('/drive?start=1');
  await drive(8);
  const other = await context.newPage();
  await other.goto('/drive?start=1');
  await expect(other.getByText('A drive test is open in another tab')).toBeVisible();

  const stored = await countOf(page, 'drive-samples');
  await page.close();
  await button(other, 'Network Test').click();
  await expect(other.getByTestId('session-state')).toHaveText('Paused');
  expect(await countOf(other, 'drive-samples')).toBeGreaterThanOrEqual(stored);
  await button(other, 'Resume').click();
  await expect.poll(() => countOf(other, 'drive-samples')).toBeGreaterThan(stored + 3);
  await stopDrive(other);
  await button(other, 'Back').click();
  await expect(other.getByTestId('drive-row')).toHaveCount(1);
});

test('a work order’s drive runs its campaign’s steps, and uploads their results', async ({
  page,
  server,
}) => {
  const org = await createOrganisation(server);
  const engineer = await org.addMember();
  const steps = [
    { type: 'speed' as const, durationS: 5, target: null },
    { type: 'ping' as const, durationS: 2, target: '127.0.0.1' },
  ];
  const campaign = await org.addCampaign({ sequence: { name: 'Two steps', steps, loop: false } });
  const order = await org.addOrder({
    campaignId: campaign.id,
    assigneeId: engineer.userId,
    type: 'drive',
  });
  await signIn(page, server, engineer.email);
  await expect(page.getByText(campaign.name).first()).toBeVisible();
  const drive = await carFor(page);
  await drive(1);
  await page.goto(`/drive?workOrderId=${order.id}`);
  await button(page, 'Network Test').click();
  await expect(page.getByTestId('drive-step')).toContainText('is through', { timeout: 45_000 });
  await stopDrive(page);
  await expect(page.getByTestId('step-row')).toHaveText([
    /Speed test.*Mbps down.*Done/,
    /Ping 127.0.0.1, from the server.*0% loss.*Done/,
  ]);
  await expect(page.getByTestId('upload-notice')).toContainText('has all of this session');
  const { items } = await org.manager.call('listSessions', { query: { workOrderId: order.id } });
  const uploaded = await org.manager.call('readSession', { params: { id: items[0]!.session.id } });
  expect(uploaded.results).toMatchObject([{ workOrderId: order.id, synced: true }]);
});
