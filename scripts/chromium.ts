import { findProgram } from './system';

/** The system's Chromium. Where there is none, Playwright falls back on its own download. */
export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH || findProgram('chromium', 'chromium-browser', 'google-chrome');
}
