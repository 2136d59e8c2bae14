import { FAILURE_MESSAGES } from '@gaugelark/core/speedtest/failure';
import { StandIn } from '@gaugelark/core/testing/standIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as KeepAwake from 'expo-keep-awake';
import * as Location from 'expo-location';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState } from 'react-native';
import { ResultScreen } from '@/features/results/ResultScreen';
import strings from '@/locales/en/speedTest';
import { listResults, readResult } from '@/repositories/results';
import { measureResult } from '@/repositories/speedTests';
import { changePreferences } from '@/stores/preferences';
import { useTestActivity } from '@/stores/testActivity';
import { setNetwork } from '@/testing/fakeNetwork';
import { renderScreens } from '@/testing/render';
import { SpeedTestScreen } from './SpeedTestScreen';

let mockServer: StandIn;
jest.mock('expo/fetch', () => ({
  fetch: (url: string, init: never) => mockServer.fetch(url, init),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const HOME_URL = 'https://speed.example';
const WHOLE_TEST_MS = 20_000;
const appStateListeners = new Set<(state: never) => void>();

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name: string) => screen.getByRole('button', { name });
const saved = async () => (await listResults()).results;
const savedResult = async () => (await readResult((await saved())[0]!.id))!;
const listRequests = () => mockServer.seen.filter(({ path }) => path.endsWith('/servers'));
const toBackground = () => appStateListeners.forEach((listener) => listener('background' as never));
const permit = (status: string) =>
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status } as never);

async function open(url = '/speed-test?start=1') {
  const Blank = () => null;
  const routes = { 'speed-test': SpeedTestScreen, 'results/[id]': ResultScreen };
  renderScreens({ index: Blank, settings: Blank, ...routes });
  await act(async () => router.push(url as never));
  await pass(0);
}

beforeEach(async () => {
  jest.clearAllMocks();
  mockServer = new StandIn({ downloadMbps: 20, uploadMbps: 5, roundTripMs: 40 });
  permit('undetermined');
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await changePreferences({ serverUrl: HOME_URL });
});

describe('a test that goes well', () => {
  it('shows each phase and figure, then gives way to the saved result', async () => {
    await open();
    expect(screen.getByLabelText('Latency: running')).toBeOnTheScreen();
    expect(screen).toHaveSearchParams({});
    await pass(4000);
    expect(screen.getByText('Stand-in · Wi-Fi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Download: running')).toBeOnTheScreen();
    expect(Number(screen.getByTestId('gauge-reading').props.children)).toBeCloseTo(20, -0.5);
    expect(screen.getByText('40')).toBeOnTheScreen();
    expect(KeepAwake.deactivateKeepAwake).not.toHaveBeenCalled();

    await pass(WHOLE_TEST_MS);
    const result = await savedResult();
    expect(result).toMatchObject({ networkType: 'WIFI', carrier: null, lat: null, synced: false });
    expect(result.uploadMbps).toBeCloseTo(5, 0);
    expect(screen).toHavePathname(`/results/${result.id}`);
    expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    const spoken = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls;
    expect(spoken.map(([words]) => words.replace(/\d+(\.\d+)?/g, 'N'))).toEqual([
      'Measuring latency',
      'Latency N ms. Measuring download',
      'Download N Mbps. Measuring upload',
      'Test finished. Download N Mbps, upload N Mbps, latency N ms',
    ]);

    act(() => router.back());
    expect(screen).toHavePathname('/');
  });

  it('redraws the figures that move, and nothing around them', async () => {
    await open();
    await pass(3000);
    // An element keeps its props object until its component renders again.
    const stillParts = () => [
      screen.getByText('Speed Test').props,
      screen.getByLabelText('Download: running').props,
      screen.getByTestId('gauge').props,
      screen.getByText('Jitter').props,
      screen.getByText('Cancel').props,
    ];
    const [before, reading] = [stillParts(), screen.getByTestId('gauge-reading').props.children];
    mockServer.settings.downloadMbps = 40;
    await pass(1500);
    expect(screen.getByTestId('gauge-reading').props.children).not.toBe(reading);
    stillParts().forEach((props, at) => expect(props === before[at]).toBe(true));
  });

  it('waits when opened directly, and takes a double tap as one', async () => {
    await open('/speed-test');
    await pass(1000);
    expect(mockServer.seen).toEqual([]);
    fireEvent.press(button('Start Test'));
    await pass(150);
    fireEvent.press(button('Cancel'));
    await pass(WHOLE_TEST_MS);
    expect(listRequests()).toHaveLength(1);
    expect(await saved()).toHaveLength(1);
  });

  it.each([
    ['stamps a fix that arrives in time', 3000, 50.1],
    ['does not wait for a slow fix', 10 * WHOLE_TEST_MS, null],
  ])('%s', async (_, delayMs, lat) => {
    permit('granted');
    jest.mocked(Location.getCurrentPositionAsync).mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return { coords: { latitude: 50.1, longitude: 8.6 }, timestamp: Date.now() } as never;
    });
    await open();
    await pass(WHOLE_TEST_MS);
    expect((await savedResult()).lat).toBe(lat);
  });

  it('falls back to the last list of the same home server, and of no other', async () => {
    await open();
    await pass(WHOLE_TEST_MS);
    mockServer.settings.middlebox = async ({ path }, forward) =>
      path.endsWith('/servers') ? Promise.reject(new TypeError('Reset')) : forward();
    fireEvent.press(button('Test again'));
    await pass(WHOLE_TEST_MS);
    expect(await saved()).toHaveLength(2);

    await act(() => changePreferences({ serverUrl: 'https://other.example' }));
    fireEvent.press(button('Test again'));
    await pass(WHOLE_TEST_MS);
    expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
  });
});

