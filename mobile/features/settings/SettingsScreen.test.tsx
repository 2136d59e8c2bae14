import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { fetch } from 'expo/fetch';
import { Linking } from 'react-native';
import { serverUrlOf } from '@/repositories/preferences';
import { loadPreferences } from '@/stores/preferences';
import { setNetwork } from '@/testing/fakeNetwork';
import { renderScreens } from '@/testing/render';
import { SettingsScreen } from './SettingsScreen';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const STORAGE_KEY = 'documents/preferences';

function setBuild(extra: object) {
  Constants.expoConfig!.extra = extra;
}

function setPermission(status: string, canAskAgain = true) {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue({ status, canAskAgain } as never);
}

function answerWith(status: number) {
  const list = JSON.stringify([{ id: 'a', name: 'A', url: 'https://speed.example.org' }]);
  jest.mocked(fetch).mockImplementation(async (url) => {
    const chunks = [new TextEncoder().encode(list)];
    const read = async () => ({ done: chunks.length === 0, value: chunks.pop() });
    return {
      status,
      headers: new Map([['x-echo', String(url).split('n=')[1]]]),
      body: { getReader: () => ({ read }) },
    } as never;
  });
}

async function open() {
  renderScreens({ index: SettingsScreen });
  await act(async () => {});
}

async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function enterAddress(address: string) {
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  await press('Check and save');
}

const storedServer = async () => serverUrlOf(await act(loadPreferences));

beforeEach(() => {
  jest.mocked(fetch).mockReset();
  setBuild({});
  setPermission('undetermined');
});

describe('the server', () => {
  it('is unset in a build that names none', async () => {
    await open();
    expect(screen.getByTestId('current-server')).toHaveTextContent('Not set');
  });

  it('is checked, overrides the build’s, and can be given up again', async () => {
    setBuild({ serverUrl: 'https://built-in.example.org' });
    answerWith(200);
    await open();
    await enterAddress(' Speed.Example.org/history ');
    expect(jest.mocked(fetch).mock.calls[0]?.[0]).toContain(
      'https://speed.example.org/speedtest/servers',
    );
    expect(await storedServer()).toBe('https://speed.example.org');
    await press('Use the default server');
    expect(await storedServer()).toBe('https://built-in.example.org');
  });

  it('is never contacted without TLS', async () => {
    await open();
    await enterAddress('http://speed.example.org');
    expect(screen.getByRole('alert')).toHaveTextContent(/must start with https/);
    expect(fetch).not.toHaveBeenCalled();
  });

  it.each([
    [404, /not a Gaugelark server/],
    [302, /redirected/],
    [503, /busy/],
    [502, /Server unreachable/],
  ])('is not kept when it answers %i', async (status, message) => {
    answerWith(status);
    await open();
    await enterAddress('speed.example.org');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(await storedServer()).toBeNull();
  });

  it('is not blamed when the device is offline', async () => {
    jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
    setNetwork('NONE');
    await open();
    await enterAddress('speed.example.org');
    expect(screen.getByRole('alert')).toHaveTextContent(/No connection/);
  });
});

describe('stored preferences', () => {
  it('change only once written, and a failed write can be retried', async () => {
    await open();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
    await press('Data limit per test: No limit');
    await press('50 MB', 'radio');
    expect(await screen.findByText(/disk full/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /No limit/ })).toBeOnTheScreen();
    await press('Retry');
    expect(await act(loadPreferences)).toMatchObject({ dataLimitBytes: 50_000_000 });
  });

  it('are reported when damaged, until the user accepts the defaults', async () => {
    await AsyncStorage.setItem(
      STORAGE_KEY,
      '{"version":1,"data":{"serverUrl":"http://a.example"}}',
    );
    await open();
    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
    await press('Keep the defaults');
    expect(screen.queryByText(/could not be read/)).toBeNull();
  });

  it('cannot be changed when a newer version wrote them', async () => {
    await AsyncStorage.setItem(STORAGE_KEY, '{"version":99,"data":{}}');
    await open();
    expect(screen.getByText(/newer version/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Server address')).toBeNull();
  });
});

describe('the location permission', () => {
  it('is asked for on request', async () => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockImplementation(() => {
      setPermission('granted');
      return Location.getForegroundPermissionsAsync();
    });
    await open();
    await press('Allow location');
    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  });

  it('leads to the system’s settings once the system no longer asks', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    setPermission('denied', false);
    await open();
    await press('Open system settings');
    expect(openSettings).toHaveBeenCalled();
  });
});

describe('street maps', () => {
  it('are not offered in a build without a token', async () => {
    await open();
    expect(screen.getByText(/This build has no street maps/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show street map' })).toBeNull();
  });

  it('are turned on only after the user is told what Mapbox sees', async () => {
    setBuild({ mapboxToken: 'test-token' });
    await open();
    await press('Show street map');
    expect(screen.getByText(/third party.*IP address/)).toBeOnTheScreen();
    expect(await act(loadPreferences)).toMatchObject({ streetMaps: false });
    await act(async () => fireEvent.press(screen.getByTestId('dialog-confirm')));
    expect(await act(loadPreferences)).toMatchObject({ streetMaps: true });
    await press('Hide street map');
    expect(await act(loadPreferences)).toMatchObject({ streetMaps: false });
  });
});
