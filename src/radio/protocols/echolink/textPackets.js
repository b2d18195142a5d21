import {concatFields, hasTag, readTerminatedText} from '../packetFields';
import {parseStationName, sanitizeField} from './text';

const TEXT_TAG = 'oNDATA';
const MAX_LINE_LENGTH = 80;
const CHAT_PATTERN = /^([^\s>]+)>([^]*)$/;
/** thebridge marks the talker's line with `->`, and SvxLink with `> `. */
const TALKER_LINE_PATTERN = /^(?:->|> )([A-Z0-9*][A-Z0-9*_/-]{2,}(?: .*)?)$/m;

export function buildInfoPacket(lines) {
  const text = lines
    .map(line => sanitizeField(line, MAX_LINE_LENGTH))
    .join('\r');
  return concatFields(`${TEXT_TAG}\r${text}\r\0`);
}

/**
 * Returns `{chat: {sender, text}}` for a chat line, `{info, talker}` for station
 * information or conference status, or else null. `talker` may be null.
 */
export function parseTextPacket(packet) {
  if (!hasTag(packet, TEXT_TAG)) {
    return null;
  }
  const text = readTerminatedText(packet, TEXT_TAG.length);
  const chatMatch = CHAT_PATTERN.exec(text);
  if (chatMatch) {
    return {chat: {sender: chatMatch[1], text: chatMatch[2].trim()}};
  }
  const info = text
    .replace(/^CONF /, '')
    .replace(/\r\n?/g, '\n')
    .trim();
  const talkerMatch = TALKER_LINE_PATTERN.exec(info);
  return {info, talker: talkerMatch && parseStationName(talkerMatch[1])};
}
