import {parseLinkControl} from '../../../src/radio/protocols/dmr/linkControl';
import {
  PacketType,
  createPacketBuilder,
  parsePacket,
} from '../../../src/radio/protocols/dmr/terminal/packets';
import {
  createStreamReader,
  createStreamWriter,
} from '../../../src/radio/protocols/dmr/terminal/streams';
import {startRoomServer} from '../startRoomServer';
import {createChallenge} from './createChallenge';

const {AUTHENTICATION, CHALLENGE, CLOSE, HEADER, KEEP_ALIVE, SUBSCRIPTION} =
  PacketType;
const SUBSCRIPTION_LENGTH = 8;
const TALKGROUP_OFFSET = 4;
const TALKGROUP_LENGTH = 3;

function createControlHandler(credential, {send, end, join}) {
  const challenge = createChallenge(credential.secret);
  const buildControlPacket = createPacketBuilder({isRealTime: false});
  const buildCallPacket = createPacketBuilder({isRealTime: true});
  let isAuthenticated = false;

  function joinDestination({destinationId, isPrivate}) {
    join(String(destinationId), {
      createReader: createStreamReader,
      createWriter: ({dmrId}) =>
        createStreamWriter({
          call: {sourceId: dmrId ?? 0, destinationId, isPrivate},
          sendPacket: (type, payload) => send(buildCallPacket(type, payload)),
        }),
    });
  }

  function handleSessionPacket({type, payload}) {
    const call = type === HEADER ? parseLinkControl(payload) : null;
    if (call?.isPrivate) {
      joinDestination(call);
    } else if (type === KEEP_ALIVE) {
      send(buildControlPacket(KEEP_ALIVE));
    } else if (
      type === SUBSCRIPTION &&
      payload.length === SUBSCRIPTION_LENGTH
    ) {
      joinDestination({
        destinationId: payload.readUIntLE(TALKGROUP_OFFSET, TALKGROUP_LENGTH),
      });
      send(buildControlPacket(SUBSCRIPTION));
    }
  }

  return packet => {
    const {type, payload} = parsePacket(packet) ?? {};
    if (type === CLOSE) {
      end();
    } else if (isAuthenticated) {
      handleSessionPacket({type, payload});
    } else if (type === AUTHENTICATION && challenge.isValidDigest(payload)) {
      isAuthenticated = true;
      send(buildControlPacket(KEEP_ALIVE));
    } else {
      send(buildControlPacket(CHALLENGE, challenge.salt));
    }
  };
}

/** A stand-in for a BrandMeister master's Open DMR Terminal service. */
export function startTerminalMaster(options) {
  return startRoomServer(options, client =>
    createControlHandler(options.credential, client),
  );
}
