import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import type { TestResult } from '@gaugelark/core/records/testResult';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { readResult, saveResult } from '@/repositories/results';
import { changePreferences } from '@/stores/preferences';
import { renderScreens } from '@/testing/render';
import { ResultScreen } from './ResultScreen';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
}));

const PLACED = { lat: 50.1109, lon: 8.6821, cellId: '27447297' };
const { download, upload } = sampleResult();

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function show(id: string) {
  renderScreens({ index: () => null, 'results/[id]': ResultScreen }, `/results/${id}`);
}

async function open(changes: Partial<TestResult> = {}) {
  await saveResult(sampleResult(changes));
  show('result-1');
  await screen.findByTestId('result-download');
  await act(() => jest.advanceTimersByTimeAsync(10));
}

function expectTexts(...texts: (string | RegExp)[]) {
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
}

beforeEach(() => changePreferences({ speedUnit: 'Mbps' }));

it('shows every figure, the verdicts and where the test ran', async () => {
  await open(PLACED);
  expect(screen.getByTestId('result-download')).toHaveTextContent('48.3');
  expect(screen.getByTestId('result-upload')).toHaveTextContent('9.65');
  expect(screen.getByTestId('result-latency')).toHaveTextContent('41');
  expectTexts('1.2', '138 ms', '152 ms', 'LTE · Example Mobile', '27447297', 'Frankfurt 1');
  expectTexts('39 MB in 11 s', '4 down, 4 up', 'warm-up', /not packet loss/);
  expect(screen.getByTestId('verdict-video')).toHaveTextContent(/Good$/);
  expect(screen.getByTestId('verdict-calls')).toHaveTextContent(/Held back by latencyFair$/);
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

it('uses the chosen unit for the figures and the curves', async () => {
  await changePreferences({ speedUnit: 'MB/s' });
  await open();
  expect(screen.getByTestId('result-download')).toHaveTextContent('6.04');
  expectTexts('8 MB/s');
});

it('says what is unknown and what limited the figures', async () => {
  await open({
    sameDevice: true,
    download: { ...download, loadedLatencyMs: null, limitedBy: 'device' },
    upload: { ...upload, limitedBy: 'dataLimit' },
  });
  expectTexts('not measured', 'Not available on this device', /server is on this device/);
  expectTexts(/could not keep up with the download/, /The upload ended early/);
  await press('Share');
  expect(screen.getByTestId('share-preview')).toHaveTextContent(
    /same device.*Limited by the device.*data limit/,
  );
});

it('asks for location only when the offer is taken', async () => {
  await open();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValueOnce({ status: 'granted' } as never);
  await press('Add location to results');
  expect(await screen.findByText(/Location is allowed/)).toBeOnTheScreen();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('shares the previewed text, with location and cell only while switched on', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open(PLACED);
  await press('Share');
  fireEvent(screen.getByLabelText('Include location'), 'valueChange', true);
  const preview = screen.getByTestId('share-preview').props.children;
  await press('Share summary');
  expect(share).toHaveBeenCalledWith({ message: preview });
  expect(preview.split('\n').slice(1)).toEqual([
    'Download: 48.3 Mbps',
    'Upload: 9.65 Mbps',
    'Latency: 41 ms',
    'Jitter: 1.2 ms',
    'Loss: 0%',
    'Network: LTE · Example Mobile',
    'Location: 50.1109, 8.6821',
  ]);

  await press('Share');
  fireEvent(screen.getByLabelText('Include cell'), 'valueChange', true);
  expect(screen.getByTestId('share-preview')).toHaveTextContent(/Mobile Cell: 27447297$/);
});

it('deletes only after a confirmation, and shows a failure', async () => {
  await open();
  await press('Delete');
  await press('Cancel');
  expect(await readResult('result-1')).not.toBeNull();

  await press('Delete');
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Disk error'));
  fireEvent.press(screen.getByTestId('dialog-confirm'));
  expect(await screen.findByText(/could not be deleted. Disk error/)).toBeOnTheScreen();

  fireEvent.press(screen.getByTestId('dialog-confirm'));
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(await readResult('result-1')).toBeNull();
});

it('says so when there is no such result', async () => {
  show('gone');
  expect(await screen.findByText('Result not found')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
