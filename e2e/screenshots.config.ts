import {defineConfig} from '@playwright/test';

import type {ScreenshotOptions} from './screenshots/fixtures';
import {ARABIC_DATA, LONG_ARABIC_DATA, LONG_ENGLISH_DATA} from './screenshots/sampleData';
import {createRunConfig} from './support/config';
import type {AppOptions} from './support/fixtures';

const runConfig = createRunConfig({
  name: 'screenshots',
  apiPort: 3320,
  previewPort: 5320,
  serverCommand: `exec node --import tsx "${require.resolve('./screenshots/server.mts')}"`,
});

export default defineConfig<AppOptions & ScreenshotOptions>(runConfig, {
  testDir: 'screenshots',
  use: {deviceScaleFactor: 2, expectedError: /Failed to load resource/},
  projects: [
    {name: 'light', grepInvert: /@long/},
    {name: 'dark', grep: /@main/, use: {colorScheme: 'dark'}},
    {name: 'arabic', grep: /@main/, use: {locale: 'ar', sampleData: ARABIC_DATA}},
    {
      name: 'small',
      grep: /@main/,
      use: {viewport: {width: 360, height: 640}, safeAreaInsets: {top: 24, bottom: 0}, textSize: 'extraLarge'},
    },
    {name: 'long/english', grep: /@long/, use: {sampleData: LONG_ENGLISH_DATA}},
    {name: 'long/arabic', grep: /@long/, use: {locale: 'ar', sampleData: LONG_ARABIC_DATA}},
  ],
});
