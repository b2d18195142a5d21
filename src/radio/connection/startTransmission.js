import {createCapturePipeline} from '../audio/createCapturePipeline';
import {Tone} from '../audio/tones';
import {TIMEOUT_WARNING_SEC, UnkeyReason} from '../constants';
import {createWatchdog} from '../createWatchdog';
import {createBurstLimiter} from './createBurstLimiter';

const DEFAULT_TIMEOUT_SEC = 180;
/** Speech from before the release is still in the capture device. */
const RELEASE_TAIL_MS = 60;
/** Ends a release tail that the microphone does not deliver. */
const TAIL_TIMEOUT_MS = 250;
/** Longer than a Bluetooth microphone takes to start. */
const CAPTURE_TIMEOUT_MS = 5000;

/**
 * One transmission, from key-up to the protocol's terminator. This is the only
 * caller of a client's transmit functions. The microphone's callbacks, passed to
 * `addSamples`, pace it.
 */
export function startTransmission({
  source,
  client,
  codecId,
  codecStage,
  tonePlayer,
  inputSampleRate,
  getSettings,
  onAudio,
  onWarning,
  onCaptureTimeout,
  onEnd,
}) {
  const timeoutMs = (getSettings().txTimeoutSec || DEFAULT_TIMEOUT_SEC) * 1000;
  const warningDelayMs = timeoutMs - TIMEOUT_WARNING_SEC * 1000;
  const startedAt = Date.now();
  const deadline = startedAt + timeoutMs;
  const admitAudio = createBurstLimiter();
  const captureWatchdog = createWatchdog(CAPTURE_TIMEOUT_MS, onCaptureTimeout);
  let remainingTailMs = Infinity;
  let tailTimer = null;
  let hasWarned = false;
  let hasEnded = false;
  let isTerminated = false;

  const encoder = codecStage.openEncoder(codecId, frame => {
    if (!isTerminated) {
      client.sendVoiceFrame(frame);
    }
  });
  const pipeline = createCapturePipeline({
    inputSampleRate,
    samplesPerFrame: encoder.samplesPerFrame,
    getGainDb: () => getSettings().microphoneGainDb,
    onFrame: encodeFrame,
  });

  function encodeFrame(samples) {
    if (!hasEnded) {
      encoder.encode(samples);
      onAudio(samples);
    }
  }

  function playSuppressedTone(tone) {
    tonePlayer.play(tone).forEach(pipeline.suppressFrequency);
  }

  function warnOfTimeout() {
    if (!hasWarned) {
      hasWarned = true;
      playSuppressedTone(Tone.WARNING);
      onWarning();
    }
  }

  function sendTerminator() {
    if (!isTerminated) {
      isTerminated = true;
      client.stopTransmit();
    }
  }

  function end(reason) {
    if (hasEnded) {
      return;
    }
    hasEnded = true;
    [warningTimer, timeoutTimer, tailTimer].forEach(timer =>
      clearTimeout(timer),
    );
    captureWatchdog.stop();
    encoder.finish(sendTerminator);
    tonePlayer.play(reason === UnkeyReason.TIMEOUT ? Tone.TIMEOUT : Tone.STOP);
    onEnd({reason, startedAt, durationMs: Math.max(0, Date.now() - startedAt)});
  }

  function endAfterTail() {
    pipeline.flush();
    // A vocoder holds back one frame, which this silence pushes out.
    encodeFrame(new Int16Array(encoder.samplesPerFrame));
    end(UnkeyReason.RELEASED);
  }

  /** Ends at once, without the frames that a hardware encoder still holds. */
  function abort(reason) {
    sendTerminator();
    end(reason);
  }

  function addSamples(samples) {
    if (hasEnded) {
      return;
    }
    captureWatchdog.refresh();
    // The deadline is checked here too, since timers can stall in the background.
    const now = Date.now();
    if (now >= deadline) {
      abort(UnkeyReason.TIMEOUT);
      return;
    }
    if (now >= startedAt + warningDelayMs) {
      warnOfTimeout();
    }
    const blockMs = (1000 * samples.length) / inputSampleRate;
    if (admitAudio(blockMs)) {
      pipeline.addSamples(samples);
    }
    // Counted in audio, since a busy JavaScript thread delivers blocks late.
    remainingTailMs -= blockMs;
    if (remainingTailMs <= 0) {
      endAfterTail();
    }
  }

  const warningTimer = setTimeout(warnOfTimeout, warningDelayMs);
  const timeoutTimer = setTimeout(() => abort(UnkeyReason.TIMEOUT), timeoutMs);
  const isKeyed = () => !hasEnded && remainingTailMs === Infinity;
  captureWatchdog.refresh();
  playSuppressedTone(Tone.START);
  client.startTransmit();

  return {
    details: {source, startedAt, deadline},
    isActive: () => !hasEnded,
    isKeyed,
    addSamples,
    abort,

    release() {
      if (isKeyed()) {
        remainingTailMs = RELEASE_TAIL_MS;
        tailTimer = setTimeout(endAfterTail, TAIL_TIMEOUT_MS);
      }
    },

    /** A bouncing switch continues the transmission, under the same deadline. */
    cancelRelease() {
      remainingTailMs = Infinity;
      clearTimeout(tailTimer);
    },
  };
}
