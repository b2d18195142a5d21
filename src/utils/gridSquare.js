import {memoize} from './memoize';
import {GRID_PATTERN} from './schemas';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
// Each character pair of a Maidenhead locator divides the previous cell.
const PAIRS = [
  {firstCharacter: 'A', divisionCount: 18},
  {firstCharacter: '0', divisionCount: 10},
  {firstCharacter: 'A', divisionCount: 24},
  {firstCharacter: '0', divisionCount: 10},
  {firstCharacter: 'A', divisionCount: 24},
];

/** Returns null if `grid` is not a locator of 4, 6, 8 or 10 characters. */
export const getGridCenter = memoize(grid => {
  if (!grid || !GRID_PATTERN.test(grid)) {
    return null;
  }
  const locator = grid.toUpperCase();
  let latitude = -90;
  let longitude = -180;
  let cellHeight = 180;
  for (let index = 0; index < locator.length; index += 2) {
    const {firstCharacter, divisionCount} = PAIRS[index / 2];
    const firstCode = firstCharacter.charCodeAt(0);
    cellHeight /= divisionCount;
    longitude += (locator.charCodeAt(index) - firstCode) * cellHeight * 2;
    latitude += (locator.charCodeAt(index + 1) - firstCode) * cellHeight;
  }
  return {
    latitude: latitude + cellHeight / 2,
    longitude: longitude + cellHeight,
  };
});

const getHaversine = degrees =>
  Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;

/** The great-circle distance between two grid centres, or null if either grid is invalid. */
export function getGridDistanceKm(fromGrid, toGrid) {
  const from = getGridCenter(fromGrid);
  const to = from && getGridCenter(toGrid);
  if (!to) {
    return null;
  }
  const haversine =
    getHaversine(to.latitude - from.latitude) +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      getHaversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
