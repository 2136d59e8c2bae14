import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fingerprint } from '../build/fingerprint';
import { buildServer } from '../build/server';
import { buildWeb } from '../build/web';
import { announce, ROOT, TaskError } from '../processes.js';

interface Part {
  name: string;
  title: string;
  inputs: string[];
  settings?: unknown;
  /** A file that every finished build has. */
  proof: string;
  make(folder: string): Promise<void>;
}

const SHARED_INPUTS = ['core', 'scripts/build', 'package.json', 'package-lock.json'];

const PARTS: Part[] = [
  {
    name: 'server',
    title: 'the command',
    inputs: ['server', 'tsconfig.json', 'tsconfig.base.json', ...SHARED_INPUTS],
    proof: 'dist/cli.js',
    make: buildServer,
  },
  {
    name: 'web',
    title: 'the web app',
    inputs: ['mobile', ...SHARED_INPUTS],
    settings: Object.entries(process.env)
      .filter(([name]) => /^(?:EXPO_PUBLIC|GAUGELARK)_/.test(name))
      .sort(),
    proof: 'dist/web/index.html',
    make: buildWeb,
  },
];

async function buildIfChanged(part: Part): Promise<void> {
  const proof = join(ROOT, part.proof);
  const stamp = join(ROOT, '.cache', `build-${part.name}`);
  const current = fingerprint(ROOT, part.inputs, part.settings);
  if (existsSync(proof) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  announce(`Building ${part.title}`);
  rmSync(stamp, { force: true });
  await part.make(dirname(proof));
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, current);
}

/** Builds the named parts, or all of them, unless their inputs are as they were last time. */
export default async function build(names: string[] = []): Promise<void> {
  const unknown = names.find((name) => !PARTS.some((part) => part.name === name));
  if (unknown !== undefined) throw new TaskError(`Build "server" or "web", not "${unknown}"`);
  for (const part of PARTS) {
    if (names.length === 0 || names.includes(part.name)) await buildIfChanged(part);
  }
}
