import { isFinished } from '@gaugelark/core/enterprise/statusRules';
import type { TestSequence } from '@gaugelark/core/records/testSequence';
import type { WorkOrder, WorkOrderDraft } from '@gaugelark/core/records/workOrder';
import type { Owner } from '@gaugelark/core/storage/layout';
import { currentOwner } from '@/stores/identity';
import { callApi } from './api';
import { readStatusMoves, type StatusMoves } from './statusMoves';
import { keepOrder, readPlan, type WorkPlan } from './workPlan';

/** An order as this device knows it. `pending` means that the server lacks its status so far. */
export interface LocalOrder extends WorkOrder {
  pending: boolean;
}

export interface LocalWork extends WorkPlan {
  /** Soonest due first. */
  orders: LocalOrder[];
  moves: StatusMoves;
}

const byDueDate = (one: WorkOrder, other: WorkOrder): number =>
  one.dueDate.localeCompare(other.dueDate) || one.id.localeCompare(other.id);

/** The last copy of the lists with the waiting moves applied. It needs no connection. */
export async function readLocalWork(owner: Owner): Promise<LocalWork | null> {
  // Moves first: one that is sent between the two reads is then in the plan.
  const moves = await readStatusMoves(owner);
  const plan = await readPlan(owner);
  if (plan === null) return null;
  const wanted = new Map(moves.waiting.map(({ orderId, status }) => [orderId, status]));
  const orders = plan.orders.map((order) => {
    const status = isFinished(order.status) ? order.status : (wanted.get(order.id) ?? order.status);
    return { ...order, status, pending: status !== order.status };
  });
  return { ...plan, orders: orders.sort(byDueDate), moves };
}

/** A work order with its campaign's sequence, from the last copy. Null if it is not there. */
export async function readCachedOrder(
  id: string,
): Promise<{ order: LocalOrder; sequence: TestSequence } | null> {
  const owner = await currentOwner();
  const work = owner && (await readLocalWork(owner));
  const order = work?.orders.find((other) => other.id === id);
  const campaign = work?.campaigns.find((other) => other.id === order?.campaignId);
  return order && campaign ? { order, sequence: campaign.sequence } : null;
}

export async function createOrder(owner: Owner, body: WorkOrderDraft): Promise<void> {
  await keepOrder(owner, await callApi('createWorkOrder', { body }, { owner }));
}

export async function assignOrder(
  owner: Owner,
  { id, assigneeId }: Pick<WorkOrder, 'id' | 'assigneeId'>,
): Promise<void> {
  const input = { params: { id }, body: { assigneeId } };
  await keepOrder(owner, await callApi('assignWorkOrder', input, { owner }));
}
