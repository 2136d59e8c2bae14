import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';
import { ROOT, TaskError } from '../processes.js';

/** Bundles the command into `folder`, with each lazily imported part in a file of its own. */
export async function buildServer(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  const earlier = (await readdir(folder)).filter((name) => name.endsWith('.js'));
  await Promise.all(earlier.map((name) => rm(join(folder, name))));
  await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: 'server/cli.ts', apiWorker: 'server/api/worker.ts' },
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    // What is installed with the package stays outside. The core workspace is not, so it goes in.
    external: Object.keys(dependencies),
    logLevel: 'warning',
  }).catch((cause: unknown) => {
    throw new TaskError('The command could not be built', { cause });
  });
}
