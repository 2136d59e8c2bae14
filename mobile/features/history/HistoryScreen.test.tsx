import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import { layoutOf } from '@gaugelark/core/storage/layout';
import { RESULT_KIND } from '@gaugelark/core/storage/resultKind';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { CompareScreen } from '@/features/compare/CompareScreen';
import { saveResult } from '@/repositories/results';
import { renderScreens } from '@/testing/render';
import { HistoryScreen } from './HistoryScreen';

const Elsewhere = () => null;
const openHistory = () =>
  renderScreens(
    {
      history: HistoryScreen,
      'speed-test': Elsewhere,
      'results/[id]': Elsewhere,
      compare: CompareScreen,
    },
    '/history',
  );

async function saveTwo() {
  await saveResult(sampleResult({ id: 'older' }));
  await saveResult(
    sampleResult({ id: 'newer', downloadMbps: 312, networkType: 'WIFI', carrier: null }),
  );
}

it('with no results, offers a test', async () => {
  const app = openHistory();
  await screen.findByText('No tests yet');
  fireEvent.press(screen.getByRole('button', { name: 'Start Test' }));
  expect(app.getPathnameWithParams()).toBe('/speed-test?start=1');
});

it('lists results newest first and opens one', async () => {
  await saveTwo();
  const app = openHistory();
  const [first, second] = await screen.findAllByTestId('history-row');
  expect(screen.getByText('2 tests')).toBeOnTheScreen();
  expect(first).toHaveAccessibleName(/Wi-Fi\. Download 312 Mbps/);
  expect(second).toHaveAccessibleName(
    /LTE · Example Mobile\. Download 48\.3 Mbps, upload 9\.65 Mbps, latency 41 ms/,
  );
  fireEvent.press(second!);
  expect(app.getPathname()).toBe('/results/older');
});

it('compares five results at most', async () => {
  for (const downloadMbps of [10, 20, 30, 40, 50, 60]) {
    const createdAt = new Date(downloadMbps * 1000).toISOString();
    await saveResult(sampleResult({ id: `r${downloadMbps}`, downloadMbps, createdAt }));
  }
  openHistory();
  fireEvent.press(await screen.findByRole('button', { name: 'Compare' }));
  for (let at = 0; at < 6; at++) fireEvent.press(screen.getAllByRole('checkbox')[at]!);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
  fireEvent.press(screen.getByRole('button', { name: 'Compare 5' }));
  expect(await screen.findByRole('img', { name: /^Download/ })).toHaveAccessibleName(
    'Download: A 20.0 Mbps, B 30.0 Mbps, C 40.0 Mbps, D 50.0 Mbps, E 60.0 Mbps',
  );
});

it('credits no network for a test against this device', async () => {
  await saveResult(sampleResult({ sameDevice: true }));
  openHistory();
  await screen.findAllByText('Server on this device');
  expect(screen.queryByText(/Example Mobile/)).toBeNull();
});

it.each([
  ['{"version":1,"da', /1 saved result was damaged/],
  ['{"version":99}', /1 result was saved by a newer version/],
])('accounts for a record stored as %s and lists the rest', async (text, notice) => {
  await saveTwo();
  await AsyncStorage.setItem(layoutOf(RESULT_KIND).itemKey('newer'), text);
  openHistory();
  await screen.findByText(notice);
  expect(screen.getAllByTestId('history-row')).toHaveLength(1);
});

it('shows a failed read as a failure, and recovers on Retry', async () => {
  await saveTwo();
  await jest.mocked(AsyncStorage.multiGet).withImplementation(
    () => Promise.reject(new Error('Disk unreadable')),
    async () => {
      openHistory();
      await screen.findByText('Disk unreadable');
    },
  );
  expect(screen.queryByText('No tests yet')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findAllByTestId('history-row')).toHaveLength(2);
});
