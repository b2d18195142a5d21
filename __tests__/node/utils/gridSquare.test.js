import {getGridCenter, getGridDistanceKm} from '../../../src/utils/gridSquare';

test.each([
  ['JJ00', 0.5, 1],
  ['fn31PR', 41.7292, -72.7083],
  ['FN31pr00', 41.7104, -72.7458],
])('the centre of %s', (grid, latitude, longitude) => {
  expect(getGridCenter(grid)).toEqual({
    latitude: expect.closeTo(latitude, 3),
    longitude: expect.closeTo(longitude, 3),
  });
});

test.each(['FN3', 'ZZ00', 'FN31zz', 'VERTICALMF', null])(
  '%s has no distance',
  grid => {
    expect(getGridDistanceKm('FN31', grid)).toBeNull();
  },
);

test.each([
  ['one degree of latitude', 'JJ01', 111.19],
  ['the antipode', 'AI09', 20015.09],
])('the distance to %s', (description, grid, expectedKm) => {
  expect(getGridDistanceKm('JJ00', grid)).toBeCloseTo(expectedKm, 1);
});
