import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { announce, attemptNpm, ROOT, TaskError } from './processes.js';

function packagesIn(lockfile) {
  return existsSync(lockfile) ? JSON.parse(readFileSync(lockfile, 'utf8')).packages : {};
}

/** Compares the lockfile with the record that npm writes at the end of every install. */
export function isInstalled(root) {
  const wanted = packagesIn(join(root, 'package-lock.json'));
  const present = packagesIn(join(root, 'node_modules', '.package-lock.json'));
  const paths = Object.keys({ ...wanted, ...present }).filter((path) =>
    path.includes('node_modules/'),
  );
  return paths.every((path) =>
    present[path] && wanted[path]
      ? present[path].version === wanted[path].version
      : wanted[path]?.optional,
  );
}

export function ensureInstalled() {
  if (isInstalled(ROOT)) return;
  announce('Installing packages');
  // The npm command that led here (a global install, a dry run) passes its settings down.
  const settings = ['--include=dev', '--global=false', '--dry-run=false', '--json=false'];
  const env = { ...process.env, npm_package_resolved: undefined };
  if (!attemptNpm(['ci', '--no-audit', '--no-fund', ...settings], { env })) {
    throw new TaskError('The packages could not be installed');
  }
}
