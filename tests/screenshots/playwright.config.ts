import { defineConfig } from '@playwright/test';
import e2eConfig from '../e2e/playwright.config';

export default defineConfig(e2eConfig, {
  testMatch: '*.scenes.ts',
  globalSetup: '../e2e/support/startStack.ts',
  outputDir: '../../artifacts/screenshot-failures',
  workers: 2,
  timeout: 1_800_000,
  use: { actionTimeout: 120_000 },
});
