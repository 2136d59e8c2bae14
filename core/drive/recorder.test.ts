import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Route } from '../sessions/route';
import { figuresOf } from '../sessions/sessionFigures';
import { instantAt } from '../sessions/testing/sampleRecords';
import { SimulatedPhone } from './testing/simulatedPhone';

const started = () => new SimulatedPhone().start();

async function stopped(phone: SimulatedPhone) {
  await phone.recorder.stop();
  return phone.stored();
}

async function offlineFor(phone: SimulatedPhone, seconds: number) {
  phone.online = false;
  await phone.pass(seconds);
  phone.online = true;
  await phone.pass(2);
}

const events = async (phone: SimulatedPhone) => (await phone.feedback.list(null)).entries;

describe('the drive recorder', () => {
  it('samples every second, and every 2 s under 20% battery', async () => {
    const phone = await started();
    phone.batteryPct = 20;
    await phone.pass(2.5);
    phone.batteryPct = 19;
    await phone.pass(5);
    const { samples } = await stopped(phone);
    expect(samples.map(({ ts }) => ts)).toEqual([0, 1, 2, 3, 5, 7].map(instantAt));
  });

  it('pauses above 45 °C, and again if it is resumed hot', async () => {
    const phone = await started();
    phone.batteryTempC = 45;
    await phone.pass(2.5);
    phone.batteryTempC = 45.1;
    await phone.pass(5);
    await phone.recorder.resume();
    await phone.pass(5);
    expect(phone.recorder.status.pausedBy).toBe('heat');
    expect(await phone.stored()).toMatchObject({ sampleCount: 3, session: { state: 'paused' } });
  });

  it('ends by itself at 4 h', async () => {
    const phone = await started();
    await phone.kill(4 * 3600 - 5);
    await phone.recorder.resume();
    await phone.pass(10);
    expect(phone.recorder.finished).toBe(true);
    expect((await phone.stored()).session.endedAt).toBe(instantAt(4 * 3600));
  });

  it('ends a drive found the next day at its last sample', async () => {
    const phone = await started();
    await phone.pass(3.5);
    await phone.kill(86_400);
    expect((await phone.stored()).session).toMatchObject({
      state: 'stopped',
      endedAt: instantAt(3),
    });
  });

  it('samples on offline, fails steps with their position and reports the outage once', async () => {
    const phone = await started();
    await phone.pass(4.5);
    await offlineFor(phone, 30);
    const { samples, steps } = await stopped(phone);
    expect(samples.filter(({ rat }) => rat === 'NONE')).toHaveLength(30);
    const failed = { outcome: 'failed', lossPct: 100, latencyMs: null, lat: expect.any(Number) };
    expect(steps).toMatchObject([{ outcome: 'done' }, failed, failed, failed]);
    const [event, ...others] = await events(phone);
    expect(others).toEqual([]);
    expect((await phone.feedback.get(event!.summary.id, null))?.record).toMatchObject({
      auto: true,
      createdAt: instantAt(5),
      carrier: 'Example Mobile',
      lat: samples[5]?.lat,
    });
  });

  it('reports neither a short drop, nor one while paused, nor time it did not record', async () => {
    const phone = await started();
    await phone.pass(0.5);
    await offlineFor(phone, 10);
    phone.online = false;
    await phone.pass(4);
    await phone.recorder.pause('user');
    await phone.pass(60);
    await phone.recorder.resume();
    await phone.pass(4);
    phone.clock.block(60_000);
    await offlineFor(phone, 4);
    expect(figuresOf(await stopped(phone))).toMatchObject({ outageCount: 0 });
    expect(await events(phone)).toEqual([]);
  });

  it('reports an outage once although the app is killed during it', async () => {
    const phone = await started();
    phone.online = false;
    await phone.pass(20);
    await phone.kill(30);
    await phone.recorder.resume();
    await phone.pass(20);
    expect(await events(phone)).toHaveLength(1);
  });

  it('warns when the store fails, counts only what is stored, and loses nothing', async () => {
    const phone = await started();
    await phone.pass(3.5);
    phone.values.writesLeft = 0;
    await phone.pass(3);
    expect(phone.recorder.status).toMatchObject({
      sampleCount: 4,
      storeFailure: expect.any(Error),
    });
    await phone.recorder.stop();
    expect(phone.recorder.finished).toBe(false);
    phone.values.writesLeft = Infinity;
    await phone.pass(4);
    expect(phone.recorder.finished).toBe(true);
    expect(await phone.stored()).toMatchObject({ sampleCount: 7, session: { state: 'stopped' } });
  });

  it('loses under 5 s to a kill at any moment, and comes back paused', async () => {
    const moment = fc.integer({ min: 1000, max: 130_000 });
    const property = fc.asyncProperty(moment, fc.boolean(), async (killedAtMs, low) => {
      const phone = await started();
      phone.batteryPct = low ? 10 : 80;
      await phone.pass(killedAtMs / 1000);
      await phone.kill(20);
      const { samples, session } = await phone.stored();
      const keptUpToMs =
        Date.parse(samples.at(-1)?.ts ?? session.startedAt) - Date.parse(session.startedAt);
      expect(killedAtMs - keptUpToMs).toBeLessThan(5000);
      expect(session.state).toBe('paused');
    });
    await fc.assert(property, { seed: 6, numRuns: 40 });
  });

  it('stores each reading once and draws it the same later, whatever happens', async () => {
    const actions = {
      pause: (phone: SimulatedPhone) => phone.recorder.pause('user'),
      resume: (phone: SimulatedPhone) => phone.recorder.resume(),
      link: (phone: SimulatedPhone) => (phone.online = !phone.online),
      tunnel: (phone: SimulatedPhone) => (phone.inTunnel = !phone.inTunnel),
      fill: (phone: SimulatedPhone) => (phone.values.writesLeft = 3),
      free: (phone: SimulatedPhone) => (phone.values.writesLeft = Infinity),
    };
    const turn = fc.tuple(fc.constantFrom(...Object.values(actions)), fc.nat(25));
    const property = fc.asyncProperty(fc.array(turn, { maxLength: 10 }), async (turns) => {
      const phone = await started();
      for (const [act, seconds] of turns) {
        await act(phone);
        await phone.pass(seconds + 0.37);
      }
      actions.free(phone);
      const { samples, steps, session } = await stopped(phone);
      expect(new Set(samples.map(({ ts }) => ts)).size).toBe(phone.readings);
      expect(samples).toHaveLength(phone.readings);
      const route = Route.of(samples, steps);
      expect(route.track.length).toBe(phone.recorder.status.track.length);
      expect(Math.round(route.distanceM)).toBe(session.distanceM);
    });
    await fc.assert(property, { seed: 6, numRuns: 60 });
  });
});
