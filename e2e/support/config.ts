import {existsSync} from 'node:fs';
import path from 'node:path';

import type {PlaywrightTestConfig} from '@playwright/test';

import {ADMIN_API_KEY} from './backOffice';
import type {AppOptions} from './fixtures';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const STARTUP_TIMEOUT_MS = 180_000;
const SHUTDOWN_TIMEOUT_MS = 30_000;
const AFTERNOON_HOUR = 14;

interface RunOptions {
  /** Names the run's directories in build/ and test-results/. */
  name: string;
  apiPort: number;
  previewPort: number;
  /** Runs in server/. */
  serverCommand?: string;
}

/** Each run has its own server, database, preview build and ports, so that runs can overlap. */
export function createRunConfig({
  name,
  apiPort,
  previewPort,
  serverCommand = 'npm run --silent dev:e2e',
}: RunOptions): PlaywrightTestConfig<AppOptions> {
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const timeZone = getAfternoonTimeZone();

  return {
    outputDir: path.join(PROJECT_ROOT, 'test-results', name),
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: {timeout: 15_000},
    use: {
      apiUrl,
      baseURL: previewUrl,
      actionTimeout: 15_000,
      viewport: {width: 390, height: 844},
      locale: 'en',
      timezoneId: timeZone,
      // Without a GPU, a looping animation occupies a whole core.
      contextOptions: {reducedMotion: 'reduce'},
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
        args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-gpu'],
      },
    },
    webServer: [
      {
        name: 'server',
        command: serverCommand,
        cwd: path.join(PROJECT_ROOT, 'server'),
        env: {PORT: String(apiPort), TIME_ZONE: timeZone, ADMIN_API_KEY},
        url: `${apiUrl}/health`,
        timeout: STARTUP_TIMEOUT_MS,
        // The server drops its temporary database on SIGTERM.
        gracefulShutdown: {signal: 'SIGTERM', timeout: SHUTDOWN_TIMEOUT_MS},
      },
      {
        name: 'preview',
        command: 'npx vite build dev/preview && npx vite preview dev/preview --host 127.0.0.1',
        cwd: PROJECT_ROOT,
        env: {PREVIEW_PORT: String(previewPort), PREVIEW_API_URL: apiUrl, PREVIEW_OUTPUT_DIRECTORY: `build/${name}`},
        url: previewUrl,
        timeout: STARTUP_TIMEOUT_MS,
      },
    ],
  };
}

/** Returns a time zone in which it is now afternoon, so that no run crosses midnight. */
function getAfternoonTimeZone(): string {
  // The sign of an Etc/GMT zone is the opposite of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - AFTERNOON_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath = directories.map(directory => path.join(directory, 'chromium')).find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
