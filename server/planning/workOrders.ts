import { randomUUID } from 'node:crypto';
import { httpCall } from '@gaugelark/core/api/calls';
import { isFinished, moveRefusal } from '@gaugelark/core/enterprise/statusRules';
import type { WorkOrder } from '@gaugelark/core/records/workOrder';
import type { Handler } from '../api/handler';
import { notFound, Refusal } from '../api/refusal';
import { inTurn } from '../database/inTurn';
import type { Database } from '../database/tables';
import { activeMembers } from '../organisations/members';
import { requireCampaign } from './campaigns';
import { insertOnce, requireSame } from './repeats';

async function findOrders(
  db: Database,
  filter: { orgId: string; id?: string; assigneeId?: string },
): Promise<WorkOrder[]> {
  const rows = await db
    .selectFrom((eb) =>
      eb
        .selectFrom('workOrders')
        .selectAll()
        .where((where) => where.and(filter))
        .as('o'),
    )
    .innerJoin('campaigns', 'campaigns.id', 'o.campaignId')
    .leftJoin('members', 'members.userId', 'o.assigneeId')
    .select(['o.id', 'campaigns.id as campaignId', 'title', 'siteName', 'type', 'status'])
    .select(['assigneeId', 'email as assigneeEmail', 'dueDate'])
    .select((eb) =>
      eb
        .selectFrom('records as s')
        .innerJoin('floorPlans as p', (join) =>
          join.onRef('p.orgId', '=', 's.orgId').onRef('p.sessionId', '=', 's.id'),
        )
        .select('s.id')
        .whereRef('s.orgId', '=', 'o.orgId')
        .where('s.kind', '=', 'session')
        .whereRef('s.parentId', '=', 'o.id')
        .orderBy('s.atMs', 'desc')
        .limit(1)
        .as('planId'),
    )
    .orderBy('dueDate')
    .orderBy('title')
    .orderBy('o.id')
    .execute();
  return rows.map(({ planId, ...order }) => ({
    ...order,
    floorPlanUri: planId && httpCall('readFloorPlan', { params: { id: planId } }).url,
  }));
}

async function readOrder(db: Database, orgId: string, id: string): Promise<WorkOrder> {
  const [order] = await findOrders(db, { orgId, id });
  if (!order) throw notFound('work order')();
  return order;
}

async function requireAssignee(db: Database, orgId: string, userId: string | null): Promise<void> {
  if (userId === null) return;
  await activeMembers(db)
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound('member'));
}

export const listWorkOrders: Handler<'listWorkOrders'> = ({ db, caller }) => {
  const { orgId, role, userId } = caller;
  return findOrders(db, role === 'manager' ? { orgId } : { orgId, assigneeId: userId });
};

export const createWorkOrder: Handler<'createWorkOrder'> = (call) =>
  inTurn(call.db, call.caller.orgId, async (turn) => {
    const { orgId } = call.caller;
    const { id = randomUUID(), ...details } = call.body;
    await requireCampaign(turn, orgId, details.campaignId);
    await requireAssignee(turn, orgId, details.assigneeId);
    await insertOnce(turn, call, 'workOrders', { ...details, id, orgId, status: 'open' });
    const [held] = await findOrders(turn, { orgId, id });
    return requireSame('work order', held, details);
  });

export const assignWorkOrder: Handler<'assignWorkOrder'> = ({ db, caller, params, body }) =>
  inTurn(db, caller.orgId, async (turn) => {
    const { status } = await readOrder(turn, caller.orgId, params.id);
    if (isFinished(status)) {
      throw new Refusal(409, `This work order is ${status}, so it cannot be assigned`);
    }
    await requireAssignee(turn, caller.orgId, body.assigneeId);
    await turn.updateTable('workOrders').set(body).where('id', '=', params.id).execute();
    return readOrder(turn, caller.orgId, params.id);
  });

export const moveWorkOrder: Handler<'moveWorkOrder'> = ({ db, caller, params, body }) =>
  inTurn(db, caller.orgId, async (turn) => {
    const order = await readOrder(turn, caller.orgId, params.id);
    const refusal = moveRefusal(order, body.status, caller);
    if (refusal) throw new Refusal(refusal.status, refusal.message);
    await turn.updateTable('workOrders').set(body).where('id', '=', params.id).execute();
    return { ...order, ...body };
  });
