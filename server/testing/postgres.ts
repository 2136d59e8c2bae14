import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findPostgres, NO_POSTGRES } from '../../scripts/postgres';

export type Engine = 'SQLite' | 'PostgreSQL';

/** The databases that can be tested here. Under CI that must be both. */
export function engines(): Engine[] {
  if (findPostgres()) return ['SQLite', 'PostgreSQL'];
  if (process.env.CI) throw new Error('PostgreSQL is not installed, and CI must test it');
  console.warn(NO_POSTGRES);
  return ['SQLite'];
}

/** PostgreSQL refuses to run as root. */
function unprivileged(folder: string) {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const [uid, gid] = [idOf('-u'), idOf('-g')];
  chownSync(folder, uid, gid);
  return { uid, gid };
}

/** A real PostgreSQL in a temporary folder, reached only through a socket in that folder. */
export async function startPostgres() {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed');
  const folder = mkdtempSync(join(tmpdir(), 'gaugelark-pg-'));
  const options = { cwd: folder, env: { ...process.env, LC_ALL: 'C' }, ...unprivileged(folder) };
  const setUp = ['-D', 'data', '-U', 'tester', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
  await promisify(execFile)(join(programs, 'initdb'), setUp, options);

  const args = ['-D', 'data', '-k', folder, '-h', '', '-p', '5432'];
  const child = spawn(join(programs, 'postgres'), args, options);
  const ended = once(child, 'close');
  let log = '';
  await new Promise<void>((resolve, reject) => {
    child.stderr.on('data', (text) => (log += text).includes('ready to accept') && resolve());
    ended.then(() => reject(new Error(`PostgreSQL did not start:\n${log}`)), reject);
  });

  const urlOf = (name: string) => `postgres://tester@localhost:5432/${name}?host=${folder}`;
  let created = 0;
  return {
    /** Gives the URL of a new, empty database. */
    async createDatabase() {
      const name = `test_${++created}`;
      const client = new pg.Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`).finally(() => client.end());
      return urlOf(name);
    },
    async stop() {
      child.kill('SIGQUIT');
      await ended;
      rmSync(folder, { recursive: true });
    },
  };
}
