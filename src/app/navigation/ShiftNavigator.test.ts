import {screen} from '@testing-library/react-native';

import {
  deliverWithPhoto,
  getButton,
  holdControl,
  launchOnOrder,
  launchOnShift,
  listTexts,
  pressAfterLock,
  pressAndroidBack,
  pressButton,
} from '../../../dev/testing';

it('opens the camera with no native modal beneath it', async () => {
  await launchOnOrder({state: 'heading_to_customer'});

  await pressAfterLock('Deliver');

  const nativeScreens = screen.container.queryAll(element => element.props.stackPresentation !== undefined);
  expect(nativeScreens.map(element => element.props.stackPresentation)).toEqual(['push', 'push', 'push']);
});

describe('Android back', () => {
  it('stays on Shift', async () => {
    await launchOnShift();

    const {isHandled} = await pressAndroidBack();

    expect(isHandled).toBe(true);
    expect(listTexts()).toContain('On duty');
  });

  it('stays on Shift during a break', async () => {
    await launchOnShift();
    await pressButton('Break');

    const {isHandled} = await pressAndroidBack();

    expect(isHandled).toBe(true);
    expect(listTexts()).toContain('On break');
  });

  it.each(['Statement', 'Settings'])('closes the %s modal', async buttonName => {
    await launchOnShift();
    await pressButton(buttonName);
    expect(listTexts()).not.toContain('On duty');

    await pressAndroidBack();

    expect(listTexts()).toContain('On duty');
  });

  it('returns from Order detail to Shift, and then stays there', async () => {
    await launchOnOrder();

    await pressAndroidBack();
    const {isHandled} = await pressAndroidBack();

    expect(isHandled).toBe(true);
    expect(getButton('Open order')).toBeEnabled();
  });

  it('closes an open sheet without confirming it', async () => {
    const {account} = await launchOnShift();
    await holdControl('emergency', 1_000);

    await pressAndroidBack();

    expect(listTexts()).not.toContain('Send an emergency alert?');
    expect(account.alerts).toEqual([]);
  });

  it('returns from the photo review to the order', async () => {
    await launchOnOrder({state: 'heading_to_customer'});
    await pressAfterLock('Deliver');

    await pressAndroidBack();

    expect(getButton('Deliver')).toBeEnabled();
  });

  it('returns from a completed delivery to Shift', async () => {
    await launchOnOrder({state: 'heading_to_customer'});
    await deliverWithPhoto();

    await pressAndroidBack();

    expect(listTexts()).toContain('Waiting for offers');
  });

  it('leaves the app from Home once the shift has ended', async () => {
    await launchOnShift();
    await holdControl('end-shift', 1_500);
    await pressButton('Done');

    const {isHandled} = await pressAndroidBack();

    expect(isHandled).toBe(false);
  });
});
