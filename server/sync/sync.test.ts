import {
  MAX_FLOOR_PLAN_BYTES,
  MAX_SUMMARY_AREAS,
  SAMPLES_PER_PAGE,
  SESSIONS_PER_PAGE,
} from '@gaugelark/core/api/review';
import { MAX_SYNC_RECORDS } from '@gaugelark/core/api/sync';
import { distanceM } from '@gaugelark/core/geo/position';
import { describe, expect, it } from 'vitest';
import { describeBackend } from '../testing/backend';
import { entryOf, jpegOf, samplesOf, secondOfDrive, SYNC_KINDS } from '../testing/entries';

const STORED = { status: 'stored' };
const refusedFor = (text: string) => ({
  status: 'refused',
  message: expect.stringContaining(text),
});
const params = { id: 's' };
const sessionId = params.id;

describeBackend((backend) => {
  describe('sync', () => {
    it('gives back what was sent, odd text included, whatever the order and repeats', async () => {
      const { manager, engineer } = await backend.newOrganisation();
      const text = 'nul\0 half\ud800 \\u0000 \'" 😀';
      const session = entryOf('session', params);
      const sample = entryOf('sample', { sessionId, cellId: text });
      const step = entryOf('step', { sessionId, reason: text });
      const result = entryOf('result', { sessionId, carrier: text });
      const event = entryOf('feedback', { sessionId, text, carrier: text, userId: 'someone' });
      const run = entryOf('diagnosticRun', { output: text });
      for (const entry of [sample, step, result, event, run, session, sample]) {
        expect(await engineer.send(entry, entry)).toEqual([STORED, STORED]);
      }
      expect(await manager.twin.allSamples(sessionId)).toEqual([sample.record]);
      expect(await manager.call('readSession', { params })).toEqual({
        session: session.record,
        memberId: engineer.userId,
        memberEmail: engineer.email,
        workOrderTitle: null,
        sampleCount: 1,
        hasFloorPlan: false,
        steps: [step.record],
        results: [{ ...result.record, synced: true }],
        events: [{ ...event.record, userId: engineer.userId }],
      });
      expect((await manager.call('feedbackSummary')).byCarrier).toEqual([
        { carrier: text, count: 1 },
      ]);
    });

    it('keeps the newest revision, in one batch, in several and in a race', async () => {
      const { engineer } = await backend.newOrganisation();
      const revision = (n: number) => entryOf('session', { ...params, distanceM: n }, n);
      const held = async () => (await engineer.call('readSession', { params })).session.distanceM;
      await engineer.send(revision(1), revision(3), revision(2));
      expect(await engineer.send(revision(2))).toEqual([STORED]);
      expect(await held()).toBe(3);
      for (let n = 10; n < 100; n += 10) {
        await Promise.all([engineer.send(revision(n + 1)), engineer.twin.send(revision(n))]);
        expect(await held()).toBe(n + 1);
      }
    });

    it('refuses bad records one by one, and a batch that is too long whole', async () => {
      const { engineer } = await backend.newOrganisation();
      const bad = [entryOf('sample', { lat: 91 }), { kind: 'photo' }, entryOf('step', {}, 0)];
      expect(await engineer.send(...bad, entryOf('session', params))).toEqual([
        ...['record.lat', 'kind', 'revision'].map(refusedFor),
        STORED,
      ]);
      const records = samplesOf(sessionId, MAX_SYNC_RECORDS + 1);
      expect((await engineer.attempt('sync', { body: { records } })).status).toBe(400);
      expect(await engineer.allSamples(sessionId)).toEqual([]);
    });

    it.each(SYNC_KINDS)("lets nobody overwrite another member's %s", async (kind) => {
      const { manager, engineer } = await backend.newOrganisation();
      const entry = entryOf(kind);
      await engineer.send(entry);
      expect(await manager.send({ ...entry, revision: 2 })).toEqual([refusedFor('another member')]);
    });

    it("keeps another member's records out of a session, before and after it arrives", async () => {
      const { manager, engineer } = await backend.newOrganisation();
      await manager.send(entryOf('sample', { sessionId }));
      await engineer.send(entryOf('session', params));
      expect(await manager.send(entryOf('step', { sessionId }))).toEqual([refusedFor('session')]);
      expect(await manager.call('readSession', { params })).toMatchObject({ sampleCount: 0 });
      expect(await manager.allSamples(sessionId)).toEqual([]);
    });

    it('never brings back a deleted result, whichever came first', async () => {
      const { engineer } = await backend.newOrganisation();
      await engineer.send(entryOf('session', params));
      const upload = (id: string) => engineer.send(entryOf('result', { id, sessionId }, 9));
      const remove = (id: string) => engineer.twin.call('deleteResult', { params: { id } });
      await upload('synced');
      for (const id of ['synced', 'synced', 'late']) {
        await remove(id);
        expect(await upload(id)).toEqual([{ status: 'deleted' }]);
      }
      for (let n = 0; n < 10; n++) await Promise.all([upload(`race-${n}`), remove(`race-${n}`)]);
      expect((await engineer.call('readSession', { params })).results).toEqual([]);
    });

    it('stores a batch once when two servers get it together, in opposite orders', async () => {
      const { engineer } = await backend.newOrganisation();
      const batch = [entryOf('session', params), ...samplesOf(sessionId, 500)];
      await Promise.all([engineer.send(...batch), engineer.twin.send(...batch.toReversed())]);
      expect(await engineer.allSamples(sessionId)).toHaveLength(500);
    });
  });

  describe('review', () => {
    it('pages through samples in the order of their time, across equal times', async () => {
      const { manager, engineer } = await backend.newOrganisation();
      const samples = [0, 0, 0].flatMap(() => samplesOf(sessionId, SAMPLES_PER_PAGE / 2));
      await engineer.send(entryOf('session', params));
      for (let at = 0; at < samples.length; at += 1000) {
        await engineer.send(...samples.slice(at, at + 1000).reverse());
      }
      const read = await manager.allSamples(sessionId);
      expect(new Set(read.map(({ id }) => id)).size).toBe(samples.length);
      expect(read.map(({ ts }) => ts)).toEqual(samples.map(({ record }) => record.ts).sort());
    });

    it('lists sessions newest first, by page, by work order and by owner', async () => {
      const { manager, engineer, order } = await backend.newOrganisation();
      const sessions = Array.from({ length: SESSIONS_PER_PAGE }, (_, n) =>
        entryOf('session', { id: `s${n}`, startedAt: secondOfDrive(n + 1) }),
      );
      await manager.send(...sessions);
      await engineer.send(entryOf('session', { id: 'own', workOrderId: order.id }));
      const list = async (client: typeof manager, query: object) => {
        const { items, next } = await client.call('listSessions', { query });
        return { ids: items.map(({ session }) => session.id), next };
      };
      const first = await list(manager, {});
      expect(first.ids).toEqual(sessions.map(({ record }) => record.id).reverse());
      const onlyOwn = { ids: ['own'], next: null };
      expect(await list(manager, { after: first.next })).toEqual(onlyOwn);
      expect(await list(manager, { workOrderId: order.id })).toEqual(onlyOwn);
      expect(await list(engineer, {})).toEqual(onlyOwn);
    });

    it("does not give away the title of another organisation's work order", async () => {
      const { order } = await backend.newOrganisation();
      const { engineer } = await backend.newOrganisation();
      await engineer.send(entryOf('session', { ...params, workOrderId: order.id }));
      expect((await engineer.call('readSession', { params })).workOrderTitle).toBeNull();
    });

    it('shares a floor plan of the largest size, sent before its session', async () => {
      const { manager, engineer, order } = await backend.newOrganisation();
      const body = jpegOf(Buffer.alloc(MAX_FLOOR_PLAN_BYTES - 6, 'plan\0\xff', 'latin1'));
      await engineer.call('uploadFloorPlan', { params, body });
      expect((await manager.attempt('uploadFloorPlan', { params, body: jpegOf() })).status).toBe(
        403,
      );
      await engineer.send(entryOf('session', { ...params, workOrderId: order.id }));
      const { jpegBase64 } = await manager.twin.call('readFloorPlan', { params });
      expect(jpegBase64 === body.jpegBase64).toBe(true);
      expect((await manager.call('readSession', { params })).hasFloorPlan).toBe(true);
      expect((await manager.call('listWorkOrders'))[0].floorPlanUri).toBe('/sessions/s/floor-plan');
    });

    it.each([
      ['JPEG', () => ({ jpegBase64: btoa('<svg onload="">') })],
      ['6 MB', () => jpegOf(Buffer.alloc(MAX_FLOOR_PLAN_BYTES))],
    ])('refuses a floor plan with a message about %s', async (cause, makeBody) => {
      const { engineer } = await backend.newOrganisation();
      const { json } = await engineer.attempt('uploadFloorPlan', { params, body: makeBody() });
      expect(json.message).toContain(cause);
    });
  });

  describe('the feedback summary', () => {
    it('counts each record once, as it last was', async () => {
      const { manager, engineer } = await backend.newOrganisation();
      const sydney = { lat: -33.8688, lon: 151.2093 };
      await engineer.send(
        entryOf('feedback'),
        entryOf('feedback', { carrier: ' Skyline ' }),
        entryOf('feedback', { category: 'no_signal', auto: true, carrier: null, ...sydney }),
        entryOf('feedback', { id: 'changed' }),
      );
      const changes = { id: 'changed', category: 'other', lat: null, lon: null } as const;
      await engineer.send(entryOf('feedback', changes, 2));
      await engineer.send(entryOf('feedback', { id: 'changed' }));

      const { areas, ...counts } = await manager.call('feedbackSummary');
      expect(counts).toEqual({
        total: 4,
        automatic: 1,
        byCategory: { no_signal: 1, slow_data: 2, dropped_call: 0, other: 1 },
        byCarrier: [
          { carrier: 'Skyline', count: 3 },
          { carrier: null, count: 1 },
        ],
        inOtherAreas: 0,
        withoutLocation: 1,
      });
      expect(areas.map(({ count }) => count)).toEqual([2, 1]);
      expect(distanceM(areas[1], sydney)).toBeLessThan(710);
    });

    it('lists the busiest areas, and counts the rest', async () => {
      const { manager } = await backend.newOrganisation();
      for (const lon of [1, 2, 3]) {
        const spread = Array.from({ length: 700 }, (_, n) => ({ lat: n / 50, lon }));
        await manager.send(...spread.map((place) => entryOf('feedback', place)));
      }
      await manager.send(entryOf('feedback'), entryOf('feedback'));
      const { areas, inOtherAreas } = await manager.call('feedbackSummary');
      expect([areas.length, areas[0].count, inOtherAreas]).toEqual([MAX_SUMMARY_AREAS, 2, 101]);
    });
  });
});
