import {MAX_HARMONIC_COUNT} from '../dsp/harmonicModel';
import {computeMean} from '../dsp/math';
import {MAX_DIMENSION} from './codebooks';
import {FIRST_SHAPE_FIELD} from './frameFields';
import {addScaledVector} from './shapeStages';

const createVector = () => new Array(MAX_DIMENSION).fill(0);

const gram = createVector().map(createVector);
const correlations = createVector();
const basisSums = createVector();
const coefficientsByStage = Array.from(
  {length: MAX_HARMONIC_COUNT},
  createVector,
);
const weightedBasis = new Float64Array(MAX_HARMONIC_COUNT);

function computeDotProduct(vector, values, start) {
  const length = vector.length;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += vector[index] * values[start + index];
  }
  return sum;
}

/** Starts each stage from its unquantized coefficients, removing them from `error`. */
function projectOntoStages(stages, error, harmonicCount) {
  const mean = computeMean(error, harmonicCount);
  for (let index = 0; index < harmonicCount; index++) {
    error[index] -= mean;
  }
  stages.forEach(({start, basis}, stageIndex) => {
    for (let axis = 0; axis < basis.length; axis++) {
      const vector = basis[axis];
      const energy = computeDotProduct(vector, vector, 0);
      const coefficient =
        energy > 0 ? computeDotProduct(vector, error, start) / energy : 0;
      coefficientsByStage[stageIndex][axis] = coefficient;
      addScaledVector(error, start, vector, -coefficient);
    }
  });
}

/**
 * Writes to `indices` the entries whose sum is nearest to `error`, by weighted
 * squared distance. A constant offset is free, since the gain follows later.
 * Each stage offsets the errors of those quantized before it where `weights` is
 * high. Overwrites `error`.
 */
export function searchShape({stages, error, weights, harmonicCount}, indices) {
  projectOntoStages(stages, error, harmonicCount);
  let weightSum = 0;
  let errorSum = 0;
  for (let index = 0; index < harmonicCount; index++) {
    weightSum += weights[index];
    errorSum += weights[index] * error[index];
  }

  function computeNormalEquations({start, basis}, coefficients) {
    const dimension = basis.length;
    for (let row = 0; row < dimension; row++) {
      const vector = basis[row];
      const length = vector.length;
      let basisSum = 0;
      let correlation = 0;
      for (let index = 0; index < length; index++) {
        const weighted = weights[start + index] * vector[index];
        weightedBasis[index] = weighted;
        basisSum += weighted;
        correlation += weighted * error[start + index];
      }
      basisSums[row] = basisSum;
      correlations[row] = correlation - (basisSum * errorSum) / weightSum;
      for (let column = 0; column <= row; column++) {
        const product =
          computeDotProduct(basis[column], weightedBasis, 0) -
          (basisSum * basisSums[column]) / weightSum;
        gram[row][column] = product;
        gram[column][row] = product;
      }
    }
    // The stage's target is the remaining error plus its own present contribution.
    for (let row = 0; row < dimension; row++) {
      for (let column = 0; column < dimension; column++) {
        correlations[row] += gram[row][column] * coefficients[column];
      }
    }
  }

  function selectEntry(stage, coefficients) {
    const {codebook, start, basis} = stage;
    computeNormalEquations(stage, coefficients);
    const entryIndex = codebook.findBestIndex(gram, correlations);
    for (let axis = 0; axis < basis.length; axis++) {
      const change = codebook.getValue(entryIndex, axis) - coefficients[axis];
      addScaledVector(error, start, basis[axis], -change);
      errorSum -= change * basisSums[axis];
    }
    return entryIndex;
  }

  // The coarse stages come last in a frame and go first here.
  for (let index = stages.length - 1; index >= 0; index--) {
    indices[FIRST_SHAPE_FIELD + index] = selectEntry(
      stages[index],
      coefficientsByStage[index],
    );
  }
}
