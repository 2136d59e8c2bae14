import { expect, it } from 'vitest';
import { describeBackend, freshEmail } from '../testing/backend';
import { campaignDraft, orderDraft } from '../testing/drafts';
import { entryOf, jpegOf, samplesOf } from '../testing/entries';
import { DEFAULT_MEMBER_MEGABYTES } from './storageLimit';

describeBackend((backend) => {
  const leaveRoom = (userId: string, bytes: number) =>
    backend.db
      .updateTable('members')
      .set({ storedBytes: DEFAULT_MEMBER_MEGABYTES * 1e6 - bytes })
      .where('userId', '=', userId)
      .execute();

  it('refuses a full member whatever adds a row, and nobody else', async () => {
    const { manager, engineer, campaign } = await backend.newOrganisation();
    await leaveRoom(manager.userId, 100);
    for (const [name, input] of [
      ['sync', { body: { records: [entryOf('session')] } }],
      ['uploadFloorPlan', { params: { id: 's' }, body: jpegOf() }],
      ['deleteResult', { params: { id: 'never-sent' } }],
      ['createCampaign', { body: campaignDraft() }],
      ['createWorkOrder', { body: orderDraft(campaign.id) }],
      ['addMember', { body: { email: freshEmail(), role: 'engineer' } }],
    ] as const) {
      expect(await manager.twin.attempt(name, input), name).toEqual({
        status: 507,
        json: { message: expect.stringContaining('--member-storage') },
      });
    }
    expect(await manager.call('listCampaigns')).toEqual([campaign]);
    expect((await manager.call('listSessions', { query: {} })).items).toEqual([]);
    expect(await engineer.send(entryOf('session'))).toEqual([{ status: 'stored' }]);
  });

  it('counts no repeat or replacement twice, and gives back what is deleted', async () => {
    const { engineer } = await backend.newOrganisation();
    const result = entryOf('result', { carrier: '北'.repeat(200) });
    const plan = { params: { id: 's' }, body: jpegOf() };
    await engineer.send(result);
    await engineer.call('uploadFloorPlan', plan);
    await leaveRoom(engineer.userId, 0);

    await engineer.send(result, { ...result, revision: 2 }, { ...result, revision: 3 });
    await engineer.call('uploadFloorPlan', plan);
    const body = { records: samplesOf('s', 1) };
    expect((await engineer.attempt('sync', { body })).status).toBe(507);
    await engineer.call('deleteResult', { params: { id: result.record.id } });
    expect((await engineer.attempt('sync', { body })).status).toBe(200);
  });
});
