import { existsSync } from 'node:fs';
import { findChromium } from './chromium';
import { TaskError } from './processes.js';
import { attemptApt } from './system';
import { attemptTool } from './tools';

/** Makes sure of a browser: the system's, else Debian's, else Playwright's own. */
export function ensureBrowser(): void {
  const found = findChromium();
  if (found && !existsSync(found)) throw new TaskError(`CHROMIUM_PATH names no file: ${found}`);
  if (found || attemptApt(['chromium'])) return;
  if (attemptTool('@playwright/test', ['install', 'chromium'])) return;
  throw new TaskError('No browser could be installed. Install Chromium, or set CHROMIUM_PATH');
}
