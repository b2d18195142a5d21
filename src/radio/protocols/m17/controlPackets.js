import {Buffer} from 'buffer';
import {ADDRESS_LENGTH, readAddress, writeAddress} from './address';

export const ControlType = {
  CONNECT: 'CONN',
  LISTEN: 'LSTN',
  ACCEPT: 'ACKN',
  REFUSE: 'NACK',
  PING: 'PING',
  PONG: 'PONG',
  DISCONNECT: 'DISC',
};

const ADDRESS_OFFSET = 4;
const MODULE_OFFSET = ADDRESS_OFFSET + ADDRESS_LENGTH;
const PACKET_LENGTHS = [ADDRESS_OFFSET, MODULE_OFFSET, MODULE_OFFSET + 1];

/** A packet is its type, then optionally the sender, then optionally a module. */
export function buildControlPacket(type, sender, module = '') {
  if (sender === undefined) {
    return Buffer.from(type, 'latin1');
  }
  const address = Buffer.alloc(ADDRESS_LENGTH);
  writeAddress(address, 0, sender);
  return Buffer.concat([Buffer.from(type), address, Buffer.from(module)]);
}

/** Returns null if `packet` does not have the length of a control packet. */
export function parseControlPacket(packet) {
  if (!PACKET_LENGTHS.includes(packet.length)) {
    return null;
  }
  const hasSender = packet.length >= MODULE_OFFSET;
  return {
    type: packet.toString('latin1', 0, ADDRESS_OFFSET),
    sender: hasSender ? readAddress(packet, ADDRESS_OFFSET) : null,
    module: packet.toString('latin1', MODULE_OFFSET) || null,
  };
}
