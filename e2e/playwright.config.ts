import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'tests',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    locale: 'en-ZA',
    timezoneId: 'Africa/Johannesburg',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--font-render-hinting=none', '--disable-quic'] },
  },
});
