import {createStore, useStore} from 'zustand';

import type {Ping, Position} from '@/shared/api/generated';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ReadableStore} from '@/shared/lib/readableStore';
import type {LocationService} from '@/shared/services/location';
import type {Unsubscribe} from '@/shared/services/subscription';
import type {Clock} from '@/shared/time/clock';

import {computeDistanceKm} from './distance';

interface LocationState {
  latestFix: Ping | null;
  isSignalLost: boolean;
}

export interface LocationStore extends ReadableStore<LocationState> {
  /** Returns the last known position without waiting for GPS. */
  getPosition: () => Position | null;
  /** Replaces any earlier watch. */
  startWatch: () => void;
  stopWatch: () => void;
}

const DEFAULT_STATE: LocationState = {latestFix: null, isSignalLost: false};

export function selectPosition({latestFix}: LocationState): Position | null {
  return latestFix && {lat: latestFix.lat, lng: latestFix.lng};
}

export function createLocationStore(location: LocationService, clock: Clock): LocationStore {
  const store = createStore(() => DEFAULT_STATE);
  let unsubscribe: Unsubscribe | null = null;

  return {
    ...store,
    getPosition: () => selectPosition(store.getState()),
    startWatch() {
      unsubscribe?.();
      unsubscribe = location.watchPosition(
        fix => store.setState({latestFix: {...fix, occurredAt: clock.getIsoNow()}, isSignalLost: false}),
        () => store.setState({isSignalLost: true}),
      );
    },
    stopWatch() {
      unsubscribe?.();
      unsubscribe = null;
      store.setState(DEFAULT_STATE);
    },
  };
}

export const [LocationContext, useLocationStore] = createRequiredContext<LocationStore>('LocationContext');

/** Returns the courier's live distance to `destination`, or null while either position is unknown. */
export function useDistanceKm(destination: Position | null): number | null {
  return useStore(
    useLocationStore(),
    ({latestFix}) => latestFix && destination && computeDistanceKm(latestFix, destination),
  );
}
