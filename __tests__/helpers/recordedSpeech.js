import {readFileSync} from 'node:fs';
import {convertBytesToSamples} from '../../src/radio/audio/wav';
import {compareSignals} from './stoi';

export const REFERENCE_RECORDINGS = [
  'hts1a',
  'hts2a',
  'forig',
  'morig',
  'big_dog',
  'kristoff',
];

/** Reads speech from Debian's codec2-examples; throws if it is not installed. */
export function readRecording(name) {
  return convertBytesToSamples(
    readFileSync(`/usr/share/codec2/raw/${name}.raw`),
  );
}

/** Returns the mean `{stoi, levelDb}` of `processSamples` over the reference recordings. */
export function scoreRecordings(processSamples) {
  const results = REFERENCE_RECORDINGS.map(readRecording).map(samples =>
    compareSignals(samples, processSamples(samples)),
  );
  const getMean = key =>
    results.reduce((sum, result) => sum + result[key], 0) / results.length;
  return {stoi: getMean('stoi'), levelDb: getMean('levelDb')};
}
