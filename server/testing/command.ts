import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export interface CommandOptions {
  /** Run the bundle from `npm run build`, and not the source. */
  built?: boolean;
  /** The package's folder, if it is not this checkout. */
  root?: string;
  env?: Record<string, string>;
}

/** Starts `gaugelark` as a process of its own. */
function spawnCommand(args: string[], { built, env, root = ROOT }: CommandOptions = {}) {
  const entry = built ? ['dist/cli.js'] : ['--import', 'tsx', 'server/cli.ts'];
  const child = spawn(process.execPath, [...entry, ...args], {
    cwd: root,
    // A developer's own database and mail server are never the tests'.
    env: { ...process.env, DATABASE_URL: '', SMTP_URL: '', ...env },
  });
  const printed = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', (text) => (printed[name] += text));
  }
  const ended = once(child, 'close').then(([code]) => ({
    code: code as number | null,
    ...printed,
  }));
  return { child, printed, ended };
}

export function runCommand(args: string[], options?: CommandOptions) {
  return spawnCommand(args, options).ended;
}

/** Runs `gaugelark serve` on a free port (unless `args` names one), and waits until it listens. */
export async function spawnServer(dataDir: string, args: string[], options?: CommandOptions) {
  const serveArgs = ['serve', '--port', '0', '--data', dataDir, ...args];
  const { child, printed, ended } = spawnCommand(serveArgs, options);
  const output = () => printed.stdout + printed.stderr;
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /listening on (\S+)\n/.exec(printed.stdout)?.[1];
      if (address) resolve(address);
    });
    ended.then(() => reject(new Error(`The server did not start:\n${output()}`)), reject);
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { url, dataDir, output, stop };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
