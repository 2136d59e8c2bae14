import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Member } from '@gaugelark/core/records/member';
import type { WorkOrderDraft } from '@gaugelark/core/records/workOrder';
import { afterAll, beforeAll, describe } from 'vitest';
import type { DatabaseLocation } from '../database/location';
import { openDatabase } from '../database/open';
import { createOrganisation } from '../organisations/createOrganisation';
import { enrol } from '../organisations/members';
import { startServer } from '../serve/startServer';
import { chooseDelivery } from '../signIn/delivery';
import { issueToken } from '../signIn/tokens';
import { apiClient } from './apiClient';
import { campaignDraft, orderDraft } from './drafts';
import { writeFiles } from './folders';
import { startMailSink } from './mailSink';
import { engines, startPostgres, type Engine } from './postgres';
import { TEST_PAGE, TEST_SETTINGS } from './testServer';

const START_MS = 120_000;

export const freshEmail = () => `${randomUUID()}@example.com`;

/** Runs the same tests once for each database. `newDatabase` gives an empty one. */
export function describeOnEachDatabase(
  define: (newDatabase: () => Promise<DatabaseLocation>, engine: Engine) => void,
) {
  describe.each(engines())('on %s', (engine) => {
    let folder: string;
    let postgres: Awaited<ReturnType<typeof startPostgres>> | undefined;
    beforeAll(async () => {
      folder = mkdtempSync(join(tmpdir(), 'gaugelark-test-'));
      if (engine === 'PostgreSQL') postgres = await startPostgres();
    }, START_MS);
    afterAll(async () => {
      await postgres?.stop();
      rmSync(folder, { recursive: true });
    });
    const newFile = () => join(mkdtempSync(join(folder, 'data-')), 'gaugelark.db');
    define(
      async () =>
        postgres ? { postgresUrl: await postgres.createDatabase() } : { sqliteFile: newFile() },
      engine,
    );
  });
}

export async function startBackend(database: DatabaseLocation) {
  const folder = mkdtempSync(join(tmpdir(), 'gaugelark-test-'));
  writeFiles(folder, { 'index.html': TEST_PAGE });
  const mail = await startMailSink();
  const api = { database, delivery: chooseDelivery({ SMTP_URL: mail.url }, false) };
  const settings = {
    ...TEST_SETTINGS,
    dataDir: folder,
    webRoot: folder,
    api,
    trustedProxies: ['127.0.0.1'],
  };
  const servers = await Promise.all([startServer(settings), startServer(settings)]);
  const [url, twinUrl] = servers.map((server) => server.url);
  const db = await openDatabase(database);

  /** `twin` is the same person at the second server. */
  async function signIn(member: Member) {
    const token = await issueToken(db, member.userId);
    return { ...member, ...apiClient(url, token), twin: apiClient(twinUrl, token) };
  }

  async function newOrganisation() {
    const manager = await signIn(await createOrganisation(db, 'Northwind', freshEmail()));
    const newMember = async (role: Member['role']) =>
      signIn(await enrol(db, manager.orgId, { email: freshEmail(), role }));
    const engineer = await newMember('engineer');
    const campaign = await manager.call('createCampaign', { body: campaignDraft() });
    const newOrder = (changes?: Partial<WorkOrderDraft>) =>
      manager.call('createWorkOrder', {
        body: orderDraft(campaign.id, { assigneeId: engineer.userId, ...changes }),
      });
    return { manager, engineer, campaign, order: await newOrder(), newMember, newOrder };
  }

  async function stop() {
    await Promise.all([...servers.map((server) => server.close()), db.destroy(), mail.stop()]);
    rmSync(folder, { recursive: true });
  }

  return { url, twinUrl, db, mail, newOrganisation, stop };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
export type TestOrganisation = Awaited<ReturnType<Backend['newOrganisation']>>;

/** Runs the same tests on each database, with two real servers that share it and a mail server. */
export function describeBackend(define: (backend: Backend) => void) {
  describeOnEachDatabase((newDatabase) => {
    const backend = {} as Backend;
    beforeAll(async () => {
      Object.assign(backend, await startBackend(await newDatabase()));
    }, START_MS);
    afterAll(() => backend.stop());
    define(backend);
  });
}
