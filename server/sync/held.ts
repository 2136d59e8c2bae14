import type { SyncKind } from '@gaugelark/core/api/sync';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { rowBytes } from '../organisations/storageLimit';

export interface Held {
  userId: string;
  revision: number;
  /** What it counts for in its member's storage. */
  bytes: number;
}

/** Above every revision that a phone can send, so nothing replaces a deleted result. */
export const DELETED_REVISION = Infinity;

/** Whose each of these records is, and at what revision, for those that the server holds. */
export async function findHeld(
  db: Database,
  orgId: string,
  kind: SyncKind,
  ids: string[],
): Promise<Map<string, Held>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('records')
    .select(['id', 'userId', 'revision', sql<number | null>`octet_length(json)`.as('size')])
    .where('orgId', '=', orgId)
    .where('kind', '=', kind)
    .where('id', 'in', ids)
    .execute();
  return new Map(
    rows.map(({ id, userId, revision, size }) => [
      id,
      { userId, revision: size === null ? DELETED_REVISION : revision, bytes: rowBytes(size) },
    ]),
  );
}

export function isAnothers(held: { userId: string } | undefined, userId: string): boolean {
  return held !== undefined && held.userId !== userId;
}
