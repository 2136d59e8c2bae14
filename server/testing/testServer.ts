import { onTestFinished } from 'vitest';
import type { ServerSettings } from '../serve/settings';
import { startServer } from '../serve/startServer';
import { tempFolder } from './folders';

export const TEST_PAGE = '<!doctype html><title>The app</title>';

export const TEST_SETTINGS: Omit<ServerSettings, 'dataDir' | 'webRoot'> = {
  host: '127.0.0.1',
  port: 0,
  certificate: null,
  api: null,
  ipTools: { open: false, privateRanges: [], dnsServer: null },
  local: false,
  trustedProxies: [],
  speedtest: { id: 'test', name: 'Test server', otherServers: [] },
};

/** The real server in this process, on a free loopback port until the test ends. */
export async function startTestServer(overrides: Partial<ServerSettings> = {}) {
  const server = await startServer({
    ...TEST_SETTINGS,
    dataDir: tempFolder(),
    webRoot: tempFolder({ 'index.html': TEST_PAGE }),
    ...overrides,
  });
  onTestFinished(server.close);
  return server;
}
