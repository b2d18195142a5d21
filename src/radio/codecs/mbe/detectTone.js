import {RADIANS_PER_HZ} from '../dsp/harmonicModel';
import {BINS_PER_RADIAN} from '../dsp/spectrum';

const {max, min, sqrt} = Math;

const HZ_PER_BIN = 1 / (RADIANS_PER_HZ * BINS_PER_RADIAN);
// The main lobe of the analysis window, in bins.
const PEAK_RADIUS = 4;
const MIN_POWER_SHARE = 0.995;
const MAX_PAIR_POWER_RATIO = 10;
// Below this, a hummed voice is nearly a sinusoid too.
const MIN_SINGLE_TONE_HZ = 500;

function findPeakBin(power, excludedBin) {
  const binCount = power.length;
  let peakBin = 0;
  let peakPower = 0;
  for (let bin = 0; bin < binCount; bin++) {
    if (
      power[bin] > peakPower &&
      Math.abs(bin - excludedBin) > 2 * PEAK_RADIUS
    ) {
      peakPower = power[bin];
      peakBin = bin;
    }
  }
  return peakBin;
}

function measureBand(power, centerBin, radius) {
  const lastBin = min(power.length - 1, centerBin + radius);
  let bandPower = 0;
  let moment = 0;
  for (let bin = max(0, centerBin - radius); bin <= lastBin; bin++) {
    bandPower += power[bin];
    moment += bin * power[bin];
  }
  return {power: bandPower, frequencyHz: (HZ_PER_BIN * moment) / bandPower};
}

/** Returns `{frequenciesHz, amplitude}` if `power` holds only one or two sinusoids, else null. */
export function detectTone(power) {
  const minTonePower =
    MIN_POWER_SHARE * measureBand(power, 0, power.length).power;
  const firstBin = findPeakBin(power, Infinity);
  const first = measureBand(power, firstBin, PEAK_RADIUS);
  if (first.power > minTonePower && first.frequencyHz >= MIN_SINGLE_TONE_HZ) {
    return {
      frequenciesHz: [first.frequencyHz],
      amplitude: 2 * sqrt(first.power),
    };
  }
  const second = measureBand(power, findPeakBin(power, firstBin), PEAK_RADIUS);
  const pairPower = first.power + second.power;
  if (
    pairPower > minTonePower &&
    first.power < MAX_PAIR_POWER_RATIO * second.power
  ) {
    return {
      frequenciesHz: [first.frequencyHz, second.frequencyHz].sort(
        (lower, upper) => lower - upper,
      ),
      amplitude: 2 * sqrt(pairPower / 2),
    };
  }
  return null;
}
