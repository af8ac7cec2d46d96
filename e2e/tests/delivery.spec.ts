import {SHIFT_HOLD_MS} from '../support/AppDriver';
import {STEP_STATES} from '../support/courier';
import {expect, test} from '../support/fixtures';
import {STORE_POSITION} from '../support/sampleData';

test.describe('with animations on', () => {
  test.use({contextOptions: {reducedMotion: 'no-preference'}});

  test('a new courier signs in, delivers an order and ends the shift', async ({app, page, backOffice, zoneIds}) => {
    const account = await backOffice.registerCourier(zoneIds);
    await backOffice.scheduleShift(account);
    await page.goto('/');

    await test.step('sign in', async () => {
      await app.requestCode(account.phone.replace('+964', '0'));
      await expect(app.getText('signIn.codeTitle')).toBeVisible();
      await app.getControl('textbox', 'signIn.codeLabel').fill(await backOffice.getSignInCode(account.phone));
    });

    await test.step('start the shift', async () => {
      await app.holdButton('home.startShift', SHIFT_HOLD_MS);
      await expect(app.getText('shift.waitingTitle')).toBeVisible();
    });

    await test.step('deliver an order', async () => {
      await backOffice.createOrder(account, {storeName: 'Dijla Grill', fee: 3_500});
      await app.pressButton('offers.accept');
      await app.updateDevice({position: STORE_POSITION});
      for (const state of STEP_STATES) {
        await app.advanceOrder(state);
      }
      await app.submitProof();
      await expect(app.getText('proof.deliveredTitle')).toBeVisible();
      await app.pressButton('common.backToShift');
    });

    await test.step('find it in the statement', async () => {
      await app.pressButton('tabs.statement');
      await expect(app.getStatementRow('Dijla Grill')).toContainText('+3,500');
      await app.pressButton('common.close');
    });

    await test.step('end the shift', async () => {
      await app.holdButton('shift.holdToEnd', SHIFT_HOLD_MS);
      await expect(app.getText('summary.title')).toBeVisible();
      await expect(page.getByText('3,500 IQD')).toBeVisible();
      await app.pressButton('common.done');
      await expect(app.getText('home.startHint.ended')).toBeVisible();
    });
  });
});

test('an offline delivery with a relaunch after every step arrives once, with the original times', async ({
  app,
  courier,
  backOffice,
}) => {
  await courier.startShift();
  const orderId = await courier.createCurrentOrder('accepted');
  await app.launchApp(courier);
  await app.pressButton('common.back');
  await app.updateDevice({isOffline: true, position: STORE_POSITION});

  const presses = [];
  for (const toState of [...STEP_STATES, 'delivered'] as const) {
    await app.pressButton('order.open');
    const startedAt = Date.now();
    if (toState === 'delivered') {
      await app.submitProof();
      await expect(app.getText('proof.savedBody')).toBeVisible();
    } else {
      await app.advanceOrder(toState);
    }
    presses.push({toState, startedAt, endedAt: Date.now()});
    await app.relaunchApp();
  }
  await expect(app.getText('order.pendingUpload')).toBeVisible();
  expect(await backOffice.getOrder(orderId)).toMatchObject({state: 'accepted'});
  await app.updateDevice({isOffline: false});

  await expect(app.getText('shift.waitingTitle')).toBeVisible();
  const {events, ledgerEntries} = await backOffice.getOrder(orderId);
  const offlineEvents = events.filter((event: {toState: string}) => !['offered', 'accepted'].includes(event.toState));
  expect(offlineEvents).toMatchObject(presses.map(({toState}) => ({toState})));
  expect(ledgerEntries).toHaveLength(3);
  presses.forEach(({toState, startedAt, endedAt}, index) => {
    const occurredAt = Date.parse(offlineEvents[index].occurredAt);
    expect(occurredAt, toState).toBeGreaterThanOrEqual(startedAt);
    expect(occurredAt, toState).toBeLessThanOrEqual(endedAt);
  });
});
