import ipaddr from 'ipaddr.js';
import punycode from 'punycode/punycode.js';

const MAX_ADDRESS_LENGTH = 2048;

export const ADDRESS_PROBLEMS = {
  empty: 'Enter a server address',
  invalid: 'That is not a server address',
  insecure: 'The address must start with https://; http:// works only on this device',
  credentials: 'Leave the user name and password out of the address',
} as const;

export type AddressProblem = keyof typeof ADDRESS_PROBLEMS;
export type ParsedAddress = { ok: true; url: string } | { ok: false; problem: AddressProblem };

/** Direction marks and zero-width spaces, which come along when text is copied. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** What surrounds an address in a message or a sentence. */
const WRAPPING = /^[\s"'`<(“‘„«]+|[\s"'`>)”’“».,;]+$/g;
const PARTS = /^(?:([a-z][a-z\d+.-]*):[/\\]+|\/\/)?([^/?#\\]*)(?:[/?#\\].*)?$/s;
/** Without its colon, the scheme would pass for a host named "https". */
const BROKEN_SCHEME = /^https?[/\\]/;
const HOST_AND_PORT = /^(?:\[([^\]:]*:[^\]]*)\]|([^:]+))(?::(\d{1,5}))?$/;
const LABEL = /^(?!-)[a-z\d_-]{1,63}(?<!-)$/;
const DEFAULT_PORTS = { http: 80, https: 443 };

function canonicalIpv6(text: string): string | null {
  const tail = text.slice(text.lastIndexOf(':') + 1);
  if (tail.includes('.') && !ipaddr.IPv4.isValidFourPartDecimal(tail)) return null;
  // ipaddr.js reads "::127.0.0.1" as "::ffff:127.0.0.1", which is another address.
  const address = text.replace(/^::(?=[\d.]+$)/, '0::');
  const valid = ipaddr.IPv6.isValid(address) && !address.includes('%');
  return valid ? ipaddr.IPv6.parse(address).toRFC5952String() : null;
}

/** A host name or IP address in its one plain spelling, or null if it is neither. */
export function canonicalHost(text: string): string | null {
  const host = text.normalize('NFKC').toLowerCase().replaceAll('。', '.').replace(/\.$/, '');
  if (host.includes(':')) return canonicalIpv6(host);
  // Resolvers read a name that ends in a number as an address, even "127.1" or "0x7f000001".
  if (/(?:^|\.)(?:\d+|0x[\da-f]*)$/.test(host)) {
    return ipaddr.IPv4.isValidFourPartDecimal(host) ? host : null;
  }
  if (host.length > 253 || /[^\p{L}\p{M}\p{N}._-]/u.test(host)) return null;
  const ascii = punycode.toASCII(host);
  return ascii.length <= 253 && ascii.split('.').every((label) => LABEL.test(label)) ? ascii : null;
}

/** Whether a canonical host is this device. */
export function isLoopbackHost(host: string): boolean {
  if (host === 'localhost') return true;
  return ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback';
}

export interface AddressParts {
  scheme: string | null;
  host: string;
  port: number | null;
}

/** Splits whatever a person typed or pasted, from a bare host to a page's whole URL. */
export function splitAddress(input: string): AddressParts | Exclude<AddressProblem, 'insecure'> {
  if (input.length > MAX_ADDRESS_LENGTH) return 'invalid';
  const text = input.normalize('NFKC').replace(INVISIBLE, '').replace(WRAPPING, '').toLowerCase();
  if (text === '') return 'empty';
  if (BROKEN_SCHEME.test(text)) return 'invalid';
  const [, scheme, authority = ''] = PARTS.exec(text) ?? [];
  if (authority.includes('@')) return 'credentials';
  const [, bracketed, plain, port] = HOST_AND_PORT.exec(authority) ?? [];
  const host = canonicalHost(bracketed ?? plain ?? authority);
  const portNumber = port === undefined ? null : Number(port);
  if (host === null || portNumber === 0 || (portNumber ?? 0) > 65535) return 'invalid';
  return { scheme: scheme ?? null, host, port: portNumber };
}

/** Turns a typed or pasted address into a server's origin. Only loopback may go without TLS. */
export function parseServerAddress(input: string): ParsedAddress {
  const parts = splitAddress(input);
  if (typeof parts === 'string') return { ok: false, problem: parts };
  const loopback = isLoopbackHost(parts.host);
  const scheme =
    parts.scheme ?? (loopback && parts.port !== DEFAULT_PORTS.https ? 'http' : 'https');
  if (scheme !== 'http' && scheme !== 'https') return { ok: false, problem: 'invalid' };
  if (scheme === 'http' && !loopback) return { ok: false, problem: 'insecure' };
  const host = parts.host.includes(':') ? `[${parts.host}]` : parts.host;
  const port = parts.port === null || parts.port === DEFAULT_PORTS[scheme] ? '' : `:${parts.port}`;
  return { ok: true, url: `${scheme}://${host}${port}` };
}

/** Whether the server at this address is on this device. */
export function isLoopbackUrl(url: string): boolean {
  const parts = splitAddress(url);
  return typeof parts !== 'string' && isLoopbackHost(parts.host);
}
