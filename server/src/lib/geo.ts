const EARTH_RADIUS_M = 6_371_000;

export interface Position {
  lat: number;
  lng: number;
}

export function toPosition({lat, lng}: {lat: number | null; lng: number | null}): Position | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can put the value for antipodal points above 1, where asin is NaN.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounded to one decimal place. */
export function getDistanceKm(from: Position, to: Position): number {
  return Math.round(getDistanceM(from, to) / 100) / 10;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
