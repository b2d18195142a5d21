import {
  BIN_COUNT,
  applyWindow,
  computePowerSpectrum,
  createAnalysisWindow,
} from '../../../../src/radio/codecs/dsp/spectrum';
import {
  createNoise,
  createVowel,
  measureRmsDb,
  runRoundTrip,
  splitBlocks,
} from '../../../helpers/codecs';

/** Returns how far the highest spectral line from 300 to 3300 Hz exceeds the median. */
function measurePeakProminenceDb(samples) {
  const window = createAnalysisWindow(512);
  const windowed = new Float64Array(window.length);
  const power = new Float64Array(BIN_COUNT);
  const totalPower = splitBlocks(samples, window.length).reduce(
    (total, block) => {
      applyWindow(block, window, windowed);
      computePowerSpectrum(windowed, power);
      return total.map((sum, bin) => sum + power[bin]);
    },
    new Float64Array(BIN_COUNT),
  );
  const sortedPower = totalPower.slice(19, 211).sort();
  return (
    10 * Math.log10(sortedPower.at(-1) / sortedPower[sortedPower.length / 2])
  );
}

describe.each(['codec2-3200', 'codec2-1600', 'ambe-dmr', 'ambe-dstar', 'imbe'])(
  '%s',
  codecId => {
    test.each([3, 200])(
      'does not whistle in a pause with noise of peak %d',
      peak => {
        const samples = runRoundTrip(codecId, createNoise(24000, peak));

        expect(measurePeakProminenceDb(samples)).toBeLessThan(6);
      },
    );

    test('keeps digital silence below -70 dBFS', () => {
      expect(
        measureRmsDb(runRoundTrip(codecId, new Int16Array(3200))),
      ).toBeLessThan(-70);
    });

    test('does not clip a full-scale voice', () => {
      const samples = runRoundTrip(codecId, createVowel(80, 3200, 13000));

      expect(samples.filter(sample => Math.abs(sample) >= 32767)).toHaveLength(
        0,
      );
    });
  },
);
