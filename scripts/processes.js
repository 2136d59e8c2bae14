import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** A failed step. It is printed as one line, after whatever the step itself printed. */
export class TaskError extends Error {}

/** Progress goes to stderr, which keeps stdout clean for `npm pack --json` and the like. */
export function announce(message) {
  console.error(`> ${message}`);
}

/** Runs a program to its end, without a shell, and answers whether it succeeded. */
export function attempt(program, args, options) {
  return spawnSync(program, args, { cwd: ROOT, stdio: [0, 2, 2], ...options }).status === 0;
}

/** Runs the npm that started this script, since on Windows the name "npm" needs a shell. */
export function attemptNpm(args, options) {
  const npm = process.env.npm_execpath;
  return npm ? attempt(process.execPath, [npm, ...args], options) : attempt('npm', args, options);
}
