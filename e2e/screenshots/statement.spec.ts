import {createSession} from '../support/courier';
import {test} from './fixtures';
import history from './history.json';

test('six weeks of history', {tag: '@main'}, async ({app, apiUrl, backOffice, captureState}, {project}) => {
  // Each project that runs the @main tag has a seeded courier.
  const phone = history.phonesByProject[project.name as keyof typeof history.phonesByProject];
  const photo = app.getControl('img', 'proof.title').first();
  await app.launchApp(await createSession(apiUrl, backOffice, phone));
  await app.selectTab('tabs.statement');
  await captureState('statement-day', photo);

  for (const unit of ['week', 'month'] as const) {
    await app.selectTab(`statement.periods.${unit}`);
    await captureState(`statement-${unit}`, app.getText(`statement.netOwed.${unit}`));
  }

  await app.pressButton('statement.previous.month');
  await captureState('statement-previous-month', app.getText('statement.netOwed.month'));

  await app.scrollContent(600);
  await captureState('statement-previous-month-rows', photo);

  await photo.click();
  await captureState('record-delivered', app.getButton('record.viewPhoto').filter({has: photo}));

  await app.pressButton('record.viewPhoto');
  await captureState('record-full-screen-photo', app.getButton('common.close'));
});

test('balances', async ({app, courier, backOffice, sampleData, captureState}) => {
  async function reopenStatement() {
    await app.pressButton('common.close');
    await app.pressButton('tabs.statement');
  }

  await courier.startShift();
  await courier.createDeliveredOrder();
  await app.launchApp(courier);
  await app.pressButton('tabs.statement');
  await captureState('statement-modal-courier-owes', app.getText('balance.total.courierOwes'));

  const {collectCustomerAmount, payStoreAmount, fee} = sampleData.order;
  await backOffice.recordSettlement(courier, collectCustomerAmount - payStoreAmount - fee);
  await reopenStatement();
  await captureState('statement-settled', app.getText('balance.total.settled'));
});

test('settlement and cancelled rows', async ({app, courier, backOffice, sampleData, captureState}) => {
  const cancelledRow = app.getStatementRow(sampleData.secondStoreName);
  await courier.startShift();
  await courier.createDeliveredOrder();
  await backOffice.recordSettlement(courier, 2_000);
  await backOffice.cancelOrder(await courier.createCurrentOrder('picked_up', {storeName: sampleData.secondStoreName}));
  await app.launchApp(courier);
  await app.pressButton('tabs.statement');
  await captureState('statement-platform-owes', app.getText('balance.total.platformOwes'));

  await app.scrollContent(600);
  await captureState('statement-settlement-and-cancelled-rows', cancelledRow);

  await cancelledRow.click();
  await captureState('record-cancelled', app.getText('record.cancelledBody'));
});

test('two currencies', async ({app, courier, captureState}) => {
  await courier.startShift();
  await courier.createDeliveredOrder();
  await courier.createDeliveredOrder({currency: 'USD', fee: 275, payStoreAmount: 1_850, collectCustomerAmount: 0});
  await app.launchApp(courier);
  await app.pressButton('tabs.statement');
  await captureState('statement-two-currencies', app.getText('balance.total.platformOwes'));

  await app.scrollContent(600);
  await captureState('statement-two-currencies-rows', app.getControl('img', 'proof.title'));
});

test('statement failures', async ({app, page, courier, captureState}) => {
  await app.launchApp(courier);
  await app.selectTab('tabs.statement');
  await captureState('statement-empty', app.getText('statement.emptyTitle'));

  await app.delayRequests('**/statement?*');
  await app.pressButton('statement.previous.day');
  await captureState('statement-loading', app.getControl('progressbar', 'common.loading'));

  await page.route('**/statement?*', route => route.fulfill({status: 503}));
  await app.pressButton('statement.previous.day');
  await captureState('statement-failed', app.getText('statement.failedTitle'));

  await app.updateDevice({isOffline: true});
  await app.pressButton('statement.previous.day');
  await captureState('statement-offline-without-cache', app.getText('errors.unreachable'));
});

test('record failures', async ({app, page, courier, sampleData, captureState}) => {
  const orderRow = app.getStatementRow(sampleData.order.storeName);
  await courier.startShift();
  await courier.createDeliveredOrder();
  await page.route('**/orders/{*,*/proof?size=full}', route => route.fulfill({status: 503}));
  await app.launchApp(courier);
  await app.pressButton('tabs.statement');
  await orderRow.click();
  await captureState('record-failed', app.getText('record.failedTitle'));

  const releaseRequests = await app.delayRequests('**/orders/*');
  await app.pressButton('common.retry');
  await captureState('record-loading', app.getControl('progressbar', 'common.loading'));

  releaseRequests();
  await captureState('record-photo-unavailable', app.getText('record.photoUnavailable'));

  await app.pressButton('common.back');
  await app.updateDevice({isOffline: true});
  await captureState('statement-offline-with-cache', app.getText('offline.savedData'));
});
