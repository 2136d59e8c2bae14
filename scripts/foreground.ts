import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './processes.js';

const ORPHAN_CHECK_MS = 250;

/** Runs Node in this script's place: signals reach it, and its exit code becomes ours. */
export async function handOver(args: string[]): Promise<void> {
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  // npm passes a signal only to its shell, and Debian's dies of it without passing it on.
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && child.kill(), ORPHAN_CHECK_MS).unref();
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
}
