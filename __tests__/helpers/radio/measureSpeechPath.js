import {readClip} from '../../../dev/reflectors/playback';
import {STATIONS} from '../../../dev/reflectors/stations';
import {SAMPLES_PER_MS} from '../../../src/radio/constants';
import {PROTOCOLS} from '../../../src/radio/protocols';
import {estimateDelay} from '../signalAlignment';
import {computeStoi} from '../stoi';
import {concatSamples} from './signals';
import {
  createRandom,
  isFromServer,
  startQuietSimulation,
} from './startSimulation';

const MAX_DELAY_MS = 400;
const MAX_DELAY_SAMPLES = MAX_DELAY_MS * SAMPLES_PER_MS;

/** Returns what the speaker emitted from `startedAt` on, gaps included. */
function renderOutput(played, startedAt, sampleCount) {
  const output = new Int16Array(sampleCount);
  for (const {samples, playsAt} of played) {
    const offset = (playsAt - startedAt) * SAMPLES_PER_MS;
    if (offset + samples.length <= sampleCount) {
      output.set(samples, offset);
    }
  }
  return output;
}

/**
 * Sends `clipCount` clips as one transmission from one radio's microphone to
 * another's speaker, in simulated time. On the way down, `lossRatio` of the
 * packets are lost and each is delayed by up to `jitterMs`, which reorders them.
 */
export async function measureSpeechPath({
  target,
  clipCount,
  scoredClipIndices = [...Array(clipCount).keys()],
  lossRatio = 0,
  jitterMs = 0,
  seed = 17,
}) {
  const simulation = await startQuietSimulation();
  const createClient = jest.spyOn(PROTOCOLS[target.network], 'createClient');
  const sender = await simulation.connectRadio(target, {
    settings: {txTimeoutSec: 600},
  });
  const receiver = await simulation.connectRadio(target, {
    station: {callsign: 'N0TEST', dmrId: 3100002},
    isMicrophonePermitted: () => false,
  });
  const getRandom = createRandom(seed);
  simulation.network.setRouter(datagram => {
    if (!isFromServer(datagram)) {
      return [0];
    }
    return getRandom() < lossRatio ? [] : [Math.round(getRandom() * jitterMs)];
  });

  const stationClips = STATIONS.map(({callsign}) => readClip(callsign));
  const clips = Array.from(
    {length: clipCount},
    (_, index) => stationClips[index % STATIONS.length],
  );
  const speech = concatSamples(clips);
  const startedAt = Date.now();
  sender.speak(speech);
  jest.advanceTimersByTime(
    Math.ceil(speech.length / SAMPLES_PER_MS) + MAX_DELAY_MS,
  );
  jest.clearAllTimers();

  const output = renderOutput(
    receiver.played,
    startedAt,
    speech.length + MAX_DELAY_SAMPLES,
  );
  const scores = scoredClipIndices.map(index => {
    const offset = clips
      .slice(0, index)
      .reduce((sum, {length}) => sum + length, 0);
    const endOffset = offset + clips[index].length + MAX_DELAY_SAMPLES;
    const heard = output.subarray(offset, endOffset);
    const delaySamples = estimateDelay(clips[index], heard, MAX_DELAY_SAMPLES);
    return {
      delaySamples,
      stoi: computeStoi(clips[index], heard, {delaySamples}),
    };
  });
  return {
    client: createClient.mock.results[0].value,
    meanStoi: scores.reduce((sum, {stoi}) => sum + stoi, 0) / scores.length,
    delaysMs: scores.map(({delaySamples}) => delaySamples / SAMPLES_PER_MS),
  };
}
