import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { RECORD_TYPES, type RecordType } from '@gaugelark/core/ipTools/limits';
import { RUN_PATH } from '@gaugelark/core/ipTools/protocol';
import { spoil, spoiling } from '@gaugelark/core/testing/spoil';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { TOOL_LIMITS } from './allowance';
import { SYSTEM_PROBERS, type Probers } from './probers';
import { runProgram } from './programs';
import { dnsResolver } from './resolver';
import { openPort, startDnsServer } from './testing/loopback';
import { startToolServer, ZONE } from './testing/toolServer';

const ping = (host: string) => ({ tool: 'ping', host, count: 2 }) as const;
const scan = (host: string, ports = [80]) => ({ tool: 'portscan', host, ports }) as const;
const dns = (host: string, recordType: RecordType) => ({ tool: 'dns', host, recordType }) as const;
const portsUpTo = (length: number) => Array.from({ length }, (_, index) => index + 1);
const because = (kind: string, words: string) => ({ kind, reason: expect.stringContaining(words) });
const only = (probers: Partial<Probers>) => probers as Probers;

describe('with the real probers, on loopback', () => {
  const real = () => startToolServer({ local: true, probers: SYSTEM_PROBERS });

  it('pings, traces and scans', async () => {
    const [{ run }, { port, stop }] = await Promise.all([real(), openPort()]);
    onTestFinished(stop);
    const figures = { kind: 'done', latencyMs: expect.any(Number), lossPct: 0 };
    expect(await run(ping('loop.test'))).toMatchObject(figures);
    const trace = await run({ tool: 'traceroute', host: 'localhost', maxHops: 2 });
    expect(trace.lines.join('\n')).toMatch(/^ *1 .*127\.0\.0\.1/m);
    expect((await run(scan('127.0.0.1', [port]))).lines).toContain(`${port}/tcp open`);
    stop();
    expect((await run(scan('127.0.0.1', [port]))).lines).toContain(`${port}/tcp closed`);
  });

  it('kills a program when its run ends, and names one that is missing', async () => {
    const controller = new AbortController();
    let pid = 0;
    const script = 'console.log(process.pid); setTimeout(() => {}, 60000)';
    const stop = (line: string) => ((pid = parseInt(line)), controller.abort(new Error('left')));
    const running = runProgram([process.execPath, '-e', script], stop, controller.signal);
    await expect(running).rejects.toThrow('left');
    await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), 10_000);
    const missing = runProgram(['gaugelark-absent'], stop, new AbortController().signal);
    await expect(missing).rejects.toThrow('has no gaugelark-absent program');
  });
});

it('resolves once, probes that address, and hides private hops', async () => {
  const { run, probed, asked } = await startToolServer();
  const ran = await run(ping('https://WWW.test/page'));
  expect(ran).toMatchObject({ kind: 'done', latencyMs: 3, lossPct: 50 });
  expect(ran.lines[0]).toBe('From (private)');
  expect([probed, asked.sort()]).toEqual([['8.0.0.1'], ['A www.test', 'AAAA www.test']]);
});

it('probes nothing for a request that it refuses', async () => {
  const { run, probed } = await startToolServer();
  expect(await run(ping('www.test'), null)).toMatchObject({ kind: 'signedOut' });
  expect(await run(ping('bad host!'))).toMatchObject(because('refused', 'valid host'));
  expect(await run(ping('::ffff:127.0.0.1'))).toMatchObject(because('refused', "server's own"));
  expect(await run(ping('loop.test'))).toMatchObject(because('failed', 'ENOTFOUND'));
  expect(await run(scan('www.test', portsUpTo(101)))).toMatchObject(
    because('refused', '100 ports'),
  );
  expect(await run(scan('www.test'))).toMatchObject(because('unconfirmed', 'allowed to test'));
  expect(probed).toEqual([]);
});

