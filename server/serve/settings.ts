import { resolve } from 'node:path';
import { canonicalHost, isLoopbackHost } from '@gaugelark/core/address/serverAddress';
import { speedServerSchema } from '@gaugelark/core/speedtest/protocol';
import ipaddr from 'ipaddr.js';
import type { ApiSettings } from '../api/messages';
import type { AppSettings } from '../app';
import { CommandError } from '../commandError';
import { locateDatabase } from '../database/location';
import type { IpToolsFlags } from '../ipTools/options';
import { readIpToolsSettings, type IpToolsSettings } from '../ipTools/settings';
import { chooseDelivery } from '../signIn/delivery';
import type { CertificateSource } from '../tls/credentials';
import { readSpeedServers } from './speedServerList';

/** The flags of `gaugelark serve`, as typed. */
export interface ServeFlags extends IpToolsFlags {
  host: string;
  port: string;
  data: string;
  name: string;
  id: string;
  memberStorage: string;
  local?: boolean;
  cert?: string;
  key?: string;
  tlsName?: string[];
  speedServer?: string[];
  speedServers?: string;
  speedOnly?: boolean;
  trustProxy?: string;
}

export interface ServerSettings extends AppSettings {
  host: string;
  port: number;
  dataDir: string;
  /** Null for plain HTTP, which only a loopback host may speak. */
  certificate: CertificateSource | null;
  /** Null for a server with no database, and so no enterprise API or IP tools. */
  api: ApiSettings | null;
  ipTools: IpToolsSettings;
}

function refuse(flag: string, rule: string, value: string): never {
  throw new CommandError(`${flag} must be ${rule}, not ${JSON.stringify(value)}`);
}

function parseHost(flag: string, text: string): string {
  const unbracketed = text.trim().replace(/^\[(.*)\]$/, '$1');
  return canonicalHost(unbracketed) ?? refuse(flag, 'a host name or IP address', text);
}

function parsePort(text: string): number {
  const valid = /^\d{1,5}$/.test(text.trim()) && Number(text) <= 65535;
  return valid ? Number(text) : refuse('--port', 'a whole number from 0 to 65535', text);
}

function parseMegabytes(text: string): number {
  const megabytes = Number(/^\s*(\d{1,9})\s*(?:MB\s*)?$/i.exec(text)?.[1]);
  return megabytes || refuse('--member-storage', 'a whole number of MB from 1 to 999999999', text);
}

function parseLabel(field: 'id' | 'name', text: string): string {
  const label = speedServerSchema.shape[field].safeParse(text.trim());
  return label.data ?? refuse(`--${field}`, '1 to 200 characters long', text);
}

function parseProxy(text: string): string {
  const [address = '', ...prefix] = text.trim().split('/');
  const proxy = [canonicalHost(address), ...prefix].join('/');
  // A range of every address would let any client choose the address that limits count it under.
  const valid = ipaddr.isValid(proxy) || (ipaddr.isValidCIDR(proxy) && Number(prefix[0]) > 0);
  return valid ? proxy : refuse('--trust-proxy', 'IP addresses or ranges such as 10.0.0.0/8', text);
}

function chooseCertificate(flags: ServeFlags, host: string): CertificateSource | null {
  const { cert, key, tlsName = [] } = flags;
  if (cert !== undefined && key !== undefined) return { certFile: cert, keyFile: key };
  if (cert !== undefined || key !== undefined) {
    throw new CommandError('--cert and --key must be given together');
  }
  if (isLoopbackHost(host) && tlsName.length === 0) return null;
  const names = tlsName.map((name) => parseHost('--tls-name', name));
  return { folder: resolve(flags.data, 'tls'), names: [...names, host] };
}

function readApiSettings(flags: ServeFlags, env: NodeJS.ProcessEnv): ApiSettings {
  return {
    database: locateDatabase(flags.data, env),
    delivery: chooseDelivery(env, flags.local ?? false),
    memberMegabytes: parseMegabytes(flags.memberStorage),
  };
}

/** Checks every flag, before anything is created or opened. */
export async function readSettings(flags: ServeFlags, webRoot: string): Promise<ServerSettings> {
  const typedHost = parseHost('--host', flags.host);
  // Fastify would open a second listener for this name, out of reach of the connection limits.
  const host = typedHost === 'localhost' ? '127.0.0.1' : typedHost;
  if (flags.local && !isLoopbackHost(host)) {
    refuse('With --local, --host', 'a loopback address', flags.host);
  }
  if (flags.data.trim() === '') refuse('--data', 'a folder', flags.data);
  return {
    host,
    port: parsePort(flags.port),
    dataDir: resolve(flags.data),
    certificate: chooseCertificate(flags, host),
    local: flags.local ?? false,
    trustedProxies: flags.trustProxy?.split(',').map(parseProxy) ?? [],
    webRoot: flags.speedOnly ? null : webRoot,
    api: flags.speedOnly ? null : readApiSettings(flags, process.env),
    ipTools: readIpToolsSettings(flags),
    speedtest: {
      id: parseLabel('id', flags.id),
      name: parseLabel('name', flags.name),
      otherServers: await readSpeedServers(flags.speedServer ?? [], flags.speedServers),
    },
  };
}
