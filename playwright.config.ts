import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_OPTIONS } from './e2e/support/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: ['./e2e/support/export-dev-app.ts', './dev/server/src/testing/template-database.ts'],
  fullyParallel: true,
  // Each test holds a connection pool, and PostgreSQL allows 100 connections by default.
  workers: Math.min(availableParallelism(), 3),
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, so that a loaded machine is slow rather than flaky.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    // Far from Seoul, so that a date formatted in the device's time zone fails its test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
