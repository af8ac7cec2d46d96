import {test} from './fixtures';

test.describe('launch', () => {
  test.use({expectedError: /TypeError/});

  test('splash', async ({app, page, captureState}) => {
    // The stand-in storage awaits what it reads, so the stored state never loads.
    await page.addInitScript('Storage.prototype.getItem = () => new Promise(() => {})');

    await app.launchApp();
    await captureState('launch-splash', page.locator('svg'));
  });

  test('render error', async ({app, page, courier, backOffice, captureState}) => {
    await backOffice.scheduleShift(courier);
    const {data: today} = await courier.api.getTodayShift();
    const malformedShift = {...today.shift, zoneNames: null};
    await page.route('**/shifts/today', route => route.fulfill({json: {...today, shift: malformedShift}}));

    await app.launchApp(courier);
    await captureState('launch-render-error', app.getText('app.failureTitle'));
  });
});

test('sign-in', {tag: '@main'}, async ({app, page, courier, backOffice, captureState}) => {
  const codeField = app.getControl('textbox', 'signIn.codeLabel');
  await app.launchApp();
  await captureState('sign-in-empty', app.getButton('signIn.sendCode'));

  await app.requestCode(courier.phone);
  await page.getByRole('button', {name: 'Dismiss SMS'}).click();
  await captureState('sign-in-resend-countdown', app.getText('signIn.resendIn'));

  await codeField.fill('4829');
  await captureState('sign-in-code-entry', codeField);

  const code = await backOffice.getSignInCode(courier.phone);
  await codeField.fill(code === '482913' ? '482914' : '482913');
  await captureState('sign-in-wrong-code', app.getText('errors.invalid_code'));
});

test('sign-in failures', async ({app, courier, captureState}) => {
  await app.launchApp();
  await app.requestCode('0770 12');
  await captureState('sign-in-invalid-number', app.getText('signIn.invalidPhone'));

  await app.requestCode('0770 000 0404');
  await captureState('sign-in-not-registered', app.getText('errors.courier_not_registered'));

  await app.updateDevice({isOffline: true});
  await app.requestCode(courier.phone);
  await captureState('sign-in-unreachable', app.getText('errors.unreachable'));

  await app.updateDevice({isOffline: false});
  await courier.api.requestCode({phone: courier.phone});
  const releaseRequests = await app.delayRequests('**/auth/code');
  await app.requestCode(courier.phone);
  await captureState('sign-in-sending', app.page.locator('[aria-busy=true]'));

  releaseRequests();
  await captureState('sign-in-rate-limited', app.page.getByRole('alert').filter({hasText: /\d/}));
});

test('forced sign-out', async ({app, courier, captureState}) => {
  await courier.api.signOut();
  await app.launchApp(courier);
  await captureState('sign-in-session-ended', app.getText('errors.unauthenticated'));
});

test('suspension', async ({app, courier, backOffice, captureState}) => {
  await backOffice.suspendCourier(courier);
  await app.launchApp(courier);
  await captureState('sign-in-suspended', app.getText('errors.account_suspended'));
});
