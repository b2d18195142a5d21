import {saturate} from './fixedPoint';
import {convertLarToReflection, decodeLars} from './logAreaRatios';
import {FRAME_LENGTH, LPC_ORDER} from './tables';

// The filter moves from the previous frame's LARs to the current ones in steps.
const SEGMENTS = [
  {end: 13, blend: (last, next) => (last >> 2) + (next >> 2) + (last >> 1)},
  {end: 27, blend: (last, next) => (last >> 1) + (next >> 1)},
  {end: 40, blend: (last, next) => (last >> 2) + (next >> 2) + (next >> 1)},
  {end: FRAME_LENGTH, blend: (last, next) => next},
];

// Both lattices inline multiplyRounded and call saturate only on overflow:
// with 2,560 products per frame, calls would double their cost on Hermes.

function runAnalysisLattice(samples, reflections, state) {
  const length = samples.length;
  const order = reflections.length;
  for (let index = 0; index < length; index++) {
    let forward = samples[index];
    let backward = forward;
    for (let stage = 0; stage < order; stage++) {
      const reflection = reflections[stage];
      const delayed = state[stage];
      state[stage] = backward;
      backward = delayed + ((reflection * forward + 16384) >> 15);
      forward += (reflection * delayed + 16384) >> 15;
      if (backward > 32767 || backward < -32768) {
        backward = saturate(backward);
      }
      if (forward > 32767 || forward < -32768) {
        forward = saturate(forward);
      }
    }
    samples[index] = forward;
  }
}

function runSynthesisLattice(samples, reflections, state) {
  const length = samples.length;
  const lastStage = reflections.length - 1;
  for (let index = 0; index < length; index++) {
    let forward = samples[index];
    for (let stage = lastStage; stage >= 0; stage--) {
      const reflection = reflections[stage];
      const delayed = state[stage];
      forward -= (reflection * delayed + 16384) >> 15;
      if (forward > 32767 || forward < -32768) {
        forward = saturate(forward);
      }
      const backward = delayed + ((reflection * forward + 16384) >> 15);
      state[stage + 1] =
        backward > 32767 || backward < -32768 ? saturate(backward) : backward;
    }
    state[0] = forward;
    samples[index] = forward;
  }
}

/** Returns a function that filters one frame of `samples` in place. */
function createFilter(runLattice) {
  const lastLars = new Int16Array(LPC_ORDER);
  const lars = new Int16Array(LPC_ORDER);
  const reflections = new Array(LPC_ORDER).fill(0);
  const state = new Array(LPC_ORDER + 1).fill(0);

  return function filterFrame(samples, larCodes) {
    lastLars.set(lars);
    decodeLars(larCodes, lars);
    let start = 0;
    for (const {end, blend} of SEGMENTS) {
      for (let index = 0; index < LPC_ORDER; index++) {
        reflections[index] = convertLarToReflection(
          blend(lastLars[index], lars[index]),
        );
      }
      runLattice(samples.subarray(start, end), reflections, state);
      start = end;
    }
  };
}

export const createAnalysisFilter = () => createFilter(runAnalysisLattice);
export const createSynthesisFilter = () => createFilter(runSynthesisLattice);
