const SINGLE_TONE_STEP_HZ = 31.25;
const MIN_SINGLE_TONE_ID = 5;
const MAX_SINGLE_TONE_ID = 122;
const FIRST_DUAL_TONE_ID = 128;
const FULL_SCALE = 32768;

const KEYPAD_LAYOUT = '123A456B789C*0#D';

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

/** Returns the frequency pair of each character of `keys`. */
export function listKeypadTones({rowsHz, columnsHz}, keys) {
  return [...keys].map(key => {
    const position = KEYPAD_LAYOUT.indexOf(key);
    return [
      rowsHz[Math.floor(position / columnsHz.length)],
      columnsHz[position % columnsHz.length],
    ];
  });
}

/**
 * Returns `{frequenciesHz, amplitude}`, or null for an unassigned `toneId`.
 * `levelDb` is the RMS level of each component relative to full scale.
 */
export function resolveTone(toneId, levelDb, dualTonesHz) {
  const isSingleTone =
    toneId >= MIN_SINGLE_TONE_ID && toneId <= MAX_SINGLE_TONE_ID;
  const frequenciesHz = isSingleTone
    ? [toneId * SINGLE_TONE_STEP_HZ]
    : dualTonesHz[toneId - FIRST_DUAL_TONE_ID];
  const amplitude = Math.SQRT2 * FULL_SCALE * 10 ** (levelDb / 20);
  return frequenciesHz ? {frequenciesHz, amplitude} : null;
}
