import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { openDatabase } from '../database/open';
import { createOrganisation } from '../organisations/createOrganisation';
import { chooseDelivery } from '../signIn/delivery';
import { issueToken } from '../signIn/tokens';
import { tempFolder } from '../testing/folders';
import { rawConnection } from '../testing/rawClient';
import { startTestServer } from '../testing/testServer';
import { createListener, TIMEOUTS } from './listener';

const PING = 'GET /speedtest/ping HTTP/1.1\r\nHost: localhost\r\n';
const quickHeaders = { ...TIMEOUTS, headersMs: 200 };

it('leaves room for a 60 s transfer', () => {
  expect(Math.min(TIMEOUTS.requestMs, TIMEOUTS.idleMs)).toBeGreaterThan(60_000);
});

it("keeps a TLS client's unused connection for less than a download, and a proxy's for long", () => {
  expect(createListener({}, TIMEOUTS).server.keepAliveTimeout).toBeLessThan(4000);
  expect(createListener(null, TIMEOUTS).server.keepAliveTimeout).toBeGreaterThan(60_000);
});

it('ends a connection whose headers never finish', async () => {
  const { url } = await startTestServer({ timeouts: quickHeaders });
  const { closed } = await rawConnection(url, PING);
  expect(await closed).toMatch(/^HTTP\/1.1 408/);
});

it('ends a connection that never starts its TLS handshake', async () => {
  const certificate = { folder: tempFolder(), names: [] };
  const { url } = await startTestServer({ timeouts: quickHeaders, certificate });
  expect(await (await rawConnection(url)).closed).not.toContain('200');
});

it('ends a connection left idle after a request', async () => {
  const { url } = await startTestServer({ timeouts: { ...TIMEOUTS, idleMs: 500 } });
  const { closed } = await rawConnection(url, `${PING}\r\n`);
  expect(await closed).toMatch(/^HTTP\/1.1 204/);
});

it.each([
  ['download', 'GET /speedtest/download?bytes=0 HTTP/1.1\r\nHost: localhost\r\n\r\n'],
  ['upload', 'POST /speedtest/upload HTTP/1.1\r\nHost: localhost\r\nContent-Length: 2\r\n\r\nab'],
])("keeps a finished %s's connection for its stream's next request", async (_name, transfer) => {
  const { url } = await startTestServer({ timeouts: { ...TIMEOUTS, idleMs: 300 } });
  const { socket, closed } = await rawConnection(url, transfer);
  await sleep(300);
  const unused = await rawConnection(url, `${PING}\r\n`);
  await unused.closed;
  socket.write(`${PING}Connection: close\r\n\r\n`);
  expect(await closed).toMatch(/^HTTP\/1.1 200.*HTTP\/1.1 204/s);
});

it('lets a body take longer than headers may', async () => {
  const { url } = await startTestServer({ timeouts: quickHeaders });
  const head = 'POST /speedtest/upload HTTP/1.1\r\nHost: localhost\r\nConnection: close';
  const { socket, closed } = await rawConnection(url, `${head}\r\nContent-Length: 4\r\n\r\nab`);
  await sleep(quickHeaders.headersMs * 4);
  socket.write('cd');
  expect(await closed).toContain('"bytes":4');
});

it('ends a body that is still arriving after the limit, unless it is a member’s floor plan', async () => {
  const database = { sqliteFile: join(tempFolder(), 'gaugelark.db') };
  const db = await openDatabase(database);
  const manager = await createOrganisation(db, 'Northwind', 'manager@example.com');
  const token = await issueToken(db, manager.userId);
  await db.destroy();
  const api = { database, delivery: chooseDelivery({}, false) };
  const { url } = await startTestServer({ timeouts: { ...TIMEOUTS, requestMs: 1000 }, api });
  const body = '{"jpegBase64":"/9j/AAAA"}';
  const headers = `Authorization: Bearer ${token}\r\nContent-Length: ${body.length}`;
  const begin = (line: string) =>
    rawConnection(
      url,
      `${line} HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n${headers}\r\nContent-Type: application/json\r\n\r\n{`,
    );

  const plan = await begin('PUT /sessions/site/floor-plan');
  expect(await (await begin('POST /auth/otp/request')).closed).toBe('');
  plan.socket.write(body.slice(1));
  expect(await plan.closed).toMatch(/^HTTP\/1.1 200/);
});

it('closes with a connection still in its handshake', async () => {
  const server = await startTestServer({
    certificate: { folder: tempFolder(), names: [] },
    timeouts: { headersMs: 600_000, requestMs: 600_000, idleMs: 600_000 },
  });
  const { closed } = await rawConnection(server.url);
  await server.close();
  expect(await closed).toBe('');
});
