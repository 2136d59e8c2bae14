import { availableParallelism } from 'node:os';
import { attemptNpm } from '../processes.js';
import { attemptTool } from '../tools';

/** One start of a test runner. It prints as usual, and also writes its counts to the given file. */
export interface Run {
  name: string;
  run(reportFile: string): boolean;
}

const stdio = 'inherit';

/** By default both runners leave a core free, which is half of a small machine. */
const WORKERS = `--maxWorkers=${Math.max(2, availableParallelism() - 1)}`;

const vitest: Run = {
  name: 'vitest',
  run(file) {
    const reporters = ['--reporter=default', '--reporter=json', `--outputFile=${file}`];
    return attemptTool('vitest', ['run', WORKERS, ...reporters], { stdio });
  },
};

function jest(...choice: string[]): Run {
  const command = ['test', '-w', 'mobile', '--', ...choice, WORKERS];
  return {
    name: 'jest',
    run: (file) => attemptNpm([...command, '--json', `--outputFile=${file}`], { stdio }),
  };
}

function playwright(...choice: string[]): Run {
  return {
    name: 'playwright',
    run: (file) =>
      attemptTool('@playwright/test', ['test', ...choice, '--reporter=list,json'], {
        stdio,
        env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: file },
      }),
  };
}

/** Every test, once. The browser's come first, because `.ci/run` fills their waits with its checks. */
export const WHOLE: Run[] = [playwright(), vitest, jest()];

export const SUITES: Map<string, Run[]> = new Map([
  ...WHOLE.map((one): [string, Run[]] => [one.name, [one]]),
  // Checks 6 and 7 are about Android and iOS, so they run under those presets.
  ['acceptance', [playwright('e2e/acceptance'), jest('features/rf', '-t', 'check \\d+:')]],
]);
