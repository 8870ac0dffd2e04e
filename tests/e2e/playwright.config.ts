import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/browser';

export default defineConfig({
  globalSetup: './support/startStack.ts',
  outputDir: '../../artifacts/e2e/results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // The map is drawn in software, which takes every core, and the tests share the request log.
  workers: 1,
  timeout: 600_000,
  expect: { timeout: 60_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 60_000, screenshot: 'only-on-failure' },
});
