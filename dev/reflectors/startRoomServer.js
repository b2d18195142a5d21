import {startUdpServer} from './startUdpServer';

const CLIENT_TIMEOUT_MS = 30000;

/**
 * Starts a UDP server whose clients join `rooms`.
 * `createControlHandler({send, end, join, hasJoined})` returns the handler of one
 * client's login packets; `join` takes the arguments of `rooms.join`.
 */
export function startRoomServer({rooms, ...address}, createControlHandler) {
  function createSession({send, end}) {
    const memberships = new Map();
    const handleControlPacket = createControlHandler({
      send,
      end,
      hasJoined: () => memberships.size > 0,
      join(targetId, streamFunctions) {
        if (!memberships.has(targetId)) {
          memberships.set(targetId, rooms.join(targetId, streamFunctions));
        }
      },
    });

    return {
      handlePacket(packet) {
        handleControlPacket(packet);
        memberships.forEach(({reader}) => reader.handlePacket(packet));
      },
      close() {
        memberships.forEach(({leave}) => leave());
        memberships.clear();
      },
    };
  }

  return startUdpServer({
    ...address,
    timeoutMs: CLIENT_TIMEOUT_MS,
    createSession,
  });
}
