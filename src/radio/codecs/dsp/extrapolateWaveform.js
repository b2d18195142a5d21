import {correlate} from './math';

const MIN_PERIOD = 20;
const TEMPLATE_LENGTH = 40;

/** Returns the lag at which the end of `samples` best matches earlier samples. */
function findFinalPeriod(samples) {
  const templateStart = samples.length - TEMPLATE_LENGTH;
  let bestPeriod = templateStart;
  let bestScore = 0;
  for (let period = MIN_PERIOD; period <= templateStart; period++) {
    const start = templateStart - period;
    const score =
      correlate(samples, start, period, TEMPLATE_LENGTH) /
      Math.sqrt(correlate(samples, start, 0, TEMPLATE_LENGTH) + 1);
    if (score > bestScore) {
      bestScore = score;
      bestPeriod = period;
    }
  }
  return bestPeriod;
}

/** Returns the frame that follows `samples`, by repeating its last pitch period. */
export function extrapolateWaveform(samples) {
  const period = findFinalPeriod(samples);
  const periodStart = samples.length - period;
  return samples.map((_, index) => samples[periodStart + (index % period)]);
}
