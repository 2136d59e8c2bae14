import { describe, expect, it } from 'vitest';
import { sequenceStepSchema, testSequenceSchema, type SequenceStep } from '../records/testSequence';
import { VirtualClock } from '../testing/virtualClock';
import { nudgedClock } from './nudgedClock';
import { SEQUENCE_PRESETS } from './presets';
import { Sequencer } from './sequencer';

const step = (type: SequenceStep['type'], durationS: number, target: string | null = null) => ({
  type,
  durationS,
  target,
});

function sequencerOf(steps: SequenceStep[], loop: boolean, takesMs = 100) {
  const clock = new VirtualClock();
  const wait = (ms: number) => new Promise<void>((done) => clock.after(ms, done));
  const log: string[] = [];
  const sequencer = new Sequencer(
    { id: 's', name: 's', steps, loop },
    clock,
    async (it, signal) => {
      log.push(`${it.type}@${clock.nowMs() / 1000}`);
      await wait(takesMs);
      if (signal.aborted) log.push('cancelled');
    },
  );
  sequencer.run();
  return { sequencer, log, clock, pass: (seconds: number) => clock.run(wait(seconds * 1000)) };
}

describe('the sequencer', () => {
  it('gives each step its time, repeats a ping from the phone, and loops', async () => {
    const steps = [step('speed', 5), step('ping', 12), step('idle', 3), step('dns', 10, 'a.test')];
    const { log, pass } = sequencerOf(steps, true);
    await pass(31);
    expect(log).toEqual(['speed@0', 'ping@5', 'ping@10', 'ping@15', 'dns@20', 'speed@30']);
  });

  it('waits for a measurement that outlasts its step, and ends without a loop', async () => {
    const { sequencer, log, pass, clock } = sequencerOf(
      [step('speed', 5), step('ping', 5)],
      false,
      12_000,
    );
    await pass(60);
    expect(log).toEqual(['speed@0', 'ping@12']);
    expect([sequencer.index, clock.pendingTimers]).toEqual([null, 0]);
  });

  it('cancels on a halt, and then begins the same step again', async () => {
    const { sequencer, log, pass } = sequencerOf([step('speed', 5), step('idle', 5)], true, 2000);
    await pass(1);
    sequencer.halt();
    await pass(20);
    sequencer.run();
    expect(log).toEqual(['speed@0', 'cancelled', 'speed@21']);
  });
});

describe('sequences', () => {
  it.each(SEQUENCE_PRESETS)('has a valid preset $name', (preset) => {
    expect(testSequenceSchema.parse(preset)).toEqual(preset);
  });

  it.each([step('speed', 4), step('speed', 31), step('dns', 5), step('idle', 5, 'a.test')])(
    'refuses $type for $durationS s with target $target',
    (invalid) => expect(sequenceStepSchema.safeParse(invalid).success).toBe(false),
  );
});

it('fires a due timer once on a nudge while the base clock stands still', async () => {
  const base = new VirtualClock();
  const clock = nudgedClock(base);
  const fired: number[] = [];
  for (const ms of [200, 100, 900]) clock.after(ms, () => fired.push(ms));
  clock.after(50, () => fired.push(50))();
  base.block(300);
  clock.nudge();
  expect(fired).toEqual([100, 200]);
  await base.run(new Promise<void>((done) => base.after(1000, done)));
  clock.nudge();
  expect(fired).toEqual([100, 200, 900]);
});
