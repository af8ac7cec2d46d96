import {STORE_POSITION} from '../support/sampleData';
import {test} from './fixtures';

test('long content', {tag: '@long'}, async ({app, courier, backOffice, sampleData, captureState}) => {
  const deliveredRow = app.getStatementRow(sampleData.order.storeName);
  await courier.startShift();
  await courier.createDeliveredOrder({storeName: sampleData.secondStoreName});
  await backOffice.recordSettlement(courier, 111_222_000);
  await backOffice.createOrder(courier);
  await app.launchApp(courier);
  await captureState('shift-one-offer', app.getButton('offers.accept'));

  await app.pressButton('offers.accept');
  await app.advanceOrder('heading_to_store');
  await captureState('order-heading-to-store', app.getButton('order.actions.at_store'));

  await app.pressButton('common.back');
  await captureState('shift-current-order', app.getButton('order.open'));

  await app.pressButton('order.open');
  await app.updateDevice({position: STORE_POSITION});
  await app.advanceOrder('at_store');
  await captureState('order-at-store', app.getButton('order.actions.picked_up'));

  await app.advanceOrder('picked_up');
  await app.advanceOrder('heading_to_customer');
  await captureState('order-heading-to-customer', app.getButton('order.actions.delivered'));

  await app.submitProof();
  await captureState('proof-delivered', app.getText('proof.deliveredTitle'));

  await app.pressButton('common.backToShift');
  await app.pressButton('tabs.statement');
  await captureState('statement-day', deliveredRow);

  await app.scrollContent(600);
  await captureState('statement-day-rows', deliveredRow);

  await deliveredRow.click();
  await captureState('record-delivered', app.getButton('record.viewPhoto'));
});
