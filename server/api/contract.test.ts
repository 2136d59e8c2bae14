import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { EndpointName } from '@gaugelark/core/api/calls';
import { ENDPOINTS } from '@gaugelark/core/api/endpoints';
import { STAND_IN_CODE } from '@gaugelark/core/testing/enterpriseData';
import { EnterpriseStandIn } from '@gaugelark/core/testing/enterpriseStandIn';
import { VirtualClock } from '@gaugelark/core/testing/virtualClock';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createOrganisation } from '../organisations/createOrganisation';
import { apiClient } from '../testing/apiClient';
import { freshEmail, startBackend, type Backend } from '../testing/backend';
import { campaignDraft, orderDraft } from '../testing/drafts';
import { entryOf, jpegOf, samplesOf, secondOfDrive } from '../testing/entries';

type Client = ReturnType<typeof apiClient>;

/** A backend that has one new organisation, whose manager has this address. */
type Connect = (email: string) => Promise<{
  client(token?: string): Client;
  codeFor(email: string): Promise<string>;
}>;

const folder = mkdtempSync(join(tmpdir(), 'gaugelark-test-'));
let real: Backend;
beforeAll(async () => {
  real = await startBackend({ sqliteFile: join(folder, 'gaugelark.db') });
}, 120_000);
afterAll(() => real.stop().then(() => rmSync(folder, { recursive: true })));

function newStandIn(email: string) {
  const standIn = new EnterpriseStandIn();
  const token = standIn.admit({ userId: 'manager', orgId: 'org', role: 'manager', email });
  const client = (bearer?: string) => apiClient('https://org.test', bearer, standIn.fetch);
  return { standIn, token, client, codeFor: async () => STAND_IN_CODE };
}

const BACKENDS: Record<string, Connect> = {
  'the stand-in': async (email) => newStandIn(email),
  'the real server': async (email) => {
    await createOrganisation(real.db, 'Northwind', email);
    return {
      client: (token) => apiClient(real.url, token),
      async codeFor(to) {
        const mailed = () => real.mail.messages.find((message) => message.to === to);
        return /code is (\d{6})/.exec((await vi.waitUntil(mailed, 30_000)).text)![1];
      },
    };
  },
};

const statusOf = async (client: Client, name: EndpointName, input?: object) =>
  (await client.attempt(name, input)).status;

