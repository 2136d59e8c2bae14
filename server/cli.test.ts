import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { version } from '../package.json';
import { runCommand, spawnServer } from './testing/command';
import { tempFolder } from './testing/folders';
import { rawConnection, rawRequest } from './testing/rawClient';
import { startTestServer } from './testing/testServer';

async function serve(...args: string[]) {
  const server = await spawnServer(join(tempFolder(), 'data'), ['--speed-only', ...args]);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

async function expectRefusal(args: string[], reason: string) {
  const base = ['serve', '--speed-only', '--port', '0', '--data', tempFolder()];
  const { code, stdout, stderr } = await runCommand([...base, ...args]);
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toMatch(/^error: .+\n$/);
  expect(stderr).toContain(reason);
}

it('prints its version', async () => {
  expect(await runCommand(['--version'])).toEqual({ code: 0, stdout: `${version}\n`, stderr: '' });
});

it('prints the address it really has, and lists the servers it was given', async () => {
  const flags = ['--name', 'Depot', '--id', 'd1', '--speed-server', 'A=a.example'];
  const { url, dataDir } = await serve(...flags, '--speed-server', 'b.example', '--trust-proxy');
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:[1-9]\d+$/);
  expect(JSON.parse((await rawRequest(`${url}/speedtest/servers`)).text)).toMatchObject([
    { id: 'd1', name: 'Depot', url },
    { name: 'A', url: 'https://a.example' },
    { name: 'b.example', url: 'https://b.example' },
  ]);
  expect(statSync(dataDir).mode & 0o777).toBe(0o700);
});

it('says where its private CA is, and the test command needs that CA', async () => {
  const { url, dataDir, output } = await serve('--tls-name', 'speed.example');
  const caFile = join(dataDir, 'tls', 'ca.pem');
  expect(output()).toContain(caFile);
  const reply = await rawRequest(`${url}/speedtest/ping`, { ca: readFileSync(caFile) });
  expect(reply.status).toBe(204);

  const untrusting = await runCommand(['test', '--server', url, '--json']);
  expect(untrusting).toMatchObject({ code: 1, stdout: '' });
  expect(untrusting.stderr).toMatch(/certificate/i);
});

it.each(['SIGINT', 'SIGTERM'] as const)('ends cleanly on %s, mid-transfer', async (signal) => {
  const { url, stop } = await serve();
  const head = 'HTTP/1.1\r\nHost: localhost\r\n';
  await rawConnection(url, `POST /speedtest/upload ${head}Content-Length: 9\r\n\r\nab`);
  const { socket } = await rawConnection(
    url,
    `GET /speedtest/download?bytes=999999999 ${head}\r\n`,
  );
  await once(socket, 'data');
  socket.pause();
  expect(await stop(signal)).toMatchObject({ code: 0, stderr: '' });
  socket.destroy();
});

it('reports a busy port in one line', async () => {
  const { port } = new URL((await startTestServer()).url);
  await expectRefusal(['--port', port], `127.0.0.1:${port}: the port is already in use`);
});

it('reports an unusable data folder in one line', async () => {
  const data = join(tempFolder({ file: '' }), 'file', 'data');
  await expectRefusal(['--data', data], `Cannot write to the data folder ${data}: not a directory`);
});

it.each([
  [['--port', 'eighty'], '--port must be'],
  [['--cert', 'none.pem', '--key', 'none.pem'], 'Cannot read the certificate none.pem'],
  [['--local', '--trust-proxy'], 'cannot be used with'],
  [['--unheard-of'], 'unknown option'],
])('reports %j in one line', expectRefusal);
