import {convertBytesToSamples, WAV_HEADER_LENGTH} from '../../radio/audio/wav';
import {SAMPLE_RATE, SAMPLES_PER_MS} from '../../radio/constants';
import {CodedError} from '../../utils/CodedError';
import {createObservable} from '../../utils/createObservable';
import {updateObservable} from '../../utils/updateObservable';
import {ErrorCode} from '../constants';
import {BYTES_PER_SAMPLE} from './constants';

const IDLE_STATE = {recordingId: null, isPlaying: false, positionSec: 0};
const REFILL_INTERVAL_MS = 100;
const MIN_QUEUED_MS = 600;
const READ_SAMPLE_COUNT = SAMPLE_RATE / 2;

/** Plays one recording at a time, reading about a second ahead. */
export function createPlayer({platform, recordings, diagnosticLog}) {
  const state = createObservable(IDLE_STATE);
  // Replaced on every seek, which makes a read in flight obsolete.
  let activePlayback = null;

  const findRecording = id =>
    recordings.list.getValue().find(recording => recording.id === id);
  const logFailure = error =>
    diagnosticLog.record('recordings', 'Playback failed', error);

  function getPositionSec({stream, startIndex, nextIndex}) {
    return (
      Math.max(startIndex, nextIndex - stream.getQueuedMs() * SAMPLES_PER_MS) /
      SAMPLE_RATE
    );
  }

  function endPlayback() {
    activePlayback?.stream.clear();
    activePlayback?.stream.close();
    clearTimeout(activePlayback?.timer);
    activePlayback = null;
  }

  function stop() {
    endPlayback();
    state.setValue(IDLE_STATE);
  }

  /** Resolves to no samples at the end of the file. */
  async function readSamples({fileUri, nextIndex}) {
    const fileSize = await platform.files.getSize(fileUri);
    if (fileSize === null) {
      throw new Error('the file is missing');
    }
    const position = WAV_HEADER_LENGTH + nextIndex * BYTES_PER_SAMPLE;
    const sampleCount = Math.min(
      READ_SAMPLE_COUNT,
      Math.floor((fileSize - position) / BYTES_PER_SAMPLE),
    );
    return sampleCount > 0
      ? convertBytesToSamples(
          await platform.files.readBytes(
            fileUri,
            position,
            sampleCount * BYTES_PER_SAMPLE,
          ),
        )
      : [];
  }

  async function refillStream(playback) {
    const {stream, fileUri} = playback;
    const needsSamples = stream.getQueuedMs() < MIN_QUEUED_MS;
    let samples;
    try {
      samples = needsSamples ? await readSamples(playback) : [];
    } catch (error) {
      if (playback === activePlayback) {
        stop();
      }
      throw new CodedError(
        ErrorCode.RECORDING_UNREADABLE,
        `Cannot read ${fileUri}: ${error.message}`,
      );
    }
    if (playback !== activePlayback) {
      return;
    }
    if (samples.length > 0) {
      stream.enqueue(samples);
      playback.nextIndex += samples.length;
    } else if (stream.getQueuedMs() <= 0) {
      stop();
      return;
    }
    playback.timer = setTimeout(
      () => refillStream(playback).catch(logFailure),
      REFILL_INTERVAL_MS,
    );
    updateObservable(state, {positionSec: getPositionSec(playback)});
  }

  async function startPlayback(recordingId, positionSec) {
    const {fileUri} = findRecording(recordingId);
    endPlayback();
    const startIndex = Math.round(positionSec * SAMPLE_RATE);
    const playback = {
      fileUri,
      stream: platform.audioOutput.openStream(),
      startIndex,
      nextIndex: startIndex,
    };
    activePlayback = playback;
    state.setValue({recordingId, isPlaying: true, positionSec});
    await refillStream(playback);
  }

  recordings.list.subscribe(() => {
    if (!findRecording(state.getValue().recordingId)) {
      stop();
    }
  });

  return {
    state,
    stop,

    /** Resumes if `id` is the current recording. */
    play(id) {
      const {recordingId, positionSec} = state.getValue();
      return startPlayback(id, id === recordingId ? positionSec : 0);
    },

    pause() {
      if (activePlayback) {
        const positionSec = getPositionSec(activePlayback);
        endPlayback();
        updateObservable(state, {isPlaying: false, positionSec});
      }
    },

    seek(requestedSec) {
      const {recordingId, isPlaying} = state.getValue();
      const positionSec = Math.max(
        0,
        Math.min(requestedSec, findRecording(recordingId)?.durationSec ?? 0),
      );
      if (isPlaying) {
        startPlayback(recordingId, positionSec).catch(logFailure);
      } else {
        updateObservable(state, {positionSec});
      }
    },
  };
}
