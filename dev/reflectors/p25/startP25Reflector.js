import {PacketType} from '../../../src/radio/protocols/p25/packets';
import {
  createStreamReader,
  createStreamWriter,
} from '../../../src/radio/protocols/p25/streams';
import {startRoomServer} from '../startRoomServer';

/** Serves the one talkgroup `options.targetId`. */
export function startP25Reflector(options) {
  const {targetId} = options;
  return startRoomServer(options, ({send, end, join}) => packet => {
    if (packet[0] === PacketType.POLL) {
      join(targetId, {
        createReader: createStreamReader,
        createWriter: talker =>
          createStreamWriter({talker, talkgroup: Number(targetId), send}),
      });
      send(packet);
    } else if (packet[0] === PacketType.UNLINK) {
      end();
    }
  });
}
