import {hasTag} from '../../../src/radio/protocols/packetFields';
import {createStreamReader} from '../../../src/radio/protocols/ysf/createStreamReader';
import {createStreamWriter} from '../../../src/radio/protocols/ysf/createStreamWriter';
import {
  YsfTag,
  buildControlPacket,
  buildDataPacket,
  parseDataPacket,
} from '../../../src/radio/protocols/ysf/ysfPackets';
import {startRoomServer} from '../startRoomServer';

function handlePoll(targetId, {send, join}) {
  join(targetId, {
    createReader: listener =>
      createStreamReader({listener, parsePacket: parseDataPacket}),
    createWriter({callsign}) {
      const names = {callsign: callsign ?? '', gateway: callsign ?? ''};
      return createStreamWriter({
        ...names,
        sendFrame: fields => send(buildDataPacket({...names, ...fields})),
      });
    },
  });
  send(buildControlPacket(YsfTag.POLL, 'REFLECTOR'));
}

/** Serves the one room `options.targetId`, whatever a client's DG-ID. */
export function startYsfReflector(options) {
  return startRoomServer(options, client => packet => {
    if (hasTag(packet, YsfTag.POLL)) {
      handlePoll(options.targetId, client);
    } else if (hasTag(packet, YsfTag.UNLINK)) {
      client.end();
    }
  });
}
