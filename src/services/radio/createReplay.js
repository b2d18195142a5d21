import {
  ConnectionEvent,
  ConnectionState,
  SAMPLE_RATE,
} from '../../radio/constants';
import {
  selectActiveTarget,
  selectConnectionState,
} from '../../store/connectionSlice';
import {subscribeToSelector} from '../../store/subscribeToSelector';
import {combineCleanups} from '../../utils/combineCleanups';
import {createObservable} from '../../utils/createObservable';

const MAX_SAMPLE_COUNT = 180 * SAMPLE_RATE;
// A brief key-up must not replace the transmission that the user wants to hear.
const MIN_SAMPLE_COUNT = 0.7 * SAMPLE_RATE;
const QUEUE_TARGET_MS = 500;
const REFILL_INTERVAL_MS = 100;

/** Keeps the last received transmission (its last three minutes) and plays it while the channel is quiet. */
export function createReplay({connection, store, platform: {audioOutput}}) {
  const state = createObservable({isAvailable: false, isPlaying: false});
  let incomingBlocks = [];
  let incomingSampleCount = 0;
  let savedBlocks = [];
  let playback = null;

  const publishState = () =>
    state.setValue({
      isAvailable: savedBlocks.length > 0,
      isPlaying: playback !== null,
    });

  function handleAudio(samples) {
    incomingBlocks.push(samples);
    incomingSampleCount += samples.length;
    if (incomingSampleCount > MAX_SAMPLE_COUNT) {
      incomingSampleCount -= incomingBlocks.shift().length;
    }
  }

  function handleTalkerEnd() {
    if (incomingSampleCount >= MIN_SAMPLE_COUNT) {
      savedBlocks = incomingBlocks;
      publishState();
    }
    incomingBlocks = [];
    incomingSampleCount = 0;
  }

  function stopPlayback() {
    if (playback) {
      clearInterval(playback.timer);
      playback.stream.close();
      playback = null;
      publishState();
    }
  }

  function refillQueue() {
    const {stream} = playback;
    while (
      playback.blockIndex < savedBlocks.length &&
      stream.getQueuedMs() < QUEUE_TARGET_MS
    ) {
      stream.enqueue(savedBlocks[playback.blockIndex++]);
    }
    if (stream.getQueuedMs() === 0) {
      stopPlayback();
    }
  }

  function startPlayback() {
    if (playback || connection.getState() !== ConnectionState.CONNECTED) {
      return;
    }
    playback = {
      stream: audioOutput.openStream(),
      blockIndex: 0,
      timer: setInterval(refillQueue, REFILL_INTERVAL_MS),
    };
    publishState();
    refillQueue();
  }

  function discardTransmission() {
    savedBlocks = [];
    publishState();
  }

  return {
    state,
    startPlayback,
    stopPlayback,
    close: combineCleanups(
      connection.on(ConnectionEvent.RECEIVED_AUDIO, handleAudio),
      connection.on(ConnectionEvent.TALKER_END, handleTalkerEnd),
      subscribeToSelector(store, selectConnectionState, stopPlayback),
      subscribeToSelector(store, selectActiveTarget, discardTransmission),
    ),
  };
}
