import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import * as Location from 'expo-location';
import { Platform, Vibration } from 'react-native';
import { installFakeProbe } from '@/modules/device-probe/testing/fakeProbe';
import { stopAllRecording } from '@/repositories/drives';
import { beginSession, listSessions, readSession } from '@/repositories/sessions';
import { setNetwork } from '@/testing/fakeNetwork';
import { renderScreens } from '@/testing/render';
import { DriveBanner } from './DriveBanner';
import { DriveScreen } from './DriveScreen';
import { DriveSummaryScreen } from './DriveSummaryScreen';

type Task = (body: { data: unknown }) => Promise<void>;

jest.mock('expo-task-manager', () => {
  const tasks: Task[] = [];
  return { tasks, defineTask: (_name: string, task: Task) => tasks.push(task) };
});
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getBatteryLevelAsync: async () => 0.8,
  getBatteryStateAsync: async () => 1,
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: async () => true,
  watchPositionAsync: async () => ({ remove() {} }),
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
}));
jest.mock('react-native/Libraries/PermissionsAndroid/PermissionsAndroid', () => ({
  __esModule: true,
  default: { PERMISSIONS: {}, RESULTS: {}, requestMultiple: async () => ({}) },
}));

const onAndroid = Platform.OS === 'android';
const location = jest.mocked(Location);
const answer = (granted: boolean) =>
  ({ granted, status: granted ? 'granted' : 'denied', canAskAgain: true }) as never;
const ROUTES = { index: DriveBanner, 'drive/index': DriveScreen, 'drive/[id]': DriveSummaryScreen };

let probe: ReturnType<typeof installFakeProbe>;

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function deliverFix(latitude: number) {
  const coords = { latitude, longitude: 11.5, accuracy: 3 };
  const [task]: Task[] = jest.requireMock('expo-task-manager').tasks;
  return task!({ data: { locations: [{ coords, timestamp: Date.now() }] } });
}

async function startDriving() {
  renderScreens(ROUTES, '/drive?start=1');
  await screen.findByText('Recording');
}

beforeEach(() => {
  jest.clearAllMocks();
  probe = installFakeProbe();
  setNetwork('CELLULAR');
  location.requestForegroundPermissionsAsync.mockResolvedValue(answer(true));
  location.getBackgroundPermissionsAsync.mockResolvedValue(answer(true));
});

afterEach(() => act(stopAllRecording));

it('does not start without location', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue(answer(false));
  renderScreens(ROUTES, '/drive');
  press('Network Test');
  expect(await screen.findByText('Location needed for drive tests')).toBeTruthy();
  expect((await listSessions()).sessions).toEqual([]);
});

it('records fixes from the background task, and frees everything at Stop', async () => {
  await startDriving();
  expect(location.startLocationUpdatesAsync.mock.calls[0]?.[1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Drive test in progress' },
  });
  expect(KeepAwake.activateKeepAwakeAsync).not.toHaveBeenCalled();
  for (let second = 0; second < 5; second++) {
    await deliverFix(48 + second * 0.0002);
    await pass(1000);
  }
  expect(screen.getByText(onAndroid ? 'RSRP, dBm' : 'Latency, ms')).toBeTruthy();
  press('Stop');
  fireEvent.press(screen.getByTestId('dialog-confirm'));
  expect(await screen.findByTestId('session-distance')).toHaveTextContent('89 m');
  expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  expect(probe.tickIntervalMs).toBeNull();
});

it('keeps the screen on, and says why, without the all-the-time permission', async () => {
  location.getBackgroundPermissionsAsync.mockResolvedValue(answer(false));
  await startDriving();
  expect(screen.getByText(/needs location allowed all the time/)).toBeTruthy();
  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('warns while the store fails, and no longer once it works', async () => {
  await startDriving();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation();
  setItem.mockImplementation(() => Promise.reject(new Error('disk full')));
  await pass(4000);
  expect(screen.getByText('Records are not being saved')).toBeTruthy();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  setItem.mockImplementation(working);
  await pass(4000);
  expect(screen.queryByText('Records are not being saved')).toBeNull();
});

it('offers a drive that a kill left behind, paused', async () => {
  await beginSession({ kind: 'drive', workOrderId: null });
  renderScreens(ROUTES);
  await screen.findByText('A drive test is paused.');
  press('Open Drive Test');
  expect(await screen.findByText(/The app was closed during this drive/)).toBeTruthy();
  press('Resume');
  expect(await screen.findByText('Recording')).toBeTruthy();
});

it('ends location updates that outlived their recording', async () => {
  await deliverFix(48);
  expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

if (onAndroid) {
  it('pauses with a warning when the battery is hot', async () => {
    await startDriving();
    expect(Vibration.vibrate).not.toHaveBeenCalled();
    probe.batteryTenthsC = 451;
    await pass(5000);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
    expect(screen.getByText(/the battery is above 45 °C/)).toBeTruthy();
    expect(screen.getByText('Paused')).toBeTruthy();
  });

  it('samples from the native tick while no timer fires', async () => {
    await startDriving();
    await pass(500);
    const startMs = performance.now();
    const now = jest.spyOn(performance, 'now');
    for (let second = 1; second <= 20; second++) {
      now.mockReturnValue(startMs + second * 1000);
      await act(async () => probe.tick());
    }
    await act(stopAllRecording);
    now.mockRestore();
    const [drive] = (await listSessions()).sessions;
    expect((await readSession(drive!.session.id))?.samples.length).toBeGreaterThan(20);
  });
}
