import {readFileSync} from 'node:fs';
import path from 'node:path';
import {readWavFile} from '../../dev/readWavFile';
import {
  createDecoder,
  createEncoder,
  getFrameFormat,
} from '../../src/radio/codecs';
import {concatSamples} from './radio/signals';

/** Returns the whole blocks of `length` elements in `array`. */
export function splitBlocks(array, length) {
  return Array.from({length: Math.floor(array.length / length)}, (_, index) =>
    array.subarray(index * length, (index + 1) * length),
  );
}

export function splitFrames(codecId, bytes) {
  return splitBlocks(bytes, getFrameFormat(codecId).bytesPerFrame);
}

export function encodeSamples(codecId, samples) {
  const {samplesPerFrame, encodeFrame} = createEncoder(codecId);
  return splitBlocks(samples, samplesPerFrame).map(encodeFrame);
}

export function decodeFrames(codecId, frames) {
  return concatSamples(frames.map(createDecoder(codecId).decodeFrame));
}

export function runRoundTrip(codecId, samples) {
  return decodeFrames(codecId, encodeSamples(codecId, samples));
}

export function readCodecFixture(name) {
  return readFileSync(path.join(__dirname, '../fixtures/codecs', name));
}

/** Returns two seconds of synthetic speech. */
export function readSpeechClip() {
  return readWavFile(
    path.join(__dirname, '../../dev/reflectors/clips/G0XYZ.wav'),
  ).subarray(0, 16000);
}

/** Returns repeatable white noise between -peak and peak. */
export function createNoise(sampleCount, peak) {
  let state = 1;
  return new Int16Array(sampleCount).map(() => {
    state = (state * 48271) % 0x7fffffff;
    return peak * (state / 0x40000000 - 1);
  });
}

export function createRandomFrames(codecId, frameCount) {
  const byteCount = frameCount * getFrameFormat(codecId).bytesPerFrame;
  return splitFrames(codecId, Uint8Array.from(createNoise(byteCount, 32767)));
}

/** Returns a steady vowel-like sound: all harmonics of `pitchHz`, falling with frequency. */
export function createVowel(pitchHz, sampleCount, amplitude = 4000) {
  const {PI, sin} = Math;
  return new Int16Array(sampleCount).map((_, index) => {
    let sample = 0;
    for (let harmonic = 1; harmonic * pitchHz < 3600; harmonic++) {
      sample +=
        sin((2 * PI * harmonic * pitchHz * index) / 8000 + harmonic ** 2) /
        harmonic;
    }
    return amplitude * sample;
  });
}

export function measureRmsDb(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return 10 * Math.log10(energy / samples.length / 32768 ** 2);
}
