import { sampleResult } from '@gaugelark/core/records/testing/sampleResult';
import { fetch } from 'expo/fetch';
import { changePreferences } from '@/stores/preferences';
import { useSyncStatus } from '@/stores/syncStatus';
import { useTestActivity } from '@/stores/testActivity';
import { setNetwork } from '@/testing/fakeNetwork';
import { signInAs } from '@/testing/identity';
import { countAllUnsent, countUnsent, signOut } from './account';
import { pingFromPhone } from './phonePing';
import { readResult } from './results';
import { startSync, withSyncStopped } from './sync';
import { outbox } from './syncOutbox';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

let server: 'up' | 'down' | 'hanging' | 'expired' | 'full' | 'slow';
let uploads: { token: string; signal: AbortSignal }[];
let traffic: string[];
let stop: () => void;

const pass = (ms = 1) => jest.advanceTimersByTimeAsync(ms);
const isSynced = async () => (await readResult('result-1'))?.synced;

beforeEach(async () => {
  jest.useFakeTimers();
  uploads = [];
  traffic = [];
  jest.mocked(fetch).mockImplementation(async (url, init: any) => {
    traffic.push(new URL(url).pathname);
    if (String(url).endsWith('/sync')) {
      uploads.push({ token: init.headers.Authorization, signal: init.signal });
    }
    if (server === 'down') throw new Error('Network request failed');
    if (server === 'hanging')
      await new Promise((_, fail) => init.signal.addEventListener('abort', fail));
    if (server === 'slow') await new Promise((done) => setTimeout(done, 1500));
    const text = async () => JSON.stringify({ outcomes: [{ status: 'stored' }], message: 'Full' });
    const status = { expired: 401, full: 507 }[server as string] ?? 200;
    return { status, headers: new Map(), text } as never;
  });
  await outbox.results.save(sampleResult(), await signInAs());
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

async function startWith(state: typeof server) {
  server = state;
  stop = startSync();
  await pass();
}

it('aborts an upload for a speed test, sends nothing during it, and goes on after it', async () => {
  await startWith('hanging');
  useTestActivity.setState({ running: true });
  server = 'up';
  setNetwork('CELLULAR');
  await pass(60_000);
  expect(uploads.map(({ signal }) => signal.aborted)).toEqual([true]);
  expect(await isSynced()).toBe(false);

  useTestActivity.setState({ running: false });
  await pass();
  expect(await isSynced()).toBe(true);
});

it('sends at once when the connection returns, but not for a repeated state', async () => {
  await startWith('down');
  setNetwork('WIFI');
  await pass();
  setNetwork('WIFI');
  await pass();
  expect(uploads).toHaveLength(2);

  server = 'up';
  setNetwork('NONE');
  setNetwork('WIFI');
  await pass();
  expect(await isSynced()).toBe(true);
});

it("keeps a member's work through a 401 and another member's sign-in, and then sends it", async () => {
  await startWith('expired');
  await pass(60_000);
  server = 'up';
  await signOut();
  await signInAs({ userId: 'other' }, { token: 'others' });
  await pass(60_000);
  expect([await countUnsent(), await countAllUnsent(), await isSynced()]).toEqual([
    0,
    1,
    undefined,
  ]);

  await signInAs({}, { token: 'fresh' });
  await pass();
  expect(uploads.map(({ token }) => token)).toEqual(['Bearer test-token', 'Bearer fresh']);
  expect([await countAllUnsent(), await isSynced()]).toEqual([0, true]);
});

it('gives a full server’s reason, and keeps the record until there is room', async () => {
  await startWith('full');
  expect(useSyncStatus.getState().failure?.message).toBe('Full');
  server = 'up';
  await pass(2000);
  expect(await isSynced()).toBe(true);
});

it('has stopped by the time an erasing task runs', async () => {
  await startWith('hanging');
  const during = await withSyncStopped(async () => {
    server = 'up';
    await pass(60_000);
    return [useSyncStatus.getState().sending, uploads.length];
  });
  expect(during).toEqual([false, 1]);
  await pass();
  expect(await isSynced()).toBe(true);
});

describe('a ping from the phone', () => {
  const PING = '/speedtest/servers';
  beforeEach(() => changePreferences({ serverUrl: 'https://org.example' }));

  it('waits for the answer to an upload, and goes before the next one', async () => {
    await outbox.deletions.save({ id: 'mark', resultId: 'gone' }, await signInAs());
    await startWith('slow');
    const ping = pingFromPhone();
    await pass(1400);
    expect(traffic).toEqual(['/results/gone']);
    await pass(1400);
    expect(traffic).toEqual(['/results/gone', PING]);
    expect(useSyncStatus.getState().failure).toBeNull();
    await pass(5000);
    await ping;
    expect([traffic.at(-1), await isSynced()]).toEqual(['/sync', true]);
  });

  it('aborts an upload that takes over 2 s more', async () => {
    await startWith('hanging');
    server = 'up';
    const ping = pingFromPhone();
    await pass(1900);
    expect([traffic, uploads[0]?.signal.aborted]).toEqual([['/sync'], false]);
    await pass(200);
    await ping;
    expect([traffic[1], uploads[0]?.signal.aborted]).toEqual([PING, true]);
  });
});
