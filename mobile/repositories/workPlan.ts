import { plannedCampaignSchema } from '@gaugelark/core/records/campaign';
import { instantSchema } from '@gaugelark/core/records/fields';
import { workOrderSchema, type WorkOrder } from '@gaugelark/core/records/workOrder';
import type { Owner } from '@gaugelark/core/storage/layout';
import { openLastCopy } from '@gaugelark/core/storage/lastCopy';
import { z } from 'zod';
import { keyValueStore } from '@/services/keyValueStore';
import { currentOwner, isSameOwner } from '@/stores/identity';
import { announceWorkChange } from '@/stores/workChanges';
import { callApi } from './api';

const planSchema = z.object({
  fetchedAt: instantSchema,
  campaigns: z.array(plannedCampaignSchema),
  orders: z.array(workOrderSchema),
});

/** A member's campaigns and work orders as the server last gave them. */
export type WorkPlan = z.infer<typeof planSchema>;

const lastCopy = openLastCopy(keyValueStore, { name: 'workPlan', version: 1, schema: planSchema });

let edits = 0;

/** Null until the lists have been fetched once. */
export function readPlan(owner: Owner): Promise<WorkPlan | null> {
  return lastCopy.read(owner);
}

/** Puts a change that the server has confirmed into the copy. */
export async function editPlan(owner: Owner, edit: (plan: WorkPlan) => WorkPlan): Promise<void> {
  edits += 1;
  await lastCopy.edit(owner, edit);
  announceWorkChange();
}

export function keepOrder(owner: Owner, order: WorkOrder): Promise<void> {
  return editPlan(owner, (plan) => ({
    ...plan,
    orders: [...plan.orders.filter(({ id }) => id !== order.id), order],
  }));
}

export async function fetchPlan(owner: Owner, signal?: AbortSignal): Promise<void> {
  const editsBefore = edits;
  const [campaigns, orders] = await Promise.all([
    callApi('listCampaigns', {}, { owner, signal }),
    callApi('listWorkOrders', {}, { owner, signal }),
  ]);
  if (!isSameOwner(await currentOwner(), owner)) return;
  // These lists may be older than a change that was confirmed while they travelled.
  if (edits !== editsBefore) return fetchPlan(owner, signal);
  await lastCopy.write(owner, { fetchedAt: new Date().toISOString(), campaigns, orders });
  announceWorkChange();
}

export function forgetPlan(): Promise<void> {
  return lastCopy.erase();
}
