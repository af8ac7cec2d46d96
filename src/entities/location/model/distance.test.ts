import {computeDistanceKm} from './distance';

it.each([
  ['the same position', {lat: 33.3, lng: 44.4}, {lat: 33.3, lng: 44.4}, 0],
  ['one degree of latitude', {lat: 33, lng: 44}, {lat: 34, lng: 44}, 111.2],
  ['one degree of longitude at latitude 60', {lat: 60, lng: 44}, {lat: 60, lng: 45}, 55.6],
  ['one degree across the antimeridian', {lat: 0, lng: 179.5}, {lat: 0, lng: -179.5}, 111.2],
  ['antipodes', {lat: 33.3, lng: 44.4}, {lat: -33.3, lng: -135.6}, 20_015.1],
])('returns the great-circle distance to one decimal place for %s', (_description, from, to, expectedKm) => {
  expect(computeDistanceKm(from, to)).toBe(expectedKm);
});
