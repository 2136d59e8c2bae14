import fc from 'fast-check';
import { expect, it } from 'vitest';
import { judgeAddress, maskSecrets } from './addressPolicy';
import { readIpToolsSettings } from './settings';

const ownAddresses = ['10.20.0.1', '8.0.0.9'];
const STRANGER = { local: false, privateRanges: [], ownAddresses };
const MEMBER = { ...STRANGER, privateRanges: ['10.20.0.0/16', '127.0.0.0/8', '169.254.0.0/16'] };
const REACHES = { stranger: STRANGER, member: MEMBER, operator: { ...STRANGER, local: true } };

it.each([
  ['8.0.0.1 2600::1', 'stranger member operator'],
  ['10.20.3.4', 'member operator'],
  ['10.21.0.1 192.168.1.1 100.64.0.1 192.0.2.1 fd00::1 fec0::1 4000::1', 'operator'],
  ['127.0.0.1 127.9.9.9 ::1 10.20.0.1 8.0.0.9', 'operator'],
  ['2001:0:800:1::80ff:fffe 2600::5efe:a00:1 64:ff9b:1::800:1', 'operator'],
  ['169.254.1.1 fe80::1 224.0.0.1 ff02::1 0.0.0.0 0.1.2.3 :: 255.255.255.255', ''],
  ['168.63.129.16 100.100.100.200 fd00:ec2::254', ''],
])('lets %s be probed by: %s', (addresses, who) => {
  for (const address of addresses.split(' ')) {
    const allowed = Object.entries(REACHES).filter(([, by]) => !judgeAddress(address, by).refusal);
    expect(allowed.map(([name]) => name).join(' '), address).toBe(who);
  }
});

it('judges a wrapped IPv4 address as that address', () => {
  const edges = fc.constantFrom('127.0.0.1', '10.20.3.4', '10.0.0.1', '169.254.1.1', '8.0.0.9');
  const reaches = fc.constantFrom(...Object.values(REACHES));
  fc.assert(
    fc.property(fc.oneof(fc.ipV4(), edges), reaches, (plain, reach) => {
      fc.pre(plain !== '0.0.0.1');
      const hex = Buffer.from(plain.split('.').map(Number)).toString('hex');
      const pair = `${hex.slice(0, 4)}:${hex.slice(4)}`;
      const gist = (address: string) => {
        const verdict = judgeAddress(address, reach);
        return { ...verdict, refusal: verdict.refusal?.replace(address, '') };
      };
      const wrapped = ['::', '::ffff:', '::ffff:0:', '64:ff9b::'].map((prefix) => prefix + pair);
      for (const address of [...wrapped, `2002:${pair}::1`]) {
        expect(gist(address)).toEqual(gist(plain));
      }
    }),
    { seed: 5 },
  );
});

it.each([
  [' 1  10.0.0.1  0.3 ms 8.0.0.1  1.2 ms', ' 1  (private)  0.3 ms 8.0.0.1  1.2 ms'],
  ['From fd00::1: icmp_seq=1', 'From (private): icmp_seq=1'],
  ['v=spf1 ip4:10.0.0.1 ip6:fd00::1 -all', 'v=spf1 ip4:(private) ip6:(private) -all'],
  ['at 12:30:45 from 10.20.3.4', 'at 12:30:45 from 10.20.3.4'],
])('masks %j', (line, masked) => expect(maskSecrets(line, MEMBER)).toBe(masked));

it('reads the flags, and names the one that is wrong', () => {
  expect(
    readIpToolsSettings({ ipToolsAllow: [' 10.0.0.0/8', 'FD00::1'], ipToolsDns: '[::1]:5353' }),
  ).toEqual({ open: false, privateRanges: ['10.0.0.0/8', 'fd00::1/128'], dnsServer: '[::1]:5353' });
  expect(() => readIpToolsSettings({ ipToolsAllow: ['10.0.0.0/33'] })).toThrow('--ip-tools-allow');
  expect(() => readIpToolsSettings({ ipToolsDns: 'dns.test' })).toThrow('--ip-tools-dns');
});
