import { resolve } from 'node:path';
import { CommandError } from '../commandError';

export type DatabaseLocation = { sqliteFile: string } | { postgresUrl: string };

/** PostgreSQL where `DATABASE_URL` is set, and otherwise a file in the data folder. */
export function locateDatabase(dataDir: string, env: NodeJS.ProcessEnv): DatabaseLocation {
  const url = env.DATABASE_URL?.trim();
  if (!url) return { sqliteFile: resolve(dataDir, 'gaugelark.db') };
  if (/^postgres(?:ql)?:\/\//.test(url)) return { postgresUrl: url };
  // The value is not repeated, since it may hold a password.
  throw new CommandError('DATABASE_URL must start with postgres://, or be unset for SQLite');
}
