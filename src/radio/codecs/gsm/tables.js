// ETSI EN 300 961 (GSM 06.10): the frame layout and the fixed-point tables.

export const FRAME_LENGTH = 160;
export const SUBFRAME_COUNT = 4;
export const SUBFRAME_LENGTH = FRAME_LENGTH / SUBFRAME_COUNT;
export const LPC_ORDER = 8;
export const PULSE_COUNT = 13;

export const LAR_WIDTHS = [6, 6, 5, 5, 4, 4, 3, 3];

// The fields of a subframe: Nc, bc, Mc, xmaxc and xMc.
export const LAG_FIELD = 0;
export const GAIN_FIELD = 1;
export const GRID_FIELD = 2;
export const MAXIMUM_FIELD = 3;
export const FIRST_PULSE_FIELD = 4;
export const SUBFRAME_WIDTHS = [7, 2, 2, 6, ...Array(PULSE_COUNT).fill(3)];

/** A, B and INVA: the scaling of the log-area ratios (LARs). */
export const LAR_SCALES = [
  20480, 20480, 20480, 20480, 13964, 15360, 8534, 9036,
];
export const LAR_OFFSETS = [0, 0, 2048, -2560, 94, -1792, -341, -1144];
export const LAR_INVERSE_SCALES = [
  13107, 13107, 13107, 13107, 19223, 17476, 31454, 29708,
];

/** DLB and QLB: the long-term predictor's gain quantizer. */
export const GAIN_THRESHOLDS = [6554, 16384, 26214];
export const GAIN_LEVELS = [3277, 11469, 21299, 32767];

/** H: the symmetric weighting filter, from its center outwards. */
export const WEIGHTING_TAPS = [8192, 5741, 2054, 0, -374, -134];

/** NRFAC and FAC: the mantissa of a subframe's maximum. */
export const INVERSE_MANTISSAS = [
  29128, 26215, 23832, 21846, 20165, 18725, 17476, 16384,
];
export const MANTISSAS = [
  18431, 20479, 22527, 24575, 26623, 28671, 30719, 32767,
];
