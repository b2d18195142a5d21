// A `call` is `{sourceId, destinationId, isPrivate}`.
import {Buffer} from 'buffer';
import {readBits} from '../../fec/bits';

export const LINK_CONTROL_LENGTH = 9;
export const ADDRESS_LENGTH = 3;

const GROUP_OPCODE = 0;
const PRIVATE_OPCODE = 3;
const DESTINATION_OFFSET = 3;
const SOURCE_OFFSET = 6;

export function createCall(sourceId, targetId) {
  return {
    sourceId,
    destinationId: Number.parseInt(targetId, 10),
    isPrivate: targetId.endsWith('#'),
  };
}

/**
 * True if a station that makes `ownCall` listens to `call`: its talkgroup, a
 * private call to it, or its own private call as an echo service repeats it.
 */
export function isCallAudible(call, ownCall) {
  const hasSameDestination = call.destinationId === ownCall.destinationId;
  if (!call.isPrivate) {
    return hasSameDestination;
  }
  const isEcho = hasSameDestination && call.sourceId === ownCall.sourceId;
  return isEcho || call.destinationId === ownCall.sourceId;
}

export function buildLinkControl({sourceId, destinationId, isPrivate}) {
  const linkControl = Buffer.alloc(LINK_CONTROL_LENGTH);
  linkControl[0] = isPrivate ? PRIVATE_OPCODE : GROUP_OPCODE;
  linkControl.writeUIntBE(destinationId, DESTINATION_OFFSET, ADDRESS_LENGTH);
  linkControl.writeUIntBE(sourceId, SOURCE_OFFSET, ADDRESS_LENGTH);
  return linkControl;
}

/** Returns null unless `linkControl` describes a voice call. */
export function parseLinkControl(linkControl) {
  const [opcode] = linkControl;
  if (
    linkControl.length < LINK_CONTROL_LENGTH ||
    ![GROUP_OPCODE, PRIVATE_OPCODE].includes(opcode)
  ) {
    return null;
  }
  const readAddress = offset =>
    readBits(linkControl, 8 * offset, 8 * ADDRESS_LENGTH);
  return {
    sourceId: readAddress(SOURCE_OFFSET),
    destinationId: readAddress(DESTINATION_OFFSET),
    isPrivate: opcode === PRIVATE_OPCODE,
  };
}
