import path from 'node:path';

import type {Locator} from '@playwright/test';

import {expect, test as appTest} from '../support/fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const TRANSITION_DURATION_MS = 250;

export interface ScreenshotOptions {
  safeAreaInsets: {top: number; bottom: number};
}

interface Fixtures {
  /** Waits for `indicator`, an element that identifies the state, then writes screenshots/<project>/<name>.png. */
  captureState: (name: string, indicator: Locator) => Promise<void>;
}

export const test = appTest.extend<ScreenshotOptions & Fixtures>({
  safeAreaInsets: [{top: 47, bottom: 34}, {option: true}],

  async page({page, context, safeAreaInsets}, provide) {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets: safeAreaInsets});
    await provide(page);
  },

  captureState: ({page}, provide, {project}) =>
    provide(async (name, indicator) => {
      await expect(indicator.first(), name).toBeVisible();
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`)});
    }),
});

export {expect};
