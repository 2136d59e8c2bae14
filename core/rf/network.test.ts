import { expect, test } from 'vitest';
import { identifyNetwork } from './network';
import type { AndroidRadio } from './rawRadio';
import { androidRadio, lteCell, nrCell } from './testing/rawReadings';

const onCellular = (radio: Partial<AndroidRadio>) =>
  identifyNetwork('cellular', androidRadio(radio));
const secondary = nrCell({ registered: false, connectionStatus: 2, cellId: null });

test('cellular traffic is credited to the data SIM', () => {
  expect(onCellular({})).toEqual({
    networkType: 'LTE',
    carrier: 'Test Mobile',
    cellId: '26543873',
  });
  expect(onCellular({ simCarrier: ' ' }).carrier).toBe('Test Network');
  expect(onCellular({ simCarrier: '', networkCarrier: '' }).carrier).toBeNull();
});

test.each([
  ['wifi', 'WIFI'],
  ['other', 'UNKNOWN'],
  ['none', 'NONE'],
] as const)('%s is never credited to the SIM', (transport, networkType) => {
  const identity = identifyNetwork(transport, androidRadio());
  expect(identity).toEqual({ networkType, carrier: null, cellId: null });
});

test('an old cell list names neither the cell nor the type', () => {
  const moved = onCellular({ dataNetworkType: 15, cells: [lteCell({ ageMs: 60_000 })] });
  expect(moved).toMatchObject({ networkType: '3G', cellId: null });
});

test.each<[string, string, Partial<AndroidRadio>]>([
  ['EDGE', '2G', { dataNetworkType: 2, cells: [] }],
  ['HSPA+', '3G', { dataNetworkType: 15, cells: [lteCell({ rat: 'WCDMA' })] }],
  ['LTE branded 5Ge', 'LTE', { displayOverride: 2 }],
  [
    'LTE near an idle NR cell',
    'LTE',
    { cells: [lteCell(), { ...secondary, connectionStatus: 0 }] },
  ],
  ['an NR override', '5G-NSA', { displayOverride: 3 }],
  ['a secondary NR cell', '5G-NSA', { cells: [lteCell(), secondary] }],
  ['two serving cells', '5G-NSA', { cells: [nrCell(), lteCell()] }],
  ['NR with an identity', '5G-SA', { dataNetworkType: 20, cells: [lteCell(), nrCell()] }],
  ['no permissions', '5G-NSA', { dataNetworkType: null, displayOverride: 3, cells: [] }],
  ['Wi-Fi calling', 'UNKNOWN', { dataNetworkType: 18, displayNetworkType: 18, cells: [] }],
])('Android with %s is %s', (_name, networkType, radio) => {
  expect(onCellular(radio).networkType).toBe(networkType);
});

test.each([
  ['Edge', '2G'],
  ['HSDPA', '3G'],
  ['LTE', 'LTE'],
  ['NRNSA', '5G-NSA'],
  ['NR', '5G-SA'],
  ['Future', 'UNKNOWN'],
])('iOS on %s is %s, with no carrier', (name, networkType) => {
  const radio = { platform: 'ios', technology: `CTRadioAccessTechnology${name}` } as const;
  expect(identifyNetwork('cellular', radio)).toEqual({ networkType, carrier: null, cellId: null });
});
