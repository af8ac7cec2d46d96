import {AxeBuilder} from '@axe-core/playwright';
import type {Locator} from '@playwright/test';

import {SHIFT_HOLD_MS} from '../support/AppDriver';
import {expect, test} from '../support/fixtures';

/** Waits for `indicator`, an element that identifies the screen, then runs axe on the whole page. */
async function expectNoSeriousViolation(screenName: string, indicator: Locator): Promise<void> {
  await expect(indicator).toBeVisible();
  // The page has no frames, and the default mode opens a second page for each analysis.
  const {violations} = await new AxeBuilder({page: indicator.page()}).setLegacyMode().analyze();

  const findings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html, failureSummary}) => ({rule: id, html, failureSummary})));
  expect.soft(findings, screenName).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds no serious violation in the ${colorScheme} theme`, () => {
    test.use({colorScheme});

    test('while signing in', async ({app, courier}) => {
      await app.launchApp();
      await expectNoSeriousViolation('Sign-in', app.getButton('signIn.sendCode'));

      await app.requestCode(courier.phone);
      await expectNoSeriousViolation('Code entry', app.getText('signIn.codeTitle'));
    });

    test('on the tabs', async ({app, courier, sampleData}) => {
      const orderRow = app.getStatementRow(sampleData.order.storeName);
      await courier.startShift();
      await courier.createDeliveredOrder();
      await app.launchApp(courier);
      await app.holdButton('shift.holdToEnd', SHIFT_HOLD_MS);
      await expectNoSeriousViolation('Shift summary', app.getText('balance.long.courierOwes'));

      await app.pressButton('common.done');
      await expectNoSeriousViolation('Home', app.getText('home.ended'));

      await app.selectTab('tabs.statement');
      await expectNoSeriousViolation('Day statement', orderRow);

      await orderRow.click();
      await expectNoSeriousViolation('Order record', app.getButton('record.viewPhoto'));

      await app.pressButton('common.back');
      await app.selectTab('statement.periods.week');
      await expectNoSeriousViolation('Week statement', app.getText('statement.netOwed.week'));

      await app.selectTab('tabs.settings');
      await expectNoSeriousViolation('Settings', app.getButton('settings.signOut'));
    });

    test('during a shift', async ({app, courier, backOffice}) => {
      await courier.startShift();
      await backOffice.createOrder(courier);
      await app.launchApp(courier);
      await expectNoSeriousViolation('Offer', app.getButton('offers.accept').and(app.page.locator(':enabled')));

      await app.pressButton('offers.decline');
      await expectNoSeriousViolation('Decline sheet', app.getButton('offers.confirmDecline'));

      await app.pressButton('common.back');
      await app.pressButton('offers.accept');
      await expect(app.getButton('order.navigate')).toBeVisible();
      await app.raiseAlert();
      await expectNoSeriousViolation('Order detail with an alert', app.getText('emergency.statuses.sent.title'));
    });

    test('at the delivery', async ({app, courier}) => {
      await courier.startShift();
      await courier.createCurrentOrder('heading_to_customer');
      await app.launchApp(courier);
      await expectNoSeriousViolation('Order detail', app.getButton('order.actions.delivered'));

      await app.pressButton('order.actions.delivered');
      await expectNoSeriousViolation('Photo review', app.getButton('proof.confirm'));
    });
  });
}
