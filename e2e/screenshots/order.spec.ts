import {expect, test} from './fixtures';

const SLOW_UPLOAD = {offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 5_000};

test.beforeEach(({courier}) => courier.startShift());

test('delivery', {tag: '@main'}, async ({app, courier, captureState}) => {
  await courier.createCurrentOrder('accepted');
  await app.launchApp(courier);
  await captureState('order-accepted', app.getButton('order.actions.heading_to_store'));

  await app.advanceOrder('heading_to_store');
  await captureState('order-heading-to-store', app.getButton('order.actions.at_store'));

  await app.pressButton('common.back');
  await captureState('shift-current-order', app.getButton('order.open'));

  await app.pressButton('order.open');
  await app.pressButton('order.actions.at_store');
  await captureState('order-beyond-300-m', app.getText('order.arrival.farTitle'));

  await app.pressButton('order.arrival.confirm');
  await captureState('order-at-store', app.getButton('order.actions.picked_up'));

  await app.advanceOrder('picked_up');
  await captureState('order-picked-up', app.getButton('order.actions.heading_to_customer'));

  await app.advanceOrder('heading_to_customer');
  await captureState('order-heading-to-customer', app.getButton('order.actions.delivered'));

  await app.updateDevice({cameraPermission: 'blocked'});
  await app.pressButton('order.actions.delivered');
  await captureState('proof-camera-denied', app.getText('proof.deniedTitle'));

  await app.updateDevice({cameraPermission: 'granted'});
  await captureState('proof-review', app.getButton('proof.confirm'));

  await app.pressButton('proof.confirm');
  await captureState('proof-delivered', app.getText('proof.deliveredTitle'));
});

test('offline delivery', {tag: '@main'}, async ({app, courier, captureState}) => {
  await courier.createCurrentOrder('at_store');
  await app.launchApp(courier);
  await expect(app.getButton('order.actions.picked_up')).toBeVisible();
  await app.updateDevice({isOffline: true});
  await captureState('order-offline', app.getText('offline.order'));

  await app.advanceOrder('picked_up');
  await app.advanceOrder('heading_to_customer');
  await app.pressButton('common.back');
  await captureState('shift-steps-pending', app.getText('offline.pendingSteps', 2));

  await app.pressButton('order.open');
  await app.submitProof();
  await captureState('proof-saved-for-upload', app.getText('proof.savedBody'));

  await app.pressButton('common.backToShift');
  await captureState('shift-upload-pending', app.getText('shift.disabledReason.upload'));
});

test('proof failures', async ({app, page, context, courier, captureState}) => {
  await courier.createCurrentOrder('heading_to_customer', {collectCustomerAmount: 0});
  await app.launchApp(courier);
  await captureState('order-prepaid', app.getText('order.nothingToCollect'));

  await app.updateDevice({cameraResult: 'unavailable'});
  await app.pressButton('order.actions.delivered');
  await captureState('proof-camera-unavailable', app.getText('proof.unavailableTitle'));

  await app.updateDevice({cameraResult: 'captured'});
  await app.pressButton('common.retry');
  await page.route('**/proof', route => route.fulfill({status: 422, json: {code: 'invalid_photo'}}), {times: 1});
  await app.pressButton('proof.confirm');
  await captureState('proof-retake-required', app.getButton('proof.capturePhoto'));

  const devTools = await context.newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', SLOW_UPLOAD);
  await app.pressButton('proof.capturePhoto');
  await app.pressButton('proof.confirm');
  await captureState('proof-uploading', app.getText('proof.uploadingTitle'));
});

test('map failures', async ({app, courier, captureState}) => {
  await courier.createCurrentOrder('heading_to_store');
  await app.launchApp(courier);
  await app.updateDevice({hasMapTiles: false});
  await captureState('order-no-map-tiles', app.getText('order.distanceToStore'));

  await app.updateDevice({hasMapTiles: true, position: null});
  await app.relaunchApp();
  await app.pressButton('order.open');
  await captureState('order-no-position', app.getText('order.noPosition'));

  await app.pressButton('order.actions.at_store');
  await captureState('order-arrival-no-position', app.getText('order.arrival.noPositionTitle'));
});

test('cancellation before the pickup', async ({app, courier, backOffice, captureState}) => {
  const orderId = await courier.createCurrentOrder('heading_to_store');
  await app.launchApp(courier);
  await app.pressButton('common.back');
  await backOffice.cancelOrder(orderId);
  await captureState('shift-cancelled-before-pickup', app.getText('order.cancellation.beforePickup'));
});

test('cancellation after the pickup', {tag: '@main'}, async ({app, courier, backOffice, captureState}) => {
  const orderId = await courier.createCurrentOrder('picked_up');
  await app.launchApp(courier);
  await expect(app.getButton('order.navigate')).toBeVisible();
  await backOffice.cancelOrder(orderId);
  await captureState('order-cancelled-while-open', app.getButton('common.backToShift'));

  await app.pressButton('common.backToShift');
  await captureState('shift-cancelled-after-pickup', app.getButton('common.dismiss'));
});

test('cancellation during the photo review', async ({app, courier, backOffice, captureState}) => {
  const orderId = await courier.createCurrentOrder('heading_to_customer');
  await app.launchApp(courier);
  await app.pressButton('order.actions.delivered');
  await backOffice.cancelOrder(orderId);
  await captureState('proof-cancelled', app.getText('proof.cancelledTitle'));
});
