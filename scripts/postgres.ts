import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { findProgram } from './system';

/** Debian keeps each version's server programs off the PATH. */
const DEBIAN_HOME = '/usr/lib/postgresql';

export const NO_POSTGRES =
  'WARNING: PostgreSQL is not installed, so the server is tested on SQLite alone. ' +
  'Install it, or put its initdb on the PATH.';

/** The folder of PostgreSQL's server programs. */
export function findPostgres(): string | undefined {
  const onPath = findProgram('initdb');
  if (onPath) return dirname(realpathSync(onPath));
  return (existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [])
    .map((version) => join(DEBIAN_HOME, version, 'bin'))
    .findLast((folder) => existsSync(join(folder, 'initdb')));
}
