import type { SyncKind } from '@gaugelark/core/api/sync';
import type { Database } from '../database/tables';

export interface Held {
  userId: string;
  revision: number;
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
    .select((eb) => ['id', 'userId', 'revision', eb('json', 'is', null).as('deleted')])
    .where('orgId', '=', orgId)
    .where('kind', '=', kind)
    .where('id', 'in', ids)
    .execute();
  return new Map(
    rows.map(({ id, userId, revision, deleted }) => [
      id,
      { userId, revision: deleted ? DELETED_REVISION : revision },
    ]),
  );
}

export function isAnothers(held: { userId: string } | undefined, userId: string): boolean {
  return held !== undefined && held.userId !== userId;
}
