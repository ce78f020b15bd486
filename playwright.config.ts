import './scripts/support/sql-imports.cjs';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './scripts/support/browser';

export default defineConfig({
  testDir: '__tests__/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // A busy machine can outlast a timeout. The report still names a test that needed a retry.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