describe('a test that ends early', () => {
  it.each([
    ['Cancel', () => fireEvent.press(button('Cancel')), 'Test cancelled. Nothing was saved.'],
    ['the background', toBackground, 'The app went to the background'],
    ['a switch to cellular', () => setNetwork('CELLULAR'), 'The network changed'],
    ['going offline', () => setNetwork('NONE'), 'The device went offline'],
    ['leaving the screen', () => router.back(), null],
  ])('stops every request and saves nothing on %s', async (_, interrupt, message) => {
    await open();
    await pass(3000);
    expect(mockServer.open.size).toBeGreaterThan(0);
    await act(async () => interrupt());
    await pass(0);
    expect(mockServer.open.size).toBe(0);
    expect(useTestActivity.getState().running).toBe(false);
    await pass(WHOLE_TEST_MS);
    expect(await saved()).toEqual([]);
    if (message) expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('says that the server is unreachable, and retries', async () => {
    mockServer.settings.reachable = false;
    await open();
    await pass(WHOLE_TEST_MS);
    expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
    expect(await saved()).toEqual([]);
    mockServer.settings.reachable = true;
    fireEvent.press(button('Retry'));
    await pass(WHOLE_TEST_MS);
    expect(await saved()).toHaveLength(1);
  });

  it('obeys the data limit of the settings', async () => {
    await changePreferences({ dataLimitBytes: 1_000_000 });
    await open();
    await pass(WHOLE_TEST_MS);
    expect(screen.getByText('The data limit is too low')).toBeOnTheScreen();
    expect(button('Open Settings')).toBeOnTheScreen();
  });

  it('has words for every way that the engine can fail', () => {
    expect(Object.keys(FAILURE_MESSAGES).filter((code) => !(code in strings.failure))).toEqual([
      'cancelled',
    ]);
  });

  it('keeps the figures when the save fails, and saves them on request', async () => {
    await open();
    await pass(3000);
    const write = jest.mocked(AsyncStorage.setItem);
    const realWrite = write.getMockImplementation();
    write.mockRejectedValue(new Error('Disk full'));
    await pass(WHOLE_TEST_MS);
    write.mockImplementation(realWrite);
    expect(screen.getByText('The result could not be saved')).toBeOnTheScreen();
    expect(screen.getByText('40')).toBeOnTheScreen();
    fireEvent.press(button('Back'));
    expect(screen.getByText('Leave without saving the result?')).toBeOnTheScreen();
    fireEvent.press(button('Stay'));
    fireEvent.press(button('Save again'));
    await pass(100);
    expect(screen.getByTestId('result-latency')).toHaveTextContent('40');
    expect(await saved()).toHaveLength(1);
  });
});

describe('a test that cannot start', () => {
  it('is disabled offline, and recovers without starting by itself', async () => {
    setNetwork('NONE');
    await open();
    await pass(100);
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(button('Start Test')).toBeDisabled();
    await act(async () => setNetwork('WIFI'));
    await pass(100);
    expect(screen.queryByText('No connection')).toBeNull();
    expect(button('Start Test')).toBeEnabled();
    expect(mockServer.seen).toEqual([]);
  });

  it('is refused while the app is hidden already', async () => {
    AppState.currentState = 'background';
    await open();
    await pass(WHOLE_TEST_MS);
    expect(screen.getByText('The app went to the background')).toBeOnTheScreen();
    expect(mockServer.seen).toEqual([]);
  });

  it('sends a phone with no server to Settings', async () => {
    await changePreferences({ serverUrl: null });
    await open();
    expect(screen.getByText('No server yet')).toBeOnTheScreen();
    fireEvent.press(button('Open Settings'));
    expect(screen).toHavePathname('/settings');
  });

  it('leaves the link to a drive’s test, which outlasts the background', async () => {
    await open('/speed-test');
    const step = measureResult({ sessionId: 'drive-1', survivesBackground: true });
    await pass(1000);
    fireEvent.press(button('Start Test'));
    await pass(0);
    expect(screen.getByText('Another test is running')).toBeOnTheScreen();
    act(toBackground);
    await pass(WHOLE_TEST_MS);
    expect(await step).toMatchObject({ sessionId: 'drive-1', workOrderId: null });
  });
});
