import {existsSync} from 'node:fs';

import {defineConfig} from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = process.env.TEST_PREVIEW_PORT ?? '5174';
const API_PORT = process.env.TEST_API_PORT ?? '5051';
const PHONE_SIZES = [
  {width: 390, height: 844},
  {width: 320, height: 568},
  {width: 430, height: 932},
];

for (const settingsPath of ['server/.env', 'server/.env.example'].filter(
  existsSync,
)) {
  process.loadEnvFile(settingsPath);
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: PHONE_SIZES[0],
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    ...PHONE_SIZES.map(viewport => ({
      name: `screenshots-${viewport.width}`,
      testMatch: 'screenshots.ts',
      use: {viewport, deviceScaleFactor: 2},
    })),
  ],
  webServer: [
    {
      command:
        'vite build dev/preview --logLevel error && vite preview dev/preview',
      url: `http://localhost:${PREVIEW_PORT}`,
      env: {PREVIEW_PORT, API_PORT},
      timeout: 600_000,
    },
    {
      command: 'npm run dev:server',
      url: `http://127.0.0.1:${API_PORT}/health`,
      env: {API_PORT, DATABASE_URL: process.env.TEST_DATABASE_URL!},
      timeout: 120_000,
    },
  ],
});
