import {parsePacket} from '../../src/radio/codecs/ambe3000/packets';
import {createFakeAmbeChip} from '../fakes/createFakeAmbeChip';

/**
 * Serves a fake chip over UDP as AMBEServer does: one packet per datagram, no
 * login, and one rate shared by all clients.
 */
export async function startAmbeServer({sockets, host, port}) {
  const chip = createFakeAmbeChip();
  const socket = await sockets.openUdpSocket({
    localAddress: host,
    localPort: port,
    onMessage(bytes, sender) {
      const packet = parsePacket(bytes);
      const reply = packet && chip.handlePacket(packet);
      if (reply) {
        socket.send(reply, sender);
      }
    },
    onError: error => console.error(`AMBE server: ${error.message}`),
  });
  return {chip, close: () => socket.close()};
}
