import {AppState} from 'react-native';

import {createAppLifecycle} from './appLifecycle';

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('in the %s state, isInForeground returns %s', (state, expected) => {
  AppState.currentState = state;

  expect(createAppLifecycle().isInForeground()).toBe(expected);
});

it('calls the listener only when the app becomes active', () => {
  const listener = jest.fn();
  createAppLifecycle().onForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});
