import type {Unsubscribe} from './subscription';

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
}

export interface LocationService {
  /**
   * The caller holds the location permission and keeps at most one watch.
   * `onUnavailable` reports that location is switched off or has no signal.
   */
  watchPosition(onFix: (fix: LocationFix) => void, onUnavailable: () => void): Unsubscribe;
}
