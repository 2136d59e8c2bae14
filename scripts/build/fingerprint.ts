import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Tests, installed packages and what the tools generate: none of them changes a build. */
const NOT_AN_INPUT =
  /(?:^|\/)(?:node_modules|dist|testing|\.cache|\.expo|[\w-]+-env\.d\.ts)$|\.test\.tsx?$|^mobile\/(?:android|ios)$/;

function filesAt(root: string, path: string): string[] {
  const entry = statSync(join(root, path), { throwIfNoEntry: false });
  if (!entry || NOT_AN_INPUT.test(path)) return [];
  if (!entry.isDirectory()) return [path];
  return readdirSync(join(root, path))
    .sort()
    .flatMap((name) => filesAt(root, `${path}/${name}`));
}

/** A hash of the names and contents of the files at these paths, and of the build's settings. */
export function fingerprint(root: string, paths: string[], settings: unknown = null): string {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of paths.flatMap((path) => filesAt(root, path))) {
    const content = readFileSync(join(root, file));
    hash.update(`${file}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}
