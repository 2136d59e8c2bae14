import { Refusal } from '../api/refusal';
import type { Database } from '../database/tables';

/** Several hundred four-hour drives. */
export const DEFAULT_MEMBER_MEGABYTES = 10_000;
/** Stands for a row's keys and index entries, so that empty rows are not free. */
const ROW_BYTES = 300;

export interface Payer {
  caller: { userId: string };
  /** The most that one member may store. */
  memberMegabytes: number;
}

/** What a row counts for, given its content or that content's size. */
export function rowBytes(content: string | number | null): number {
  return ROW_BYTES + (typeof content === 'string' ? Buffer.byteLength(content) : (content ?? 0));
}

/**
 * Counts a change in what the caller stores. Growth past the limit is refused, which undoes the
 * turn. It is a 507 because, unlike a 4xx, that tells a phone to keep the records and try later.
 */
export async function charge(turn: Database, payer: Payer, bytes: number): Promise<void> {
  if (bytes === 0) return;
  const { caller, memberMegabytes } = payer;
  const { storedBytes } = await turn
    .updateTable('members')
    .set((eb) => ({ storedBytes: eb('storedBytes', '+', bytes) }))
    .where('userId', '=', caller.userId)
    .returning('storedBytes')
    .executeTakeFirstOrThrow();
  if (bytes < 0 || storedBytes <= memberMegabytes * 1_000_000) return;
  const advice = 'Ask its operator to raise --member-storage';
  throw new Refusal(507, `You have used your ${memberMegabytes} MB on this server. ${advice}`);
}
