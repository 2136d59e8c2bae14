import { setTimeout } from 'node:timers/promises';
import { apiClient } from '../server/testing/apiClient';
import { entryOf, samplesOf } from '../server/testing/entries';
import { setUpOrganisation } from '../server/testing/organisation';
import { engines, startPostgres } from '../server/testing/postgres';
import { expect, test } from './support/fixtures';

const KILLS = 20;
const BATCH = 250;
const params = { id: 'drive' };

for (const engine of engines()) {
  test(`${KILLS} kills mid-sync lose and repeat nothing on ${engine}`, async ({ startServer }) => {
    test.setTimeout(240_000);
    const postgres = engine === 'PostgreSQL' ? await startPostgres() : null;
    try {
      const env = { DATABASE_URL: (await postgres?.createDatabase()) ?? '' };
      let server = await startServer({ env });
      const { manager } = await setUpOrganisation(server, {}, { built: true, env });
      await manager.send(entryOf('session', params));

      // As on a phone, a batch is sent until it is acknowledged, and never after.
      const acknowledged: string[] = [];
      let batch = samplesOf(params.id, BATCH);
      async function sendBatch() {
        const outcomes = await apiClient(server.url, manager.token).send(...batch);
        expect(outcomes).toEqual(batch.map(() => ({ status: 'stored' })));
        acknowledged.push(...batch.map(({ record }) => record.id));
        batch = samplesOf(params.id, BATCH, acknowledged.length);
      }
      async function sendUntilCut() {
        for (;;) await sendBatch();
      }

      for (let kill = 0; kill < KILLS; kill++) {
        await sendBatch();
        const cut = sendUntilCut().catch((error: unknown) => error);
        // Each kill falls at another point of a batch.
        await setTimeout(kill * 4);
        await server.stop('SIGKILL');
        expect(await cut).toBeInstanceOf(TypeError);
        server = await startServer({ env, dataDir: server.dataDir });
      }
      await sendBatch();

      const held = await apiClient(server.url, manager.token).allSamples(params.id);
      expect(held.map(({ id }) => id)).toEqual(acknowledged);
      await server.stop();
    } finally {
      await postgres?.stop();
    }
  });
}
