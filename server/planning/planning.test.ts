import { randomUUID } from 'node:crypto';
import type { WorkOrderStatus } from '@gaugelark/core/records/workOrder';
import { describe, expect, it } from 'vitest';
import type { apiClient } from '../testing/apiClient';
import { describeBackend, freshEmail } from '../testing/backend';
import { campaignDraft, orderDraft } from '../testing/drafts';
import { entryOf, samplesOf } from '../testing/entries';

type Client = ReturnType<typeof apiClient>;

const RACE_ROUNDS = 12;

const move = (client: Client, id: string, status: WorkOrderStatus) =>
  client.attempt('moveWorkOrder', { params: { id }, body: { status } });
const statusesOf = async (...replies: Promise<{ status: number }>[]) =>
  (await Promise.all(replies)).map(({ status }) => status);

function race(name: string, round: () => Promise<void>) {
  it(name, async () => {
    for (let count = 0; count < RACE_ROUNDS; count++) await round();
  });
}

describeBackend((backend) => {
  describe('campaigns', () => {
    it('keeps what was typed, as text, and lists the newest first', async () => {
      const { manager, campaign } = await backend.newOrganisation();
      const description = `Line one\n'); drop table campaigns; -- <b>北区</b> 😀 \\u0000`;
      const body = campaignDraft({ name: '  Süd  ', description });
      const created = await manager.call('createCampaign', { body });
      expect(created).toMatchObject({ ...body, name: 'Süd', createdBy: manager.userId });
      expect(created.sequenceId).toBe(created.sequence.id);
      expect(await manager.twin.call('listCampaigns')).toEqual([created, campaign]);
    });

    it("lets no other organisation read or change a thing through a draft's id", async () => {
      const { manager, campaign, order } = await backend.newOrganisation();
      const other = await backend.newOrganisation();
      const statuses = await statusesOf(
        other.manager.attempt('createCampaign', { body: campaignDraft({ id: campaign.id }) }),
        other.manager.attempt('createWorkOrder', {
          body: orderDraft(other.campaign.id, { id: order.id }),
        }),
      );
      expect(statuses).toEqual([409, 409]);
      expect(await manager.call('listCampaigns')).toEqual([campaign]);
      expect(await manager.call('listWorkOrders')).toEqual([order]);
    });

    it('creates one campaign and one order from drafts that race their own retries', async () => {
      const { manager } = await backend.newOrganisation();
      const id = randomUUID();
      for (const [name, body] of [
        ['createCampaign', campaignDraft({ id })],
        ['createWorkOrder', orderDraft(id, { id })],
      ] as const) {
        const replies = [manager, manager.twin].map((client) => client.attempt(name, { body }));
        const [first, second] = await Promise.all(replies);
        expect(first).toMatchObject({ status: 200, json: { id } });
        expect(second).toEqual(first);
      }
    });

    const withStep = (step: object) => ({ sequence: { name: 'S', loop: true, steps: [step] } });
    it.each([
      [{ name: ' ' }, 'name: must not be empty'],
      [{ name: 'a\0' }, 'name: must be one line'],
      [{ description: 'a\0' }, 'description: must not contain'],
      [{ endDate: '2030-02-01' }, 'endDate: must not be before'],
      [{ startDate: '2030-02-30' }, 'startDate: must be a date'],
      [withStep({ type: 'dns', durationS: 5, target: null }), 'needs a host'],
      [withStep({ type: 'ping', durationS: 5, target: 'bad host!' }), 'target: must be a host'],
      [withStep({ type: 'speed', durationS: 31, target: null }), '5 to 30 seconds'],
    ])('refuses %j by naming the cause', async (changes, message) => {
      const { manager } = await backend.newOrganisation();
      const body = { ...campaignDraft(), ...changes };
      expect(await manager.attempt('createCampaign', { body })).toEqual({
        status: 400,
        json: { message: expect.stringContaining(message) },
      });
    });

    it('shows an engineer only their own orders, and the campaigns of those', async () => {
      const { manager, engineer, campaign, order, newOrder } = await backend.newOrganisation();
      const other = await manager.call('createCampaign', { body: campaignDraft() });
      const sooner = await newOrder({
        campaignId: other.id,
        assigneeId: null,
        dueDate: '2030-01-01',
      });
      expect(await engineer.call('listCampaigns')).toEqual([campaign]);
      expect(await engineer.call('listWorkOrders')).toEqual([order]);
      expect(await manager.call('listWorkOrders')).toEqual([sooner, order]);
      expect(order).toMatchObject({ status: 'open', assigneeEmail: engineer.email });
    });

    it('deletes a campaign once nothing is in progress, and keeps early and late data', async () => {
      const { manager, engineer, campaign, order } = await backend.newOrganisation();
      const remove = () => manager.attempt('deleteCampaign', { params: { id: campaign.id } });
      await move(engineer, order.id, 'accepted');
      await move(engineer, order.id, 'in_progress');
      await engineer.send(
        entryOf('session', { id: 's', workOrderId: order.id }),
        ...samplesOf('s', 2),
      );
      expect((await remove()).json.message).toContain('"Ring road" is in progress');
      await move(manager, order.id, 'cancelled');
      expect((await remove()).status).toBe(200);

      await engineer.send(entryOf('session', { workOrderId: order.id }), ...samplesOf('s', 3));
      expect(await manager.call('listWorkOrders')).toEqual([]);
      expect((await move(engineer, order.id, 'completed')).status).toBe(404);
      const { items } = await manager.call('listSessions', { query: { workOrderId: order.id } });
      expect(items.map(({ sampleCount }) => sampleCount).sort()).toEqual([0, 5]);
      expect(items[0].workOrderTitle).toBe('Ring road');
    });
  });

  describe('work orders', () => {
    it('moves one status forward at a time, and takes a repeat calmly', async () => {
      const { manager, engineer, order } = await backend.newOrganisation();
      const script: [Client, WorkOrderStatus, number][] = [
        [engineer, 'in_progress', 409],
        [engineer, 'accepted', 200],
        [engineer, 'accepted', 200],
        [engineer, 'open', 409],
        [engineer, 'cancelled', 403],
        [manager, 'in_progress', 403],
        [engineer, 'in_progress', 200],
        [engineer, 'completed', 200],
        [engineer, 'completed', 200],
        [manager, 'cancelled', 409],
      ];
      for (const [client, to, status] of script) {
        expect((await move(client, order.id, to)).status, to).toBe(status);
      }
      expect(await manager.call('listWorkOrders')).toEqual([{ ...order, status: 'completed' }]);
    });

    it('assigns an unfinished order, to a current member of its organisation only', async () => {
      const { manager, engineer, campaign, order, newMember } = await backend.newOrganisation();
      const assign = (assigneeId: string) =>
        manager.attempt('assignWorkOrder', { params: { id: order.id }, body: { assigneeId } });
      const { userId: outsider } = (await backend.newOrganisation()).engineer;
      const body = orderDraft(campaign.id, { assigneeId: outsider });
      expect((await manager.attempt('createWorkOrder', { body })).status).toBe(404);
      expect((await assign(outsider)).status).toBe(404);

      const colleague = await newMember('engineer');
      expect((await assign(colleague.userId)).json.assigneeEmail).toBe(colleague.email);
      expect((await move(engineer, order.id, 'accepted')).status).toBe(403);
      await manager.call('removeMember', { params: { id: engineer.userId } });
      expect((await assign(engineer.userId)).status).toBe(404);
      await move(manager, order.id, 'cancelled');
      expect((await assign(manager.userId)).status).toBe(409);
    });
  });

  describe('members', () => {
    it('refuses an address that is in use, and keeps the last manager', async () => {
      const { manager, engineer } = await backend.newOrganisation();
      const add = async (email: string) =>
        (await manager.attempt('addMember', { body: { email, role: 'manager' } })).json.message;
      expect(await add(engineer.email.toUpperCase())).toContain('already a member');
      expect(await add((await backend.newOrganisation()).manager.email)).toContain(
        'already belongs',
      );
      expect(await manager.attempt('removeMember', { params: { id: manager.userId } })).toEqual({
        status: 409,
        json: { message: 'The last manager cannot be removed' },
      });
      expect((await manager.call('listMembers')).map(({ role }) => role).sort()).toEqual([
        'engineer',
        'manager',
      ]);
    });
  });

  describe('when two servers get rival requests at once', () => {
    race('either starts the order or deletes its campaign', async () => {
      const { manager, engineer, campaign, order } = await backend.newOrganisation();
      await move(engineer, order.id, 'accepted');
      const statuses = await statusesOf(
        move(engineer, order.id, 'in_progress'),
        manager.twin.attempt('deleteCampaign', { params: { id: campaign.id } }),
      );
      expect(['200,409', '404,200']).toContain(statuses.join());
    });

    race('either completes the order or cancels it', async () => {
      const { manager, engineer, order } = await backend.newOrganisation();
      await move(engineer, order.id, 'accepted');
      await move(engineer, order.id, 'in_progress');
      const statuses = await statusesOf(
        move(engineer, order.id, 'completed'),
        move(manager.twin, order.id, 'cancelled'),
      );
      const [{ status }] = await manager.call('listWorkOrders');
      expect(statuses).toEqual(status === 'completed' ? [200, 409] : [409, 200]);
    });

    race('keeps one of two managers who remove each other', async () => {
      const { manager, newMember } = await backend.newOrganisation();
      const rival = await newMember('manager');
      const statuses = await statusesOf(
        manager.attempt('removeMember', { params: { id: rival.userId } }),
        rival.twin.attempt('removeMember', { params: { id: manager.userId } }),
      );
      expect(['200,401', '200,409']).toContain(statuses.sort().join());
    });

    race('gives an address to one of two organisations', async () => {
      const [first, second] = [await backend.newOrganisation(), await backend.newOrganisation()];
      const body = { email: freshEmail(), role: 'engineer' };
      const statuses = await statusesOf(
        first.manager.attempt('addMember', { body }),
        second.manager.twin.attempt('addMember', { body }),
      );
      expect(statuses.sort()).toEqual([200, 409]);
    });
  });
});
