import {createWatchdog} from '../../src/radio/createWatchdog';

/**
 * Keeps one session per client address and port, until it calls `end` or the
 * client is silent for `timeoutMs`. `createSession({send, end})` returns
 * `{handlePacket, close}`.
 */
export async function startUdpServer({
  transport,
  host,
  port,
  timeoutMs,
  createSession,
}) {
  const sessions = new Map();

  function openSession(key, client) {
    const watchdog = createWatchdog(timeoutMs, end);
    const session = createSession({
      send: packet => socket.send(packet, client),
      end,
    });

    function end() {
      if (sessions.get(key)?.session === session) {
        sessions.delete(key);
        watchdog.stop();
        session.close();
      }
    }

    return {session, watchdog, end};
  }

  const socket = await transport.openUdpSocket({
    localAddress: host,
    localPort: port,
    onMessage(packet, client) {
      const key = `${client.address}:${client.port}`;
      if (!sessions.has(key)) {
        sessions.set(key, openSession(key, client));
      }
      const {session, watchdog} = sessions.get(key);
      watchdog.refresh();
      session.handlePacket(packet);
    },
    onError: error => console.error(`UDP port ${port}: ${error.message}`),
  });

  return {
    close() {
      sessions.forEach(({end}) => end());
      return socket.close();
    },
  };
}
