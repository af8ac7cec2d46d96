import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@/shared/time/units';

import {EMERGENCY_HOLD_MS, SHIFT_HOLD_MS} from '../support/AppDriver';
import {expect, test} from './fixtures';

test('offers, break and summary', {tag: '@main'}, async ({app, courier, backOffice, sampleData, captureState}) => {
  await courier.startShift();
  await courier.createDeliveredOrder();
  await courier.createDeliveredOrder({fee: 4_250});
  await app.launchApp(courier);
  await captureState('shift-waiting', app.getText('shift.waitingTitle'));

  await backOffice.createOrder(courier);
  await captureState('shift-one-offer', app.getButton('offers.accept'));

  await backOffice.createOrder(courier, {storeName: sampleData.secondStoreName, fee: 2_500, payStoreAmount: 0});
  await captureState('shift-several-offers', app.getOfferCountdown().nth(1));

  await app.getButton('offers.decline').first().click();
  await app.getControl('radio', 'offers.declineReasons.too_far').click();
  await captureState('shift-decline-sheet', app.getButton('offers.confirmDecline'));

  await app.getControl('radio', 'offers.declineReasons.other').click();
  await captureState('shift-decline-note', app.getControl('textbox', 'offers.noteLabel'));

  await app.pressButton('common.back');
  await app.pressButton('shift.takeBreak');
  await captureState('shift-on-break', app.getText('shift.breakBody'));

  await app.holdButton('shift.holdToEnd', SHIFT_HOLD_MS);
  await captureState('shift-summary', app.getText('balance.long.courierOwes'));

  await app.pressButton('common.done');
  await captureState('home-ended', app.getText('home.ended'));
});

test('expiring and taken offer', async ({app, page, courier, secondCourier, backOffice, captureState}) => {
  await courier.startShift();
  const expiringOrderId = await backOffice.createOrder(courier);
  await app.launchApp(courier);
  await expect(app.getOfferCountdown()).toHaveText(/^\d$/, {timeout: MINUTE_MS});
  await captureState('shift-offer-last-10-seconds', app.getOfferCountdown());

  await backOffice.cancelOrder(expiringOrderId);
  await expect(app.getOfferCountdown()).toBeHidden();
  await secondCourier.startShift();
  const orderId = await backOffice.createOrder(courier);
  const releaseRequests = await app.delayRequests('**/offers/*/accept');
  await app.pressButton('offers.accept');
  await captureState('shift-accepting', page.locator('[aria-busy=true]'));

  await secondCourier.acceptOrder(orderId);
  releaseRequests();
  await captureState('shift-order-already-taken', app.getText('errors.order_already_taken'));
});

test('notices', async ({app, courier, backOffice, captureState}) => {
  await courier.startShift();
  await app.launchApp(courier);
  await expect(app.getText('shift.waitingTitle')).toBeVisible();

  await app.updateDevice({isOffline: true});
  await captureState('shift-offline', app.getText('shift.offlineTitle'));

  await app.updateDevice({isOffline: false, isBatteryOptimized: true});
  await captureState('shift-notice-battery', app.getText('permissions.battery.title'));

  await app.updateDevice({isBatteryOptimized: false, notificationsPermission: 'blocked'});
  await captureState('shift-notice-notifications', app.getText('permissions.notifications.title'));

  await app.updateDevice({notificationsPermission: 'granted', locationPermission: 'blocked'});
  await captureState('shift-notice-location', app.getText('permissions.location.blocked.title'));

  await app.updateDevice({locationPermission: 'granted', position: null});
  await app.relaunchApp();
  await captureState('shift-notice-no-signal', app.getText('permissions.signal.title'));

  await backOffice.createOrder(courier);
  await captureState('shift-offer-no-position', app.getText('offers.locating'));
});

test('past the planned end', async ({app, courier, captureState}) => {
  await courier.startShift({start: Date.now() - HOUR_MS, end: Date.now() + 4 * SECOND_MS});
  await app.launchApp(courier);
  await captureState('shift-past-planned-end', app.getText('shift.overtimeTitle'));
});

test('emergency', {tag: '@main'}, async ({app, courier, backOffice, captureState}) => {
  await courier.startShift();
  await app.launchApp(courier);
  await app.pressButton('emergency.buttonLabel');
  await captureState('emergency-hint', app.getText('emergency.hint'));

  await app.holdButton('emergency.buttonLabel', EMERGENCY_HOLD_MS);
  await captureState('emergency-confirmation', app.getButton('emergency.confirm'));

  const releaseRequests = await app.delayRequests('**/emergency');
  await app.pressButton('emergency.confirm');
  await captureState('emergency-sending', app.getText('emergency.statuses.sending.title'));

  releaseRequests();
  await captureState('emergency-sent', app.getText('emergency.statuses.sent.title'));

  const [alert] = await backOffice.listAlerts(courier);
  await backOffice.acknowledgeAlert(alert.id);
  await captureState('emergency-seen', app.getText('emergency.statuses.acknowledged.title'));

  await app.updateDevice({isOffline: true});
  await app.raiseAlert();
  await captureState('emergency-not-sent', app.getText('emergency.statuses.unsent.title'));
});
