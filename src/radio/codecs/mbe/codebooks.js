// In a codebook, findBestIndex(gram, correlations) returns the entry x that
// minimizes xᵀ·gram·x − 2·correlationsᵀ·x, a weighted squared error.
import {clamp} from '../dsp/math';

export const MAX_DIMENSION = 4;

/** `values` holds `dimension` numbers for each entry. */
export function createVectorCodebook(values, dimension) {
  const entryCount = values.length / dimension;
  const hasFourthAxis = dimension === MAX_DIMENSION;

  function findBestIndex(gram, correlations) {
    // Babel compiles array destructuring to a slow helper call.
    const gram00 = gram[0][0];
    const gram01 = gram[0][1];
    const gram02 = gram[0][2];
    const gram03 = gram[0][3];
    const gram11 = gram[1][1];
    const gram12 = gram[1][2];
    const gram13 = gram[1][3];
    const gram22 = gram[2][2];
    const gram23 = gram[2][3];
    const gram33 = gram[3][3];
    const target0 = correlations[0];
    const target1 = correlations[1];
    const target2 = correlations[2];
    const target3 = correlations[3];
    let bestIndex = 0;
    let minError = Infinity;
    for (let index = 0; index < entryCount; index++) {
      const offset = index * dimension;
      const x0 = values[offset];
      const x1 = values[offset + 1];
      const x2 = values[offset + 2];
      const x3 = hasFourthAxis ? values[offset + 3] : 0;
      const error =
        x0 *
          (gram00 * x0 +
            2 * (gram01 * x1 + gram02 * x2 + gram03 * x3 - target0)) +
        x1 * (gram11 * x1 + 2 * (gram12 * x2 + gram13 * x3 - target1)) +
        x2 * (gram22 * x2 + 2 * (gram23 * x3 - target2)) +
        x3 * (gram33 * x3 - 2 * target3);
      if (error < minError) {
        minError = error;
        bestIndex = index;
      }
    }
    return bestIndex;
  }

  return {
    findBestIndex,
    getValue: (index, axis) => values[index * dimension + axis],
  };
}

/** A scalar quantizer whose levels are symmetric around zero. */
export function createUniformCodebook(bitCount, step) {
  const maxIndex = 2 ** bitCount - 1;
  return {
    findBestIndex: (gram, correlations) =>
      clamp(
        Math.round(correlations[0] / gram[0][0] / step + maxIndex / 2),
        0,
        maxIndex,
      ),
    getValue: index => step * (index - maxIndex / 2),
  };
}
