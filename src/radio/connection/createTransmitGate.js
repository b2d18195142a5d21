import {GateReason} from '../constants';
import {getTransmitGateReason} from './gateReasons';

/**
 * Says why PTT is locked, and keeps the microphone open only while it is not.
 * Capture runs for the whole connection, because starting it takes too long for
 * the first syllable and fails in the background.
 */
export function createTransmitGate({
  microphone,
  getStation,
  isMicrophonePermitted,
  onSamples,
  onMicrophoneFailure,
}) {
  let hasMicrophoneFailed = false;
  const consumer = {onSamples, onError: reportMicrophoneFailure};

  function reportMicrophoneFailure() {
    hasMicrophoneFailed = true;
    onMicrophoneFailure();
  }

  /** Returns a GateReason, or null if `target` is null or may be keyed. */
  function getReason(target) {
    if (!target) {
      return null;
    }
    const isMicrophoneUsable = isMicrophonePermitted() && !hasMicrophoneFailed;
    return (
      getTransmitGateReason(target, getStation(target)) ??
      (isMicrophoneUsable ? null : GateReason.MICROPHONE_UNAVAILABLE)
    );
  }

  return {
    getReason,
    reportMicrophoneFailure,
    openMicrophone: () => microphone.addConsumer(consumer),
    closeMicrophone: () => microphone.removeConsumer(consumer),

    clearMicrophoneFailure() {
      hasMicrophoneFailed = false;
    },
  };
}
