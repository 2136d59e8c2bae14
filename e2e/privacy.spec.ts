// The guard in support/fixtures.ts fails this test, like every other, on a request to another host.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { SPEEDTEST_PATHS } from '@gaugelark/core/speedtest/protocol';
import type { Page, Request } from '@playwright/test';
import { ROOT } from '../server/testing/command';
import { entryOf } from '../server/testing/entries';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';
import { createOrganisation, MANAGER_EMAIL } from './support/organisation';
import { tourSignedOut } from './support/signedOutTour';
import { signIn } from './support/signIn';

/** All that a signed-out app may ask, with the names in each query. `n` and `test` are random. */
const ANONYMOUS_CALLS = [
  `GET ${SPEEDTEST_PATHS.download} bytes n`,
  `GET ${SPEEDTEST_PATHS.ping} n`,
  `GET ${SPEEDTEST_PATHS.servers} n`,
  `GET ${SPEEDTEST_PATHS.timeline} n test`,
  'POST /ip-tools/run',
  `POST ${SPEEDTEST_PATHS.upload} n stream test`,
];

/** Those that Chromium adds to any request, and the body's type. */
const USUAL_HEADER =
  /^(?:accept.*|cache-control|connection|content-(?:length|type)|host|origin|pragma|sec-.*|user-agent)$/;

const isOwnFile = (request: Request) =>
  ['document', 'script', 'stylesheet', 'font'].includes(request.resourceType()) ||
  (request.method() === 'GET' && /\.(?:png|ico)$/.test(request.url()));

function shapeOf(request: Request) {
  const { pathname, searchParams } = new URL(request.url());
  return [request.method(), pathname, ...[...searchParams.keys()].sort()].join(' ');
}

function followCalls(page: Page) {
  const calls: Request[] = [];
  page.context().on('request', (request) => {
    if (request.url().startsWith('http') && !isOwnFile(request)) calls.push(request);
  });
  return calls;
}

/** Gives a function that lists the app's routes which the page has not yet shown. */
function followRoutes(page: Page) {
  const paths: string[] = [];
  page.on('framenavigated', (frame) => paths.push(new URL(frame.url()).pathname));
  const routes = readdirSync(join(ROOT, 'mobile/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\//, '').replace(/\/?index\.tsx$|\.tsx$/, '')}`);
  const routeOf = (path: string) => (routes.includes(path) ? path : path.replace(/[^/]+$/, '[id]'));
  return () => routes.filter((route) => !paths.map(routeOf).includes(route));
}

test('every screen keeps to its server, and personal records never leave', async ({
  page,
  context,
  server,
}) => {
  const calls = followCalls(page);
  const routesLeft = followRoutes(page);

  await test.step('signed out, only measurements are asked for', async () => {
    await tourSignedOut(page);
    expect([...new Set(calls.map(shapeOf))].sort()).toEqual(ANONYMOUS_CALLS);
    const headers = new Set(calls.flatMap((call) => Object.keys(call.headers())));
    headers.delete('referer');
    expect([...headers].filter((name) => !USUAL_HEADER.test(name))).toEqual([]);
    expect(await context.cookies()).toEqual([]);
    const runs = calls.filter((call) => shapeOf(call) === 'POST /ip-tools/run');
    expect(runs.map((run) => run.postDataJSON())).toEqual([
      { tool: 'traceroute', host: '127.0.0.1', maxHops: 30 },
    ]);
  });

  await test.step('signing in uploads nothing from before', async () => {
    const org = await createOrganisation(server);
    const order = await org.addOrder();
    await org.manager.send(entryOf('session', { id: 'elsewhere' }));
    await signIn(page, server, MANAGER_EMAIL);
    for (const path of [
      '/campaigns/new',
      `/campaigns/${order.campaignId}`,
      `/work-orders/new?campaignId=${order.campaignId}`,
      `/work-orders/${order.id}`,
      '/members',
      '/feedback',
      '/sessions',
      '/sessions/elsewhere',
    ]) {
      await page.goto(path, { waitUntil: 'networkidle' });
      await expect(page.getByRole('heading').first()).toBeVisible();
    }

    // Once the member's own report has gone, so has anything older that was ever going to.
    await page.goto('/report');
    await button(page, /^What went wrong/).click();
    await page.getByRole('radio', { name: 'No signal' }).click();
    await button(page, 'Save report').click();
    await expect.poll(() => org.manager.call('feedbackSummary')).toMatchObject({ total: 1 });
    const uploads = calls.filter((call) => /\/sync|floor-plan/.test(call.url()));
    expect(uploads.flatMap((upload) => upload.postDataJSON().records)).toMatchObject([
      { kind: 'feedback', record: { category: 'no_signal', resultId: null } },
    ]);
  });

  expect(routesLeft(), 'screens that this test never opens').toEqual([]);
});
