import { sql } from 'kysely';
import { CommandError } from '../commandError';
import { MIGRATIONS } from './migrations';
import type { Database } from './tables';

async function applyMissing(db: Database): Promise<void> {
  await sql`create table if not exists schema_versions (version integer primary key)`.execute(db);
  const applied = (await db.selectFrom('schemaVersions').select('version').execute()).length;
  if (applied > MIGRATIONS.length) {
    throw new CommandError(
      `The database is from a newer Gaugelark (schema ${applied}; this one knows up to ` +
        `${MIGRATIONS.length}). Upgrade Gaugelark, or restore an older backup`,
    );
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    for (const statement of statements) await sql.raw(statement).execute(db);
    await db
      .insertInto('schemaVersions')
      .values({ version: index + 1 })
      .execute();
  }
}

/**
 * Brings the schema up to date, wholly or not at all. `beginAlone` opens a transaction that other
 * processes wait for; Kysely's own migrator has neither a lock nor a transaction on SQLite.
 * After a failure the caller closes the connection, which rolls back.
 */
export function migrate(db: Database, beginAlone: string): Promise<void> {
  return db.connection().execute(async (connection) => {
    await sql.raw(beginAlone).execute(connection);
    await applyMissing(connection);
    await sql`commit`.execute(connection);
  });
}
