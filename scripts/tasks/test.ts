import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureBrowser } from '../browser';
import { findPostgres, NO_POSTGRES } from '../postgres';
import { announce, attemptNpm, TaskError } from '../processes.js';
import { attemptApt } from '../system';
import { sum, tallyRun, type Tally } from '../test/tally';
import { attemptTool } from '../tools';
import build from './build';

const stdio = 'inherit';

/** Each runner prints as usual, and also writes its counts to the given file. */
const RUNNERS: Record<string, (reportFile: string) => boolean> = {
  vitest: (file) =>
    attemptTool(
      'vitest',
      ['run', '--reporter=default', '--reporter=json', `--outputFile=${file}`],
      {
        stdio,
      },
    ),
  jest: (file) =>
    attemptNpm(['test', '-w', 'mobile', '--', '--json', `--outputFile=${file}`], { stdio }),
  playwright: (file) =>
    attemptTool('@playwright/test', ['test', '--reporter=list,json'], {
      stdio,
      env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: file },
    }),
};

function runSuite(name: string, run: (reportFile: string) => boolean): Tally {
  announce(`Running ${name}`);
  const folder = mkdtempSync(join(tmpdir(), 'gaugelark-report-'));
  const file = join(folder, 'report.json');
  const succeeded = run(file);
  const report = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
  rmSync(folder, { recursive: true });
  return tallyRun(succeeded, report);
}

/** Runs the named suites, or all of them, each to its end. */
export default async function test(names: string[] = []): Promise<void> {
  const known = Object.keys(RUNNERS);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown !== undefined)
    throw new TaskError(`Choose from ${known.join(', ')}, not "${unknown}"`);
  ensureBrowser();
  if (!findPostgres()) attemptApt(['postgresql']);
  await build();

  const chosen = Object.entries(RUNNERS).filter(([name]) => !names.length || names.includes(name));
  const { passed, failed } = sum(chosen.map(([name, run]) => runSuite(name, run)));
  if (!findPostgres()) console.warn(NO_POSTGRES);
  console.log(`${passed} passed, ${failed} failed`);
  if (failed > 0) process.exitCode = 1;
}
