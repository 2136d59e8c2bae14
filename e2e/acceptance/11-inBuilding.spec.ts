import type { Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { PHONE } from '../support/browser';
import { button } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { choosePlan, expectPoints, finishWalk, shown } from '../support/inBuilding';
import { createOrganisation, ENGINEER_EMAIL, MANAGER_EMAIL } from '../support/organisation';
import { CAMERA_NAME, findColour, MARKS, sidewaysPhoto } from '../support/planPhoto';
import { signIn } from '../support/signIn';

const WORST_COLOUR = '#D55E00';
const NO_READING_COLOUR = '#8A837D';

const coloursOf = (page: Page) =>
  shown(page, 'map-point').evaluateAll((points) => points.map((it) => it.getAttribute('fill')));

async function tapMark(page: Page, index: number) {
  const canvas = shown(page, 'map-canvas');
  const find = () => findColour(canvas, MARKS[index]!.rgb);
  await expect.poll(find).not.toBeNull();
  await canvas.tap({ position: (await find())! });
}

test('check 11: three taps on a rotated photo are saved, uploaded and seen by the manager', async ({
  page,
  context,
  server,
  newPhone,
}) => {
  const org = await createOrganisation(server);
  const { userId } = await org.addMember();
  const order = await org.addOrder({ assigneeId: userId, type: 'inbuilding', title: 'Mall' });
  await signIn(page, server, ENGINEER_EMAIL);
  await page.getByRole('button', { name: /^Mall/ }).click();
  await button(page, 'Accept').click();
  await button(page, 'Start').click();
  await expect(page).toHaveURL(`/in-building?workOrderId=${order.id}`);
  await choosePlan(page, 'Choose from photos', await sidewaysPhoto(page));
  await expectPoints(page, 0);

  await tapMark(page, 0);
  await expectPoints(page, 1);
  await tapMark(page, 2);
  await expectPoints(page, 2);
  await button(page, 'Undo').click();
  await expectPoints(page, 1);
  await button(page, 'Zoom in').click();
  const wheelAt = await shown(page, 'map-canvas').boundingBox();
  await page.mouse.move(wheelAt!.x + 250, wheelAt!.y + 150);
  await page.mouse.wheel(0, -200);
  await expect.poll(() => findColour(shown(page, 'map-canvas'), MARKS[0]!.rgb)).toBeNull();
  await tapMark(page, 1);
  await expectPoints(page, 2);
  await expectAccessible(page);

  await page.reload();
  await expectPoints(page, 2);
  await context.setOffline(true);
  await tapMark(page, 2);
  await expectPoints(page, 3);
  await expect(shown(page, 'point-status')).toContainText('100%');
  const colours = await coloursOf(page);
  expect(colours).not.toContain(NO_READING_COLOUR);
  expect(colours[2]).toBe(WORST_COLOUR);

  await finishWalk(page);
  await expect(shown(page, 'upload-notice')).toContainText('wait to be sent');
  await expect(button(page, 'Upload')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(shown(page, 'upload-notice')).toContainText('has all of this session');

  const { session } = (await org.manager.call('listSessions', { query: {} })).items[0]!;
  const params = { id: session.id };
  expect(session).toMatchObject({
    workOrderId: order.id,
    floorPlan: { width: 2304, height: 3072 },
  });
  const { items: samples } = await org.manager.call('listSamples', { params, query: {} });
  expect(samples.map(({ floorX, floorY }) => [floorX, floorY])).toEqual(
    MARKS.map(({ x, y }) => [expect.closeTo(x, 2), expect.closeTo(y, 2)]),
  );
  const { jpegBase64 } = await org.manager.call('readFloorPlan', { params });
  const jpeg = Buffer.from(jpegBase64, 'base64');
  expect([jpeg.includes('Exif'), jpeg.includes(CAMERA_NAME)]).toEqual([false, false]);

  const manager = await newPhone({ ...PHONE, viewport: { width: 900, height: 900 } });
  await signIn(manager, server, MANAGER_EMAIL);
  await manager.goto(`${server.url}/work-orders/${order.id}`);
  await manager.getByTestId('session-row').click();
  await expect.poll(() => coloursOf(manager)).toEqual(colours);
  // With the points hidden, each mark must show exactly where its point was.
  const centres = await shown(manager, 'map-point').evaluateAll((points) =>
    points.map((point) => {
      point.setAttribute('opacity', '0');
      return { x: Number(point.getAttribute('cx')), y: Number(point.getAttribute('cy')) };
    }),
  );
  for (const [index, { x, y }] of centres.entries()) {
    const mark = await findColour(shown(manager, 'map-canvas'), MARKS[index]!.rgb);
    expect(Math.hypot(mark!.x - x, mark!.y - y)).toBeLessThan(2);
  }
});
