import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { rowBytes } from '../organisations/storageLimit';
import { issueToken } from '../signIn/tokens';
import { apiClient } from '../testing/apiClient';
import { describeOnEachDatabase } from '../testing/backend';
import { runCommand } from '../testing/command';
import { entryOf } from '../testing/entries';
import { tempFolder } from '../testing/folders';
import { startTestServer } from '../testing/testServer';
import type { DatabaseLocation } from './location';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './open';

/** Made by a release with that schema, and never to be made again. The JSON holds what it answered. */
const FROZEN = [1, 2].map((schema) => {
  const read = (type: string) =>
    readFileSync(new URL(`testing/schema-${schema}.${type}`, import.meta.url));
  return { schema, file: gunzipSync(read('db.gz')), ...JSON.parse(read('json').toString()) };
});

/** PostgreSQL gets the frozen file's own tables and rows. */
async function thaw(location: DatabaseLocation, file: Buffer) {
  if ('sqliteFile' in location) return writeFileSync(location.sqliteFile, file);
  const source = new Sqlite(join(tempFolder({ db: file }), 'db'));
  const client = new pg.Client(location.postgresUrl);
  await client.connect();
  const parts = source.prepare<[], Record<string, string>>('select * from sqlite_master').all();
  for (const { type, name, sql: definition } of parts.filter((part) => part.sql)) {
    await client.query(definition);
    if (type !== 'table') continue;
    for (const row of source.prepare<[], unknown[]>(`select * from ${name}`).raw().all()) {
      await client.query(`insert into ${name} values (${row.map((_, at) => `$${at + 1}`)})`, row);
    }
  }
  source.close();
  await client.end();
}

async function open(location: DatabaseLocation) {
  const db = await openDatabase(location);
  onTestFinished(() => db.destroy());
  return db;
}

function runOn(location: DatabaseLocation, args: string[]) {
  if ('sqliteFile' in location)
    return runCommand([...args, '--data', dirname(location.sqliteFile)]);
  const env = { DATABASE_URL: location.postgresUrl };
  return runCommand([...args, '--data', tempFolder()], { env });
}

const create = (manager: string, name = 'Northwind') =>
  ['org', 'create'].concat('--name', name, '--manager', manager);

async function serveFrozen(database: DatabaseLocation, frozen = FROZEN[0]) {
  await thaw(database, frozen.file);
  const { url } = await startTestServer({ api: { database, delivery: null } });
  const db = await open(database);
  const manager = apiClient(url, await issueToken(db, frozen.managerId));
  return { db, manager, engineer: apiClient(url, await issueToken(db, frozen.engineerId)) };
}

describeOnEachDatabase((newDatabase, engine) => {
  it.each(FROZEN)('opens a released database of schema $schema whole', async (frozen) => {
    const { manager, engineer } = await serveFrozen(await newDatabase(), frozen);
    for (const { name, input, reply } of frozen.reads) {
      expect(await manager.call(name as never, input as never), name).toMatchObject(reply);
    }
    expect(await engineer.send(entryOf('result', { id: 'deleted' }), entryOf('feedback'))).toEqual([
      { status: 'deleted' },
      { status: 'stored' },
    ]);
  });

  it("counts the first release's records and plans as their member's storage", async () => {
    const { db } = await serveFrozen(await newDatabase());
    const records = await db.selectFrom('records').select('json').execute();
    const plans = await db.selectFrom('floorPlans').select('jpeg').execute();
    const members = await db.selectFrom('members').select('storedBytes').execute();
    const sizes = [...records.map(({ json }) => json), ...plans.map(({ jpeg }) => jpeg.length)];
    expect(members.reduce((sum, { storedBytes }) => sum + storedBytes, 0)).toBe(
      sizes.reduce<number>((sum, size) => sum + rowBytes(size), 0),
    );
  });

  it('is set up once when several processes start on it together', async () => {
    const location = await newDatabase();
    const emails = ['a', 'b', 'c', 'd'].map((name) => `${name}@example.com`);
    const runs = await Promise.all(emails.map((email) => runOn(location, create(email))));
    expect(runs).toMatchObject(emails.map(() => ({ code: 0, stderr: '' })));
    const db = await open(location);
    expect(await db.selectFrom('members').select('email').orderBy('email').execute()).toEqual(
      emails.map((email) => ({ email })),
    );
    if ('sqliteFile' in location) expect(statSync(location.sqliteFile).mode & 0o777).toBe(0o600);
  });

  it('creates no organisation for a manager who already has one', async () => {
    const location = await newDatabase();
    expect((await runOn(location, create(' Ana@Example.com '))).stdout).toContain(
      'ana@example.com',
    );
    expect(await runOn(location, create('ana@example.com'))).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(/^error: .*already belongs to an organisation.*\n$/),
    });
    const db = await open(location);
    expect(await db.selectFrom('organisations').select('id').execute()).toHaveLength(1);
  });

  it('refuses in one line to serve a newer database', async () => {
    const location = await newDatabase();
    const db = await open(location);
    await sql`insert into schema_versions values (${MIGRATIONS.length + 1})`.execute(db);
    expect(await runOn(location, ['serve', '--port', '0'])).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(/^error: The database is from a newer Gaugelark.*\n$/),
    });
  });

  it('acknowledges nothing of a batch that the database fails, and takes it later', async () => {
    const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => logged.mockRestore());
    const { db, engineer } = await serveFrozen(await newDatabase());
    const records = [entryOf('sample', { sessionId: 'walk' }), entryOf('feedback')];
    await sql`alter table feedback_facts rename to away`.execute(db);
    expect((await engineer.attempt('sync', { body: { records } })).status).toBe(500);
    expect(logged).toHaveBeenCalledOnce();
    expect(await engineer.allSamples('walk')).toHaveLength(2);
    await sql`alter table away rename to feedback_facts`.execute(db);
    await engineer.send(...records);
    expect(await engineer.allSamples('walk')).toHaveLength(3);
  });

  if (engine !== 'PostgreSQL') return;

  it('carries on after its connections are cut', async () => {
    const { db, manager } = await serveFrozen(await newDatabase());
    await manager.call('whoAmI');
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
    await expect.poll(async () => (await manager.attempt('whoAmI')).status).toBe(200);
  });
});

it.each(FROZEN)('still begins with the statements of schema $schema', ({ schema, file }) => {
  const schemaOf = (db: Sqlite.Database) =>
    db.prepare("select sql from sqlite_master where name != 'schema_versions' order by name").all();
  const released = new Sqlite(join(tempFolder({ db: file }), 'db'));
  expect(schemaOf(new Sqlite().exec(MIGRATIONS.slice(0, schema).flat().join(';')))).toEqual(
    schemaOf(released),
  );
  released.close();
});

it.each([
  [create('nobody'), {}, '--manager must be an email address'],
  [create('a@example.com', ' '), {}, '--name must not be empty'],
  [create('a@example.com'), { DATABASE_URL: 'mysql://u:secret@localhost/db' }, 'postgres://'],
  [create('a@example.com'), { DATABASE_URL: 'postgres://u:secret@x/db?host=/none' }, 'Cannot open'],
  [['serve', '--port', '0'], {}, 'gaugelark.db: file is not a database'],
])('explains the failure of %j with %j', async (args, env, reason) => {
  const data = tempFolder({ 'gaugelark.db': 'This is some other file. '.repeat(20) });
  const { code, stderr } = await runCommand([...args, '--data', data], { env });
  expect([code, stderr]).toEqual([1, expect.stringMatching(/^error: .+\n$/)]);
  expect(stderr).toContain(reason);
  expect(stderr).not.toContain('secret');
});
