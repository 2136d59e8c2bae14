import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Command } from 'commander';
import { expect, it, onTestFinished, vi } from 'vitest';
import { CommandError } from './commandError';
import { orgCommand } from './organisations/orgCommand';
import { serveCommand } from './serve/serveCommand';
import { testCommand } from './speedtest/testCommand';
import { tempFolder } from './testing/folders';

/** None is a host or a number, so none makes the command reach out. */
const ODD = ['', ' ', '!', '-1!', '1e3!', 'a\nb\x1b[2J!', '😀!', 'x!'.repeat(50_000)];
const PATH_FLAGS = ['--data', '--cert', '--key', '--speed-servers'];
/** These take any short text. */
const TEXT_FLAGS = ['--name', '--id'];

const COMMANDS: Record<string, () => Command> = {
  serve: () => serveCommand('web'),
  create: () => orgCommand().commands[0],
  test: testCommand,
};

const FLAGS = Object.entries(COMMANDS).flatMap(([name, build]) =>
  build().options.flatMap((option) => (option.isBoolean() ? [] : [[name, option.long!]])),
);

/** What each command needs besides, aimed at the test's own folder and port. */
async function soundArguments(name: string, flag: string, folder: string) {
  if (name === 'create') return ['--name', 'N', '--manager', 'a@example.com', '--data', folder];
  if (name === 'serve') {
    const pem = join(folder, 'small');
    const pair = flag === '--cert' || flag === '--key' ? ['--cert', pem, '--key', pem] : [];
    return ['--port', '0', '--data', folder, ...pair];
  }
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return ['--server', `127.0.0.1:${(server.address() as AddressInfo).port}`];
}

it.each(FLAGS)('%s refuses odd values of %s in one short line', async (name, flag) => {
  vi.stubEnv('DATABASE_URL', '').stubEnv('SMTP_URL', '');
  // `test` listens for Ctrl+C each time that it runs.
  process.setMaxListeners(0);
  const folder = tempFolder({ small: 'no address', large: Buffer.alloc(2_000_000, '#') });
  const sound = await soundArguments(name, flag, folder);
  const paths = ['large', 'small', ...ODD.map((odd) => `small/${odd}`)];
  let values = ODD;
  if (PATH_FLAGS.includes(flag)) values = ['', ...paths.map((path) => join(folder, path))];
  if (TEXT_FLAGS.includes(flag)) values = ['', ' ', ODD.at(-1)!];

  for (const value of values) {
    const run = COMMANDS[name]().parseAsync([...sound, `${flag}=${value}`], { from: 'user' });
    const error = await run.catch((thrown) => thrown);
    expect(error, value.slice(0, 99)).toBeInstanceOf(CommandError);
    expect(error.message).toMatch(/^\P{Cc}{10,501}$/u);
    expect(error.message).toMatch(/--|folder|certificate|key|read|line 1/);
    if (flag !== '--data' && value.endsWith('large')) expect(error.message).toContain('1 MB');
  }
});
