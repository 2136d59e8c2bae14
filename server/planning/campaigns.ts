import { randomUUID } from 'node:crypto';
import type { PlannedCampaign } from '@gaugelark/core/records/campaign';
import type { TestSequence } from '@gaugelark/core/records/testSequence';
import type { Handler } from '../api/handler';
import { notFound, Refusal } from '../api/refusal';
import { inTurn } from '../database/inTurn';
import type { Database, Tables } from '../database/tables';
import { insertOnce, requireSame } from './repeats';

function toCampaign(row: Tables['campaigns']): PlannedCampaign {
  const { sequenceJson, createdAtMs, ...campaign } = row;
  const sequence: TestSequence = JSON.parse(sequenceJson);
  return { ...campaign, sequenceId: sequence.id, sequence };
}

export async function requireCampaign(db: Database, orgId: string, id: string): Promise<void> {
  await db
    .selectFrom('campaigns')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound('campaign'));
}

export const listCampaigns: Handler<'listCampaigns'> = async ({ db, caller }) => {
  const assigned = db
    .selectFrom('workOrders')
    .select('campaignId')
    .where('orgId', '=', caller.orgId)
    .where('assigneeId', '=', caller.userId);
  const rows = await db
    .selectFrom('campaigns')
    .selectAll()
    .where('orgId', '=', caller.orgId)
    .$if(caller.role !== 'manager', (query) => query.where('id', 'in', assigned))
    .orderBy('createdAtMs', 'desc')
    .execute();
  return rows.map(toCampaign);
};

export const createCampaign: Handler<'createCampaign'> = (call) =>
  inTurn(call.db, call.caller.orgId, async (turn) => {
    const { orgId, userId } = call.caller;
    const { id = randomUUID(), sequence, ...details } = call.body;
    const row = {
      ...details,
      id,
      orgId,
      sequenceJson: JSON.stringify({ id: randomUUID(), ...sequence }),
      createdBy: userId,
      createdAtMs: Date.now(),
    };
    if (await insertOnce(turn, call, 'campaigns', row)) return toCampaign(row);
    const held = toCampaign(
      await turn.selectFrom('campaigns').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
    );
    return requireSame('campaign', held, {
      ...details,
      orgId,
      sequence: { ...held.sequence, ...sequence },
    });
  });

export const deleteCampaign: Handler<'deleteCampaign'> = ({ db, caller, params }) =>
  inTurn(db, caller.orgId, async (turn) => {
    await requireCampaign(turn, caller.orgId, params.id);
    const running = await turn
      .selectFrom('workOrders')
      .select('title')
      .where('campaignId', '=', params.id)
      .where('status', '=', 'in_progress')
      .executeTakeFirst();
    if (running) {
      const advice = 'Complete or cancel it before deleting the campaign';
      throw new Refusal(409, `The work order "${running.title}" is in progress. ${advice}`);
    }
    await turn.deleteFrom('campaigns').where('id', '=', params.id).execute();
    return {};
  });
