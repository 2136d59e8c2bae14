import { idSchema } from '@gaugelark/core/records/fields';
import {
  workOrderSchema,
  type WorkOrder,
  type WorkOrderStatus,
} from '@gaugelark/core/records/workOrder';
import { openDocument } from '@gaugelark/core/storage/document';
import { createTaskQueue } from '@gaugelark/core/storage/keyValueStore';
import type { Owner } from '@gaugelark/core/storage/layout';
import { z } from 'zod';
import { newId } from '@/services/ids';
import { keyValueStore } from '@/services/keyValueStore';
import { currentOwner, isSameOwner } from '@/stores/identity';
import { announceWorkChange } from '@/stores/workChanges';
import { callApi } from './api';
import { CallFailure, isFinalRefusal } from './callFailure';
import { keepOrder } from './workPlan';

const moveSchema = workOrderSchema.pick({ title: true, status: true }).extend({
  id: idSchema,
  orderId: idSchema,
  owner: z.object({ memberId: idSchema, serverUrl: z.string() }),
  /** The server's reason, once it has said no. Null while the move waits. */
  refusal: z.string().nullable(),
});
type StatusMove = z.infer<typeof moveSchema>;

/** Oldest first. They outlast a sign-out, and go when their owner next signs in. */
const stored = openDocument<StatusMove[]>(keyValueStore, {
  name: 'statusMoves',
  version: 1,
  schema: z.array(moveSchema),
  initial: [],
});

async function changeMoves(change: (moves: StatusMove[]) => StatusMove[]): Promise<void> {
  await stored.update(change);
  announceWorkChange();
}

export interface StatusMoves {
  waiting: StatusMove[];
  refused: StatusMove[];
  /** Some moves could not be read, and are lost. */
  damaged: boolean;
}

export async function readStatusMoves(owner: Owner): Promise<StatusMoves> {
  const { value, damaged } = await stored.read();
  const own = value.filter((move) => isSameOwner(move.owner, owner));
  return {
    waiting: own.filter(({ refusal }) => refusal === null),
    refused: own.filter(({ refusal }) => refusal !== null),
    damaged,
  };
}

export async function ownersOfMoves(): Promise<Owner[]> {
  return (await stored.read()).value.map(({ owner }) => owner);
}

type Move = Pick<StatusMove, 'owner' | 'orderId' | 'status'>;

async function send({ owner, orderId, status }: Move, signal?: AbortSignal): Promise<void> {
  const input = { params: { id: orderId }, body: { status } };
  await keepOrder(owner, await callApi('moveWorkOrder', input, { owner, signal }));
}

/** Ends a move's wait. Its outcome replaces any earlier refusal for that order. */
function settle(move: StatusMove, refusal: string | null): Promise<void> {
  const isOutdated = (other: StatusMove): boolean =>
    other.refusal !== null &&
    other.orderId === move.orderId &&
    isSameOwner(other.owner, move.owner);
  return changeMoves((moves) =>
    moves.flatMap((other) => {
      if (other.id === move.id) return refusal === null ? [] : { ...move, refusal };
      return isOutdated(other) ? [] : other;
    }),
  );
}

const oneFlushAtATime = createTaskQueue();

/**
 * Sends the signed-in member's waiting moves in the order they were made. A refused one is kept to
 * be reported. Any other failure rejects, and leaves that move and the later ones waiting.
 */
export function flushStatusMoves(signal?: AbortSignal): Promise<void> {
  return oneFlushAtATime(async () => {
    const owner = await currentOwner();
    if (owner === null) return;
    for (const move of (await readStatusMoves(owner)).waiting) {
      const refusal = await send(move, signal).then(
        () => null,
        (error: unknown) => (isFinalRefusal(error) ? error.message : Promise.reject(error)),
      );
      await settle(move, refusal);
    }
  });
}

/** Moves the order now if the server can be asked, and otherwise later. Rejects if it says no. */
export async function moveOrder(
  owner: Owner,
  { id: orderId, title }: WorkOrder,
  status: WorkOrderStatus,
): Promise<void> {
  const move: StatusMove = { id: newId(), owner, orderId, title, status, refusal: null };
  const { waiting } = await readStatusMoves(owner);
  if (!waiting.some((earlier) => earlier.orderId === orderId)) {
    try {
      return await send(move);
    } catch (error) {
      if (isFinalRefusal(error) || !(error instanceof CallFailure)) throw error;
    }
  }
  await changeMoves((moves) => [...moves, move]);
}

/** Forgets what has been reported to this member: refusals, and that some moves were unreadable. */
export function dismissMoveReports(owner: Owner): Promise<void> {
  return changeMoves((moves) =>
    moves.filter((move) => move.refusal === null || !isSameOwner(move.owner, owner)),
  );
}
