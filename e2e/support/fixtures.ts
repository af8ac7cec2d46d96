import {expect, test as baseTest, type Page} from '@playwright/test';

import type {Preferences} from '@/entities/preferences/model/preferencesStore';

import {AppDriver} from './AppDriver';
import {createBackOffice, type BackOffice} from './backOffice';
import {createCourier, type Courier} from './courier';
import {ENGLISH_DATA, type SampleData} from './sampleData';

export interface AppOptions {
  apiUrl: string;
  sampleData: SampleData;
  textSize: Preferences['textSize'];
  /** A console error or an uncaught exception fails the test unless it matches this pattern. */
  expectedError: RegExp | null;
}

interface Fixtures {
  backOffice: BackOffice;
  /** Each test has its own zones, so that no other test's order reaches its couriers. */
  zoneIds: string[];
  courier: Courier;
  secondCourier: Courier;
  createDriver: (page: Page) => AppDriver;
  app: AppDriver;
  /** The app on another phone. */
  secondApp: AppDriver;
}

export const test = baseTest.extend<AppOptions & Fixtures>({
  apiUrl: ['', {option: true}],
  sampleData: [ENGLISH_DATA, {option: true}],
  textSize: ['default', {option: true}],
  expectedError: [null, {option: true}],

  backOffice: ({apiUrl, sampleData}, provide) => provide(createBackOffice(apiUrl, sampleData)),
  zoneIds: async ({backOffice, sampleData}, provide) =>
    provide(await Promise.all(sampleData.zoneNames.map(backOffice.createZone))),
  courier: async ({apiUrl, backOffice, zoneIds}, provide) => provide(await createCourier(apiUrl, backOffice, zoneIds)),
  secondCourier: async ({apiUrl, backOffice, zoneIds}, provide) =>
    provide(await createCourier(apiUrl, backOffice, zoneIds)),

  async createDriver({locale, textSize, expectedError}, provide) {
    const errors: string[] = [];

    await provide(page => {
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error') {
          errors.push(`${message.text()} at ${message.location().url}`);
        }
      });
      return new AppDriver(page, locale === 'ar' ? 'ar' : 'en', textSize);
    });

    const unexpectedErrors = errors.filter(error => !expectedError?.test(error));
    expect(unexpectedErrors, 'console errors and uncaught exceptions').toEqual([]);
  },

  app: ({page, createDriver}, provide) => provide(createDriver(page)),

  async secondApp({browser, createDriver}, provide) {
    const page = await browser.newPage();
    await provide(createDriver(page));
    await page.close();
  },
});

export {expect};
