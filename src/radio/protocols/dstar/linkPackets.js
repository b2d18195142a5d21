// The link request and reply that DExtra and DCS share.
import {CodedError} from '../../../utils/CodedError';
import {ErrorCode} from '../../constants';
import {concatFields, hasTag, padText, readPaddedText} from '../packetFields';
import {CALLSIGN_LENGTH} from './header';

/** A, B and C stand for a repeater's radio bands. */
export const LOCAL_MODULE = 'D';
export const UNLINK_MODULE = ' ';
export const REMOTE_MODULE_OFFSET = 9;
export const RESULT_OFFSET = 10;

const LINK_REPLY_LENGTH = 14;
const UNLINK_PACKET_LENGTHS = [11, 19];

export function buildLinkRequest(callsign, remoteModule) {
  return concatFields(
    padText(callsign, CALLSIGN_LENGTH),
    LOCAL_MODULE,
    remoteModule,
    [0],
  );
}

/** Returns true for ACK, and throws LINK_REFUSED for NAK. */
export function parseLinkReply(packet) {
  if (packet.length !== LINK_REPLY_LENGTH) {
    return false;
  }
  if (hasTag(packet, 'NAK', RESULT_OFFSET)) {
    throw new CodedError(ErrorCode.LINK_REFUSED, 'The reflector sent NAK');
  }
  return hasTag(packet, 'ACK', RESULT_OFFSET);
}

/** True for a client's unlink request and for a reflector's time-out notice. */
export function isUnlinkPacket(packet) {
  return (
    UNLINK_PACKET_LENGTHS.includes(packet.length) &&
    readPaddedText(packet, REMOTE_MODULE_OFFSET, 1) === ''
  );
}