describe.each(Object.entries(BACKENDS))('%s', (_name, connect) => {
  async function firstDay() {
    const managerEmail = freshEmail();
    const { client, codeFor } = await connect(managerEmail);
    async function signIn(email: string) {
      await client().call('requestCode', { body: { email } });
      const body = { email, code: await codeFor(email) };
      const { token, member } = await client().call('verifyCode', { body });
      return { ...member, ...client(token), used: body };
    }
    const manager = await signIn(managerEmail);
    const body = { email: freshEmail(), role: 'engineer' } as const;
    const engineer = await signIn((await manager.call('addMember', { body })).email);
    const campaign = await manager.call('createCampaign', { body: campaignDraft() });
    const order = await manager.call('createWorkOrder', {
      body: orderDraft(campaign.id, { assigneeId: engineer.userId }),
    });
    return { nobody: client(), manager, engineer, campaign, order };
  }

  it('takes a code once, and gives 401 without a live token and 403 without the role', async () => {
    const { nobody, engineer } = await firstDay();
    expect(await statusOf(nobody, 'verifyCode', { body: engineer.used })).toBe(400);
    expect((await engineer.call('whoAmI')).member.email).toBe(engineer.email);
    const input = { params: { id: 'a' } };
    for (const [name, { access }] of Object.entries(ENDPOINTS) as [EndpointName, never][]) {
      if (access !== 'anyone') expect(await statusOf(nobody, name, input), name).toBe(401);
      if (access === 'manager') expect(await statusOf(engineer, name, input), name).toBe(403);
    }
    await engineer.call('signOut');
    expect(await statusOf(engineer, 'whoAmI')).toBe(401);
  });

  it('keeps the last manager, and takes a removed member back without their tokens', async () => {
    const { manager, engineer } = await firstDay();
    const body = { email: engineer.email, role: 'engineer' } as const;
    expect(await statusOf(manager, 'addMember', { body })).toBe(409);
    expect(await statusOf(manager, 'removeMember', { params: { id: manager.userId } })).toBe(409);
    await manager.call('removeMember', { params: { id: engineer.userId } });
    expect(await manager.call('listMembers')).toMatchObject([{ email: manager.email }]);
    expect((await manager.call('addMember', { body })).userId).toBe(engineer.userId);
    expect(await statusOf(engineer, 'whoAmI')).toBe(401);
  });

  it('creates one thing for each id, and another for each draft without one', async () => {
    const { manager, campaign } = await firstDay();
    const id = randomUUID();
    for (const [name, body, change] of [
      ['createCampaign', campaignDraft({ id }), { name: 'Other' }],
      ['createWorkOrder', orderDraft(campaign.id, { id }), { title: 'Other' }],
    ] as const) {
      const created = await manager.attempt(name, { body });
      expect(created).toMatchObject({ status: 200, json: body });
      expect(await manager.attempt(name, { body })).toEqual(created);
      expect(await statusOf(manager, name, { body: { ...body, ...change } })).toBe(409);
      expect(await statusOf(manager, name, { body: { ...body, id: 'new' } })).toBe(400);
      expect(await statusOf(manager, name, { body: { ...body, id: undefined } })).toBe(200);
    }
    expect(await manager.call('listCampaigns')).toHaveLength(3);
    expect(await manager.call('listWorkOrders')).toHaveLength(3);
  });

  it('moves, assigns and deletes work by the rules', async () => {
    const { manager, engineer, campaign, order } = await firstDay();
    const params = { id: order.id };
    const move = (who: Client, status: string) =>
      statusOf(who, 'moveWorkOrder', { params, body: { status } });
    const assign = (assigneeId: string | null) =>
      statusOf(manager, 'assignWorkOrder', { params, body: { assigneeId } });
    const remove = () => statusOf(manager, 'deleteCampaign', { params: { id: campaign.id } });

    expect([await assign('stranger'), await assign(null)]).toEqual([404, 200]);
    expect(await engineer.call('listCampaigns')).toEqual([]);
    await assign(engineer.userId);
    expect(await engineer.call('listCampaigns')).toEqual([campaign]);
    expect(await engineer.call('listWorkOrders')).toEqual([order]);
    expect([await move(manager, 'accepted'), await move(engineer, 'completed')]).toEqual([
      403, 409,
    ]);
    for (const status of ['accepted', 'accepted', 'in_progress']) {
      expect(await move(engineer, status)).toBe(200);
    }
    expect([await remove(), await move(manager, 'cancelled')]).toEqual([409, 200]);
    expect([await assign(null), await remove(), await remove()]).toEqual([409, 200, 404]);
    expect(await manager.call('listWorkOrders')).toEqual([]);
  });

  it('keeps the newest revision of each record for its member, and reads it back', async () => {
    const { manager, engineer, order } = await firstDay();
    const [params, sessionId] = [{ id: 's' }, 's'];
    const running = entryOf('session', { ...params, workOrderId: order.id });
    const ended = entryOf('session', { ...running.record, endedAt: secondOfDrive(9) }, 2);
    const [first, second] = samplesOf(sessionId, 2);
    const [step, result] = [entryOf('step', { sessionId }), entryOf('result', { sessionId })];
    const outcomes = await engineer.send(second, ended, running, {}, first, first, step, result);
    expect(outcomes.map(({ status }) => status).join()).toBe(
      'stored,stored,stored,refused,stored,stored,stored,stored',
    );
    await engineer.call('uploadFloorPlan', { params, body: jpegOf() });
    expect(await manager.send(ended)).toMatchObject([{ status: 'refused' }]);
    expect(await statusOf(manager, 'uploadFloorPlan', { params, body: jpegOf() })).toBe(403);

    const listed = {
      ...{ session: ended.record, memberId: engineer.userId, memberEmail: engineer.email },
      ...{ workOrderTitle: order.title, sampleCount: 2, hasFloorPlan: true },
    };
    await manager.send(entryOf('session', { id: 'other' }));
    const query = { workOrderId: order.id };
    expect(await manager.call('listSessions', { query })).toEqual({ items: [listed], next: null });
    expect((await engineer.call('listSessions', { query: {} })).items).toEqual([listed]);
    expect(await statusOf(engineer, 'readSession', { params: { id: 'other' } })).toBe(403);
    expect(await manager.call('readSession', { params })).toEqual({
      ...listed,
      steps: [step.record],
      results: [{ ...result.record, synced: true }],
      events: [],
    });
    expect(await manager.allSamples(sessionId)).toEqual([first.record, second.record]);
    expect(await manager.call('readFloorPlan', { params })).toEqual(jpegOf());

    const deletion = { params: { id: result.record.id } };
    expect(await statusOf(manager, 'deleteResult', deletion)).toBe(403);
    await engineer.call('deleteResult', deletion);
    expect(await engineer.send({ ...result, revision: 2 })).toEqual([{ status: 'deleted' }]);
    expect((await manager.call('readSession', { params })).results).toEqual([]);
  });

  it('sums up feedback', async () => {
    const { manager, engineer } = await firstDay();
    const outage = { category: 'no_signal', auto: true, carrier: null, lat: null } as const;
    await engineer.send(entryOf('feedback', outage), entryOf('feedback'), entryOf('feedback'));
    expect(await manager.call('feedbackSummary')).toEqual({
      ...{ total: 3, automatic: 1, inOtherAreas: 0, withoutLocation: 1 },
      byCategory: { no_signal: 1, slow_data: 2, dropped_call: 0, other: 0 },
      byCarrier: [
        { carrier: 'Skyline', count: 2 },
        { carrier: null, count: 1 },
      ],
      areas: [{ lat: expect.closeTo(52.52, 1), lon: expect.closeTo(13.405, 1), count: 2 }],
    });
  });
});

it('lets a test make the stand-in slow, unreachable, silent or refusing', async () => {
  const { standIn, token, client } = newStandIn(freshEmail());
  const create = () => client(token).attempt('createCampaign', { body: campaignDraft() });
  for (const status of [401, 409]) {
    standIn.trouble = { status, message: 'No' };
    expect(await create()).toEqual({ status, json: { message: 'No' } });
  }
  standIn.trouble = 'networkError';
  await expect(create()).rejects.toThrow('Network');
  expect(standIn.campaigns).toHaveLength(0);
  standIn.trouble = 'lostReply';
  await expect(create()).rejects.toThrow('Network');
  expect(standIn.campaigns).toHaveLength(1);

  const clock = (standIn.clock = new VirtualClock());
  standIn.trouble = { delayMs: 20_000 };
  expect([(await clock.run(create())).status, clock.nowMs()]).toEqual([200, 20_000]);
});
