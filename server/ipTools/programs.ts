import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { createInterface } from 'node:readline';
import { reasonOf } from '../commandError';
import { ToolFailure } from './failures';

/** The spec's limit for a reply, as in the speed test. */
const WAIT_S = 2;

export type CommandLine = [program: string, ...args: string[]];

export function pingCommand(address: string, count: number, os: NodeJS.Platform): CommandLine {
  if (os === 'win32') return ['ping', '-n', `${count}`, '-w', `${WAIT_S * 1000}`, address];
  if (os === 'linux') return ['ping', '-n', '-O', '-c', `${count}`, '-W', `${WAIT_S}`, address];
  if (isIPv6(address)) return ['ping6', '-n', '-c', `${count}`, address];
  return ['ping', '-n', '-c', `${count}`, '-W', `${WAIT_S * 1000}`, address];
}

export function traceCommand(address: string, maxHops: number, os: NodeJS.Platform): CommandLine {
  if (os === 'win32')
    return ['tracert', '-d', '-h', `${maxHops}`, '-w', `${WAIT_S * 1000}`, address];
  const program = os !== 'linux' && isIPv6(address) ? 'traceroute6' : 'traceroute';
  return [program, '-n', '-m', `${maxHops}`, '-w', `${WAIT_S}`, address];
}

/** Runs a program without a shell until it exits or the signal kills it. Gives its exit code. */
export async function runProgram(
  [program, ...args]: CommandLine,
  onLine: (line: string) => void,
  signal: AbortSignal,
): Promise<number | null> {
  signal.throwIfAborted();
  const child = spawn(program, args, {
    // The server's own settings hold passwords, and the output is parsed in English.
    env: { PATH: process.env.PATH, LC_ALL: 'C' },
    stdio: ['ignore', 'pipe', 'pipe'],
    windowsHide: true,
    killSignal: 'SIGKILL',
    signal,
  });
  for (const input of [child.stdout, child.stderr]) createInterface({ input }).on('line', onLine);
  try {
    const [exitCode] = await once(child, 'close');
    return exitCode as number | null;
  } catch (error) {
    signal.throwIfAborted();
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      throw new ToolFailure(`The server has no ${program} program. Ask its operator to install it`);
    }
    throw new ToolFailure(`The server could not start ${program}: ${reasonOf(error)}`);
  }
}
