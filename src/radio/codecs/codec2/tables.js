// The quantizer levels of the Codec 2 bit stream, defined by David Rowe's codec2.
// See docs/third-party-notices.md.
import {createRange} from '../dsp/math';

export const PITCH_LEVELS_HZ = createRange(50, 128, 350 / 128);
export const ENERGY_LEVELS_DB = createRange(-10, 32, 50 / 32);

const NARROW_STEPS_HZ = createRange(25, 32, 25);
const WIDE_STEPS_HZ = [...createRange(25, 8, 25), ...createRange(250, 24, 50)];

/** 3200 bit/s: the distance of each LSP from the one below it. */
export const LSP_DIFFERENCE_LEVELS_HZ = [
  ...Array(3).fill(NARROW_STEPS_HZ),
  ...Array(3).fill(WIDE_STEPS_HZ),
  ...Array(4).fill(NARROW_STEPS_HZ),
];

/** 1600 bit/s: the frequency of each LSP. */
export const LSP_LEVELS_HZ = [
  createRange(225, 16, 25),
  createRange(325, 16, 25),
  createRange(500, 16, 50),
  createRange(700, 16, 100),
  createRange(950, 16, 100),
  createRange(1100, 16, 100),
  createRange(1500, 16, 100),
  createRange(2300, 8, 100),
  createRange(2500, 8, 100),
  createRange(2900, 4, 200),
];
