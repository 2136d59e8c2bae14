import fc from 'fast-check';
import { expect, it } from 'vitest';
import { diagnosticRunSchema } from '../records/diagnosticRun';
import { parsePorts } from './ports';
import { MAX_LINE_LENGTH } from './protocol';
import { hostSchema } from './request';
import { beginRun, failRun, withLine } from './runRecord';

const SEEDED = { seed: 5 };

it.each([
  ['  Example.COM. ', 'example.com'],
  ['https://Example.com:8443/a?b#c', 'example.com'],
  ['bücher.example', 'xn--bcher-kva.example'],
  ['[2001:DB8:0::1]:443', '2001:db8::1'],
  ['', 'noHost'],
  ['bad host!', 'badHost'],
  ['-f', 'badHost'],
  ['127.1', 'badHost'],
  [`${'a.'.repeat(126)}ab`, 'badHost'],
  ['https://me:secret@example.com', 'hostCredentials'],
])('reads the host %j as %s', (typed, expected) => {
  const { data, error } = hostSchema.safeParse(typed);
  expect(data ?? error?.issues[0]?.message).toBe(expected);
});

it('gives only hosts that are inert and that the server reads as the same', () => {
  const typed = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.ipV4(), fc.ipV6());
  fc.assert(
    fc.property(typed, (text) => {
      const { data } = hostSchema.safeParse(text);
      fc.pre(data !== undefined);
      expect(data).toMatch(/^(?!-)[a-z\d_.:-]{1,253}$/);
      expect(hostSchema.parse(data)).toBe(data);
    }),
    SEEDED,
  );
});

it.each([
  ['443, 22;80 80,', [22, 80, 443]],
  ['8000 – 8002', [8000, 8001, 8002]],
  ['3 to 1', [1, 2, 3]],
  [' , ', 'noPorts'],
  ['http', 'badPorts'],
  ['80-', 'badPorts'],
  ['0', 'badPort'],
  ['65536', 'badPort'],
  ['1-500', 'tooManyPorts'],
  ['1-100, 200', 'tooManyPorts'],
  ['1-99999999999999999999', 'tooManyPorts'],
])('reads the ports %j', (typed, expected) => expect(parsePorts(typed)).toEqual(expected));

it('reads any ranges as their union, up to 100 ports', () => {
  const range = fc.tuple(fc.integer({ min: 1, max: 200 }), fc.nat(60));
  const separator = fc.constantFrom(',', ' ', ' ; ', '\n');
  fc.assert(
    fc.property(fc.array(range, { minLength: 1, maxLength: 5 }), separator, (ranges, between) => {
      const union = Array.from({ length: 300 }, (_, port) => port).filter((port) =>
        ranges.some(([from, more]) => port >= from && port <= from + more),
      );
      const text = ranges.map(([from, more]) => `${from}-${from + more}`).join(between);
      expect(parsePorts(text)).toEqual(union.length > 100 ? 'tooManyPorts' : union);
    }),
    SEEDED,
  );
});

it('keeps a flood of output storable, with the reason last', () => {
  const now = '2027-01-01T00:00:00.000Z';
  const begun = beginRun('id', { tool: 'ping', host: 'a.test', count: 1 }, now);
  const flooded = Array<string>(99).fill('x'.repeat(MAX_LINE_LENGTH)).reduce(withLine, begun);
  const reason = 'y'.repeat(MAX_LINE_LENGTH);
  const { output } = diagnosticRunSchema.parse(failRun(flooded, reason, now));
  expect(output.endsWith(`x…\n${reason}`)).toBe(true);
});
