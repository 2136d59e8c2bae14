import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rfStatusOf } from './availability';
import { bandOf } from './bands';
import { cleanReading } from './cleanUp';
import { RADIO_TECHNOLOGIES, type AndroidRadio, type RawCell } from './rawRadio';
import { isOldReading, rfReadingSchema } from './reading';
import { gradeOf } from './scales';
import { androidRadio, lteCell, neighbourCell, nrCell, UNAVAILABLE } from './testing/rawReadings';

const read = (cells: RawCell[], radio: Partial<AndroidRadio> = {}) =>
  cleanReading(androidRadio({ cells, ...radio }));

describe('a reading', () => {
  test('holds the serving cell and its measured neighbours, strongest first', () => {
    const cells = [
      neighbourCell({ pci: 1, rsrp: -110 }),
      lteCell(),
      neighbourCell({ pci: 2, rsrp: -100 }),
      neighbourCell({ pci: 212 }),
      neighbourCell({ pci: 0, rsrp: UNAVAILABLE, rsrq: UNAVAILABLE, rssi: -51 }),
    ];
    expect(read(cells)).toEqual({
      rat: 'LTE',
      band: 3,
      earfcn: 1850,
      pci: 212,
      tac: 5220,
      cellId: '26543873',
      rsrp: -98,
      rsrq: -11,
      sinr: 12,
      rssi: -67,
      ageMs: 400,
      neighbours: [
        { pci: 2, earfcn: 1850, rsrp: -100, rsrq: -11 },
        { pci: 1, earfcn: 1850, rsrp: -110, rsrq: -11 },
      ],
    });
  });

  test('keeps real zeros', () => {
    const zeros = { pci: 0, earfcn: 0, sinr: 0 };
    expect(read([lteCell(zeros)])).toMatchObject({ ...zeros, band: 1 });
  });

  test.each(['earfcn', 'pci', 'tac', 'cellId', 'rsrp', 'rsrq', 'sinr', 'rssi'] as const)(
    'turns an unavailable %s into null',
    (field) => expect(read([lteCell({ [field]: UNAVAILABLE })])[field]).toBeNull(),
  );

  test("applies each technology's own ranges", () => {
    const values = { pci: 801, rsrp: -150, sinr: 38 };
    expect(read([lteCell(values)])).toMatchObject({ pci: null, rsrp: null, sinr: null });
    expect(read([nrCell(values)])).toMatchObject({ ...values, cellId: '45097156609', band: 78 });
  });

  test('invents no serving cell from a neighbour', () => {
    expect(read([neighbourCell()])).toMatchObject({ pci: null, rsrp: null, ageMs: null });
  });

  test('is old after ten seconds', () => {
    const old = [10_000, 10_001].map((ageMs) => isOldReading(read([lteCell({ ageMs })])));
    expect(old).toEqual([false, true]);
  });

  test('fits its schema whatever the modem says', () => {
    const value = fc.option(fc.oneof(fc.integer({ min: -1500, max: 1500 }), fc.integer()));
    const numbers = ['earfcn', 'pci', 'tac', 'cellId', 'rsrp', 'rsrq', 'sinr', 'rssi', 'ageMs'];
    const cell = fc.record({
      ...Object.fromEntries(numbers.map((name) => [name, value])),
      rat: fc.constantFrom(...RADIO_TECHNOLOGIES),
      registered: fc.boolean(),
      bands: fc.array(fc.integer(), { maxLength: 2 }),
    });
    fc.assert(
      fc.property(fc.array(cell.map(lteCell), { maxLength: 60 }), (cells) => {
        expect(rfReadingSchema.safeParse(read(cells)).error).toBeUndefined();
      }),
      { seed: 7 },
    );
  });
});

describe('vendor faults', () => {
  const samsung = { manufacturer: 'samsung' };
  const witness = { legacyCellId: 26_543_873, legacyAreaCode: 25_620 };

  test.each<[string, Partial<RawCell>, Partial<AndroidRadio>, object]>([
    ['tenfold signal', { rsrp: -1025, rsrq: -115 }, {}, { rsrp: -102.5, rsrq: -11.5 }],
    ['flipped signs', { rsrp: 98, rsrq: 11 }, {}, { rsrp: -98, rsrq: -11 }],
    ['both at once', { rsrp: 1025, rsrq: 115 }, {}, { rsrp: -102.5, rsrq: -11.5 }],
    ['markers are not scaled', { rsrp: 12, rsrq: 99 }, {}, { rsrp: null, rsrq: null }],
    ['tenfold SINR on Android 10', { sinr: 124 }, { apiLevel: 29 }, { sinr: 12.4 }],
    ['but not later', { sinr: 124 }, {}, { sinr: null }],
    ['a 16-bit EARFCN', { earfcn: 1275 }, { networkCode: '302720' }, { earfcn: 66_811, band: 66 }],
    ['which is real in Europe', { earfcn: 1275 }, { networkCode: '26201' }, { band: 3 }],
    ["Samsung's SINR of 0", { sinr: 0 }, samsung, { sinr: null }],
    ["Samsung's swapped TAC", {}, { ...samsung, ...witness }, { tac: 25_620 }],
    ['only with a witness', {}, { ...samsung, ...witness, legacyCellId: 9 }, { tac: 5220 }],
  ])('%s', (_name, cell, radio, expected) => {
    expect(read([lteCell(cell)], radio)).toMatchObject(expected);
  });

  test("MediaTek's placeholder identity does not make a cell standalone", () => {
    const cells = [nrCell({ cellId: 268_435_455 }), lteCell()];
    expect(read(cells, { dataNetworkType: 20 })).toMatchObject({ rat: '5G-NSA', pci: 212 });
  });

  test("MediaTek's phantom cell is neither 5G nor a neighbour", () => {
    const phantom = nrCell({ cellId: 268_435_455, rsrp: -44, rsrq: -3 });
    expect(read([phantom, lteCell()])).toMatchObject({ rat: 'LTE', neighbours: [] });
  });
});

test.each<['LTE' | 'NR', number | null, number[], number | null]>([
  ['LTE', 6300, [], 20],
  ['LTE', 473, [20], 1],
  ['LTE', 4800, [11], 11],
  ['LTE', 4800, [20], null],
  ['NR', 640_000, [], null],
  ['NR', 640_000, [77, 78], null],
  ['NR', 640_000, [78], 78],
  ['NR', 660_000, [], 77],
  ['NR', 2_079_167, [261], 261],
  ['NR', null, [41], 41],
])('%s channel %s with reported bands %j is band %s', (rat, channel, reported, band) => {
  expect(bandOf(rat, channel, reported)).toBe(band);
});

test('an unavailable reading names every obstacle', () => {
  const denied = { phoneStateGranted: false, fineLocationGranted: false, locationOn: false };
  expect(rfStatusOf(androidRadio(denied))).toEqual({
    available: false,
    obstacles: ['phoneState', 'fineLocation', 'locationOff'],
  });
  expect(rfStatusOf(androidRadio({ ...denied, hasTelephony: false }))).toEqual(rfStatusOf(null));
});

test('a value on a break gets the better grade', () => {
  const rsrp = [-95, -96, -105, -115, -116, null].map((value) => gradeOf('rsrp', value));
  expect(rsrp).toEqual([0, 1, 1, 2, 3, null]);
  expect([0, 50, 51, 200, 201].map((value) => gradeOf('latency', value))).toEqual([0, 0, 1, 2, 3]);
});
