import type {ManualEntry, Order, Position, Shift} from '@/shared/api/generated';
import type {PhonePlatform} from '@/shared/services/device';
import {CACHE_KEY_PREFIX, STORAGE_VERSION} from '@/shared/storage/documents';

import {createFakeNetworkStatus} from '../fakes/device';
import {createFakeExternalLinks} from '../fakes/externalLinks';
import {INITIAL_POSITION} from '../fakes/location';
import {createFakeServices} from '../fakes/services';
import {createFakeKeyValueStorage} from '../fakes/storage';
import {createFakeNetwork} from './api/network';
import {createFakeServer} from './api/server';
import {TEST_START_TIME} from './fixtures';
import {simulateEvent} from './time';

export interface EnvironmentOptions {
  isSignedIn?: boolean;
  platform?: PhonePlatform;
  phoneLanguage?: string;
  /** How far the phone's clock is ahead of the server's. */
  phoneClockErrorMs?: number;
  /** `null` simulates a phone that has no location signal. */
  position?: Position | null;
  shift?: Shift;
  nextShift?: Shift;
  orders?: Order[];
  manualEntries?: ManualEntry[];
}

export type TestEnvironment = ReturnType<typeof createEnvironment>;

/** Creates a phone, a server and the network between them, and installs fake timers at `TEST_START_TIME`. */
export function createEnvironment({
  isSignedIn = true,
  platform,
  phoneLanguage = 'en',
  phoneClockErrorMs = 0,
  position = INITIAL_POSITION,
  ...accountData
}: EnvironmentOptions = {}) {
  jest.useFakeTimers({now: Date.parse(TEST_START_TIME) + phoneClockErrorMs, doNotFake: ['nextTick', 'queueMicrotask']});

  const {account, otherAccount, handleRequest} = createFakeServer(phoneClockErrorMs);
  Object.assign(account, accountData);

  const storedValues = new Map<string, string>();
  const networkStatus = createFakeNetworkStatus();
  const network = createFakeNetwork(handleRequest, networkStatus.isConnected);
  const services = createFakeServices({
    httpAdapter: network.httpAdapter,
    networkStatus,
    keyValueStorage: createFakeKeyValueStorage(storedValues),
    externalLinks: createFakeExternalLinks(platform),
  });
  services.location.setPosition(position);
  services.deviceLocale.setLanguageCodes([phoneLanguage]);

  if (isSignedIn) {
    account.sessionToken = 'session-token';
    void services.tokenStorage.writeToken(account.sessionToken);
    storedValues.set(`${CACHE_KEY_PREFIX}profile`, JSON.stringify({version: STORAGE_VERSION, data: account.profile}));
  }

  function triggerPoll(): Promise<void> {
    return simulateEvent(() => services.push.emitMessage({type: 'offers_changed'}));
  }

  return {
    services,
    storedValues,
    network,
    account,
    otherAccount,
    goOffline: () => simulateEvent(() => networkStatus.setConnected(false)),
    goOnline: () => simulateEvent(() => networkStatus.setConnected(true)),
    moveCourier: (nextPosition: Position | null) => simulateEvent(() => services.location.setPosition(nextPosition)),
    returnToApp: () => simulateEvent(services.appLifecycle.moveToForeground),
    triggerPoll,
    receiveOffer(order?: Partial<Order>) {
      account.offerOrder(order);
      return triggerPoll();
    },
  };
}
