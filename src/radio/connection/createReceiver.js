import {createPlaybackPipeline} from '../audio/createPlaybackPipeline';
import {VOICE_THRESHOLD_DB} from '../audio/levels';
import {createWatchdog} from '../createWatchdog';
import {createTalkerTracker} from './createTalkerTracker';

/** With voice detection, a pause this long ends the talker's turn. */
const VOICE_HOLD_MS = 1000;

/**
 * Plays a client's streams and tracks who is talking. A turn normally lasts as
 * long as its stream. For a client with `usesVoiceDetection`, whose streams also
 * carry silence, it follows the audio level.
 */
export function createReceiver({
  audioOutput,
  codecStage,
  getGainDb,
  emit,
  onAudio,
}) {
  const playback = createPlaybackPipeline({audioOutput, codecStage, getGainDb});
  const talkerTracker = createTalkerTracker(emit);
  const voiceHold = createWatchdog(VOICE_HOLD_MS, talkerTracker.end);
  let stream = null;
  // A hardware decoder may deliver a stream's last audio after the next starts.
  let latestStream = null;

  function endTurn() {
    voiceHold.stop();
    talkerTracker.end();
  }

  function detectVoice(levelDb, talker) {
    if (levelDb >= VOICE_THRESHOLD_DB) {
      voiceHold.refresh();
      if (!talkerTracker.getTalker()) {
        talkerTracker.start(talker);
      }
    }
  }

  function endStream() {
    const endedStream = stream;
    stream = null;
    endedStream?.finish(() => {
      if (latestStream === endedStream) {
        endTurn();
      }
    });
  }

  function startStream({codecId, talker}, client) {
    endStream();
    endTurn();
    stream = playback.openStream({
      codecId,
      packetIntervalMs: client.packetIntervalMs,
      minBufferMs: client.minBufferMs,
      onAudio(samples, levelDb) {
        if (client.usesVoiceDetection) {
          detectVoice(levelDb, talker);
        }
        if (talkerTracker.getTalker()) {
          onAudio(samples, levelDb);
        }
      },
    });
    latestStream = stream;
    if (!client.usesVoiceDetection) {
      talkerTracker.start(talker);
    }
  }

  return {
    getTalker: talkerTracker.getTalker,
    updateTalker: talkerTracker.update,
    setMuted: playback.setMuted,
    startStream,
    addFrame: (frameIndex, frame) => stream?.addFrame(frameIndex, frame),
    endStream,

    close() {
      endStream();
      endTurn();
      playback.close();
    },
  };
}
