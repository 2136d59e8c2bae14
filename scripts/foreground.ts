import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './processes.js';

/** Runs Node in this script's place: signals reach it, and its exit code becomes ours. */
export async function handOver(args: string[]): Promise<void> {
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
}
