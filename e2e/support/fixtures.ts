import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { spawnServer, type ServerProcess } from '../../server/testing/command';
import { PageGuard } from './pageGuard';

interface ServeOptions {
  /** Flags after `gaugelark serve`. A free port and a fresh data folder are the default. */
  args?: string[];
  env?: Record<string, string>;
  /** Another server's folder, to start that server again. */
  dataDir?: string;
}

interface Fixtures {
  /** How `server` starts. Change it with `test.use({ serveOptions })`. */
  serveOptions: ServeOptions;
  /** The built server, fresh for each test. Relative addresses lead to it. */
  server: ServerProcess;
  /** Starts one more server, which stops with the test. */
  startServer(options?: ServeOptions): Promise<ServerProcess>;
  /** A page with storage of its own, as on a second phone. */
  newPhone(options?: BrowserContextOptions): Promise<Page>;
  guard: PageGuard;
}

export const test = base.extend<Fixtures>({
  serveOptions: [{}, { option: true }],

  guard: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, provide) => {
      const guard = new PageGuard();
      await provide(guard);
      expect(guard.takeProblems(), 'stray requests and uncaught errors').toEqual([]);
    },
    { auto: true },
  ],

  startServer: async ({ guard }, provide, testInfo) => {
    const folder = await mkdtemp(join(tmpdir(), 'gaugelark-e2e-'));
    const servers: ServerProcess[] = [];
    await provide(async ({ args = ['--local'], env, dataDir } = {}) => {
      const data = dataDir ?? (await mkdtemp(join(folder, 'data-')));
      const server = await spawnServer(data, args, { built: true, env });
      servers.push(server);
      guard.allow(server.url);
      return server;
    });
    for (const server of servers) {
      await server.stop();
      await testInfo.attach(`output of ${server.url}`, { body: server.output() });
    }
    await rm(folder, { recursive: true });
  },

  server: async ({ startServer, serveOptions }, provide) =>
    provide(await startServer(serveOptions)),

  baseURL: ({ server }, provide) => provide(server.url),

  context: async ({ context, guard }, provide) => {
    await guard.watch(context);
    await provide(context);
  },

  newPhone: async ({ browser, guard }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await guard.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
