import { Resolver } from 'node:dns/promises';
import type { RecordType } from '@gaugelark/core/ipTools/limits';
import { isPublicAddress } from './addressPolicy';

export interface DnsRecord {
  /** An address, a host name or a text, as the type has it. */
  value: string;
  priority?: number;
}

/** Rejects with the resolver's own error, whose `code` is such as `ENOTFOUND`. */
export type Resolve = (name: string, type: RecordType, signal: AbortSignal) => Promise<DnsRecord[]>;

/** Gives up well within the time for which a client waits. */
const PATIENCE = { timeout: 1500, tries: 2 };

async function query(resolver: Resolver, name: string, type: RecordType): Promise<DnsRecord[]> {
  if (type === 'MX') {
    const exchanges = await resolver.resolveMx(name);
    return exchanges.map(({ exchange, priority }) => ({ value: exchange, priority }));
  }
  if (type === 'TXT') {
    return (await resolver.resolveTxt(name)).map((parts) => ({ value: parts.join('') }));
  }
  return ((await resolver.resolve(name, type)) as string[]).map((value) => ({ value }));
}

/** Asks this DNS server, or the system's. The hosts file and search domains play no part. */
export function dnsResolver(server: string | null): Resolve {
  return async (name, type, signal) => {
    signal.throwIfAborted();
    const resolver = new Resolver(PATIENCE);
    if (server !== null) resolver.setServers([server]);
    const cancel = (): void => resolver.cancel();
    signal.addEventListener('abort', cancel);
    return query(resolver, name, type).finally(() => signal.removeEventListener('abort', cancel));
  };
}

/** `server` is `address:port`. The system's own DNS server is never taken for a public one. */
export function isPublicServer(server: string | null): boolean {
  return server !== null && isPublicAddress(server.replace(/^\[|\]?:\d+$/g, ''));
}
