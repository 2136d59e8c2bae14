export interface Tally {
  passed: number;
  failed: number;
}

/** The report of jest, which vitest also writes. */
interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number; flaky: number };
}

export type Report = JestReport | PlaywrightReport;

function count(report: Report | null): Tally {
  if (report === null) return { passed: 0, failed: 0 };
  if (!('stats' in report)) return { passed: report.numPassedTests, failed: report.numFailedTests };
  return { passed: report.stats.expected, failed: report.stats.unexpected + report.stats.flaky };
}

/** A runner that crashed, or could not load a file, counts as a failure though no test failed. */
export function tallyRun(succeeded: boolean, report: Report | null): Tally {
  const { passed, failed } = count(report);
  return { passed, failed: succeeded && report !== null ? failed : Math.max(failed, 1) };
}

export function sum(tallies: Tally[]): Tally {
  return tallies.reduce(
    (total, { passed, failed }) => ({
      passed: total.passed + passed,
      failed: total.failed + failed,
    }),
    { passed: 0, failed: 0 },
  );
}
