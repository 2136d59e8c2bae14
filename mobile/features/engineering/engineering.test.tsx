import { DEFAULT_PREFERENCES } from '@gaugelark/core/records/preferences';
import type { TestResult } from '@gaugelark/core/records/testResult';
import { androidRadio, lteCell } from '@gaugelark/core/rf/testing/rawReadings';
import { Collection } from '@gaugelark/core/storage/collection';
import { FEEDBACK_KIND } from '@gaugelark/core/storage/feedbackKind';
import { StandIn } from '@gaugelark/core/testing/standIn';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { installFakeProbe } from '@/modules/device-probe/testing/fakeProbe';
import { listSessions, readSession } from '@/repositories/sessions';
import { measureResult, type TestRequest } from '@/repositories/speedTests';
import { keyValueStore } from '@/services/keyValueStore';
import { changePreferences } from '@/stores/preferences';
import { setNetwork } from '@/testing/fakeNetwork';
import { renderScreens } from '@/testing/render';
import { EngineeringScreen } from './EngineeringScreen';
import { EngineeringSection } from './EngineeringSection';
import { SavedRecordingScreen } from './SavedRecordingScreen';

let mockServer: StandIn;
jest.mock('expo/fetch', () => ({
  fetch: (url: string, init: never) => mockServer.fetch(url, init),
}));

const FAR = { id: 'far', name: 'Far away', url: 'https://far.example' };
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(100);
}

async function turn(on: boolean) {
  fireEvent(screen.getByTestId('engineering-switch'), 'valueChange', on);
  await pass(10);
}

async function open() {
  renderScreens({
    index: EngineeringSection,
    'engineering/index': EngineeringScreen,
    'engineering/[id]': SavedRecordingScreen,
  });
  await pass(10);
}

/** A whole test, as the server saw it and as its result tells it. */
async function runTest(request?: TestRequest) {
  mockServer.seen.length = 0;
  let result!: TestResult;
  await act(async () => {
    [result] = await Promise.all([measureResult(request), jest.advanceTimersByTimeAsync(25_000)]);
  });
  const { serverId, download, upload } = result;
  const downloads = mockServer.seen.filter(({ query }) => Number(query.bytes) > 0);
  const uploads = mockServer.seen.filter(({ path }) => path.endsWith('/upload'));
  return {
    serverId,
    origin: downloads.at(-1)?.origin,
    durationsMs: [download.durationMs, upload.durationMs],
    streams: [download.streams, upload.streams],
    lastSizes: [
      Number(downloads.at(-1)?.query.bytes),
      (uploads.at(-1)?.init.body as Uint8Array).byteLength,
    ],
  };
}

beforeEach(async () => {
  mockServer = new StandIn({ downloadMbps: 20, uploadMbps: 5, otherServers: [FAR] });
  mockServer.settings.middlebox = async (request, forward) => {
    if (request.origin === FAR.url) await mockServer.delay(request, 20);
    return forward();
  };
  await changePreferences({ ...DEFAULT_PREFERENCES, serverUrl: 'https://speed.example' });
});

test('after its warning, each setting changes the test, and off restores the plan', async () => {
  installFakeProbe();
  await open();
  const automatic = await runTest();
  expect(automatic).toMatchObject({ serverId: 'stand-in', durationsMs: [5000, 5000] });
  expect(automatic.streams).not.toEqual([2, 2]);
  expect(automatic.lastSizes).not.toContain(2_000_000);

  await turn(true);
  await press('Cancel');
  expect(screen.queryByText('Open Engineering Mode')).toBeNull();
  await turn(true);
  await press('Turn on');
  await press('Open Engineering Mode');
  const choices = {
    Server: /Far away/,
    Duration: '7 s',
    Threads: '2 threads',
    'Test file size': '2 MB',
  };
  for (const [label, choice] of Object.entries(choices)) {
    await press(`${label}: Automatic`);
    await press(choice, 'radio');
  }
  act(() => router.back());
  expect(await runTest()).toEqual({
    serverId: FAR.id,
    origin: FAR.url,
    durationsMs: [7000, 7000],
    streams: [2, 2],
    lastSizes: [2_000_000, 2_000_000],
  });
  const { lastSizes: _, ...plan } = automatic;
  expect(await runTest({ sessionId: 'drive-1' })).toMatchObject(plan);

  await turn(false);
  const restored = await runTest();
  expect(restored).toMatchObject(plan);
  expect(restored.lastSizes).not.toContain(2_000_000);
});

test('charts the signal, and keeps it as a session with its outage', async () => {
  const probe = installFakeProbe({ radio: androidRadio() });
  setNetwork('CELLULAR');
  await changePreferences({ engineeringMode: true });
  await open();
  await press('Open Engineering Mode');
  await press('Start recording');
  probe.radio = androidRadio({ cells: [lteCell({ rsrp: -110, sinr: 0 })] });
  await pass(2000);
  expect(screen.getByLabelText('RSRP over time, between −110 dBm and −98 dBm')).toBeOnTheScreen();
  setNetwork('NONE');
  await pass(14_000);
  expect(screen.getByText('Recording · 9 samples')).toBeOnTheScreen();

  if (Platform.OS === 'android') await press('Open network settings');
  else expect(screen.getByText(/does not let apps open/)).toBeOnTheScreen();
  expect(probe.settingsOpened).toBe(Platform.OS === 'android' ? 1 : 0);

  act(() => router.back());
  await pass(10_000);
  const { id } = (await listSessions()).sessions[0]!.session;
  const { session, samples } = (await readSession(id))!;
  expect(session).toMatchObject({ kind: 'engineering', state: 'stopped', distanceM: null });
  expect(samples.map(({ rat }) => rat)).toEqual(['LTE', 'LTE', ...Array(7).fill('NONE')]);
  const { entries } = await new Collection(keyValueStore, FEEDBACK_KIND).list(null);
  expect(entries).toMatchObject([{ summary: { auto: true, sessionId: id } }]);

  await press('Open Engineering Mode');
  await press(/9 samples/);
  await press('SINR', 'tab');
  expect(screen.getByLabelText('SINR over time, between 0 dB and 12 dB')).toBeOnTheScreen();
});
