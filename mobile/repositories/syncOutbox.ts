import type { Refusal } from '@gaugelark/core/sync/kinds';
import { Outbox } from '@gaugelark/core/sync/outbox';
import { surveyOutbox } from '@gaugelark/core/sync/survey';
import { keyValueStore } from '@/services/keyValueStore';
import { currentOwner } from '@/stores/identity';
import { readStatusMoves } from './statusMoves';

export const outbox = new Outbox(keyValueStore);

export interface UploadState {
  /** Records, deletions and status moves that will be sent. */
  waitingCount: number;
  /** Newest first. */
  refusals: Refusal[];
}

export async function readUploadState(): Promise<UploadState> {
  const owner = await currentOwner();
  if (owner === null) return { waitingCount: 0, refusals: [] };
  const { waitingCount, refusals } = await surveyOutbox(outbox, owner);
  const { waiting } = await readStatusMoves(owner);
  return { waitingCount: waitingCount + waiting.length, refusals };
}

export async function dismissRefusals(): Promise<void> {
  const owner = await currentOwner();
  if (owner) await outbox.dismissRefusals(owner);
}
