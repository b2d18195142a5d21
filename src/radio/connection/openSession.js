import {createTonePlayer} from '../audio/createTonePlayer';
import {convertDbToMeterLevel, measureLevelDb} from '../audio/levels';
import {Tone} from '../audio/tones';
import {createEncoder} from '../codecs';
import {ConnectionEvent, TIMEOUT_WARNING_SEC, UnkeyReason} from '../constants';
import {getNetwork} from '../networks';
import {createReceiver} from './createReceiver';
import {startTransmission} from './startTransmission';

/**
 * The audio of one visit to a target, in both directions. It outlives
 * reconnects. `emit` reports changes of state and `emitAudio` reports PCM.
 */
export function openSession({
  target,
  audioOutput,
  inputSampleRate,
  openCodecStage,
  getSettings,
  emit,
  emitAudio,
  onLevel,
  onCaptureTimeout,
}) {
  const network = getNetwork(target.network);
  // Loads the codec and its tables now, so that the first key-up does not wait.
  createEncoder(network.codecId);
  const codecStage = openCodecStage({
    target,
    onNotice: notice => emit(ConnectionEvent.NOTICE, notice),
  });
  const tonePlayer = createTonePlayer(audioOutput);
  let transmission = null;
  let hangTimeEndsAt = 0;

  const isTransmitting = () => transmission?.isActive() ?? false;
  const isFullDuplex = () =>
    network.supportsFullDuplex && Boolean(getSettings().isFullDuplex);

  const receiver = createReceiver({
    audioOutput,
    codecStage,
    getGainDb: () => getSettings().receiveGainDb,
    emit,
    onAudio(samples, levelDb) {
      if (!isTransmitting()) {
        onLevel(convertDbToMeterLevel(levelDb));
      }
      emitAudio(ConnectionEvent.RECEIVED_AUDIO, samples);
    },
  });

  function key(source, client) {
    if (isTransmitting()) {
      transmission.cancelRelease();
      return;
    }
    // The previous terminator may still be waiting for a hardware encoder.
    transmission?.abort(UnkeyReason.RELEASED);
    receiver.setMuted(!isFullDuplex());
    transmission = startTransmission({
      source,
      client,
      codecId: network.codecId,
      codecStage,
      tonePlayer,
      inputSampleRate,
      getSettings,
      onAudio(samples) {
        onLevel(convertDbToMeterLevel(measureLevelDb(samples)));
        emitAudio(ConnectionEvent.TRANSMITTED_AUDIO, samples);
      },
      onWarning: () =>
        emit(ConnectionEvent.TIMEOUT_WARNING, {
          remainingSec: TIMEOUT_WARNING_SEC,
        }),
      onCaptureTimeout,
      onEnd(summary) {
        hangTimeEndsAt = Date.now() + (client.hangTimeMs ?? 0);
        receiver.setMuted(false);
        emit(ConnectionEvent.TRANSMIT_END, summary);
      },
    });
    emit(ConnectionEvent.TRANSMIT_START, transmission.details);
  }

  return {
    receiver,
    isFullDuplex,
    key,
    getTransmission: () => (isTransmitting() ? transmission.details : null),
    isKeyed: () => transmission?.isKeyed() ?? false,
    addMicrophoneSamples: samples => transmission?.addSamples(samples),
    release: () => transmission?.release(),
    unkey: reason => transmission?.abort(reason),
    playBusyTone: () => tonePlayer.play(Tone.BUSY),

    /** What a node sends during its hang time answers our own transmission. */
    isChannelBusy: () =>
      receiver.getTalker() !== null &&
      !isFullDuplex() &&
      !isTransmitting() &&
      Date.now() >= hangTimeEndsAt,

    close() {
      receiver.close();
      tonePlayer.close();
      codecStage.close();
    },
  };
}
