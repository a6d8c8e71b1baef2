import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const previewPort = process.env.E2E_PORT ?? '15173';
const baseURL = `http://127.0.0.1:${previewPort}`;
const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  globalSetup: './e2e/support/buildDevServer.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: {
    command: `vite build dev/preview --logLevel error && vite preview dev/preview --port ${previewPort}`,
    url: baseURL,
    timeout: 300_000,
  },
});
