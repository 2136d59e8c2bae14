import { expect, it } from 'vitest';
import { sum, tallyRun } from './tally';

it('adds up the reports of jest, vitest and Playwright', () => {
  const total = sum([
    tallyRun(true, { numPassedTests: 5, numFailedTests: 0 }),
    tallyRun(false, { stats: { expected: 3, unexpected: 2, flaky: 1 } }),
  ]);
  expect(total).toEqual({ passed: 8, failed: 3 });
});

it.each([
  [false, { numPassedTests: 0, numFailedTests: 0 }],
  [false, null],
  [true, null],
])('counts a runner that broke as a failure (%s, %j)', (succeeded, report) => {
  expect(tallyRun(succeeded, report)).toEqual({ passed: 0, failed: 1 });
});
