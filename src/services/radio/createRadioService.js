import {createAmbeHardware} from '../../radio/codecs/ambe3000/createAmbeHardware';
import {createConnection} from '../../radio/connection/createConnection';
import {ConnectionEvent, UnkeyReason} from '../../radio/constants';
import {
  getConnectGateReason,
  getTransmitGateReason,
} from '../../radio/connection/gateReasons';

import {combineCleanups} from '../../utils/combineCleanups';
import {bindAnnouncements} from './bindAnnouncements';
import {bindForegroundService} from './bindForegroundService';
import {bindHeardList} from './bindHeardList';
import {bindRecorder} from './bindRecorder';
import {bindStatus} from './bindStatus';
import {bindTransmitEffects} from './bindTransmitEffects';
import {createAudioRouting} from './createAudioRouting';
import {createEngineSettings} from './createEngineSettings';
import {createLinkNotice} from './createLinkNotice';
import {createReplay} from './createReplay';

/** Joins the radio engine to the user's data, the store and the device. */
export function createRadioService(dependencies) {
  const {platform, account, permissions, deviceSettings, credentials, servers} =
    dependencies;
  const engineSettings = createEngineSettings(dependencies);

  let isInterrupted = false;

  const getStation = target => ({
    ...account.state.getValue().profile,
    dmrIdSuffix: deviceSettings.values.getValue().dmrIdSuffix,
    credential: target ? dependencies.getCredential(target) : null,
  });

  const getSettings = engineSettings.values.getValue;
  const ambeHardware = createAmbeHardware({platform, getSettings});
  const connection = createConnection({
    platform,
    openCodecStage: ambeHardware.openCodecStage,
    networkConfig: dependencies.networkConfig,
    resolveEndpoint: dependencies.resolveEndpoint,
    getStation,
    getSettings,
    // During a phone call, PTT would put the call on the air.
    isMicrophonePermitted: () =>
      permissions.isGranted('microphone') && !isInterrupted,
  });
  const unkey = () => connection.unkey(UnkeyReason.RELEASED);
  const context = {...dependencies, connection};
  const stationSources = [
    account.state,
    credentials.state,
    servers.list,
    permissions.statuses,
    // A microphone that could not start in the background is tried again on return.
    platform.appState,
    engineSettings.values,
  ];
  const audioRouting = createAudioRouting(context);
  const replay = createReplay(context);
  const linkNotice = createLinkNotice(context);
  const unbind = combineCleanups(
    bindStatus(context),
    bindHeardList(context),
    bindAnnouncements(context),
    bindTransmitEffects(context),
    bindRecorder(context),
    platform.audioSession.onInterruption(handleInterruption),
    platform.foregroundService && bindForegroundService(context),
    platform.magicTap?.onTap(unkey),
    platform.desktopWindow?.onFocusLost(() =>
      connection.unkey(UnkeyReason.INTERRUPTED),
    ),
    platform.desktopWindow?.onClose(connection.disconnect),
    ...stationSources.map(source =>
      source.subscribe(() => connection.refreshStation()),
    ),
    engineSettings.close,
    audioRouting.close,
    replay.close,
    linkNotice.close,
  );

  function handleInterruption(hasBegun) {
    isInterrupted = hasBegun;
    connection.unkey(UnkeyReason.INTERRUPTED);
    connection.refreshStation();
  }

  return {
    audioRouting,
    replay,
    linkNotice: linkNotice.code,
    audioTest: connection.audioTest,
    level: connection.level,
    stationInfo: connection.stationInfo,
    supportsAmbeUsb: platform.serialPort !== null,
    testAmbeDevice: () => ambeHardware.testDevice(),

    async connect({network, targetId, name, server}) {
      const target = {network, targetId, name, ...(server && {server})};

      const canTransmit =
        getTransmitGateReason(target, getStation(target)) === null;
      if (canTransmit && !permissions.isGranted('microphone')) {
        // Listening starts without waiting for the answer.
        permissions
          .requestPermission('microphone')
          .catch(dependencies.reportError);
      }
      await connection.connect(target);
    },

    async retryMicrophone() {
      await permissions.recoverPermission('microphone');
      // Ends an interruption whose end the system did not report.
      await platform.audioSession.activate();
      connection.refreshStation();
    },

    disconnect: () => connection.disconnect(),
    reconnect: () => connection.reconnectNow(),
    pressPtt: connection.pressPtt,
    releasePtt: connection.releasePtt,
    togglePtt: connection.togglePtt,
    unkey,
    sendDtmf: connection.sendDtmf,
    getConnectGateReason: target =>
      getConnectGateReason(target, getStation(target)),
    onNotice: listener => connection.on(ConnectionEvent.NOTICE, listener),
    onTransmitEnd: listener =>
      connection.on(ConnectionEvent.TRANSMIT_END, listener),

    async close() {
      connection.audioTest.cancel();
      await connection.disconnect();
      unbind();
    },
  };
}
