import {render, screen} from '@testing-library/react-native';
import {Profiler, useEffect, useState} from 'react';

import {App} from '@/app/App';
import {createRuntimeHost} from '@/app/runtime/runtimeHost';
import type {Order} from '@/shared/api/generated';
import type {Services} from '@/shared/services/services';

import {installBackButton} from './backButton';
import {createEnvironment, type EnvironmentOptions, type TestEnvironment} from './environment';
import {buildActiveShift, buildOrder, STORE_POSITION} from './fixtures';
import {createProcess} from './process';
import {flushPendingWork} from './time';

function AppProcess({services, hasActivity}: {services: Services; hasActivity: boolean}) {
  const [appProcess] = useState(() => createProcess(services));
  const [runtimeHost] = useState(() => createRuntimeHost(appProcess.services));
  useEffect(() => appProcess.killProcess, [appProcess]);
  useEffect(() => runtimeHost.stopRuntimes, [runtimeHost]);
  return hasActivity && <App runtimeHost={runtimeHost} />;
}

/** `onCommit` is a mock function that React calls after each render of any part of the app. */
export async function launchApp(environment: TestEnvironment) {
  const onCommit = jest.fn();
  const createRoot = (hasActivity: boolean) => (
    <Profiler id="app" onRender={onCommit}>
      <AppProcess services={environment.services} hasActivity={hasActivity} />
    </Profiler>
  );
  installBackButton();
  await render(createRoot(true));
  await flushPendingWork();

  /** Kills the app and launches it again on the same phone. */
  async function relaunchApp(): Promise<void> {
    await screen.unmount();
    await launchApp(environment);
  }

  /** Unmounts the app and discards its window while the process keeps running, as Android can. */
  async function destroyActivity(): Promise<void> {
    environment.services.appLifecycle.moveToBackground();
    environment.services.display.setKeepAwake(false);
    await screen.rerender(createRoot(false));
  }

  async function createActivity(): Promise<void> {
    await screen.rerender(createRoot(true));
    await environment.returnToApp();
  }

  return {...environment, onCommit, relaunchApp, destroyActivity, createActivity};
}

export function launchSignedOut(options?: EnvironmentOptions) {
  return launchApp(createEnvironment({isSignedIn: false, ...options}));
}

export function launchOnHome(options?: EnvironmentOptions) {
  return launchApp(createEnvironment(options));
}

export function launchOnShift(options?: EnvironmentOptions) {
  return launchApp(createEnvironment({shift: buildActiveShift(), ...options}));
}

/** Opens Order detail, with the courier standing at the store. */
export async function launchOnOrder(order?: Partial<Order>, options?: EnvironmentOptions) {
  const app = await launchOnShift({position: STORE_POSITION, ...options});
  app.account.orders.push(buildOrder(order));
  await app.triggerPoll();
  return app;
}

export async function launchWithOffer(order?: Partial<Order>, options?: EnvironmentOptions) {
  const app = await launchOnShift(options);
  await app.receiveOffer(order);
  return app;
}
