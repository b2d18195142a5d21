import {SOFTWARE_NAME} from '../../constants';
import {computeMd5} from '../computeMd5';
import {AUDIO_PORT, CONTROL_PORT} from './constants';
import {formatLocalTime, sanitizeField} from './text';

// Directory requests and replies are Latin-1 text.

export const LIST_REQUEST = 's';
export const LoginStatus = {ONLINE: 'ONLINE', OFFLINE: 'OFF-V'};
/** The protocol level, which the directory reads as the client's version. */
const PROTOCOL_VERSION = '3.38';
const MAX_LOCATION_LENGTH = 27;
const MAX_PASSWORD_LENGTH = 256;
const LIST_START = '@@@';
const LIST_END_PATTERN = /\n\+\+\+\s*$/;
const LIST_END_SEARCH_LENGTH = 8;
const LIST_HEADER_LINE_COUNT = 2;
const LINES_PER_RECORD = 4;
const BUSY_PATTERN = /\[BUSY[^[]*$/;

/** This login carries `password` as clear text. */
export function buildPlainLogin({callsign, password, location}, status) {
  const lines = [
    `l${callsign}\xac\xac${sanitizeField(password, MAX_PASSWORD_LENGTH)}`,
    `${status}${PROTOCOL_VERSION}(${formatLocalTime()})`,
    sanitizeField(location, MAX_LOCATION_LENGTH),
  ];
  return `${lines.join('\r')}\r`;
}

/** Without `challenge`, the request asks for one. */
export function buildChallengeLogin({callsign, password, location}, challenge) {
  const fields = {
    callsign,
    status: LoginStatus.ONLINE,
    'rtp-port': AUDIO_PORT,
    'rtcp-port': CONTROL_PORT,
    'client-version': PROTOCOL_VERSION,
    location: sanitizeField(location, MAX_LOCATION_LENGTH),
    'local-time': formatLocalTime(),
    'sw-tag': SOFTWARE_NAME,
  };
  if (challenge) {
    const digest = computeMd5(password.toUpperCase() + challenge);
    fields['hashed-password'] = digest.toString('hex');
  }
  const lines = Object.entries(fields).map(field => field.join(': '));
  return `-LOGIN\n${lines.join('\n')}\n\n`;
}

/** Parses the `name: value` lines of a challenge login message. */
export function parseNamedFields(text) {
  const matches = text.split('\n').map(line => /^([\w-]+): (.*)/.exec(line));
  return Object.fromEntries(
    matches.filter(Boolean).map(([, name, value]) => [name, value.trim()]),
  );
}

export function hasListEnded(text) {
  return LIST_END_PATTERN.test(text.slice(-LIST_END_SEARCH_LENGTH));
}

/**
 * Finds `targetId`, a callsign or a node number, in a station list. Returns
 * `{station, noticeText}`, where `station` may be null, or null if `text` is not
 * a whole list. Records without a callsign are notices from the server.
 */
export function searchStationList(text, targetId) {
  if (!text.startsWith(LIST_START) || !hasListEnded(text)) {
    return null;
  }
  const lines = text.split('\n');
  const notices = [];
  let station = null;
  for (
    let index = LIST_HEADER_LINE_COUNT;
    index + LINES_PER_RECORD <= lines.length;
    index += LINES_PER_RECORD
  ) {
    const callsign = lines[index].trim();
    const description = lines[index + 1];
    if (callsign === '') {
      notices.push(description.trim());
    } else if (callsign === targetId || lines[index + 2] === targetId) {
      const address = lines[index + 3];
      station = {callsign, address, isBusy: BUSY_PATTERN.test(description)};
    }
  }
  return {station, noticeText: notices.join(' ')};
}
