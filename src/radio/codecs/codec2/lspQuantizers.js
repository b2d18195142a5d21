import {RADIANS_PER_HZ} from '../dsp/harmonicModel';
import {findNearestIndex} from '../dsp/math';
import {LPC_ORDER} from './lpc';
import {LSP_DIFFERENCE_LEVELS_HZ, LSP_LEVELS_HZ} from './tables';

const MAX_LSP_HZ = 3975;
const MIN_DIFFERENCE_HZ = 25;
// Coarse levels can coincide, which would ring; the decoder keeps them this far apart.
const MIN_SEPARATIONS_HZ = [0, 50, 50, 50, 100, 100, 100, 100, 100, 100];

const getWidth = levels => Math.round(Math.log2(levels.length));

export const differentialLspQuantizer = {
  widths: LSP_DIFFERENCE_LEVELS_HZ.map(getWidth),

  quantizeLsps(lsps, indices) {
    let decodedHz = 0;
    LSP_DIFFERENCE_LEVELS_HZ.forEach((levels, index) => {
      indices[index] = findNearestIndex(
        levels,
        lsps[index] / RADIANS_PER_HZ - decodedHz,
      );
      decodedHz += levels[indices[index]];
    });
  },

  dequantizeLsps(indices, lsps) {
    let decodedHz = 0;
    LSP_DIFFERENCE_LEVELS_HZ.forEach((levels, index) => {
      // The differences of a corrupt frame can add up to more than 4 kHz.
      const maxHz = MAX_LSP_HZ - (LPC_ORDER - 1 - index) * MIN_DIFFERENCE_HZ;
      decodedHz = Math.min(maxHz, decodedHz + levels[indices[index]]);
      lsps[index] = decodedHz * RADIANS_PER_HZ;
    });
  },
};

export const absoluteLspQuantizer = {
  widths: LSP_LEVELS_HZ.map(getWidth),

  quantizeLsps(lsps, indices) {
    LSP_LEVELS_HZ.forEach((levels, index) => {
      indices[index] = findNearestIndex(levels, lsps[index] / RADIANS_PER_HZ);
    });
  },

  dequantizeLsps(indices, lsps) {
    LSP_LEVELS_HZ.forEach((levels, index) => {
      lsps[index] = levels[indices[index]] * RADIANS_PER_HZ;
    });
    lsps.sort();
    for (let index = 1; index < LPC_ORDER; index++) {
      const minLsp =
        lsps[index - 1] + MIN_SEPARATIONS_HZ[index] * RADIANS_PER_HZ;
      lsps[index] = Math.max(lsps[index], minLsp);
    }
  },
};
