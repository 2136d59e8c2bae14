import { beforeEach, expect, it } from 'vitest';
import { VirtualClock } from '../testing/virtualClock';
import { SyncWorker, type SyncStatus } from './worker';

let clock: VirtualClock;
let worker: SyncWorker;
let startsS: number[];
let status: SyncStatus;
let work: (signal: AbortSignal) => Promise<void>;

const sleep = (seconds: number) => new Promise<void>((done) => clock.after(seconds * 1000, done));
const pass = (seconds: number) => clock.run(sleep(seconds));

beforeEach(() => {
  clock = new VirtualClock();
  startsS = [];
  work = async () => {};
  worker = new SyncWorker({
    clock,
    round: (signal) => {
      startsS.push(clock.nowMs() / 1000);
      return work(signal);
    },
    onChange: (next) => (status = next),
  });
});

it('gathers saves into one round, follows it with one for later saves, and then rests', async () => {
  work = () => sleep(5);
  worker.nudge();
  worker.nudge();
  await pass(2);
  worker.nudge();
  await pass(60);
  expect(startsS).toEqual([1, 6]);
  expect(clock.pendingTimers).toBe(0);
});

it('backs off up to five minutes whatever is saved, until it is told to send now', async () => {
  work = () => Promise.reject(new Error('No answer'));
  worker.sendNow();
  for (let second = 0; second < 1200; second += 10) await pass(10).then(() => worker.nudge());
  expect(startsS).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
  expect(status.failure?.message).toBe('No answer');

  work = async () => {};
  worker.sendNow();
  await pass(1000);
  expect(startsS.slice(11)).toEqual([1200]);
  expect(status).toEqual({ sending: false, failure: null });
});

it('aborts its round when held, and takes it up again after the last hold, as no failure', async () => {
  work = (signal) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Paused'))));
  worker.sendNow();
  const [first, second] = [worker.hold(), worker.hold()];
  await worker.idle();
  expect(status).toEqual({ sending: false, failure: null });
  await pass(10);
  first();
  await pass(10);
  second();
  expect(startsS).toEqual([0, 20]);
});
