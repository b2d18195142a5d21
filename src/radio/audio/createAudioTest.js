import {createObservable} from '../../utils/createObservable';
import {
  AUDIO_TEST_DURATION_SEC,
  AudioTestResult,
  AudioTestState,
  SAMPLES_PER_MS,
} from '../constants';
import {openBuiltInCodecStage} from './builtInCodecStage';
import {createCapturePipeline} from './createCapturePipeline';
import {
  SILENCE_DB,
  VOICE_THRESHOLD_DB,
  convertDbToMeterLevel,
  measureLevelDb,
} from './levels';

// Limits for the RMS level of the loudest frame.
const MIN_GOOD_PEAK_DB = -26;
const MAX_GOOD_PEAK_DB = -6;
const METER_INTERVAL_MS = 50;

function ratePeakLevel(peakDb) {
  if (peakDb < VOICE_THRESHOLD_DB) {
    return AudioTestResult.SILENT;
  }
  if (peakDb < MIN_GOOD_PEAK_DB) {
    return AudioTestResult.TOO_QUIET;
  }
  return peakDb > MAX_GOOD_PEAK_DB
    ? AudioTestResult.TOO_LOUD
    : AudioTestResult.GOOD;
}

/**
 * Records through the transmit path and a codec, then plays the result, so that
 * users hear what others would. Nothing is sent.
 */
export function createAudioTest({microphone, audioOutput, getGainDb}) {
  const status = createObservable({
    state: AudioTestState.IDLE,
    result: null,
    peakDb: null,
  });
  const level = createObservable(0);
  let recording = null;
  let output = null;
  let timer = null;

  function enterState(state, peakDb = null) {
    clearTimeout(timer);
    if (recording) {
      microphone.removeConsumer(recording.consumer);
      recording = null;
    }
    output?.close();
    output = null;
    level.setValue(0);
    const result = peakDb === null ? null : ratePeakLevel(peakDb);
    status.setValue({state, result, peakDb});
  }

  function start(codecId) {
    enterState(AudioTestState.RECORDING);
    const frames = [];
    const levelsDb = [];
    const codecStage = openBuiltInCodecStage();
    const decoder = codecStage.openDecoder(codecId, samples =>
      frames.push(samples),
    );
    const encoder = codecStage.openEncoder(codecId, decoder.decode);
    const pipeline = createCapturePipeline({
      inputSampleRate: microphone.sampleRate,
      samplesPerFrame: encoder.samplesPerFrame,
      getGainDb,
      onFrame(samples) {
        const levelDb = measureLevelDb(samples);
        levelsDb.push(levelDb);
        level.setValue(convertDbToMeterLevel(levelDb));
        encoder.encode(samples);
      },
    });
    const consumer = {
      onSamples: pipeline.addSamples,
      onError: () => enterState(AudioTestState.MICROPHONE_UNAVAILABLE),
    };
    const frameMs = encoder.samplesPerFrame / SAMPLES_PER_MS;
    recording = {consumer, frames, levelsDb, frameMs};
    microphone.addConsumer(consumer);
    timer = setTimeout(finishRecording, AUDIO_TEST_DURATION_SEC * 1000);
  }

  function finishRecording() {
    if (!recording) {
      return;
    }
    const {frames, levelsDb, frameMs} = recording;
    const peakDb = Math.max(SILENCE_DB, ...levelsDb);
    enterState(AudioTestState.PLAYING, peakDb);
    output = audioOutput.openStream();
    frames.forEach(samples => output.enqueue(samples));

    function followPlayback() {
      const queuedCount = Math.ceil(output.getQueuedMs() / frameMs);
      if (queuedCount === 0) {
        enterState(AudioTestState.DONE, peakDb);
        return;
      }
      const frameIndex = Math.max(0, frames.length - queuedCount);
      level.setValue(convertDbToMeterLevel(levelsDb[frameIndex]));
      timer = setTimeout(followPlayback, METER_INTERVAL_MS);
    }
    followPlayback();
  }

  function cancel() {
    if (status.getValue().state !== AudioTestState.IDLE) {
      enterState(AudioTestState.IDLE);
    }
  }

  return {status, level, start, finishRecording, cancel};
}
