import {getAutomaticEnd} from '@/entities/shift/model/shiftRules';
import {selectRunningShift} from '@/entities/shift/model/shiftStore';
import {combineSubscriptions} from '@/shared/lib/combineSubscriptions';
import type {Unsubscribe} from '@/shared/services/subscription';

import type {CourierStores} from './courierStores';

/** Holds the location watch, the background service, the push socket and the screen for as long as a shift needs them. */
export function startShiftTracking(stores: CourierStores): Unsubscribe {
  let releaseResources: Unsubscribe | null = null;

  function setTracking(isTracking: boolean): void {
    if (isTracking) {
      releaseResources ??= acquireResources(stores);
    } else {
      releaseResources?.();
      releaseResources = null;
    }
  }

  function updateTracking(): void {
    setTracking(isTrackingRequired(stores));
  }

  updateTracking();
  return combineSubscriptions(stores.clock.subscribe(updateTracking), stores.shiftStore.subscribe(updateTracking), () =>
    setTracking(false),
  );
}

// The deadline is checked on the phone too, so that a forgotten shift does not track an offline courier at home.
function isTrackingRequired({clock, shiftStore, orderStore}: CourierStores): boolean {
  const shift = selectRunningShift(shiftStore.getState());
  const hasOrder = orderStore.getState().serverOrder !== null;
  return shift !== null && (hasOrder || clock.getNow() < getAutomaticEnd(shift));
}

function acquireResources({services, session, i18n, locationStore, permissionStore}: CourierStores): Unsubscribe {
  const {appLifecycle, backgroundExecution, display, push} = services;

  // Runs again on each return to the foreground: Android drops a watch that began while location was switched off.
  function startLocationUpdates(): void {
    const {location} = permissionStore.getState();
    // Starting the service in the background or without the permission can crash the Android process.
    if (!appLifecycle.isInForeground() || (location !== 'granted' && location !== 'approximate')) {
      return;
    }
    locationStore.startWatch();
    void backgroundExecution.startService({
      title: i18n.t('notifications.serviceTitle'),
      body: i18n.t('notifications.serviceBody'),
      channelName: i18n.t('notifications.serviceChannel'),
    });
  }

  const unsubscribe = combineSubscriptions(
    permissionStore.subscribe(startLocationUpdates),
    appLifecycle.onForeground(() => void permissionStore.refreshPermissions()),
    // Android keeps this flag on the activity's window, which may be a new one.
    appLifecycle.onForeground(() => display.setKeepAwake(true)),
  );
  void permissionStore.refreshPermissions();
  push.register(session.token);
  display.setKeepAwake(true);

  return () => {
    unsubscribe();
    locationStore.stopWatch();
    void backgroundExecution.stopService();
    push.unregister();
    display.setKeepAwake(false);
  };
}
