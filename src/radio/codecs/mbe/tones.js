import {DTMF_DIGITS} from '../../constants';
import {findNearestIndex} from '../dsp/math';

const SINGLE_TONE_STEP_HZ = 31.25;
const MIN_SINGLE_TONE_ID = 5;
const MAX_SINGLE_TONE_ID = 122;
const FIRST_DUAL_TONE_ID = 128;
const MAX_DUAL_TONE_DEVIATION = 0.015;
const AMPLITUDE_AT_0_DB = Math.SQRT2 * 32768;

export const DTMF_KEYPAD = {
  rowsHz: [697, 770, 852, 941],
  columnsHz: [1209, 1336, 1477, 1633],
};
export const KNOX_KEYPAD = {
  rowsHz: [606, 672, 743, 820],
  columnsHz: [1052, 1162, 1279, 1430],
};
export const CALL_PROGRESS_TONES_HZ = [
  [350, 440],
  [440, 480],
  [480, 620],
  [350, 490],
];

const isSingleToneId = toneId =>
  toneId >= MIN_SINGLE_TONE_ID && toneId <= MAX_SINGLE_TONE_ID;

/** Returns the frequency pair of each character of `keys`. */
export function listKeypadTones({rowsHz, columnsHz}, keys) {
  return [...keys].map(key => {
    const position = DTMF_DIGITS.indexOf(key);
    return [
      rowsHz[Math.floor(position / columnsHz.length)],
      columnsHz[position % columnsHz.length],
    ];
  });
}

/**
 * Converts between a tone, `{frequenciesHz, amplitude}`, and the fields of a tone
 * frame. Both directions return null if the other has no such tone. `levelsDb`
 * are the RMS levels of each component relative to full scale.
 */
export function createToneQuantizer({dualTonesHz, levelsDb}) {
  function findToneId(frequenciesHz) {
    if (frequenciesHz.length === 1) {
      const toneId = Math.round(frequenciesHz[0] / SINGLE_TONE_STEP_HZ);
      return isSingleToneId(toneId) ? toneId : null;
    }
    const isNear = (nominalHz, index) =>
      Math.abs(frequenciesHz[index] / nominalHz - 1) <= MAX_DUAL_TONE_DEVIATION;
    const pairIndex = dualTonesHz.findIndex(pair => pair.every(isNear));
    return pairIndex >= 0 ? FIRST_DUAL_TONE_ID + pairIndex : null;
  }

  return {
    quantizeTone({frequenciesHz, amplitude}) {
      const toneId = findToneId(frequenciesHz);
      const levelDb = 20 * Math.log10(amplitude / AMPLITUDE_AT_0_DB);
      return toneId === null
        ? null
        : {toneId, levelIndex: findNearestIndex(levelsDb, levelDb)};
    },

    dequantizeTone({toneId, levelIndex}) {
      const frequenciesHz = isSingleToneId(toneId)
        ? [toneId * SINGLE_TONE_STEP_HZ]
        : dualTonesHz[toneId - FIRST_DUAL_TONE_ID];
      const amplitude = AMPLITUDE_AT_0_DB * 10 ** (levelsDb[levelIndex] / 20);
      return frequenciesHz ? {frequenciesHz, amplitude} : null;
    },
  };
}
