import type {CourierSession} from '@/entities/session/model/sessionStore';
import {selectRunningShift} from '@/entities/shift/model/shiftStore';
import {combineSubscriptions} from '@/shared/lib/combineSubscriptions';
import type {Unsubscribe} from '@/shared/services/subscription';

import type {AppRuntime} from './appRuntime';
import {loadCourierStores, type CourierStores} from './courierStores';
import {startNotifications} from './notifications';
import {startScheduler} from './scheduler';
import {startShiftTracking} from './shiftTracking';

export type CourierRuntime = Awaited<ReturnType<typeof loadCourierRuntime>>;

/** Everything that runs outside React for a signed-in courier. */
export async function loadCourierRuntime(appRuntime: AppRuntime, session: CourierSession) {
  const stores = await loadCourierStores(appRuntime, session);
  if (!session.isRestored) {
    // Lets a courier who signs in during a shift go straight to Shift. The scheduler retries a failure.
    await Promise.allSettled([stores.shiftStore.refreshTodayShift()]);
  }

  function clearSessionData(): void {
    if (session.signal.aborted) {
      stores.orderStore.clearServerData();
    }
    stores.queryClient.clear();
  }

  function startRuntime(): Unsubscribe {
    return combineSubscriptions(
      // Runs before the listeners are removed, so that the notifications of cleared orders go too.
      clearSessionData,
      invalidateDependentData(stores),
      startNotifications(stores),
      startShiftTracking(stores),
      startScheduler(stores),
    );
  }

  return {stores, startRuntime};
}

/** Stores do not know each other; this is where a change in one outdates another. */
function invalidateDependentData(stores: CourierStores): Unsubscribe {
  const {clock, orderStore, shiftStore, offerStore, emergencyStore, connectionStore, queryClient} = stores;

  return combineSubscriptions(
    clock.subscribe(offerStore.removeExpiredOffers),
    orderStore.subscribe(({serverOrder}, previous) => {
      if (serverOrder) {
        offerStore.clearOffers();
      } else if (previous.serverOrder || previous.outbox.length > 0) {
        shiftStore.invalidateShift();
        void queryClient.invalidateQueries();
      }
    }),
    shiftStore.subscribe((state, previous) => {
      if (state.shift?.state !== 'active') {
        offerStore.clearOffers();
      }
      if (selectRunningShift(state)?.id !== selectRunningShift(previous)?.id) {
        emergencyStore.dismissAlert();
      }
    }),
    connectionStore.subscribe(({isOffline}, previous) => {
      if (previous.isOffline && !isOffline) {
        void queryClient.invalidateQueries(
          {predicate: query => query.state.status === 'error'},
          {cancelRefetch: false},
        );
      }
    }),
  );
}
