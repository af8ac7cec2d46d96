import type {Position} from '@/shared/api/generated';
import type {LocationService} from '@/shared/services/location';

import {createEmitter} from './emitter';

/** Karrada, Baghdad. */
export const INITIAL_POSITION: Position = {lat: 33.302, lng: 44.421};

const FIX_INTERVAL_MS = 3_000;
const FIX_ACCURACY_M = 8;

interface FakeLocation extends LocationService {
  /** `null` simulates a lost signal. An active watch is notified immediately. */
  setPosition(position: Position | null): void;
  isWatching(): boolean;
}

export function createFakeLocation(): FakeLocation {
  const positionChanges = createEmitter();
  let position: Position | null = INITIAL_POSITION;

  return {
    watchPosition(onFix, onUnavailable) {
      function reportPosition(): void {
        if (position) {
          onFix({...position, accuracyM: FIX_ACCURACY_M});
        } else {
          onUnavailable();
        }
      }

      const intervalId = setInterval(reportPosition, FIX_INTERVAL_MS);
      const removeListener = positionChanges.addListener(reportPosition);
      reportPosition();

      return () => {
        clearInterval(intervalId);
        removeListener();
      };
    },
    setPosition(nextPosition) {
      position = nextPosition;
      positionChanges.emitValue();
    },
    isWatching: positionChanges.hasListeners,
  };
}
