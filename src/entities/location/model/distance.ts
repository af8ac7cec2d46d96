import type {TFunction} from 'i18next';

import type {Position} from '@/shared/api/generated';

const EARTH_RADIUS_M = 6_371_000;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle (haversine) distance. */
export function computeDistanceM(from: Position, to: Position): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Rounds to one decimal place. */
export function computeDistanceKm(from: Position, to: Position): number {
  return Math.round(computeDistanceM(from, to) / 100) / 10;
}

export function formatKilometers(distanceKm: number, t: TFunction): string {
  return t('units.kilometers', {distance: distanceKm.toFixed(1)});
}
