import { expect, it } from 'vitest';
import { DRIVE_LIMIT_MS } from '../drive/driveRig';
import { sampleAt, sessionOf, START_MS } from '../sessions/testing/sampleRecords';
import { openDriveStore } from '../storage/driveStore';
import { SessionStore } from '../storage/sessionStore';
import { createMemoryStore } from '../storage/testing/memoryStore';
import { VirtualClock } from '../testing/virtualClock';
import { kpiSeriesOf } from './kpiSeries';
import { rfReadingSchema } from './reading';
import { SignalRecorder, type SignalStatus } from './signalRecorder';

/** A recording on a modem that takes 800 ms to answer. */
async function record() {
  const [clock, values] = [new VirtualClock(), createMemoryStore()];
  const session = sessionOf({ kind: 'engineering', distanceM: null });
  const sessions = new SessionStore(values);
  const reports: SignalStatus[] = [];
  const wait = (ms: number) => new Promise<void>((done) => clock.after(ms, done));
  const cell = rfReadingSchema.parse(sampleAt(0));
  const recorder = new SignalRecorder(
    {
      clock,
      wallMs: () => START_MS + clock.nowMs(),
      readConditions: () => wait(800).then(() => ({ networkType: 'LTE', carrier: null, cell })),
      store: openDriveStore(values, session.id, null),
      onChange: (status) => reports.push(status),
    },
    session,
    null,
  );
  await sessions.save(session, null);
  recorder.start();
  const stored = async () => (await sessions.read(session.id, null))!;
  return { clock, values, recorder, reports, stored, pass: (ms: number) => clock.run(wait(ms)) };
}

it('samples every 2 s despite a slow modem, and nothing after it stops', async () => {
  const { recorder, pass, stored } = await record();
  await pass(6400);
  await recorder.stop();
  await pass(10_000);
  const { session, samples } = await stored();
  expect(samples.map(({ ts }) => Date.parse(ts) - START_MS)).toEqual([800, 2800, 4800]);
  expect(session.state).toBe('stopped');
});

it('loses nothing to a full disk, and is not finished until all is stored', async () => {
  const { recorder, values, reports, pass, stored } = await record();
  await pass(1000);
  values.writesLeft = 0;
  await pass(4000);
  await recorder.stop();
  expect(reports.at(-1)).toMatchObject({ phase: 'stopping', sampleCount: 1 });
  expect(reports.at(-1)?.storeFailure?.message).toBe('disk full');
  values.writesLeft = Infinity;
  await recorder.stop();
  expect(reports.at(-1)).toMatchObject({ phase: 'finished', sampleCount: 3, storeFailure: null });
  expect((await stored()).samples).toHaveLength(3);
});

it('ends by itself at the limit', async () => {
  const { clock, reports, pass } = await record();
  clock.block(DRIVE_LIMIT_MS);
  await pass(5000);
  expect(reports.at(-1)?.phase).toBe('finished');
  expect(clock.pendingTimers).toBe(0);
});

it('charts no line across a missing value, an old reading or a gap', () => {
  const { runs, spanMs, range } = kpiSeriesOf(
    [
      sampleAt(0, { sinr: 0 }),
      sampleAt(2),
      sampleAt(4, { sinr: null }),
      sampleAt(6),
      sampleAt(8, { sinr: 30, ageMs: 60_000 }),
      sampleAt(10),
      sampleAt(40),
    ],
    'sinr',
  );
  expect(runs.map((run) => run.map(({ atMs }) => atMs / 1000))).toEqual([[0, 2], [6], [10], [40]]);
  expect({ spanMs, range }).toEqual({ spanMs: 40_000, range: { lowest: 0, highest: 12 } });
});
