import type { SequenceStep, TestSequence } from '../records/testSequence';

function step(type: SequenceStep['type'], durationS: number): SequenceStep {
  return { type, durationS, target: null };
}

/** It has no speed step, since one of those uses more data than hours of pings. */
export const DEFAULT_SEQUENCE: TestSequence = {
  id: 'coverage',
  name: 'Coverage',
  steps: [step('ping', 5), step('idle', 5)],
  loop: true,
};

/** From the least data to the most. All of them measure from the phone. */
export const SEQUENCE_PRESETS: readonly TestSequence[] = [
  DEFAULT_SEQUENCE,
  {
    id: 'coverage-and-speed',
    name: 'Coverage and speed',
    steps: [step('speed', 5), step('ping', 290)],
    loop: true,
  },
  {
    id: 'speed-survey',
    name: 'Speed survey',
    steps: [step('speed', 10), step('ping', 20), step('idle', 20)],
    loop: true,
  },
];
