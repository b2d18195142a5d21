import {startUdpServer} from './startUdpServer';

const CLIENT_TIMEOUT_MS = 30000;

/**
 * Starts a UDP server whose clients join `rooms`.
 * `createControlHandler({send, end, join, leave, hasJoined})` returns the handler of one
 * client's login packets; `join` takes the arguments of `rooms.join`.
 */
export function startRoomServer({rooms, ...address}, createControlHandler) {
  function createSession({send, end}) {
    const memberships = new Map();

    function leave() {
      memberships.forEach(membership => membership.leave());
      memberships.clear();
    }

    const handleControlPacket = createControlHandler({
      send,
      end,
      leave,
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
      close: leave,
    };
  }

  return startUdpServer({
    ...address,
    timeoutMs: CLIENT_TIMEOUT_MS,
    createSession,
  });
}
