import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { MAX_SYNC_BYTES, MAX_SYNC_RECORDS } from '../api/sync';
import { MAX_OUTPUT_LENGTH, type DiagnosticRun } from '../records/diagnosticRun';
import type { Feedback } from '../records/feedback';
import type { Session } from '../records/session';
import { sampleResult } from '../records/testing/sampleResult';
import { instantAt, sampleAt, sessionOf, stepAt } from '../sessions/testing/sampleRecords';
import type { Owner } from '../storage/layout';
import { withSyncedFlag } from '../storage/resultKind';
import { LinkError, MEMBER, SyncingPhone } from './testing/syncingPhone';

const OTHER = { ...MEMBER, memberId: 'other' };
const INDOORS = { kind: 'inbuilding', floorPlan: { width: 4, height: 3 } } as const;

let phone: SyncingPhone;
beforeEach(() => void (phone = new SyncingPhone()));

function report(id: string, change: Partial<Feedback> = {}): Feedback {
  const unknown = { resultId: null, eventType: null, sessionId: null, carrier: null, userId: null };
  const place = { lat: null, lon: null };
  return {
    id,
    createdAt: instantAt(0),
    category: 'other',
    text: '',
    auto: false,
    ...unknown,
    ...place,
    ...change,
  };
}

function run(id: string, change: Partial<DiagnosticRun> = {}): DiagnosticRun {
  const times = { startedAt: instantAt(0), endedAt: null };
  return {
    id,
    tool: 'dns',
    target: 'example.org',
    params: {},
    output: '',
    status: 'done',
    ...times,
    ...change,
  };
}

/** A stopped session with a step, a result and an event. */
async function record(
  id: string,
  samples: number,
  change: Partial<Session> = {},
  owner: Owner | null = MEMBER,
) {
  const { sessions, results, feedback } = phone.outbox;
  await sessions.samples.append(
    id,
    Array.from({ length: samples }, (_, at) => sampleAt(at)),
  );
  await sessions.steps.append(id, [stepAt(0)]);
  await results.save(sampleResult({ id: `${id}-result`, sessionId: id }), owner);
  await feedback.save(report(`${id}-event`, { sessionId: id }), owner);
  await sessions.save(sessionOf({ id, state: 'stopped', endedAt: instantAt(9), ...change }), owner);
}

const stateOf = async (id: string) =>
  (await phone.outbox.sessions.overview(id, MEMBER))?.session.state;
const isSynced = async (id: string) =>
  withSyncedFlag((await phone.outbox.results.get(id, MEMBER))!).synced;
const fail = (trouble: LinkError['trouble']) => Promise.reject(new LinkError(trouble));

it("sends all of one member's work and nobody else's, once, and keeps the local copy", async () => {
  await record('own', 2500);
  await record('others', 5, {}, OTHER);
  await record('personal', 5, {}, null);
  await record('elsewhere', 5, {}, { ...MEMBER, serverUrl: 'https://else.example' });
  await phone.outbox.runs.save(run('done'), MEMBER);
  expect((await phone.survey()).waitingCount).toBe(2505);
  expect(await isSynced('own-result')).toBe(false);

  await phone.round();
  expect(phone.held.size).toBe(2505);
  expect(Math.max(...phone.calls.map(({ records }) => records.length))).toBe(MAX_SYNC_RECORDS);
  expect(await isSynced('own-result')).toBe(true);
  expect(await phone.outbox.sessions.overview('own', MEMBER)).toMatchObject({
    session: { state: 'uploaded' },
    sampleCount: 2500,
  });
  phone.calls.length = 0;
  await phone.round();
  expect(phone.calls).toEqual([]);
  expect((await phone.survey(OTHER)).waitingCount).toBe(9);
});

