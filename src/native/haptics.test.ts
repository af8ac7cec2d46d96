import {impactAsync, notificationAsync} from 'expo-haptics';

import {createHaptics} from './haptics';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  ImpactFeedbackStyle: {Medium: 'medium'},
  NotificationFeedbackType: {Success: 'success'},
}));

it('plays a tap as a medium impact', () => {
  createHaptics().playEffect('tap');

  expect(impactAsync).toHaveBeenCalledWith('medium');
});

it("plays a success with the system's success pattern", () => {
  createHaptics().playEffect('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
