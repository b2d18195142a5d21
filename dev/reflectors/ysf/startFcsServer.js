import {
  concatFields,
  hasTag,
  readPaddedText,
} from '../../../src/radio/protocols/packetFields';
import {createStreamReader} from '../../../src/radio/protocols/ysf/createStreamReader';
import {createStreamWriter} from '../../../src/radio/protocols/ysf/createStreamWriter';
import {
  FcsTag,
  PING_ROOM_OFFSET,
  ROOM_LENGTH,
  buildVoicePacket,
  parseVoicePacket,
} from '../../../src/radio/protocols/ysf/fcsPackets';
import {startRoomServer} from '../startRoomServer';

function handlePing(packet, {send, join}) {
  const room = readPaddedText(packet, PING_ROOM_OFFSET, ROOM_LENGTH);
  join(room, {
    createReader: listener =>
      createStreamReader({listener, parsePacket: parseVoicePacket}),
    createWriter: ({callsign}) =>
      createStreamWriter({
        callsign: callsign ?? '',
        gateway: room,
        sendFrame: ({radioFrame}) => send(buildVoicePacket(radioFrame, room)),
      }),
  });
  send(concatFields('ONLINE\0'));
}

export function startFcsServer(options) {
  return startRoomServer(options, client => packet => {
    if (hasTag(packet, FcsTag.PING)) {
      handlePing(packet, client);
    } else if (hasTag(packet, FcsTag.CLOSE)) {
      client.end();
    }
  });
}
