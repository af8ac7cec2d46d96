import {setImmediate as flushPromises} from 'node:timers/promises';

import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';

import {createDisplay} from './display';

jest.mock('expo-keep-awake', () => ({activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn()}));
jest.mock('expo-splash-screen', () => ({preventAutoHideAsync: jest.fn(), hide: jest.fn()}));

let isScreenAwake;

beforeEach(() => {
  isScreenAwake = false;
  activateKeepAwakeAsync.mockImplementation(async () => (isScreenAwake = true));
  deactivateKeepAwake.mockImplementation(async () => (isScreenAwake = false));
});

it('keeps the splash screen visible at launch', () => {
  createDisplay();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('keeps the screen awake when enabled', async () => {
  createDisplay().setKeepAwake(true);
  await flushPromises();

  expect(isScreenAwake).toBe(true);
});

it('lets the screen sleep when it is disabled right after being enabled', async () => {
  const display = createDisplay();

  display.setKeepAwake(true);
  display.setKeepAwake(false);
  await flushPromises();

  expect(isScreenAwake).toBe(false);
});

it('keeps the screen awake after a call that failed without an activity', async () => {
  const display = createDisplay();
  deactivateKeepAwake.mockRejectedValueOnce(new Error('The current activity is no longer available'));
  display.setKeepAwake(false);

  display.setKeepAwake(true);
  await flushPromises();

  expect(isScreenAwake).toBe(true);
});
