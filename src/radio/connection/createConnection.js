import EventEmitter from 'eventemitter3';
import {createObservable} from '../../utils/createObservable';
import {openBuiltInCodecStage} from '../audio/builtInCodecStage';
import {createAudioTest} from '../audio/createAudioTest';
import {createMicrophone} from '../audio/createMicrophone';
import {
  ConnectionEvent,
  ConnectionState,
  DTMF_DIGITS,
  PttRejection,
  UnkeyReason,
} from '../constants';
import {getTransmitGateReason} from './gateReasons';
import {PROTOCOLS} from '../protocols';
import {DEFAULT_NETWORK_CONFIG} from '../protocols/networkConfig';
import {createLinkOpener} from './createLinkOpener';
import {createLinkSupervisor} from './createLinkSupervisor';
import {createPttController} from './createPttController';
import {createTransmitGate} from './createTransmitGate';
import {openSession} from './openSession';
import {deriveStatus, getLoginKey, isSameStatus} from './status';

/**
 * The radio engine: one connection at a time to any network, with one PTT.
 * docs/radio-engine.md describes its options, status and events.
 */
export function createConnection({
  platform,
  resolveEndpoint,
  getStation,
  getSettings,
  isMicrophonePermitted = () => true,
  networkConfig,
  openCodecStage = openBuiltInCodecStage,
  protocols = PROTOCOLS,
}) {
  const emitter = new EventEmitter();
  const microphone = createMicrophone(platform.audioInput);
  let session = null;
  let loginKey = null;

  const audioTest = createAudioTest({
    microphone,
    audioOutput: platform.audioOutput,
    getGainDb: () => getSettings().microphoneGainDb,
  });
  const gate = createTransmitGate({
    microphone,
    getStation,
    isMicrophonePermitted,
    onSamples: samples => session?.addMicrophoneSamples(samples),
    onMicrophoneFailure: applyGate,
  });
  const openLink = createLinkOpener({
    platform,
    protocols,
    networkConfig: {...DEFAULT_NETWORK_CONFIG, ...networkConfig},
    resolveEndpoint,
    getStation,
    getSettings,
  });
  const supervisor = createLinkSupervisor({
    connectivity: platform.connectivity,
    onChange: handleLinkChange,
    openLink(options) {
      loginKey = getLoginKey(getStation(options.target));
      return openLink({
        ...options,
        receiver: session.receiver,
        onStationInfo: stationInfo.setValue,
        onNotice: notice => emit(ConnectionEvent.NOTICE, notice),
      });
    },
  });
  const ptt = createPttController({
    isKeyed: () => session?.isKeyed() ?? false,
    key,
    unkey: () => session?.release(),
  });

  const status = createObservable(readStatus());
  const talker = createObservable(null);
  const stationInfo = createObservable(null);
  const level = createObservable(0);

  function readStatus() {
    const linkStatus = supervisor.getStatus();
    return deriveStatus(linkStatus, session, gate.getReason(linkStatus.target));
  }

  function publishStatus() {
    talker.setValue(session?.receiver.getTalker() ?? null);
    const nextStatus = readStatus();
    if (![ConnectionState.TX, ConnectionState.RX].includes(nextStatus.state)) {
      level.setValue(0);
    }
    if (!isSameStatus(nextStatus, status.getValue())) {
      status.setValue(nextStatus);
    }
  }

  function emit(event, payload) {
    publishStatus();
    emitter.emit(event, payload);
  }

  function unkey(reason) {
    session?.unkey(reason);
  }

  function applyGate() {
    const {target, client} = supervisor.getStatus();
    if (!session || gate.getReason(target)) {
      unkey(UnkeyReason.GATE_CLOSED);
      gate.closeMicrophone();
    } else if (client) {
      gate.openMicrophone();
    }
    publishStatus();
  }

  function handleLinkChange() {
    if (!supervisor.getStatus().client) {
      unkey(UnkeyReason.DISCONNECTED);
      session?.receiver.endStream();
      stationInfo.setValue(null);
    }
    if (supervisor.isActive()) {
      session ??= openSession({
        target: supervisor.getStatus().target,
        audioOutput: platform.audioOutput,
        inputSampleRate: microphone.sampleRate,
        openCodecStage,
        getSettings,
        emit,
        emitAudio: (event, samples) => emitter.emit(event, samples),
        onLevel: level.setValue,
        onCaptureTimeout: gate.reportMicrophoneFailure,
      });
    } else {
      session?.close();
      session = null;
      gate.clearMicrophoneFailure();
    }
    applyGate();
  }

  function key(source) {
    const {target, client} = supervisor.getStatus();
    const reason =
      gate.getReason(target) ?? (client ? null : PttRejection.NOT_CONNECTED);
    if (reason) {
      rejectPtt(source, reason);
    } else if (session.isChannelBusy()) {
      session.playBusyTone();
      rejectPtt(source, PttRejection.CHANNEL_BUSY);
    } else {
      audioTest.cancel();
      session.key(source, client);
    }
  }

  function rejectPtt(source, reason) {
    emit(ConnectionEvent.PTT_REJECTED, {source, reason});
  }

  /** Returns whether `digit` was sent. It needs no microphone. */
  function sendDtmf(digit) {
    if (!DTMF_DIGITS.includes(digit)) {
      throw new RangeError(`digit must be one of DTMF_DIGITS, got ${digit}`);
    }
    const {target, client} = supervisor.getStatus();
    const reason = client?.sendDtmf
      ? getTransmitGateReason(target, getStation(target))
      : PttRejection.NOT_CONNECTED;
    if (reason) {
      rejectPtt('dtmf', reason);
      return false;
    }
    client.sendDtmf(digit);
    return true;
  }

  function refreshStation() {
    const {target} = supervisor.getStatus();
    gate.clearMicrophoneFailure();
    applyGate();
    if (session && getLoginKey(getStation(target)) !== loginKey) {
      supervisor.logInAgain();
    }
  }

  return {
    status,
    talker,
    stationInfo,
    level,
    getState: () => status.getValue().state,
    connect: supervisor.connect,
    disconnect: supervisor.disconnect,
    reconnectNow: supervisor.reconnectNow,
    pressPtt: ptt.press,
    releasePtt: ptt.release,
    togglePtt: ptt.toggle,
    unkey,
    sendDtmf,
    refreshStation,

    restartAudio() {
      unkey(UnkeyReason.ROUTE_CHANGED);
      microphone.restart();
      refreshStation();
    },

    audioTest: {
      ...audioTest,
      start(codecId) {
        if (!session?.getTransmission()) {
          audioTest.start(codecId);
        }
      },
    },

    on(event, listener) {
      emitter.on(event, listener);
      return () => {
        emitter.off(event, listener);
      };
    },
  };
}
