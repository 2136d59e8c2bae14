import { sql } from 'kysely';
import type { Database } from './tables';

/**
 * Runs one change to an organisation as a transaction, after every other, in any process. So a rule
 * that it checks still holds when it writes. The first write takes PostgreSQL's lock on the row,
 * and SQLite's on the file.
 */
export function inTurn<T>(
  db: Database,
  orgId: string,
  change: (turn: Database) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (turn) => {
    await sql`update organisations set name = name where id = ${orgId}`.execute(turn);
    return change(turn);
  });
}
