import {BackHandler} from 'react-native';

import {simulateEvent} from './time';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

let listeners: BackListener[] = [];

/** Jest loads React Native's iOS `BackHandler`, which discards its listeners. */
export function installBackButton(): void {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove() {
        listeners = listeners.filter(otherListener => otherListener !== listener);
      },
    };
  });
}

/** Calls the listeners newest first, as Android does. If none handles the press, Android leaves the app. */
export async function pressAndroidBack(): Promise<{isHandled: boolean}> {
  let isHandled = false;
  await simulateEvent(() => {
    // No listener reads the event.
    isHandled = listeners.some(listener => listener(undefined as never));
  });
  return {isHandled};
}
