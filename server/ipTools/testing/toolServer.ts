import { systemClock } from '@gaugelark/core/clock';
import { streamTool } from '@gaugelark/core/ipTools/client';
import type { ToolRequest } from '@gaugelark/core/ipTools/request';
import Fastify from 'fastify';
import { onTestFinished } from 'vitest';
import { replyWithError } from '../../http/errors';
import { ipToolsRoutes, type IpToolsOptions } from '../routes';
import { startDnsServer } from './loopback';

export const ZONE: Parameters<typeof startDnsServer>[0] = [
  { name: 'loop.test', type: 'A', data: '127.0.0.1' },
  { name: 'www.test', type: 'A', data: '8.0.0.1' },
  { name: 'www.test', type: 'A', data: '10.0.0.7' },
  { name: 'www.test', type: 'AAAA', data: '2600::1' },
  { name: 'www.test', type: 'MX', data: { preference: 5, exchange: 'www.test' } },
  { name: 'www.test', type: 'MX', data: { preference: 9, exchange: 'db.test' } },
  { name: 'www.test', type: 'TXT', data: ['one\n', 'two'] },
  { name: 'alias.test', type: 'CNAME', data: 'www.test' },
  { name: 'db.test', type: 'A', data: '10.0.0.5' },
  { name: 'db.test', type: 'TXT', data: 'secret' },
  { name: 'note.internal', type: 'TXT', data: 'secret' },
  { name: 'note.www.test', type: 'TXT', data: 'secret' },
  { name: 'mail.www.test', type: 'MX', data: { preference: 5, exchange: 'www.test' } },
  { name: 'www.test', type: 'MX', data: { preference: 7, exchange: 'note.www.test' } },
  { name: 'link.www.test', type: 'CNAME', data: 'note.www.test' },
  { name: '_key.db.test', type: 'TXT', data: 'secret' },
  { name: 'one._domainkey.www.test', type: 'TXT', data: 'key' },
];

/** The plugin, with its own DNS server. Unless told otherwise, it only notes what it would probe. */
export async function startToolServer(options: Partial<IpToolsOptions> = {}) {
  const dns = await startDnsServer(ZONE);
  const probed: string[] = [];
  const app = Fastify({ forceCloseConnections: true }).setErrorHandler(replyWithError);
  await app.register(ipToolsRoutes, {
    local: false,
    open: false,
    privateRanges: [],
    dnsServer: dns.address,
    authenticate: async ({ headers }) =>
      headers.authorization === 'Bearer member' ? { userId: 'member' } : null,
    probers: {
      probePort: async (address, port) => (probed.push(`${address}:${port}`), 'closed'),
      async runProgram(command, onLine) {
        probed.push(command.at(-1)!);
        ['From 10.0.0.1', 'time=3 ms', 'time=9 ms (DUP!)', '50% packet loss'].forEach(onLine);
        return 0;
      },
    },
    ...options,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close().then(dns.stop));

  function start(request: ToolRequest, token: string | null = 'member') {
    const lines: string[] = [];
    const controller = new AbortController();
    const platform = { fetch, clock: systemClock, connectionLimit: 6 };
    const watcher = { signal: controller.signal, onLine: (line: string) => lines.push(line) };
    const ended = streamTool({ platform, url, token }, request, watcher);
    return { lines, ended, cancel: () => controller.abort() };
  }
  async function run(...args: Parameters<typeof start>) {
    const { lines, ended } = start(...args);
    return { ...(await ended), lines };
  }
  return { url, start, run, probed, asked: dns.asked };
}
