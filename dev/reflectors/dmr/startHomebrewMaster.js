import {
  HomebrewTag,
  LOGIN_ID_LENGTH,
  buildControlPacket,
} from '../../../src/radio/protocols/dmr/homebrew/controlPackets';
import {parseDataPacket} from '../../../src/radio/protocols/dmr/homebrew/dataPackets';
import {
  createStreamReader,
  createStreamWriter,
} from '../../../src/radio/protocols/dmr/homebrew/streams';
import {concatFields, hasTag} from '../../../src/radio/protocols/packetFields';
import {startRoomServer} from '../startRoomServer';
import {createChallenge} from './createChallenge';

const {ACCEPT, CONFIGURATION, KEY, LOGIN, LOGOUT, OPTIONS, PING, PONG, REFUSE} =
  HomebrewTag;
const PAYLOAD_OFFSET = LOGIN.length + LOGIN_ID_LENGTH;
const LOGOUT_LENGTH = LOGOUT.length + LOGIN_ID_LENGTH;
const TALKGROUP_OPTION_PATTERN = /TS2=(\d{1,7});/;

function createControlHandler(credential, {send, end, join, leave}) {
  const challenge = createChallenge(credential.secret);
  let loginId = 0;
  let isAuthenticated = false;
  let joinedId = null;

  const sendReply = tag => send(buildControlPacket(tag, loginId));

  function joinDestination({destinationId, isPrivate = false}) {
    if (!destinationId || destinationId === joinedId) {
      return;
    }
    joinedId = destinationId;
    leave();
    join(String(destinationId), {
      createReader: listener =>
        createStreamReader({listener, acceptCall: () => true}),
      createWriter: ({dmrId, callsign}) =>
        createStreamWriter({
          call: {sourceId: dmrId ?? 0, destinationId, isPrivate},
          loginId,
          alias: callsign,
          send,
        }),
    });
  }

  function handleSessionPacket(packet) {
    const call = parseDataPacket(packet)?.call;
    if (call) {
      joinDestination(call);
    } else if (hasTag(packet, PING)) {
      sendReply(PONG);
    } else if (hasTag(packet, CONFIGURATION)) {
      sendReply(ACCEPT);
    } else if (hasTag(packet, OPTIONS)) {
      sendReply(ACCEPT);
      const match = TALKGROUP_OPTION_PATTERN.exec(
        packet.toString('latin1', PAYLOAD_OFFSET),
      );
      joinDestination({destinationId: Number(match?.[1])});
    }
  }

  return packet => {
    if (hasTag(packet, LOGOUT) && packet.length === LOGOUT_LENGTH) {
      end();
    } else if (hasTag(packet, LOGIN) && packet.length === PAYLOAD_OFFSET) {
      loginId = packet.readUInt32BE(LOGIN.length);
      send(concatFields(ACCEPT, challenge.salt));
    } else if (hasTag(packet, KEY)) {
      isAuthenticated = challenge.isValidDigest(packet.slice(PAYLOAD_OFFSET));
      sendReply(isAuthenticated ? ACCEPT : REFUSE);
    } else if (isAuthenticated) {
      handleSessionPacket(packet);
    } else {
      sendReply(REFUSE);
    }
  };
}

/** A client joins the talkgroup in its options, or the one that it transmits to. */
export function startHomebrewMaster(options) {
  return startRoomServer(options, client =>
    createControlHandler(options.credential, client),
  );
}
