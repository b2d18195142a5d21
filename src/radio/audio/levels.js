export const FULL_SCALE = 32768;
export const SILENCE_DB = -96;
/** Audio below this level counts as a pause in speech. */
export const VOICE_THRESHOLD_DB = -48;
const METER_RANGE_DB = 60;

/** Returns the RMS level of 16-bit `samples` in dBFS, at least SILENCE_DB. */
export function measureLevelDb(samples) {
  const sampleCount = samples.length;
  let energy = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    energy += sample * sample;
  }
  const meanPower = energy / sampleCount / (FULL_SCALE * FULL_SCALE);
  return Math.max(SILENCE_DB, 10 * Math.log10(meanPower));
}

/** Maps -60 to 0 dBFS onto 0 to 1. */
export function convertDbToMeterLevel(levelDb) {
  return Math.max(0, 1 + levelDb / METER_RANGE_DB);
}
