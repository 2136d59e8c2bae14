import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runCommand } from '../testing/command';

/** A loopback port of the test's own, where every connection is reset. */
async function deadServer() {
  const server = createServer((socket) => socket.once('data', () => socket.resetAndDestroy()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function expectFailure(args: string[], message: string) {
  const { code, stdout, stderr } = await runCommand(['test', ...args]);
  expect(code).toBeGreaterThan(0);
  expect(stdout).toBe('');
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/Mbps|\n\s+at /);
}

describe('gaugelark test', () => {
  it.each([
    ['--duration', '4', '--duration takes a whole number from 5 to 30'],
    ['--streams', 'many', '--streams takes a whole number from 1 to 8'],
    ['--file-size', '65', '--file-size takes a whole number from 1 to 64'],
    ['--data-limit', '1.5', '--data-limit takes a whole number from 1 to'],
  ])('refuses %s %s', async (flag, value, message) => {
    await expectFailure(['--server', await deadServer(), flag, value], message);
  });

  it('refuses a blank server address', () => expectFailure(['--server', ' '], '--server: '));

  it('prints no figures when the server is unreachable', async () => {
    await expectFailure(['--server', await deadServer(), '--json'], 'Server unreachable');
  });
});
