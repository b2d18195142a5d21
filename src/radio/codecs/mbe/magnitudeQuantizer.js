import {MAX_HARMONIC_COUNT} from '../dsp/harmonicModel';
import {computeMean, findNearestIndex, interpolateAt} from '../dsp/math';
import {GAIN_FIELD} from './frameFields';
import {searchShape} from './shapeSearch';
import {addShape} from './shapeStages';

const MAX_GAIN = 13;

const createSpectrum = () => ({
  harmonicCount: 1,
  gain: 0,
  log2Magnitudes: new Float64Array(MAX_HARMONIC_COUNT),
});

/**
 * Codes log2 magnitudes as prediction + shape + gain. The encoder runs the
 * decoding half too, so that both ends predict from the same values.
 */
export function createMagnitudeQuantizer(format) {
  const {
    gainLevels,
    gainPrediction,
    getGainOffset,
    getPredictionCoefficient,
    getShapeStages,
  } = format;
  const error = new Float64Array(MAX_HARMONIC_COUNT);
  let previous = createSpectrum();
  let current = createSpectrum();

  /** Resamples the previous spectrum to `harmonicCount`, scaled and without its mean. */
  function predictMagnitudes(harmonicCount) {
    const {log2Magnitudes: source, harmonicCount: sourceCount} = previous;
    const prediction = current.log2Magnitudes;
    const step = sourceCount / harmonicCount;
    for (let index = 0; index < harmonicCount; index++) {
      prediction[index] = interpolateAt(
        source,
        sourceCount,
        (index + 1) * step - 1,
      );
    }
    const mean = computeMean(prediction, harmonicCount);
    const coefficient = getPredictionCoefficient(harmonicCount);
    for (let index = 0; index < harmonicCount; index++) {
      prediction[index] = coefficient * (prediction[index] - mean);
    }
    return prediction;
  }

  /** Writes the gain and shape indices of the log2 magnitudes `target` to `indices`. */
  function quantizeMagnitudes({target, weights, harmonicCount}, indices) {
    const stages = getShapeStages(harmonicCount);
    const shape = predictMagnitudes(harmonicCount);
    for (let index = 0; index < harmonicCount; index++) {
      error[index] = target[index] - shape[index];
    }
    searchShape({stages, error, weights, harmonicCount}, indices);
    addShape(stages, indices, shape);

    let errorSum = 0;
    let weightSum = 0;
    for (let index = 0; index < harmonicCount; index++) {
      errorSum += weights[index] * (target[index] - shape[index]);
      weightSum += weights[index];
    }
    const gain = errorSum / weightSum - getGainOffset(shape, harmonicCount);
    indices[GAIN_FIELD] = findNearestIndex(
      gainLevels,
      gain - gainPrediction * previous.gain,
    );
  }

  /** Returns the log2 magnitudes of `indices`, valid until the next frame. */
  function dequantizeMagnitudes(indices, harmonicCount) {
    const log2Magnitudes = predictMagnitudes(harmonicCount);
    addShape(getShapeStages(harmonicCount), indices, log2Magnitudes);
    current.harmonicCount = harmonicCount;
    current.gain = Math.min(
      MAX_GAIN,
      gainLevels[indices[GAIN_FIELD]] + gainPrediction * previous.gain,
    );
    const offset = current.gain + getGainOffset(log2Magnitudes, harmonicCount);
    for (let index = 0; index < harmonicCount; index++) {
      log2Magnitudes[index] += offset;
    }
    return log2Magnitudes;
  }

  /** Makes the last dequantized frame the one that the next is predicted from. */
  function advancePredictor() {
    [previous, current] = [current, previous];
  }

  return {quantizeMagnitudes, dequantizeMagnitudes, advancePredictor};
}