it('answers seeded bad requests without a fault', async () => {
  const { url } = await startToolServer({ local: true });
  const trace = { tool: 'traceroute', host: 'loop.test', maxHops: 2 };
  const requests = [ping('loop.test'), trace, dns('www.test', 'MX'), scan('loop.test')];
  const cases = fc.tuple(fc.constantFrom<object>(...requests), spoiling);
  for (const [request, [path, odd]] of fc.sample(cases, { seed: 5, numRuns: 300 })) {
    const body = JSON.stringify(spoil(request, path, odd));
    const headers = { 'content-type': 'application/json' };
    const reply = await fetch(url + RUN_PATH, { method: 'POST', headers, body });
    expect(reply.status, body).toBeLessThan(500);
    expect(await reply.text(), body).toMatch(reply.ok ? /"type":"end"/ : /^{"message":/);
  }
});

it('opens public addresses to everyone, and listed ranges to members', async () => {
  const { run, probed } = await startToolServer({ open: true, privateRanges: ['10.0.0.0/24'] });
  await run({ ...scan('www.test'), confirmed: true }, null);
  expect(await run(scan('10.0.0.5'), null)).toMatchObject(because('refused', 'private'));
  await run(scan('db.test'));
  expect(probed).toEqual(['8.0.0.1:80', '10.0.0.5:80']);
});

it.each([
  [dns('www.test', 'A'), ['A 8.0.0.1']],
  [dns('www.test', 'AAAA'), ['AAAA 2600::1']],
  [dns('www.test', 'MX'), ['MX 5 www.test']],
  [dns('www.test', 'TXT'), ['TXT "one two"']],
  [dns('one._domainkey.www.test', 'TXT'), ['TXT "key"']],
  [dns('alias.test', 'CNAME'), ['CNAME www.test']],
])('shows the public answers to %o', async (request, records) => {
  const ran = await (await startToolServer()).run(request);
  expect(ran).toMatchObject({ kind: 'done', latencyMs: expect.any(Number) });
  expect(ran.lines.slice(1, -1)).toEqual(records);
});

it('answers for an internal name as for one that does not exist', async () => {
  const { run } = await startToolServer();
  const withoutAddress = ['note.www.test', 'mail.www.test', 'link.www.test', '_key.db.test'];
  for (const request of [ping, ...RECORD_TYPES.map((type) => (name: string) => dns(name, type))]) {
    const about = async (name: string) =>
      JSON.stringify(await run(request(name))).replaceAll(name, '');
    const absent = await about('absent.test');
    expect(absent).toContain('ENOTFOUND');
    for (const name of ['db.test', 'note.internal', ...withoutAddress]) {
      expect(await about(name), name).toBe(absent);
    }
  }
});

it.each([{ local: true }, { dnsServer: '8.0.0.53:53' }, { dnsServer: '[2600::53]:53' }])(
  'shows a name that has no address with %o',
  async (options) => {
    // The public resolver is only named. Every query goes to this one.
    const own = await startDnsServer(ZONE);
    onTestFinished(own.stop);
    const { run } = await startToolServer({ ...options, resolve: dnsResolver(own.address) });
    expect((await run(dns('mail.www.test', 'MX'))).lines).toContain('MX 5 www.test');
  },
);

it('scans ten ports at once, and prints them in order', async () => {
  let [now, most] = [0, 0];
  const probers = only({
    async probePort(_address, port) {
      most = Math.max(most, ++now);
      for (let turn = 0; turn <= port % 3; turn++) await setImmediate();
      now--;
      return 'closed';
    },
  });
  const { run } = await startToolServer({ local: true, probers });
  const { lines } = await run(scan('127.0.0.1', portsUpTo(100)));
  expect(lines.slice(1, -1)).toEqual(portsUpTo(100).map((port) => `${port}/tcp closed`));
  expect(most).toBe(10);
});

it('streams, bounds runs at once, and stops the run of a client that left', async () => {
  let stopped = 0;
  const probers = only({
    async runProgram(_command, onLine, signal) {
      onLine('first');
      await once(signal, 'abort');
      stopped++;
      throw signal.reason;
    },
  });
  const { start, run } = await startToolServer({ probers });
  const runs = [1, 2, 3].map(() => start(ping('www.test')));
  await vi.waitFor(() => expect(runs.flatMap(({ lines }) => lines)).toHaveLength(3), 10_000);
  expect(await run(dns('www.test', 'A'))).toMatchObject(because('refused', '3 runs'));
  runs[0]!.cancel();
  expect(await runs[0]!.ended).toEqual({ kind: 'cancelled' });
  await vi.waitFor(() => expect(stopped).toBe(1), 10_000);
  expect(await run(dns('www.test', 'A'))).toMatchObject({ kind: 'done' });
});

it("keeps each caller's quota apart", async () => {
  const limits = { ...TOOL_LIMITS, stranger: { runs: 1, scans: 1 } };
  const { run } = await startToolServer({ open: true, limits });
  expect(await run(ping('www.test'), null)).toMatchObject({ kind: 'done' });
  expect(await run(ping('www.test'), null)).toMatchObject(because('refused', 'too often'));
  expect(await run(ping('www.test'))).toMatchObject({ kind: 'done' });
});
