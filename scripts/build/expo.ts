import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { attemptTool } from '../tools';
import { ROOT, TaskError } from '../processes.js';

/** Metro caches in the temporary folder, where another user's leftovers would make it fail. */
const METRO_TEMP = join(ROOT, '.cache', 'metro');

const SETTINGS = {
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  TMPDIR: METRO_TEMP,
};

/** Bundles the app for these platforms into `folder`, without touching the network. */
export function exportApp(platforms: string[], folder: string, extraArgs: string[] = []): void {
  mkdirSync(METRO_TEMP, { recursive: true });
  const args = ['export', ...platforms.flatMap((name) => ['--platform', name]), ...extraArgs];
  const succeeded = attemptTool('expo', [...args, '--output-dir', folder], {
    cwd: join(ROOT, 'mobile'),
    env: { ...process.env, ...SETTINGS },
  });
  if (!succeeded)
    throw new TaskError(`The app could not be bundled for ${platforms.join(' and ')}`);
}
