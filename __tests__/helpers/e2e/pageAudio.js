import {SPEECH_WAV_PATH} from '../../../dev/preview/startRemoteStation';
import {readWavFile} from '../../../dev/readWavFile';
import {computeStoi, estimateDelay} from '../stoi';

// A wider search reaches overlaps so short that they correlate by chance.
const SEARCH_RADIUS_SAMPLES = 4000;

// A string, because Babel's helpers do not exist in the page.
const RECORD_OUTPUT_SCRIPT = `{
  window.playedSamples = [];
  window.startSource ??= AudioBufferSourceNode.prototype.start;
  AudioBufferSourceNode.prototype.start = function (time) {
    playedSamples.push(...this.buffer.getChannelData(0).map(sample => sample * 32768));
    startSource.call(this, time);
  };
  undefined;
}`;

/** Starts recording what `page` plays. Resolves to `waitForSamples(sampleCount)`. */
export async function recordPageOutput(page) {
  await page.evaluate(RECORD_OUTPUT_SCRIPT);
  return async sampleCount => {
    await page.waitForFunction(`playedSamples.length >= ${sampleCount}`);
    return Int16Array.from(await page.evaluate('playedSamples'));
  };
}

/** Returns the STOI of `samples` against the part of the looping speech clip that they match. */
export function scoreSpeech(samples) {
  const clip = readWavFile(SPEECH_WAV_PATH);
  const loopedClip = Int16Array.from([...clip, ...clip, ...clip]);
  const scores = [];
  for (
    let offset = 0;
    offset < clip.length + SEARCH_RADIUS_SAMPLES;
    offset += 2 * SEARCH_RADIUS_SAMPLES
  ) {
    const excerpt = loopedClip.subarray(
      offset,
      offset + samples.length + SEARCH_RADIUS_SAMPLES,
    );
    const delaySamples = estimateDelay(samples, excerpt, SEARCH_RADIUS_SAMPLES);
    scores.push(computeStoi(samples, excerpt, {delaySamples}));
  }
  return Math.max(...scores);
}
