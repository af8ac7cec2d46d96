import {test} from './fixtures';

test('settings tab', {tag: '@main'}, async ({app, page, courier, captureState}) => {
  const sheet = page.getByRole('dialog');
  await app.launchApp(courier);
  await app.selectTab('tabs.settings');
  await captureState('settings-tab', app.getText('settings.navigationApp'));

  for (const [name, key] of [
    ['language', 'settings.language'],
    ['appearance', 'settings.appearance'],
    ['text-size', 'settings.textSize'],
  ] as const) {
    await app.getText(key).click();
    await captureState(`settings-${name}`, app.getControl('dialog', key));
    await sheet.getByRole('radio', {checked: true}).click();
  }

  await app.pressButton('settings.signOut');
  await captureState('settings-sign-out-confirmation', app.getText('settings.confirmSignOutTitle'));

  await app.pressButton('common.cancel');
  await app.pressButton('privacy.title');
  await captureState('settings-privacy', app.getText('privacy.introduction'));
});

test('settings during a shift', async ({app, courier, captureState}) => {
  await courier.startShift();
  await app.launchApp(courier);
  await app.updateDevice({isWazeInstalled: false});
  await app.pressButton('tabs.settings');
  await captureState('settings-modal', app.getText('settings.notInstalled'));

  await app.scrollContent(600);
  await captureState('settings-sign-out-blocked', app.getText('errors.shift_in_progress'));
});
