import {interpolateAt} from '../dsp/math';

const {abs, log, min, round, sqrt} = Math;

const MAX_GLIDE_LOG_RATIO = 0.25;

function computeVoicedPower({harmonicCount, magnitudes, voicing}) {
  let power = 0;
  for (let index = 0; index < harmonicCount; index++) {
    power += voicing[index] * magnitudes[index] * magnitudes[index];
  }
  return power;
}

/** Pitch glides between two similar voiced frames; otherwise the more voiced one decides. */
function interpolateFundamental(start, end) {
  const startPower = computeVoicedPower(start);
  const endPower = computeVoicedPower(end);
  const logRatio = abs(log(start.fundamentalRadians / end.fundamentalRadians));
  if (startPower > 0 && endPower > 0 && logRatio < MAX_GLIDE_LOG_RATIO) {
    return (start.fundamentalRadians + end.fundamentalRadians) / 2;
  }
  return (startPower > endPower ? start : end).fundamentalRadians;
}

const getBandwidth = model => model.fundamentalRadians * model.harmonicCount;

/** Sets `middle` to the model halfway between `start` and `end`. */
export function interpolateModels(start, end, middle) {
  const fundamentalRadians = interpolateFundamental(start, end);
  const harmonicCount = round(
    (getBandwidth(start) + getBandwidth(end)) / 2 / fundamentalRadians,
  );
  const startStep = fundamentalRadians / start.fundamentalRadians;
  const endStep = fundamentalRadians / end.fundamentalRadians;
  // A wider harmonic spacing puts more of the same power density into each harmonic.
  const startScale = sqrt(startStep);
  const endScale = sqrt(endStep);
  const {magnitudes, voicing} = middle;
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    const startPosition = min(harmonic * startStep, start.harmonicCount) - 1;
    const endPosition = min(harmonic * endStep, end.harmonicCount) - 1;
    const startMagnitude =
      startScale *
      interpolateAt(start.magnitudes, start.harmonicCount, startPosition);
    const endMagnitude =
      endScale * interpolateAt(end.magnitudes, end.harmonicCount, endPosition);
    magnitudes[harmonic - 1] = sqrt(startMagnitude * endMagnitude);
    voicing[harmonic - 1] =
      startMagnitude > endMagnitude
        ? start.voicing[(startPosition + 0.5) | 0]
        : end.voicing[(endPosition + 0.5) | 0];
  }
  middle.fundamentalRadians = fundamentalRadians;
  middle.harmonicCount = harmonicCount;
}
