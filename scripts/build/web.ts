import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ROOT } from '../processes.js';
import { exportApp } from './expo';
import { precompress } from './precompress';

/** Builds the web app aside, so that a running server keeps the old one until the new is whole. */
export async function buildWeb(folder: string): Promise<void> {
  const draft = join(ROOT, 'mobile', 'dist');
  exportApp(['web'], draft);
  await precompress(draft);
  await rm(folder, { recursive: true, force: true });
  await mkdir(dirname(folder), { recursive: true });
  await rename(draft, folder);
}
