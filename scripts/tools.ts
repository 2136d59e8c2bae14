import type { SpawnSyncOptions } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { attempt, ROOT } from './processes.js';

/** Runs the command of an installed package with this Node, and answers whether it succeeded. */
export function attemptTool(name: string, args: string[], options?: SpawnSyncOptions): boolean {
  const manifest = createRequire(join(ROOT, 'mobile/')).resolve(`${name}/package.json`);
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8'));
  const script: string = typeof bin === 'string' ? bin : (bin[name] ?? Object.values(bin)[0]);
  return attempt(process.execPath, [join(dirname(manifest), script), ...args], options);
}
