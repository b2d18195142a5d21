import {BROADCAST_ADDRESS} from '../../../src/radio/protocols/m17/address';
import {
  ControlType,
  buildControlPacket,
  parseControlPacket,
} from '../../../src/radio/protocols/m17/controlPackets';
import {
  createStreamReader,
  createStreamWriter,
} from '../../../src/radio/protocols/m17/streams';
import {startUdpServer} from '../startUdpServer';

const {ACCEPT, CONNECT, DISCONNECT, LISTEN, PING, REFUSE} = ControlType;
const REFLECTOR_NAME = 'M17-M17';
const MODULE_PATTERN = /^[A-Z]$/;
const CALLSIGN_PATTERN = /^[A-Z0-9/.-]{1,9}$/;
const PING_INTERVAL_MS = 3000;
const CLIENT_TIMEOUT_MS = 30000;

function createSession(rooms, {send, end}) {
  let membership = null;
  let canTransmit = false;
  let pingTimer = null;

  const createWriter = ({callsign, position}) =>
    createStreamWriter({
      source: CALLSIGN_PATTERN.test(callsign ?? '') ? callsign : '',
      destination: BROADCAST_ADDRESS,
      position,
      send,
    });

  function handleLinkRequest({type, module}) {
    if (!MODULE_PATTERN.test(module)) {
      send(buildControlPacket(REFUSE));
      return;
    }
    canTransmit = type === CONNECT;
    membership ??= rooms.join(`${REFLECTOR_NAME} ${module}`, {
      createWriter,
      createReader: createStreamReader,
    });
    pingTimer ??= setInterval(
      () => send(buildControlPacket(PING, REFLECTOR_NAME)),
      PING_INTERVAL_MS,
    );
    send(buildControlPacket(ACCEPT));
  }

  return {
    handlePacket(packet) {
      const control = parseControlPacket(packet);
      if (control?.type === CONNECT || control?.type === LISTEN) {
        handleLinkRequest(control);
      } else if (control?.type === DISCONNECT) {
        send(buildControlPacket(DISCONNECT));
        end();
      } else if (canTransmit) {
        membership.reader.handlePacket(packet);
      }
    },

    close() {
      clearInterval(pingTimer);
      membership?.leave();
    },
  };
}

export function startM17Reflector({rooms, ...address}) {
  return startUdpServer({
    ...address,
    timeoutMs: CLIENT_TIMEOUT_MS,
    createSession: client => createSession(rooms, client),
  });
}
