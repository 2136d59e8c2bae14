import { expect, it, vi } from 'vitest';
import type { Feedback } from '../records/feedback';
import type { NetworkType } from '../records/fields';
import { planPointsOf } from '../sessions/signalValues';
import { measured } from '../sessions/stepFigures';
import { sessionOf, START_MS } from '../sessions/testing/sampleRecords';
import { SessionStore } from '../storage/sessionStore';
import { createMemoryStore } from '../storage/testing/memoryStore';
import { VirtualClock } from '../testing/virtualClock';
import { Walk, type WalkRig } from './walk';

const OWNER = { memberId: 'engineer', serverUrl: 'https://org.example' };
const [HALL, STAIRS, LIFT] = [0.1, 0.2, 0.3].map((x) => ({ x, y: 0.5 })) as [Spot, Spot, Spot];
type Spot = { x: number; y: number };

async function setUp() {
  const store = createMemoryStore();
  const sessions = new SessionStore(store);
  await sessions.save(sessionOf({ id: 'w', kind: 'inbuilding' }), OWNER);
  const clock = new VirtualClock();
  const phone = { networkType: 'LTE' as NetworkType, pings: 0, reports: [] as Feedback[] };
  const rig = {
    clock,
    sessions,
    wallMs: () => START_MS + clock.nowMs(),
    readNetwork: async () => ({ networkType: phone.networkType, carrier: 'Test Mobile' }),
    readCell: async () => null,
    ping: vi.fn<WalkRig['ping']>(async () => measured({ latencyMs: ++phone.pings, lossPct: 0 })),
    saveFeedback: vi.fn(async (event: Feedback) => void phone.reports.push(event)),
    onReportFailure: vi.fn(),
  };
  const read = async () => (await sessions.read('w', OWNER))!;
  async function points() {
    const { samples, steps } = await read();
    expect(steps.map(({ floorX }) => floorX)).toEqual(samples.map(({ floorX }) => floorX));
    return planPointsOf(samples, steps).points;
  }
  const wait = (ms: number) => clock.run(new Promise<void>((done) => clock.after(ms, done)));
  return { store, rig, phone, read, points, wait, open: () => new Walk(rig, 'w', OWNER) };
}

it('stores points, takes back the last, and changes nothing once finished', async () => {
  const { open, points, read } = await setUp();
  const walk = open();
  await walk.undo();
  await Promise.all([walk.measure(HALL), walk.measure(STAIRS), walk.undo(), walk.measure(LIFT)]);
  expect((await read()).unsentCount).toBe(0);
  await walk.finish();
  expect([await open().measure(HALL), await open().undo()]).toEqual(['closed', 'closed']);
  expect(await points()).toEqual([
    { ...HALL, value: 1 },
    { ...LIFT, value: 3 },
  ]);
  expect(await read()).toMatchObject({ session: { state: 'stopped' }, unsentCount: 5 });
});

it.each([
  ['measure', 0, [HALL]],
  ['measure', 1, [HALL]],
  ['measure', 2, [HALL]],
  ['measure', 3, [HALL]],
  ['undo', 0, [HALL]],
  ['undo', 1, []],
] as const)('a kill during %s, after %i writes, leaves whole points', async (act, writes, kept) => {
  const { open, points, store } = await setUp();
  await open().measure(HALL);
  store.writesLeft = writes;
  await expect(open()[act](STAIRS)).rejects.toThrow('disk full');
  store.writesLeft = Infinity;
  await open().measure(LIFT);
  expect(await points()).toMatchObject([...kept, LIFT]);
});

it.each(['interrupt', 'close'] as const)('keeps nothing of a ping cut off by %s', async (act) => {
  const { open, points, rig } = await setUp();
  const walk = open();
  rig.ping.mockImplementationOnce(async (signal) => {
    void walk[act]();
    signal.throwIfAborted();
    return measured({ latencyMs: null, lossPct: 100 });
  });
  expect(await walk.measure(HALL)).toBe('interrupted');
  expect(await points()).toEqual([]);
});

it('reports an outage of over 10 s once, retries a failed save, and stops when closed', async () => {
  const { open, phone, rig, wait } = await setUp();
  const walk = open();
  await wait(1500);
  phone.networkType = 'NONE';
  await wait(10_000);
  expect(rig.saveFeedback).not.toHaveBeenCalled();
  rig.saveFeedback.mockRejectedValueOnce(new Error('disk full'));
  await wait(30_000);
  expect(phone.reports).toMatchObject([
    { auto: true, sessionId: 'w', userId: 'engineer', carrier: 'Test Mobile' },
  ]);
  expect(rig.onReportFailure.mock.calls).toEqual([[new Error('disk full')], [null]]);
  await walk.close();
  expect(rig.clock.pendingTimers).toBe(0);
});
