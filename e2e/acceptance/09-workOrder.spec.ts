import { runCommand } from '../../server/testing/command';
import { expectAccessible } from '../support/accessibility';
import { PHONE } from '../support/browser';
import { button, choose, confirm } from '../support/controls';
import { field, shown, status } from '../support/enterprise';
import { expect, test } from '../support/fixtures';
import { ENGINEER_EMAIL, MANAGER_EMAIL } from '../support/organisation';
import { enterEmailAndCode, signIn } from '../support/signIn';

test("check 9: a manager's first day ends with an engineer's order in progress", async ({
  page,
  server,
  newPhone,
}) => {
  const flags = [
    '--name',
    'Northwind Mobile',
    '--manager',
    MANAGER_EMAIL,
    '--data',
    server.dataDir,
  ];
  expect(await runCommand(['org', 'create', ...flags], { built: true })).toMatchObject({ code: 0 });

  await page.goto('/campaigns');
  await expect(field(page, 'Work email')).toBeVisible();
  await expectAccessible(page);
  await enterEmailAndCode(page, server, ' Manager@Example.com ');
  await expect(shown(page, 'No campaigns yet')).toBeVisible();

  await button(page, 'Members').click();
  await field(page, 'Email').fill(ENGINEER_EMAIL);
  await button(page, 'Add member').click();
  await expect(page.getByTestId('member-row')).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'New campaign').click();
  await field(page, 'Name').fill('Spring survey');
  await field(page, 'Start date').fill('03/04/2030');
  await field(page, 'End date').fill('May 31st, 2030');
  await choose(page, 'Preset', 'Speed survey');
  await field(page, 'Seconds').first().fill('8');
  await button(page, 'Create campaign').click();
  await expect(shown(page, 'could be 3 Apr 2030 or 4 Mar 2030')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Start date').fill('3 april 2030');
  await button(page, 'Create campaign').click();
  await expect(shown(page, 'Speed 8 s, Ping 20 s, Idle 20 s, repeated')).toBeVisible();

  await button(page, 'New work order').click();
  await field(page, 'Title').fill('Ring road');
  await field(page, 'Site').fill('North junction');
  await field(page, 'Due date').fill('2030-04-20');
  await choose(page, 'Assignee', ENGINEER_EMAIL);
  await button(page, 'Create work order').click();
  await button(page, /^Ring road/).click();
  await expect(status(page)).toHaveText('Open');
  await expectAccessible(page);

  const phone = await newPhone(PHONE);
  await signIn(phone, server, ENGINEER_EMAIL);
  await expectAccessible(phone);
  await button(phone, /^Ring road.*Open$/).click();
  await button(phone, 'Accept').click();
  await button(phone, 'Start').click();
  await expect(phone).toHaveURL(/\/drive\?workOrderId=/);
  // Nothing is pressed here: the manager's screen follows by itself.
  await expect(status(page)).toHaveText('In progress', { timeout: 30_000 });

  await button(page, 'Back').click();
  await button(page, 'Delete campaign').click();
  await confirm(page);
  await expect(page.getByTestId('call-failure')).toContainText('in progress');
  await button(page, 'Cancel').click();

  await button(phone, 'Back').click();
  await button(phone, 'Complete').click();
  await confirm(phone);
  await expect(status(phone)).toHaveText('Completed');

  await button(page, 'Delete campaign').click();
  await confirm(page);
  await expect(page).toHaveURL(/\/campaigns$/);
  await expect(shown(page, 'No campaigns yet')).toBeVisible();
});
