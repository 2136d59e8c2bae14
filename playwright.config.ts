import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

// Workers load this file again, and inherit the folder from the process that started the run.
process.env.E2E_OUTPUT ??= `test-results/e2e-${process.pid}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT,
  // A speed test over loopback fills every core it is given, and would starve a second one.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), screenshot: 'only-on-failure' },
});
