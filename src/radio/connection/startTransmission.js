import {createCapturePipeline} from '../audio/createCapturePipeline';
import {Tone, getToneDurationMs} from '../audio/tones';
import {TIMEOUT_WARNING_SEC, UnkeyReason} from '../constants';

const DEFAULT_TIMEOUT_SEC = 180;
/** Speech from before the release is still in the capture device. */
const RELEASE_TAIL_MS = 60;
/** After a stall, at most this much audio is sent in one burst. */
const MAX_BURST_MS = 500;
/** Allows for an audio clock that runs faster than the system clock. */
const MAX_CLOCK_RATIO = 1.05;

/** A token bucket. The returned function says whether `durationMs` fits. */
function createBurstLimiter() {
  let allowanceMs = MAX_BURST_MS;
  let updatedAt = Date.now();

  return durationMs => {
    const now = Date.now();
    const earnedMs = Math.max(0, now - updatedAt) * MAX_CLOCK_RATIO;
    updatedAt = now;
    allowanceMs = Math.min(MAX_BURST_MS, allowanceMs + earnedMs);
    if (durationMs > allowanceMs) {
      return false;
    }
    allowanceMs -= durationMs;
    return true;
  };
}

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
  onEnd,
}) {
  const timeoutMs = (getSettings().txTimeoutSec || DEFAULT_TIMEOUT_SEC) * 1000;
  const warningDelayMs = timeoutMs - TIMEOUT_WARNING_SEC * 1000;
  const startedAt = Date.now();
  const deadline = startedAt + timeoutMs;
  const admitAudio = createBurstLimiter();
  let tailEndsAt = Infinity;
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
    pipeline.suppressTone(getToneDurationMs(tone));
    tonePlayer.play(tone);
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
    // Each timer has a check here too, since timers can stall in the background.
    const now = Date.now();
    if (now >= deadline) {
      abort(UnkeyReason.TIMEOUT);
      return;
    }
    if (now >= startedAt + warningDelayMs) {
      warnOfTimeout();
    }
    if (admitAudio((1000 * samples.length) / inputSampleRate)) {
      pipeline.addSamples(samples);
    }
    if (now >= tailEndsAt) {
      endAfterTail();
    }
  }

  const warningTimer = setTimeout(warnOfTimeout, warningDelayMs);
  const timeoutTimer = setTimeout(() => abort(UnkeyReason.TIMEOUT), timeoutMs);
  const isKeyed = () => !hasEnded && tailEndsAt === Infinity;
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
        tailEndsAt = Date.now() + RELEASE_TAIL_MS;
        tailTimer = setTimeout(endAfterTail, RELEASE_TAIL_MS);
      }
    },

    /** A bouncing switch continues the transmission, under the same deadline. */
    cancelRelease() {
      tailEndsAt = Infinity;
      clearTimeout(tailTimer);
    },
  };
}
