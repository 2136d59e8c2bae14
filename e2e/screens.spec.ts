import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import type { Page } from '@playwright/test';
import { entryOf, samplesOf } from '../server/testing/entries';
import { expectAccessible } from './support/accessibility';
import { button, confirm } from './support/controls';
import { expect, test } from './support/fixtures';
import { createOrganisation, MANAGER_EMAIL, signInByApi } from './support/organisation';
import { signIn } from './support/signIn';
import { storeResults } from './support/storedResults';

const WIDTH = 320;
test.use({ viewport: { width: WIDTH, height: 640 } });

const LONG_WORD = 'Llanfairpwllgwyngyllgogerychwyrndrobwll';

/** Scroll views clip what sticks out, so the page's own width would not show it. */
function overflowing(page: Page) {
  return page.locator('header *, main *').evaluateAll(
    (elements, width) =>
      elements
        .filter((element) => !element.closest('svg, [data-testid=map-canvas]'))
        .filter((element) => element.getBoundingClientRect().right > width + 1)
        .map((element) => element.textContent?.slice(0, 60)),
    WIDTH,
  );
}

async function expectFits(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  expect.soft(await overflowing(page), `past the edge of ${page.url()}`).toEqual([]);
}

/** The other specs run axe on the screens that they open, so `withAxe` names only the rest. */
async function visit(page: Page, paths: string[], withAxe: string[] = []) {
  for (const path of [...paths, ...withAxe]) {
    await page.goto(path);
    await expectFits(page);
    if (withAxe.includes(path)) await expectAccessible(page);
  }
}

test('the screens that need no account fit a small phone', async ({ page }) => {
  const fast = { downloadMbps: 4321, uploadMbps: 1234, carrier: LONG_WORD, lat: 50.1, lon: 8.7 };
  await storeResults(page, [sampleResult({ id: 'fast', ...fast })]);
  await visit(page, ['/', '/speed-test', '/results/fast', '/history', '/report', '/settings']);
  await visit(page, ['/sign-in', '/rf', '/device', '/drive', '/in-building']);
  await visit(page, [], ['/compare', '/engineering', '/drive/gone', '/ip-tools/runs']);

  await visit(page, ['/ip-tools']);
  await page.getByTestId('ip-host').fill('127.0.0.1');
  await page.getByRole('textbox', { name: 'Count' }).fill('1');
  await button(page, 'Run').click();
  await expect(page.getByTestId('ip-status')).toHaveText('Done');
  for (const [name, url] of [
    ['Saved runs', /\/runs$/],
    [/^Ping/, /\/ip-tools\/(?!runs)/],
  ] as const) {
    await button(page, name).click();
    await expect(page).toHaveURL(url);
    await expectFits(page);
    await expectAccessible(page);
  }
});

test("a manager's screens fit a small phone, with long names", async ({ page, server }) => {
  const org = await createOrganisation(server, { name: LONG_WORD });
  const { userId, email } = await org.addMember(`${LONG_WORD.toLowerCase()}@example.com`);
  const campaign = await org.addCampaign({ name: LONG_WORD });
  const names = { title: LONG_WORD, siteName: LONG_WORD };
  const order = await org.addOrder({ campaignId: campaign.id, assigneeId: userId, ...names });
  const engineer = await signInByApi(server, email);
  await engineer.send(
    entryOf('session', { id: 'part', workOrderId: order.id }),
    ...samplesOf('part', 3),
    entryOf('feedback', { carrier: LONG_WORD }),
  );
  await signIn(page, server, MANAGER_EMAIL);
  await visit(page, ['/campaigns', '/campaigns/new', `/work-orders/${order.id}`, '/members']);
  await visit(page, ['/sessions'], ['/feedback', '/sessions/part']);
  await expect(page.getByText('still recording or uploading')).toBeVisible();
  await visit(
    page,
    [],
    [`/campaigns/${campaign.id}`, `/work-orders/new?campaignId=${campaign.id}`],
  );
});

test("the browser's Back button and closing the tab ask before typed text is lost", async ({
  page,
}) => {
  // Playwright's own goBack would wait for a navigation that is being held.
  const browser = await page.context().newCDPSession(page);
  async function pressBack() {
    const { currentIndex, entries } = await browser.send('Page.getNavigationHistory');
    await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
  }
  await page.goto('/');
  await button(page, 'Report Problem').click();
  const details = page.getByRole('textbox');
  await details.click();
  await details.pressSequentially('Slow');

  await pressBack();
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/report');

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await expect(details).toHaveValue('Slow');

  await details.click();
  await pressBack();
  await confirm(page);
  await expect(page).toHaveURL('/');
  await expect(button(page, 'Start Test')).toBeVisible();
});