it('tells the server that a session has ended only with its last rows', async () => {
  await record('long', 2500, { state: 'running', endedAt: null });
  const stopped = sessionOf({ id: 'long', state: 'stopped', endedAt: instantAt(9) });
  await phone.outbox.sessions.save(stopped, MEMBER);
  await phone.round();
  const sent = phone.calls
    .flatMap(({ records }) => records)
    .filter(({ kind }) => kind === 'session');
  const part = { revision: 1, record: { state: 'paused', endedAt: null } };
  expect(sent).toMatchObject([part, part, { revision: 2, record: stopped }]);
  expect(await stateOf('long')).toBe('uploaded');
});

it('holds back a diagnostic run and a building until they end, and sends a drive as it goes', async () => {
  await record('floor', 3, { ...INDOORS, state: 'running', endedAt: null });
  await record('drive', 4, { state: 'running', endedAt: null });
  await phone.outbox.runs.save(run('live', { status: 'running' }), MEMBER);
  await phone.round();
  expect([phone.heldCount('sample'), phone.heldCount('diagnosticRun')]).toEqual([4, 0]);
  expect(await phone.survey()).toMatchObject({ waitingCount: 1, lackingCount: 6 });
});

it('lets a plan that cannot get through hold up only its own session', async () => {
  await record('floor', 3, INDOORS);
  await record('drive', 3);
  phone.plans.set('floor', '/9j/');
  phone.before = (name) => name === 'uploadFloorPlan' && fail('silent');
  await expect(phone.round()).rejects.toThrow('silent');
  expect([await stateOf('floor'), await stateOf('drive')]).toEqual(['stopped', 'uploaded']);
  expect(phone.heldCount('sample')).toBe(6);
});

it('keeps a plan back while a recording pings, and its session unfinished', async () => {
  await record('floor', 3, INDOORS);
  phone.plans.set('floor', '/9j/');
  phone.plansWait = true;
  await phone.round();
  expect([phone.heldCount('sample'), phone.heldCount('plan')]).toEqual([3, 0]);
  expect(await stateOf('floor')).toBe('stopped');
  phone.plansWait = false;
  await phone.round();
  expect([phone.heldCount('plan'), await stateOf('floor')]).toEqual([1, 'uploaded']);
});

it('makes its batches smaller until they fit between two pings', async () => {
  await record('drive', 300);
  for (let round = 0; round < 20; round++) {
    const ping = new AbortController();
    phone.before = (_name, records) => {
      if (records.length > 100) ping.abort();
      return ping.signal.aborted && fail('cut');
    };
    await phone.round(MEMBER, ping.signal).catch(() => undefined);
  }
  expect([phone.heldCount('sample'), await stateOf('drive')]).toEqual([300, 'uploaded']);
});

it('never calls a session uploaded early, whichever calls, replies and writes fail', async () => {
  const fate = fc.constantFrom('fine', 'fine', 'cut', 'other', 'lostReply', 'fullDisk');
  const property = fc.asyncProperty(fc.array(fate, { maxLength: 14 }), async (fates) => {
    phone = new SyncingPhone();
    await record('floor', 70, INDOORS);
    phone.plans.set('floor', '/9j/');
    let now = 'fine';
    phone.before = () => {
      now = fates.shift() ?? 'fine';
      phone.store.writesLeft = now === 'fullDisk' ? fates.length % 4 : Infinity;
      return (now === 'cut' || now === 'other') && fail(now);
    };
    phone.after = () => now === 'lostReply' && fail('silent');
    for (let round = 0; round < 16 && (await stateOf('floor')) !== 'uploaded'; round++) {
      phone.store.writesLeft = Infinity;
      await phone.round().catch(() => undefined);
    }
    expect(await stateOf('floor')).toBe('uploaded');
    expect(phone.held.size).toBe(75);
    expect(await phone.survey()).toMatchObject({ lackingCount: 0, refusals: [] });
  });
  await fc.assert(property, { seed: 5, numRuns: 60 });
});

