import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

// Workers load this file again, and inherit the folder from the process that started the run.
process.env.E2E_OUTPUT ??= `test-results/e2e-${process.pid}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT,
  // Most tests wait much of their time, but a speed test over loopback fills every core it is given.
  workers: 2,
  // These only end a test that has failed, so they leave room for a busy machine.
  timeout: 180_000,
  expect: { timeout: 25_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), screenshot: 'only-on-failure' },
});
