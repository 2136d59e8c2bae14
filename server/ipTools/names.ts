import { isIP } from 'node:net';
import type { RecordType } from '@gaugelark/core/ipTools/limits';
import ipaddr from 'ipaddr.js';
import { Refusal } from '../api/refusal';
import { judgeAddress, type Reach } from './addressPolicy';
import { ToolFailure } from './failures';
import type { DnsRecord, Resolve } from './resolver';

const MEANINGS: Record<string, string> = {
  ENOTFOUND: 'no such name',
  ENODATA: 'no record of this type',
  ETIMEOUT: 'the DNS server did not answer',
  ECONNREFUSED: 'the DNS server could not be reached',
  ESERVFAIL: 'the DNS server failed',
  EREFUSED: 'the DNS server refused the query',
};
/** What leads up to the domain in a name such as `_dmarc.example.org` or `a._domainkey.example.org`. */
const SERVICE_LABELS = /^(?:.*\.)?_[^.]*\./;
/** Each costs up to four more queries to check, so one lookup cannot set off hundreds. */
const MAX_CHECKED_HOSTS = 20;

const codeOf = (error: unknown): string => String((error as NodeJS.ErrnoException).code);
const isAbsence = (code: string): boolean => code === 'ENOTFOUND' || code === 'ENODATA';

/** `absence` is the resolver's code for why there are none. */
interface Addresses {
  found: string[];
  absence: string;
}

export interface NameReach extends Reach {
  /** The operator named a DNS server with a public address, which holds no internal names. */
  publicDns: boolean;
}

export interface Target {
  address: string;
  private: boolean;
}

/** DNS as one caller may see it. A name that is kept from them fails like one that does not exist. */
export class Names {
  constructor(
    private readonly resolve: Resolve,
    private readonly reach: NameReach,
    private readonly signal: AbortSignal,
  ) {}

  /** The one address to probe. Nothing after this resolves the name again. */
  async targetOf(host: string): Promise<Target> {
    const literal = host === 'localhost' ? '127.0.0.1' : host;
    const addresses = isIP(literal) ? [literal] : await this.visibleAddresses(host);
    const judged = addresses.map((address) => ({ address, ...judgeAddress(address, this.reach) }));
    const chosen = judged.find(({ refusal }) => refusal === null);
    if (!chosen) throw new Refusal(403, judged[0]?.refusal ?? '');
    return { address: ipaddr.process(chosen.address).toString(), private: chosen.private };
  }

  /** The records that the caller may see, and how long their query took. */
  async lookUp(name: string, type: RecordType): Promise<{ records: DnsRecord[]; ms: number }> {
    // This query goes first, or the checks would have warmed the DNS server's cache for it.
    const startedMs = performance.now();
    const answer = await this.resolve(name, type, this.signal).catch(codeOf);
    const ms = performance.now() - startedMs;
    if (typeof answer === 'string' && !isAbsence(answer)) throw this.failure(name, answer);
    if (await this.isSecret(name)) throw this.failure(name, 'ENOTFOUND');
    if (typeof answer === 'string') throw this.failure(name, answer);
    const records = await this.visibleRecords(answer, type);
    if (records.length === 0) throw this.failure(name, 'ENODATA');
    return { records, ms };
  }

  private async visibleRecords(records: DnsRecord[], type: RecordType): Promise<DnsRecord[]> {
    if (this.reach.local || type === 'TXT') return records;
    if (type === 'A' || type === 'AAAA') return records.filter(({ value }) => this.shows(value));
    const checked = records.slice(0, MAX_CHECKED_HOSTS);
    // An empty exchange is how a domain says that it takes no mail.
    const secret = await Promise.all(checked.map(({ value }) => value && this.isSecret(value)));
    return checked.filter((_, index) => !secret[index]);
  }

  private shows(address: string): boolean {
    return !judgeAddress(address, this.reach).secret;
  }

  /**
   * Only its addresses show that a name is not internal. So a name without any is secret too,
   * unless a public resolver knows it or it holds the service records of a visible domain.
   */
  private async isSecret(name: string): Promise<boolean> {
    if (this.reach.local) return false;
    const { found } = await this.addressesOf(name);
    if (found.length > 0) return !found.some((address) => this.shows(address));
    if (this.reach.publicDns) return false;
    return !SERVICE_LABELS.test(name) || this.isSecret(name.replace(SERVICE_LABELS, ''));
  }

  private async visibleAddresses(name: string): Promise<string[]> {
    const { found, absence } = await this.addressesOf(name);
    const visible = found.filter((address) => this.shows(address));
    if (visible.length > 0) return visible;
    const mayKnow = found.length === 0 && (this.reach.local || this.reach.publicDns);
    throw this.failure(name, mayKnow ? absence : 'ENOTFOUND');
  }

  private failure(name: string, code: string): ToolFailure {
    const meaning = MEANINGS[code] ?? 'the resolver gave an error';
    const doubt = isAbsence(code) && !this.reach.local ? ', or none that this server may show' : '';
    return new ToolFailure(`DNS lookup of ${name} failed: ${meaning}${doubt} (${code})`);
  }

  /** IPv4 first, since many servers have no IPv6 route. */
  private async addressesOf(name: string): Promise<Addresses> {
    const answers = await Promise.all(
      (['A', 'AAAA'] as const).map((type) => this.resolve(name, type, this.signal).catch(codeOf)),
    );
    const codes = answers.filter((answer) => typeof answer === 'string');
    const found = answers.filter((answer) => typeof answer !== 'string').flat();
    const fault = codes.find((code) => !isAbsence(code));
    if (found.length === 0 && fault !== undefined) throw this.failure(name, fault);
    return { found: found.map(({ value }) => value), absence: codes[0] ?? 'ENODATA' };
  }
}
