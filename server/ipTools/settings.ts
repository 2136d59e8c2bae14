import { isIP, isIPv6 } from 'node:net';
import { canonicalHost, splitAddress } from '@gaugelark/core/address/serverAddress';
import ipaddr from 'ipaddr.js';
import { CommandError } from '../commandError';
import type { IpToolsFlags } from './options';

export interface IpToolsSettings {
  /** People who are not signed in may use the tools, on public addresses only. */
  open: boolean;
  /** The ranges that members may probe besides public addresses. */
  privateRanges: string[];
  /** As `address:port`, or null for the system's. */
  dnsServer: string | null;
}

function parseRange(text: string): string {
  const [typed = '', ...prefix] = text.trim().split('/');
  const address = canonicalHost(typed) ?? '';
  const range = `${address}/${prefix.length > 0 ? prefix.join('/') : isIPv6(address) ? 128 : 32}`;
  if (ipaddr.isValidCIDR(range)) return range;
  throw new CommandError(
    `--ip-tools-allow must be IP addresses or ranges such as 10.20.0.0/16, not ${JSON.stringify(text)}`,
  );
}

function parseDnsServer(text: string): string {
  const parts = splitAddress(text);
  if (typeof parts === 'string' || parts.scheme !== null || !isIP(parts.host)) {
    throw new CommandError(
      `--ip-tools-dns must be an IP address with an optional port, not ${JSON.stringify(text)}`,
    );
  }
  return `${isIPv6(parts.host) ? `[${parts.host}]` : parts.host}:${parts.port ?? 53}`;
}

export function readIpToolsSettings(flags: IpToolsFlags): IpToolsSettings {
  const { ipToolsOpen = false, ipToolsAllow = [], ipToolsDns } = flags;
  return {
    open: ipToolsOpen,
    privateRanges: ipToolsAllow.map(parseRange),
    dnsServer: ipToolsDns === undefined ? null : parseDnsServer(ipToolsDns),
  };
}
