import {DAY_MS, HOUR_MS} from '@/shared/time/units';

import {SHIFT_HOLD_MS} from '../support/AppDriver';
import {getQuarterHourStart} from '../support/backOffice';
import {test} from './fixtures';

const LOCATION_PROBLEMS = ['denied', 'blocked', 'unavailable', 'approximate'] as const;

test('schedule', {tag: '@main'}, async ({app, courier, backOffice, captureState}) => {
  const now = getQuarterHourStart();
  await backOffice.scheduleShift(courier, {start: now + DAY_MS});
  await app.launchApp(courier);
  await captureState('home-no-shift', app.getText('home.noShift'));

  await backOffice.scheduleShift(courier, {start: now - 6 * HOUR_MS, end: now - HOUR_MS});
  await app.relaunchApp();
  await captureState('home-missed', app.getText('home.missed'));

  await backOffice.scheduleShift(courier, {start: now + 5 * HOUR_MS, end: now + 9 * HOUR_MS});
  await app.relaunchApp();
  await captureState('home-too-early', app.getText('home.startHint.early'));

  await backOffice.scheduleShift(courier, {end: now + 4 * HOUR_MS});
  await app.relaunchApp();
  await captureState('home-ready', app.getText('home.startHint.ready'));

  await app.updateDevice({isOffline: true});
  await captureState('home-offline', app.getText('offline.savedData'));
});

test('loading', async ({app, page, courier, captureState}) => {
  await app.delayRequests('**/{shifts/today,statement*}');
  await app.launchApp(courier);
  await captureState('home-loading', app.getControl('progressbar', 'common.loading'));

  await page.route('**/shifts/today', route => route.fulfill({status: 503}));
  await app.relaunchApp();
  await captureState('home-load-failed', app.getText('home.loadFailed'));
});

test('starting a shift', async ({app, courier, backOffice, captureState}) => {
  await backOffice.scheduleShift(courier);
  await app.launchApp(courier);

  for (const locationPermission of LOCATION_PROBLEMS) {
    await app.updateDevice({locationPermission});
    await app.holdButton('home.startShift', SHIFT_HOLD_MS);
    const title = app.getText(`permissions.location.${locationPermission}.title`);
    await captureState(`home-location-${locationPermission}`, title);
    await app.pressButton('permissions.notNow');
  }

  await app.updateDevice({locationPermission: 'granted'});
  await app.delayRequests('**/shifts/*/start');
  await app.holdButton('home.startShift', SHIFT_HOLD_MS);
  await captureState('home-starting', app.getText('home.startHint.starting'));
});
