// AMBE and IMBE code the shape of the log spectrum as DCTs of blocks of
// harmonics, and a second DCT across the blocks. Both are linear, so each
// quantizer index is a stage {codebook, start, basis}: it adds its codebook
// entry's multiples of the `basis` vectors to the harmonics from `start`.
import {FIRST_SHAPE_FIELD} from './frameFields';

/** The weight of DCT coefficient `order` (at least 1) at `index` of `length` values. */
export function getDctWeight(order, index, length) {
  return 2 * Math.cos((Math.PI * order * (index + 0.5)) / length);
}

export function createDctBasis(order, length) {
  return Array.from({length}, (_, index) => getDctWeight(order, index, length));
}

export function getBlockStart(blockLengths, blockIndex) {
  return blockLengths
    .slice(0, blockIndex)
    .reduce((sum, length) => sum + length, 0);
}

export function addScaledVector(output, start, vector, scale) {
  const length = vector.length;
  for (let index = 0; index < length; index++) {
    output[start + index] += scale * vector[index];
  }
}

/** Adds the shape that a frame's `indices` select to `log2Magnitudes`. */
export function addShape(stages, indices, log2Magnitudes) {
  stages.forEach(({codebook, start, basis}, stageIndex) => {
    const entryIndex = indices[FIRST_SHAPE_FIELD + stageIndex];
    for (let axis = 0; axis < basis.length; axis++) {
      addScaledVector(
        log2Magnitudes,
        start,
        basis[axis],
        codebook.getValue(entryIndex, axis),
      );
    }
  });
}