it.each([
  ['a sample', 'bad-r1', 'Not this one'],
  ['a result', 'bad-result', 'Not this one'],
  ['an event', 'bad-event', 'Not this one'],
  ['the session itself', 'bad', 'Not this one'],
  ['a plan that is gone', null, null],
])('reports %s that cannot be sent, sends the rest and tries no more', async (_, id, message) => {
  await record('bad', 3, id === null ? INDOORS : {});
  await record('good', 3);
  phone.refuses = (entry) => entry.record.id === id;
  await phone.round();
  expect(phone.held.size).toBe(id === null ? 14 : 13);
  expect([await stateOf('bad'), await stateOf('good')]).toEqual(['stopped', 'uploaded']);
  const survey = await phone.survey();
  expect(survey.waitingCount).toBe(0);
  expect(survey.lackingCount).toBeGreaterThan(0);
  expect(survey.refusals[0]).toMatchObject({ sessionId: 'bad', message });

  await phone.outbox.dismissRefusals(MEMBER);
  phone.calls.length = 0;
  await phone.round();
  expect(phone.calls).toEqual([]);
});

it('gives up on no record when a whole call is refused', async () => {
  await record('drive', 3);
  phone.before = () => fail('refused');
  await expect(phone.round()).rejects.toThrow('refused');
  expect(await phone.survey()).toMatchObject({ waitingCount: 7, refusals: [] });
});

it("keeps a batch within the server's bytes, and halves one that a proxy finds too large", async () => {
  const output = '€'.repeat(MAX_OUTPUT_LENGTH);
  for (let at = 0; at < 30; at++)
    await phone.outbox.runs.save(run(`run-${at}`, { output }), MEMBER);
  phone.before = (_, records) => {
    expect(Buffer.byteLength(JSON.stringify({ records }))).toBeLessThan(MAX_SYNC_BYTES);
    return records.some(({ record }) => record.id === 'run-7') && fail('tooLarge');
  };
  await phone.round();
  expect(phone.held.size).toBe(29);
  expect((await phone.survey()).refusals).toMatchObject([{ id: 'diagnosticRun/run-7' }]);
});

it('finds a batch size that a slow link can carry, and keeps to it', async () => {
  await record('drive', 1500);
  let timeouts = 0;
  phone.before = (_, { length }) => {
    phone.clock.block(Math.min(15_000, length * 150));
    return length > 100 && ++timeouts && fail('silent');
  };
  for (let round = 0; round < 3; round++) await phone.round().catch(() => undefined);
  expect([await stateOf('drive'), timeouts]).toEqual(['uploaded', 2]);
});

it('deletes a result on the server later, also one whose reply was lost', async () => {
  await record('drive', 1);
  phone.after = () => phone.held.has('result drive-result') && fail('silent');
  await expect(phone.round()).rejects.toThrow('silent');
  await phone.outbox.deleteResult('drive-result', MEMBER);
  phone.after = () => undefined;
  await phone.round();
  expect(phone.heldCount('result')).toBe(0);
  expect((await phone.outbox.results.list(MEMBER)).entries).toEqual([]);
  expect([await stateOf('drive'), (await phone.survey()).lackingCount]).toEqual(['uploaded', 0]);
});

it('sends a personal result only with a report, and deletes it there even when signed out', async () => {
  const { results, feedback } = phone.outbox;
  for (const id of ['attached', 'private', 'dropped'])
    await results.save(sampleResult({ id }), null);
  await feedback.save(report('signed-in', { resultId: 'attached' }), MEMBER);
  await feedback.save(report('signed-out', { resultId: 'private' }), null);
  await phone.round();
  expect([...phone.held.keys()]).toEqual(['feedback signed-in', 'result attached']);
  expect([await isSynced('attached'), await isSynced('private')]).toEqual([true, false]);
  expect((await results.list(null)).entries).toHaveLength(3);

  await phone.outbox.deleteResult('attached', null);
  await phone.outbox.deleteResult('dropped', null);
  await phone.round(OTHER);
  expect(phone.deleted.size).toBe(0);
  await phone.round();
  expect([...phone.deleted]).toEqual(['attached']);
});
