import type {ParseKeys} from 'i18next';

import {SECOND_MS} from '@/shared/time/units';

import {EMERGENCY_HOLD_MS, SHIFT_HOLD_MS, type AppDriver} from '../support/AppDriver';
import {expect, test} from './fixtures';

const HOLD_FRACTION = 0.65;

/** Stops the page's clock partway through a hold, because a screenshot can take longer than the hold itself. */
async function pauseDuringHold(app: AppDriver, key: ParseKeys, durationMs: number): Promise<void> {
  await expect(app.getButton(key)).toBeEnabled();
  await app.page.clock.pauseAt(Date.now() + 5 * SECOND_MS);
  await app.startHold(key);
  await app.page.clock.runFor(durationMs * HOLD_FRACTION);
}

test.beforeEach(({page}) => page.clock.install());

test('start hold', async ({app, courier, backOffice, captureState}) => {
  await backOffice.scheduleShift(courier);
  await app.launchApp(courier);
  await pauseDuringHold(app, 'home.startShift', SHIFT_HOLD_MS);
  await captureState('home-holding', app.getText('hold.inProgress'));
});

test('end hold', async ({app, courier, captureState}) => {
  await courier.startShift();
  await app.launchApp(courier);
  await pauseDuringHold(app, 'shift.holdToEnd', SHIFT_HOLD_MS);
  await captureState('shift-end-hold', app.getButton('shift.holdToEnd'));
});

test('emergency hold', async ({app, courier, captureState}) => {
  await courier.startShift();
  await app.launchApp(courier);
  await pauseDuringHold(app, 'emergency.buttonLabel', EMERGENCY_HOLD_MS);
  await captureState('emergency-holding', app.getButton('emergency.buttonLabel'));
});
