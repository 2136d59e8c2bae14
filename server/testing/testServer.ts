import { onTestFinished } from 'vitest';
import type { ServerSettings } from '../serve/settings';
import { startServer } from '../serve/startServer';
import { tempFolder } from './folders';

export const TEST_PAGE = '<!doctype html><title>The app</title>';

/** The real server in this process, on a free loopback port until the test ends. */
export async function startTestServer(overrides: Partial<ServerSettings> = {}) {
  const server = await startServer({
    host: '127.0.0.1',
    port: 0,
    dataDir: tempFolder(),
    certificate: null,
    api: null,
    local: false,
    trustedProxies: [],
    webRoot: tempFolder({ 'index.html': TEST_PAGE }),
    speedtest: { id: 'test', name: 'Test server', otherServers: [] },
    ...overrides,
  });
  onTestFinished(server.close);
  return server;
}
