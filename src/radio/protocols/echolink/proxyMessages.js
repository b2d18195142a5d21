import {Buffer} from 'buffer';
import {computeMd5} from '../computeMd5';

export const GREETING_LENGTH = 8;
export const ProxyMessageType = {
  TCP_OPEN: 1,
  TCP_DATA: 2,
  TCP_CLOSE: 3,
  TCP_STATUS: 4,
  UDP_AUDIO: 5,
  UDP_CONTROL: 6,
  SYSTEM: 7,
};
export const SystemCode = {BAD_PASSWORD: 1, ACCESS_DENIED: 2};

const ADDRESS_OFFSET = 1;
const LENGTH_OFFSET = 5;
const HEADER_LENGTH = 9;
const MAX_DATA_LENGTH = 1024 * 1024;

export function buildProxyLogin({callsign, password, greeting}) {
  return Buffer.concat([
    Buffer.from(`${callsign}\n`),
    computeMd5(password.toUpperCase() + greeting),
  ]);
}

export function buildProxyMessage({type, address = '0.0.0.0', data = []}) {
  const message = Buffer.alloc(HEADER_LENGTH + data.length);
  message[0] = type;
  message.set(address.split('.').map(Number), ADDRESS_OFFSET);
  message.writeUInt32LE(data.length, LENGTH_OFFSET);
  message.set(data, HEADER_LENGTH);
  return message;
}

/**
 * Splits received `bytes` into `{messages, remainder}`. Returns null if a
 * message claims more than MAX_DATA_LENGTH, since the framing is then lost.
 */
export function parseProxyMessages(bytes) {
  const messages = [];
  let remainder = bytes;
  while (remainder.length >= HEADER_LENGTH) {
    const dataLength = remainder.readUInt32LE(LENGTH_OFFSET);
    if (dataLength > MAX_DATA_LENGTH) {
      return null;
    }
    const endOffset = HEADER_LENGTH + dataLength;
    if (endOffset > remainder.length) {
      break;
    }
    messages.push({
      type: remainder[0],
      address: remainder.slice(ADDRESS_OFFSET, LENGTH_OFFSET).join('.'),
      data: remainder.slice(HEADER_LENGTH, endOffset),
    });
    remainder = remainder.slice(endOffset);
  }
  return {messages, remainder};
}
