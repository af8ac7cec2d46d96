import Geolocation, {type GeolocationOptions, type GeolocationResponse} from '@react-native-community/geolocation';

import type {LocationService} from '@/shared/services/location';

const FIX_INTERVAL_MS = 3_000;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // The default of 100 m would report nothing while the courier waits.
  distanceFilter: 0,
  interval: FIX_INTERVAL_MS,
  maximumAge: 0,
};

/** Background updates on iOS depend on the geolocation patch in patches/. */
export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    // A phone without Google Play services uses Android's own provider.
    locationProvider: 'playServices',
  });

  return {
    watchPosition(onFix, onUnavailable) {
      function handlePosition({coords}: GeolocationResponse): void {
        // iOS marks invalid coordinates with a negative accuracy.
        if (coords.accuracy >= 0) {
          onFix({lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy});
        }
      }

      const watchId = Geolocation.watchPosition(handlePosition, () => onUnavailable(), WATCH_OPTIONS);
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
