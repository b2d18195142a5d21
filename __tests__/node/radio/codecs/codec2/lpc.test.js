import {
  convertLpcToLsps,
  convertLspsToLpc,
  createFlatLsps,
} from '../../../../../src/radio/codecs/codec2/lpc';

const matchClosely = values => values.map(value => expect.closeTo(value, 3));

test('flat LSPs give the identity filter', () => {
  const coefficients = new Float64Array(11);

  convertLspsToLpc(createFlatLsps(), coefficients);

  expect([...coefficients]).toEqual(matchClosely([1, ...Array(10).fill(0)]));
});

test('recovers LSPs from their filter', () => {
  const expectedLsps = [0.2, 0.22, 0.6, 0.9, 1.3, 1.35, 1.9, 2.2, 2.6, 2.9];
  const coefficients = new Float64Array(11);
  const lsps = new Float64Array(10);

  convertLspsToLpc(expectedLsps, coefficients);
  convertLpcToLsps(coefficients, lsps);

  expect([...lsps]).toEqual(matchClosely(expectedLsps));
});
