import ipaddr from 'ipaddr.js';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

/** How far one caller may reach. */
export interface Reach {
  /** The server runs with `--local`, so the caller is its operator. */
  local: boolean;
  /** The ranges, as in `10.20.0.0/16`, that the operator listed for this caller. */
  privateRanges: readonly string[];
  ownAddresses: readonly string[];
}

export interface Verdict {
  /** Why the address may not be probed, or null if it may. */
  refusal: string | null;
  /** It lies in a private range, so a scan needs no confirmation. */
  private: boolean;
  /** The caller may not even learn it, from a DNS answer or as a hop. */
  secret: boolean;
}

const NEVER: Record<string, string> = {
  linkLocal: 'a link-local address',
  multicast: 'a multicast address',
  broadcast: 'a broadcast address',
  unspecified: 'an unspecified address',
};
const PRIVATE = ['private', 'uniqueLocal', 'loopback'];
/** Where cloud hosts hand out a machine's credentials, apart from the link-local address. */
const CLOUD_METADATA = ['168.63.129.16', '100.100.100.200', '192.0.0.192', 'fd00:ec2::254'];
/** Prefixes whose last 32 bits are an IPv4 address: compatible, mapped, translated and NAT64. */
const IPV4_PREFIXES = ['::/96', '::ffff:0:0/96', '::ffff:0:0:0/96', '64:ff9b::/96'];

function within(address: Address, range: string): boolean {
  const [network, bits] = ipaddr.parseCIDR(range);
  return address.kind() === network.kind() && address.match(network, bits);
}

/** Every address that a packet sent to this one may end up at. */
function destinationsOf(address: Address): Address[] {
  if (address.kind() === 'ipv4' || within(address, '::/127')) return [address];
  const bytes = address.toByteArray();
  const at = (start: number, mask = 0): Address =>
    new ipaddr.IPv4(bytes.slice(start, start + 4).map((byte) => byte ^ mask));
  if (IPV4_PREFIXES.some((prefix) => within(address, prefix))) return [at(12)];
  if (address.range() === '6to4') return [at(2)];
  if (address.range() === 'teredo') return [at(4), at(12, 0xff)];
  const isIsatap = bytes[10] === 0x5e && bytes[11] === 0xfe;
  const isSiteNat64 = address.range() === 'rfc6052';
  return isIsatap || isSiteNat64 ? [address, at(12)] : [address];
}

function isPublic(address: Address): boolean {
  return (
    address.range() === 'unicast' && (address.kind() === 'ipv4' || within(address, '2000::/3'))
  );
}

export function isPublicAddress(address: string): boolean {
  return destinationsOf(ipaddr.parse(address)).every(isPublic);
}

function refusalOf(address: Address, reach: Reach): string | null {
  const isAmong = (others: readonly string[]): boolean =>
    others.some((other) => ipaddr.process(other).toString() === address.toString());
  const never = isAmong(CLOUD_METADATA) ? 'a cloud metadata address' : NEVER[address.range()];
  if (never !== undefined) return `${never}, which is never probed`;
  if (reach.local) return null;
  if (address.range() === 'loopback' || isAmong(reach.ownAddresses)) return "this server's own";
  if (isPublic(address) || reach.privateRanges.some((range) => within(address, range))) return null;
  return "a private or reserved address that this server's operator has not opened to you";
}

/** The whole policy. An IPv6 address that wraps IPv4 ones is judged by the strictest of them. */
export function judgeAddress(address: string, reach: Reach): Verdict {
  const destinations = destinationsOf(ipaddr.parse(address));
  const refusal = destinations.map((each) => refusalOf(each, reach)).find(Boolean) ?? null;
  return {
    refusal: refusal && `${address} is ${refusal}`,
    private: destinations.every((each) => PRIVATE.includes(each.range())),
    secret: refusal !== null && !reach.local && !isPublicAddress(address),
  };
}

/** Words that could be an address, in a program's output or a TXT record. */
const ADDRESS_LIKE =
  /(?<!\w)(?:[\da-f]{0,4}:){2,8}(?:\d{1,3}(?:\.\d{1,3}){3}|[\da-f]{1,4}|)|\d{1,3}(?:\.\d{1,3}){3}/gi;

/** Blanks what the caller may not learn, such as the first hops out of the operator's network. */
export function maskSecrets(line: string, reach: Reach): string {
  return line.replace(ADDRESS_LIKE, (word) => {
    // Programs end an address with a colon, as in "bytes from fd00::1: icmp_seq=1".
    const address = [word, word.slice(0, -1)].find((each) => ipaddr.isValid(each));
    const secret = address !== undefined && judgeAddress(address, reach).secret;
    return secret ? word.replace(address, '(private)') : word;
  });
}
