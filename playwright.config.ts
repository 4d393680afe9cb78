import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name))
    ).find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.'
    );
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    // Far from Manila, so that a date shown in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'bench',
      testDir: 'test/bench',
      testMatch: '*.bench.ts',
      timeout: 600_000,
    },
  ],
});
