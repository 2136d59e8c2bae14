import {
  androidRadio,
  lteCell,
  neighbourCell,
  UNAVAILABLE,
} from '@gaugelark/core/rf/testing/rawReadings';
import { Collection } from '@gaugelark/core/storage/collection';
import { DEVICE_SNAPSHOT_KIND } from '@gaugelark/core/storage/deviceSnapshotKind';
import { BatteryState } from 'expo-battery';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { DeviceScreen } from '@/features/device/DeviceScreen';
import { installFakeProbe } from '@/modules/device-probe/testing/fakeProbe';
import { keyValueStore } from '@/services/keyValueStore';
import { renderScreens } from '@/testing/render';
import { RfScreen } from './RfScreen';

const mockBattery = { level: 0.8, state: BatteryState.UNPLUGGED };
jest.mock('expo-battery', () => ({
  BatteryState: jest.requireActual('expo-battery').BatteryState,
  getBatteryLevelAsync: async () => mockBattery.level,
  getBatteryStateAsync: async () => mockBattery.state,
}));
jest.mock('expo-device', () => ({
  manufacturer: 'Acme',
  modelName: 'One',
  osName: 'iOS',
  osVersion: '17',
  osBuildId: 'B42',
}));

const onAndroid = Platform.OS === 'android';
const NOT_AVAILABLE = 'Not available on this device';
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const field = (name: string) => screen.getByTestId(name);

async function open(url: string) {
  renderScreens({ index: () => null, rf: RfScreen, device: DeviceScreen }, url);
  await pass(10);
}

describe('RF Information', () => {
  test('check 7: says that it is not available on iOS, and on Android without a modem', async () => {
    installFakeProbe(onAndroid ? { radio: androidRadio({ hasTelephony: false }) } : {});
    await open('/rf');
    expect(screen.getByText(NOT_AVAILABLE)).toBeOnTheScreen();
    expect(screen.queryByText('Allow access')).toBeNull();
  });

  test('check 6: shows PCI, TAC and RSRP on LTE, anew every 2 s while it is in view', async () => {
    const listeners = new Set<(state: never) => void>();
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const moveTo = async (state: 'active' | 'background') => {
      AppState.currentState = state;
      act(() => listeners.forEach((listener) => listener(state as never)));
      await pass(10);
    };
    const probe = installFakeProbe({ radio: androidRadio() });
    const reads = jest.spyOn(globalThis.expo.modules.DeviceProbe, 'readRadio');
    await open('/rf');
    expect(field('rf-pci')).toHaveTextContent('212');
    expect(field('rf-tac')).toHaveTextContent('5220');
    expect(field('rf-rsrp')).toHaveTextContent('−98 dBm');

    probe.radio = androidRadio({ cells: [lteCell({ pci: 9, tac: 77, rsrp: -110 })] });
    await pass(1900);
    expect(field('rf-pci')).toHaveTextContent('212');
    await pass(200);
    expect(field('rf-pci')).toHaveTextContent('9');
    expect(field('rf-tac')).toHaveTextContent('77');
    expect(field('rf-rsrp')).toHaveTextContent('−110 dBm');

    await moveTo('background');
    await pass(10_000);
    expect(reads).toHaveBeenCalledTimes(2);
    await moveTo('active');
    expect(reads).toHaveBeenCalledTimes(3);
    act(() => router.push('/'));
    await pass(10_000);
    expect(reads).toHaveBeenCalledTimes(3);
  });

  test('keeps real zeros, drops sentinels, and marks an old, absent or failed reading', async () => {
    const serving = lteCell({ pci: 0, earfcn: 0, sinr: 0, rssi: UNAVAILABLE, ageMs: 30_000 });
    const cells = [serving, neighbourCell({ rsrp: -104, rsrq: UNAVAILABLE })];
    const probe = installFakeProbe({ radio: androidRadio({ cells }) });
    await open('/rf');
    expect(field('rf-pci')).toHaveTextContent('0');
    expect(field('rf-earfcn')).toHaveTextContent('0');
    expect(field('rf-sinr')).toHaveTextContent('0 dB');
    expect(field('rf-rssi')).toHaveTextContent(NOT_AVAILABLE);
    expect(screen.getByLabelText('PCI 77, EARFCN 1850, RSRP −104, RSRQ –')).toBeOnTheScreen();
    expect(screen.getByText(/measured this 30 s ago/)).toBeOnTheScreen();

    probe.radio = androidRadio({ cells: [], dataNetworkType: 0, displayNetworkType: 0 });
    await pass(2100);
    expect(screen.getByText('No serving cell')).toBeOnTheScreen();
    probe.radio = new Error('modem restarting');
    await pass(2100);
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  });

  if (!onAndroid) return;
  test('names the missing permission, asks for both, then leads to the settings', async () => {
    const radio = androidRadio({ phoneStateGranted: false, fineLocationGranted: false });
    const probe = installFakeProbe({ radio });
    const ask = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async () => {
      probe.radio = androidRadio({ fineLocationGranted: false });
      return { 'android.permission.ACCESS_FINE_LOCATION': 'never_ask_again' } as never;
    });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await open('/rf');
    expect(screen.getByText(NOT_AVAILABLE)).toBeOnTheScreen();
    expect(screen.getByText(/Phone permission is missing.*location permission/)).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Allow access'));
    await pass(10);
    expect(ask.mock.calls.join()).toMatch(/READ_PHONE_STATE.*ACCESS_FINE_LOCATION/);
    expect(screen.getByText(/^The precise location permission is missing/)).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Open system settings'));
    probe.radio = androidRadio();
    await pass(2100);
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(field('rf-pci')).toHaveTextContent('212');
  });
});

test('Device Information measures the drain, and saves a snapshot of each change', async () => {
  installFakeProbe();
  await open('/device');
  expect(field('device-model')).toHaveTextContent('Acme One');
  expect(field('battery-temperature')).toHaveTextContent(onAndroid ? '31.2 °C' : NOT_AVAILABLE);
  expect(field('battery-drain')).toHaveTextContent('Measuring…');
  for (const level of [0.79, 0.78]) {
    mockBattery.level = level;
    await pass(level === 0.79 ? 6 * 60_000 : 5000);
  }
  expect(field('battery-drain')).toHaveTextContent('10%');
  mockBattery.state = BatteryState.CHARGING;
  await pass(5000);
  expect(field('battery-power')).toHaveTextContent('Charging');

  const { entries } = await new Collection(keyValueStore, DEVICE_SNAPSHOT_KIND).list(null);
  expect(entries.map(({ summary }) => summary.batteryPct)).toEqual([78, 78, 79, 80]);
  expect(entries[0]?.summary).toMatchObject({
    model: 'Acme One',
    chipset: onAndroid ? 'Test SoC' : null,
    osVersion: onAndroid ? 'Android 17' : 'iOS 17',
    build: 'B42',
    charging: true,
    batteryTempC: onAndroid ? 31.2 : null,
  });
});
