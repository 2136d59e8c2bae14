import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { dependencies } from '../../package.json';
import { ROOT, TaskError } from '../processes.js';

/**
 * Node takes several times as long over these packages' hundreds of modules as over one file. The
 * type provider goes in with zod, or it would load a second copy.
 */
const INLINED = ['kysely', 'zod', 'fastify-type-provider-zod'];

/** Lets the CommonJS among the inlined code load Node's own modules. */
const REQUIRE =
  "const require = process.getBuiltinModule('module').createRequire(import.meta.url);";

/** `z` holds every one of zod's sixty languages, which is half of its code. */
const ENGLISH_ZOD: Plugin = {
  name: 'english-zod',
  setup: ({ onLoad }) =>
    onLoad({ filter: /zod.v4.locales.index\.js$/ }, () => ({
      contents: "export { default as en } from './en.js';",
    })),
};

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
    // The rest of what is installed with the package stays outside. The core workspace goes in.
    external: Object.keys(dependencies).filter((name) => !INLINED.includes(name)),
    plugins: [ENGLISH_ZOD],
    banner: { js: REQUIRE },
    logLevel: 'warning',
  }).catch((cause: unknown) => {
    throw new TaskError('The command could not be built', { cause });
  });
}
