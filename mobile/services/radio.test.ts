import { androidRadio } from '@gaugelark/core/rf/testing/rawReadings';
import { PermissionsAndroid, Platform } from 'react-native';
import { installFakeProbe } from '@/modules/device-probe/testing/fakeProbe';
import { setNetwork } from '@/testing/fakeNetwork';
import { readNetwork, readRf, requestRfPermissions } from './radio';

const onAndroid = Platform.OS === 'android';
const NO_SIM = { carrier: null, cellId: null };

test('a cellular link gets what the system tells of the SIM, and Wi-Fi none of it', async () => {
  installFakeProbe();
  expect(await readNetwork()).toEqual({ networkType: 'WIFI', ...NO_SIM });
  setNetwork('CELLULAR');
  const sim = onAndroid ? { carrier: 'Test Mobile', cellId: '26543873' } : NO_SIM;
  expect(await readNetwork()).toEqual({ networkType: 'LTE', ...sim });
});

test.each([new Error('modem restarting'), { platform: 'android' }])(
  'a failing module leaves the network unknown, and fails an RF reading',
  async (radio) => {
    installFakeProbe({ radio });
    setNetwork('CELLULAR');
    expect(await readNetwork()).toEqual({ networkType: 'UNKNOWN', ...NO_SIM });
    await expect(readRf()).rejects.toThrow();
  },
);

test('RF is read on Android, and unsupported on iOS', async () => {
  installFakeProbe();
  expect(await readRf()).toMatchObject(
    onAndroid ? { reading: { pci: 212, tac: 5220, rsrp: -98 } } : { obstacles: ['unsupported'] },
  );
});

test('a missing permission is named', async () => {
  installFakeProbe({ radio: androidRadio({ fineLocationGranted: false, cells: [] }) });
  expect(await readRf()).toEqual({ available: false, obstacles: ['fineLocation'] });
});

test('only Android asks for permissions, and says when it has stopped asking', async () => {
  const request = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ 'android.permission.READ_PHONE_STATE': 'never_ask_again' } as never);
  expect(await requestRfPermissions()).toEqual({ blocked: onAndroid });
  expect(request).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
});
