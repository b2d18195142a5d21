import {
  ConnectionEvent,
  ConnectionState,
  UnkeyReason,
} from '../../radio/constants';
import {combineCleanups} from '../../utils/combineCleanups';

function getAnnouncement({state, target, reconnectAttempt}, previousStatus) {
  if (state === previousStatus.state && target === previousStatus.target) {
    return null;
  }
  switch (state) {
    case ConnectionState.CONNECTING:
      return reconnectAttempt > 0
        ? 'Connection lost. Reconnecting'
        : `Connecting to ${target.name}`;
    case ConnectionState.CONNECTED:
    case ConnectionState.RX:
      return previousStatus.state === ConnectionState.CONNECTING
        ? 'Connected'
        : null;
    case ConnectionState.IDLE:
      return previousStatus.state === ConnectionState.ERROR
        ? null
        : 'Disconnected';
    case ConnectionState.ERROR:
      return 'Connection failed';
    default:
      return null;
  }
}

/** Speaks connection changes. It is a service because it must work with no screen mounted. */
export function bindAnnouncements({connection, announcer, deviceSettings}) {
  function applyScreenReaderSetting() {
    if (!announcer.canDetectScreenReader) {
      announcer.isScreenReaderEnabled.setValue(
        Boolean(deviceSettings.values.getValue().usesScreenReader),
      );
    }
  }

  function handleStatus(status, previousStatus) {
    const text = getAnnouncement(status, previousStatus);
    if (text) {
      announcer.announce(text);
    }
  }

  function handleTransmitEnd({reason}) {
    if (reason === UnkeyReason.TIMEOUT) {
      announcer.announce('Transmit time-out');
    }
    announcer.resumeSpeech();
  }

  applyScreenReaderSetting();

  return combineCleanups(
    deviceSettings.values.subscribe(applyScreenReaderSetting),
    connection.status.subscribe(handleStatus),
    connection.on(ConnectionEvent.TRANSMIT_START, announcer.suspendSpeech),
    connection.on(ConnectionEvent.TRANSMIT_END, handleTransmitEnd),
  );
}
