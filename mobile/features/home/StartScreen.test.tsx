import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { installFakeProbe } from '@/modules/device-probe/testing/fakeProbe';
import { saveResult } from '@/repositories/results';
import { changePreferences } from '@/stores/preferences';
import { setNetwork } from '@/testing/fakeNetwork';
import { renderScreens } from '@/testing/render';
import { StartScreen } from './StartScreen';

const Elsewhere = () => null;
const openHome = () =>
  renderScreens({
    index: StartScreen,
    history: Elsewhere,
    drive: Elsewhere,
    'ip-tools': Elsewhere,
    rf: Elsewhere,
    device: Elsewhere,
    report: Elsewhere,
    'in-building': Elsewhere,
    engineering: Elsewhere,
    campaigns: Elsewhere,
    settings: Elsewhere,
    'speed-test': Elsewhere,
    'results/[id]': Elsewhere,
  });
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => void installFakeProbe());

it.each([
  ['Start Test', '/speed-test?start=1'],
  ['History', '/history'],
  ['Network Test', '/drive?start=1'],
  ['IP Tools', '/ip-tools'],
  ['RF Information', '/rf'],
  ['Device Information', '/device'],
  ['Report Problem', '/report'],
  ['In-Building Test', '/in-building'],
  ['Enterprise', '/campaigns'],
  ['Settings', '/settings'],
])('%s leads to %s', async (name, path) => {
  const app = openHome();
  await screen.findByText('How fast is your network?');
  press(name);
  expect(app.getPathnameWithParams()).toBe(path);
});

it('has a tile for Engineering Mode only while that is on', async () => {
  const app = openHome();
  await screen.findByText('How fast is your network?');
  expect(screen.queryByText('Engineering Mode')).toBeNull();
  await act(() => changePreferences({ engineeringMode: true }));
  press('Engineering Mode');
  expect(app.getPathname()).toBe('/engineering');
});

it('follows the network, and credits no carrier on Wi-Fi', async () => {
  setNetwork('CELLULAR');
  openHome();
  await screen.findByText('LTE');
  // iOS does not name the carrier.
  expect(screen.queryAllByText('Test Mobile')).toHaveLength(Platform.OS === 'android' ? 1 : 0);

  await act(async () => setNetwork('WIFI'));
  await screen.findByText('Wi-Fi');
  expect(screen.queryByText('Test Mobile')).toBeNull();
});

it('offline, says so and opens Speed Test without starting it', async () => {
  setNetwork('NONE');
  const app = openHome();
  await screen.findByText('No connection');
  press('Start Test');
  expect(app.getPathnameWithParams()).toBe('/speed-test');
});

it('shows the last result and opens it', async () => {
  await saveResult(sampleResult({ id: 'older', downloadMbps: 5 }));
  await saveResult(sampleResult({ id: 'newer' }));
  const app = openHome();
  const card = await screen.findByTestId('last-result');
  for (const figure of ['48.3', '9.65', '41', '1.2', '0']) {
    expect(within(card).getByText(figure)).toBeOnTheScreen();
  }
  fireEvent.press(card);
  expect(app.getPathname()).toBe('/results/newer');
});

it('says when the last result never crossed the network', async () => {
  await saveResult(sampleResult({ sameDevice: true }));
  openHome();
  expect(await screen.findByText('Server on this device')).toBeOnTheScreen();
});

it('still offers a test when the store cannot be read', async () => {
  const read = jest.mocked(AsyncStorage.multiGet);
  await read.withImplementation(
    () => Promise.reject(new Error('Disk unreadable')),
    async () => {
      openHome();
      await screen.findByText('The last result could not be read');
    },
  );
  expect(screen.getByRole('button', { name: 'Start Test' })).toBeEnabled();
});
