import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {ar} from '@/shared/i18n/locales/ar';
import {darkColors} from '@/shared/theme/colors';

import {
  buildActiveShift,
  getButton,
  getControl,
  getValueAfter,
  launchOnHome,
  launchOnOrder,
  launchOnShift,
  listTexts,
  pressAfterLock,
  pressButton,
  selectOption,
  selectTab,
  simulateEvent,
} from '../../../../dev/testing';

async function openSettings(options) {
  const app = await launchOnHome(options);
  await selectTab('Settings');
  return app;
}

async function changePreference(rowName, optionName) {
  await pressButton(rowName);
  await selectOption(optionName);
}

function setSystemFontScale(fontScale) {
  return simulateEvent(() => Dimensions.set({window: {...Dimensions.get('window'), fontScale}}));
}

describe('account', () => {
  it("shows the courier's name, phone and vehicle", async () => {
    await openSettings();

    expect(listTexts()).toEqual(expect.arrayContaining(['Ali Hassan', '+964 770 000 0001', 'Motorbike']));
  });

  it.each(['active', 'on_break'])('blocks the sign-out while the shift is %s', async state => {
    await launchOnShift({shift: buildActiveShift({state})});

    await pressButton('Settings');

    expect(getButton('Sign out')).toBeDisabled();
    expect(listTexts()).toContain('End your shift to sign out.');
  });

  it('lists what the app collects', async () => {
    await openSettings();

    await pressButton('What this app collects');

    expect(listTexts()).toEqual(
      expect.arrayContaining(['Location', 'Contact details', 'Photos and notes', 'Identifiers']),
    );
  });
});

describe('navigation app', () => {
  it('is used by the next Navigate', async () => {
    const {services} = await launchOnOrder({}, {platform: 'android'});
    await pressAfterLock('Back', 'Settings');

    await selectOption('Google Maps');
    await pressAfterLock('Close', 'Open order', 'Navigate');

    expect(services.externalLinks.getOpenedUrls()).toEqual(['google.navigation:q=33.312,44.421&mode=l']);
  });

  it('is marked when it is not installed', async () => {
    await openSettings({platform: 'android'});

    expect(getValueAfter('Apple Maps')).toBe('Not installed');
    expect(screen.getAllByText('Not installed')).toHaveLength(1);
  });

  it('returns to the earlier choice, with an error, when it cannot be saved', async () => {
    const {goOffline} = await openSettings();
    await goOffline();

    await selectOption('Google Maps');

    expect(getControl('radio', 'Waze')).toBeChecked();
    expect(listTexts()).toContain("Can't reach Wardiya. Check your connection and try again.");
  });
});

describe('preferences', () => {
  it('keeps the dark appearance across launches', async () => {
    const {relaunchApp} = await openSettings();

    await changePreference(/Appearance/, 'Dark');
    await relaunchApp();

    expect(screen.getByText('No shift scheduled today')).toHaveStyle({color: darkColors.text});
  });

  it('keeps the text size across launches', async () => {
    const {relaunchApp} = await openSettings();
    await setSystemFontScale(1);

    await changePreference(/Text size/, 'Extra large');
    await relaunchApp();

    expect(screen.getByText('Your next shift will appear here.')).toHaveStyle({fontSize: 21});
  });

  it("limits the text size combined with the system's font scale", async () => {
    await openSettings();
    await changePreference(/Text size/, 'Extra large');

    await setSystemFontScale(3);

    expect(screen.getByText('Waze')).toHaveStyle({fontSize: 24});
  });

  it('keeps Arabic, right to left, across launches', async () => {
    const {relaunchApp} = await openSettings();

    await changePreference(/Language/, 'العربية');
    await relaunchApp();

    expect(listTexts()).toContain(ar.home.noShift);
    expect(screen.getByTestId('direction-view')).toHaveStyle({direction: 'rtl'});
  });

  it("follows a change of the phone's language by default", async () => {
    const {services, returnToApp} = await launchOnHome();
    services.deviceLocale.setLanguageCodes(['ar']);

    await returnToApp();

    expect(listTexts()).toContain(ar.home.noShift);
  });

  it('reports a choice that could not be saved, and does not apply it', async () => {
    const {services} = await openSettings();
    services.keyValueStorage.setWriteFailure(true);

    await changePreference(/Appearance/, 'Dark');

    expect(getValueAfter('Appearance')).toBe('Automatic');
    expect(listTexts()).toContain("Couldn't save on this phone. Free up some space and try again.");
  });
});
