import {createEnum} from '../utils/createEnum';

export const SAMPLE_RATE = 8000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const SOFTWARE_NAME = 'Overlink';
export const RECONNECT_DELAYS_MS = [2000, 4000, 8000, 16000, 30000];
export const TIMEOUT_WARNING_SEC = 10;
export const MAX_GAIN_DB = 20;
export const AUDIO_TEST_DURATION_SEC = 5;
/** In the keypad's order, row by row. */
export const DTMF_DIGITS = [...'123A456B789C*0#D'];

export const ConnectionState = createEnum(
  'IDLE',
  'CONNECTING',
  'CONNECTED',
  'TX',
  'RX',
  'DISCONNECTING',
  'ERROR',
);

export const ConnectionEvent = createEnum(
  // The talker: {callsign, dmrId, name, message, position, startedAt}.
  // Fields that the network has not given are null.
  'TALKER_START',
  'TALKER_UPDATE',
  // The talker, with durationMs.
  'TALKER_END',
  // {source, startedAt, deadline}
  'TRANSMIT_START',
  // {reason: UnkeyReason, startedAt, durationMs}
  'TRANSMIT_END',
  // {remainingSec}
  'TIMEOUT_WARNING',
  // {source, reason: GateReason | PttRejection}
  'PTT_REJECTED',
  // {code: NoticeCode, details}
  'NOTICE',
  // An Int16Array at SAMPLE_RATE, which the listener may keep but not change.
  'RECEIVED_AUDIO',
  'TRANSMITTED_AUDIO',
);

/** What the user must supply before connecting or transmitting. */
export const GateReason = createEnum(
  'LICENCE_REQUIRED',
  'CALLSIGN_REQUIRED',
  'DMR_ID_REQUIRED',
  'CREDENTIAL_REQUIRED',
  'SERVER_REQUIRED',
  'MICROPHONE_UNAVAILABLE',
);

export const PttRejection = createEnum('NOT_CONNECTED', 'CHANNEL_BUSY');

export const UnkeyReason = createEnum(
  'RELEASED',
  'TIMEOUT',
  'DISCONNECTED',
  'GATE_CLOSED',
  'ROUTE_CHANGED',
  'INTERRUPTED',
);

/** Failures that may clear without the user's help, so reconnecting goes on. */
const TransientErrorCode = createEnum(
  'OFFLINE',
  'ADDRESS_UNAVAILABLE',
  'UNKNOWN_TARGET',
  'UNKNOWN_HOST',
  'NO_ANSWER',
  'NO_DIRECT_ANSWER',
  'CONNECTION_LOST',
  'SOCKET_FAILED',
  'AUTH_SERVICE_UNAVAILABLE',
  'DIRECTORY_UNAVAILABLE',
  'STATION_OFFLINE',
  'PROXY_UNAVAILABLE',
  'NO_PUBLIC_PROXY',
);

/** `status.error.code` is one of these, or the GateReason that bars connecting. */
export const ErrorCode = Object.freeze({
  ...TransientErrorCode,
  ...createEnum(
    'LOGIN_REFUSED',
    'LINK_REFUSED',
    'TOKEN_REFUSED',
    'UNKNOWN_NODE',
    'CALLER_REFUSED',
    'CODEC_UNSUPPORTED',
    'CALLSIGN_NOT_VALIDATED',
    'CALLSIGN_BARRED',
    'STATION_BUSY',
    'PROXY_LOGIN_REFUSED',
    'PROXY_ACCESS_DENIED',
    'CLOSED_BY_PEER',
    'INTERNAL_ERROR',
  ),
});

export function isTransientError(code) {
  return code in TransientErrorCode;
}

export const NoticeCode = createEnum(
  'CODEC_FALLBACK',
  'KEY_UP_TO_JOIN',
  'RECEIVE_ONLY',
  // details: {sender, text}
  'TEXT_MESSAGE',
);

export const AudioTestState = createEnum(
  'IDLE',
  'RECORDING',
  'PLAYING',
  'DONE',
  'MICROPHONE_UNAVAILABLE',
);

export const AudioTestResult = createEnum(
  'SILENT',
  'TOO_QUIET',
  'GOOD',
  'TOO_LOUD',
);
