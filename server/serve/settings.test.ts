import { join, resolve } from 'node:path';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CommandError } from '../commandError';
import { tempFolder } from '../testing/folders';
import { readSettings, type ServeFlags } from './settings';

const read = (flags: Partial<ServeFlags>) =>
  readSettings(
    { host: '127.0.0.1', port: '0', data: 'd', name: 'N', id: 'i', memberStorage: '5', ...flags },
    'web',
  );

it.each(['127.0.0.1', '127.0.0.9', ' LocalHost ', '::1', '[::1]'])(
  'speaks plain HTTP on %j',
  async (host) => expect((await read({ host })).certificate).toBeNull(),
);

it.each(['0.0.0.0', '::', '192.0.2.1', 'speed.example'])('demands TLS on %s', async (host) => {
  const { certificate } = await read({ host, tlsName: ['Extra.Example.'] });
  expect(certificate).toEqual({ folder: resolve('d/tls'), names: ['extra.example', host] });
  expect((await read({ host })).certificate).not.toBeNull();
});

it.each<[Partial<ServeFlags>, string]>([
  [{ port: '65536' }, '--port must be'],
  [{ port: '-1' }, '--port must be'],
  [{ port: '80.5' }, '--port must be'],
  [{ port: '' }, '--port must be'],
  [{ host: 'bad host!' }, '--host must be'],
  [{ host: '' }, '--host must be'],
  [{ host: '0.0.0.0', local: true }, 'With --local, --host must be a loopback address'],
  [{ data: ' ' }, '--data must be'],
  [{ name: ' ' }, '--name must be'],
  [{ id: 'x'.repeat(201) }, '--id must be'],
  [{ memberStorage: '0' }, '--member-storage must be'],
  [{ memberStorage: '5 GB' }, '--member-storage must be'],
  [{ cert: 'c.pem' }, '--cert and --key'],
  [{ key: 'k.pem' }, '--cert and --key'],
  [{ tlsName: ['a b'] }, '--tls-name must be'],
  [{ trustProxy: 'yes' }, '--trust-proxy must be'],
  [{ trustProxy: '1' }, '--trust-proxy must be'],
  [{ trustProxy: '0.0.0.0/0' }, '--trust-proxy must be'],
  [{ trustProxy: '10.0.0.0/33' }, '--trust-proxy must be'],
  [{ speedServer: ['http://speed.example'] }, 'must start with https://'],
  [{ speedServer: ['Name='] }, 'Enter a server address'],
  [{ speedServer: [`${'n'.repeat(201)}=a.example`] }, 'too long'],
  [{ speedServer: Array.from({ length: 50 }, (_, n) => `s${n}.example`) }, 'At most 49'],
  [{ speedServers: 'no-such-file' }, 'Cannot read no-such-file'],
])('refuses bad flags %#', (flags, message) => expect(read(flags)).rejects.toThrow(message));

it('reads proxies as people list them', async () => {
  const { trustedProxies } = await read({ trustProxy: '10.0.0.0/8, ::1 ,FD00::/8' });
  expect(trustedProxies).toEqual(['10.0.0.0/8', '::1', 'fd00::/8']);
});

it('lists speed servers from a file and from flags, each once', async () => {
  const list = '\ufeff# Ours\r\n\r\nNorth: roof = North.Example:8443\r\nsouth.example\r\n';
  const { speedtest } = await read({
    speedServers: join(tempFolder({ list }), 'list'),
    speedServer: ['South=https://south.example/', 'https://west.example/page?a=b'],
  });
  expect(speedtest.otherServers).toEqual([
    { id: 'north.example:8443', name: 'North: roof', url: 'https://north.example:8443' },
    { id: 'south.example', name: 'South', url: 'https://south.example' },
    { id: 'west.example', name: 'west.example', url: 'https://west.example' },
  ]);
});

it('names the bad line of a list, without repeating a password', async () => {
  const file = join(tempFolder({ list: 'a.example\nhttps://me:secret@b.example' }), 'list');
  await expect(read({ speedServers: file })).rejects.toThrow(/line 2: Leave .* the address$/);
});

it('accepts any text for a flag, or refuses it in one line', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'01a.:/=[], \n%é') });
  const texts = fc.array(text, { maxLength: 2 });
  const flags = fc.record(
    { host: text, port: text, name: text, trustProxy: text, tlsName: texts, speedServer: texts },
    { requiredKeys: [] },
  );
  const property = fc.asyncProperty(flags, (given) =>
    read(given).then(
      () => true,
      (error) => error instanceof CommandError && !error.message.includes('\n'),
    ),
  );
  await fc.assert(property, { seed: 2027, numRuns: 1000 });
});
