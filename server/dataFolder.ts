import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { explained } from './commandError';

/** Creates the folder for its owner alone, and proves with a real write that it can be used. */
export function prepareDataFolder(folder: string): Promise<void> {
  return explained(`Cannot write to the data folder ${folder}`, async () => {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await rmdir(await mkdtemp(join(folder, '.probe-')));
  });
}
