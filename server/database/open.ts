import { CamelCasePlugin, Kysely } from 'kysely';
import { explained } from '../commandError';
import type { DatabaseLocation } from './location';
import { migrate } from './migrate';
import type { Database, Tables } from './tables';

/** Connects, and brings the schema up to date. Only the driver in use is loaded. */
export function openDatabase(location: DatabaseLocation): Promise<Database> {
  const isFile = 'sqliteFile' in location;
  const name = isFile ? location.sqliteFile : 'at DATABASE_URL';
  return explained(`Cannot open the database ${name}`, async () => {
    const driver = await (isFile ? import('./sqlite') : import('./postgres'));
    const dialect = await driver.connect(isFile ? location.sqliteFile : location.postgresUrl);
    const db = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
    try {
      await migrate(db, driver.BEGIN_ALONE);
      return db;
    } catch (error) {
      await db.destroy();
      throw error;
    }
  });
}
