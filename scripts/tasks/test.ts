import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureBrowser } from '../browser';
import { findPostgres, NO_POSTGRES } from '../postgres';
import { announce, TaskError } from '../processes.js';
import { attemptApt, findProgram } from '../system';
import { SUITES, WHOLE, type Run } from '../test/suites';
import { sum, tallyRun, type Tally } from '../test/tally';
import build from './build';

function tallyOf({ name, run }: Run): Tally {
  announce(`Running ${name}`);
  const folder = mkdtempSync(join(tmpdir(), 'gaugelark-report-'));
  const file = join(folder, 'report.json');
  const succeeded = run(file);
  const report = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
  rmSync(folder, { recursive: true });
  return tallyRun(succeeded, report);
}

function runsOf(name: string): Run[] {
  const runs = SUITES.get(name);
  if (!runs) throw new TaskError(`Choose from ${[...SUITES.keys()].join(', ')}, not "${name}"`);
  return runs;
}

/** Runs the named suites, or every test, each to its end. */
export default async function test(names: string[] = []): Promise<void> {
  const runs = names.length > 0 ? [...new Set(names)].flatMap(runsOf) : WHOLE;
  ensureBrowser();
  if (!findPostgres()) attemptApt(['postgresql']);
  if (!findProgram('ping') || !findProgram('traceroute'))
    attemptApt(['iputils-ping', 'traceroute']);
  await build();

  const { passed, failed } = sum(runs.map(tallyOf));
  if (!findPostgres()) console.warn(NO_POSTGRES);
  console.log(`${passed} passed, ${failed} failed`);
  if (failed > 0) process.exitCode = 1;
}
