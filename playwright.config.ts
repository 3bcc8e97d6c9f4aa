import {existsSync} from 'node:fs';

import {defineConfig} from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = process.env.TEST_PREVIEW_PORT ?? '5174';
const API_PORT = process.env.TEST_API_PORT ?? '5051';
const PHONES = [
  {name: '390', viewport: {width: 390, height: 844}, fontScale: 1},
  {name: '320', viewport: {width: 320, height: 568}, fontScale: 1},
  {name: '430', viewport: {width: 430, height: 932}, fontScale: 1},
  {name: 'large-text', viewport: {width: 390, height: 844}, fontScale: 2},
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
    viewport: PHONES[0].viewport,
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
    {name: 'benchmark', testMatch: 'screens.benchmark.ts', timeout: 300_000},
    ...PHONES.map(({name, viewport, fontScale}) => ({
      name: `screenshots-${name}`,
      metadata: {fontScale},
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
