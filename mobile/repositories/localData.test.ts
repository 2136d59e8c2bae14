import { beginRun } from '@gaugelark/core/ipTools/runRecord';
import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import { sampleAt, stepAt } from '@gaugelark/core/sessions/testing/sampleRecords';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { installFakeProbe } from '@/modules/device-probe/testing/fakeProbe';
import { readBattery } from '@/services/battery';
import { readDeviceFacts } from '@/services/device';
import { http } from '@/services/http';
import { changeIdentity, loadIdentity } from '@/stores/identity';
import { changePreferences, loadPreferences } from '@/stores/preferences';
import { secrets } from '@/testing/fakeSecureStore';
import { signInAs } from '@/testing/identity';
import { endSession } from '@/testing/sessions';
import { saveDeviceSnapshot } from './deviceSnapshots';
import { saveRun } from './diagnosticRuns';
import { saveReport } from './feedback';
import { keepFloorPlan, readFloorPlan } from './floorPlans';
import { eraseLocalData, readWorkAtRisk } from './localData';
import { exportLocalData } from './localExport';
import { saveResult } from './results';
import { beginSession, sessionStore } from './sessions';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PLAN = 'cGxhbg==';
const sentRequests = jest.fn(() => Promise.reject(new Error('Network Error')));
http.defaults.adapter = sentRequests;

/** One of each kind, saved as its screen saves it. */
async function saveOneOfEach() {
  installFakeProbe();
  const owner = await signInAs();
  await changePreferences({ speedUnit: 'MB/s' });
  await saveResult(sampleResult());
  await saveReport({ id: 'report', category: 'other', text: 'é📶', resultId: null, place: null });
  const run = beginRun('run', { tool: 'ping', host: 'localhost', count: 1 }, sampleAt(0).ts);
  await saveRun({ ...run, status: 'done' }, owner);
  await saveDeviceSnapshot({ ...readDeviceFacts(), ...(await readBattery()) });
  await keepFloorPlan('site', PLAN);
  const session = await beginSession({ id: 'site', kind: 'inbuilding', workOrderId: null });
  await sessionStore.samples.append('site', [sampleAt(0)]);
  await sessionStore.steps.append('site', [stepAt(0)]);
  await endSession(session);
}

async function exportEverything() {
  await exportLocalData('everything');
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(uri).text();
}

beforeEach(saveOneOfEach);

it("exports every kind of record, and a member's only while they are signed in", async () => {
  const text = await exportEverything();
  expect(text).not.toContain('test-token');
  expect(JSON.parse(text)).toMatchObject({
    settings: { speedUnit: 'MB/s' },
    results: [sampleResult()],
    feedback: [{ text: 'é📶' }],
    diagnosticRuns: [{ id: 'run' }],
    deviceSnapshots: [{ id: expect.any(String) }],
    sessions: [{ id: 'site' }],
    samples: [{ id: 'site-r0' }],
    steps: [{ id: 'site-s0' }],
    floorPlans: [{ sessionId: 'site', jpegBase64: PLAN }],
  });
  expect(await readWorkAtRisk()).toEqual({ ownCount: 5, othersHaveSome: false });

  await changeIdentity(() => null);
  const lists = Object.entries(JSON.parse(await exportEverything()))
    .filter(([, value]) => Array.isArray(value))
    .map(([name]) => name);
  expect(lists).toEqual(['deviceSnapshots', 'results']);
  expect(await readWorkAtRisk()).toEqual({ ownCount: 0, othersHaveSome: true });
});

it('deletes every key, file and secret, without a connection', async () => {
  await exportEverything();
  new File(Paths.cache, 'picked.jpg').create();
  await AsyncStorage.multiSet([
    ['copies/workPlan/a/0', 'text'],
    ['documents/preferences', '{"version":99}'],
  ]);
  sentRequests.mockClear();
  await eraseLocalData();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect([...Paths.cache.list(), ...Paths.document.list(), ...secrets]).toEqual([]);
  expect(await loadIdentity()).toBeNull();
  expect(await loadPreferences()).toMatchObject({ speedUnit: 'Mbps' });
  expect(sentRequests).toHaveBeenCalledTimes(1);
});

it('removes what it can when the store refuses, says so, and finishes when asked again', async () => {
  jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('Disk is read-only'));
  await expect(eraseLocalData()).rejects.toThrow('Disk is read-only');
  expect([await readFloorPlan('site'), secrets.size]).toEqual([null, 0]);
  await eraseLocalData();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
