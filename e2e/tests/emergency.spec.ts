import {EMERGENCY_HOLD_MS} from '../support/AppDriver';
import {expect, test} from '../support/fixtures';

const POSITION = {lat: 33.3121, lng: 44.4256};

test.beforeEach(async ({app, courier}) => {
  await courier.startShift();
  await app.launchApp(courier);
});

test(
  "an alert reaches management with the courier's position",
  {tag: '@acceptance'},
  async ({app, courier, backOffice}) => {
    await app.updateDevice({position: POSITION});

    await app.raiseAlert();

    await expect(app.getText('emergency.statuses.sent.title')).toBeVisible();
    expect(await backOffice.listAlerts(courier)).toMatchObject([POSITION]);
    await expect
      .poll(() => backOffice.listManagementMessages(courier))
      .toMatchObject([{type: 'emergency.raised', data: {position: POSITION}}]);
  },
);

test('a double tap on the confirmation sends one request', async ({app, page}) => {
  await app.holdButton('emergency.buttonLabel', EMERGENCY_HOLD_MS);

  // Both clicks run in one task, so the second one cannot miss the closing sheet.
  await app.getButton('emergency.confirm').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(app.getText('emergency.statuses.sent.title')).toBeVisible();
  const requests = await page.requests();
  expect(requests.filter(request => request.url().endsWith('/emergency'))).toHaveLength(1);
});

test('the courier sees that management has acknowledged the alert', async ({app, courier, backOffice}) => {
  await app.raiseAlert();
  await expect(app.getText('emergency.statuses.sent.title')).toBeVisible();
  const [alert] = await backOffice.listAlerts(courier);

  await backOffice.acknowledgeAlert(alert.id);

  await expect(app.getText('emergency.statuses.acknowledged.title')).toBeVisible();
});
