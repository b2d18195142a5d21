import {DCS} from '../../../src/radio/protocols/dstar/dcs';
import {DEXTRA} from '../../../src/radio/protocols/dstar/dextra';
import {
  REMOTE_MODULE_OFFSET,
  RESULT_OFFSET,
} from '../../../src/radio/protocols/dstar/linkPackets';
import {concatFields} from '../../../src/radio/protocols/packetFields';
import {startRoomServer} from '../startRoomServer';
import {createStreamFunctions} from './createStreamFunctions';

const MODULE_PATTERN = /^[A-Z]$/;

/** Every reflector name leads to the same modules. */
function startReflector(
  options,
  {protocol, linkRequestLength, keepAliveLength},
) {
  const reflector = `${protocol.reflectorPrefix}001`;

  function handleLinkRequest(packet, {send, join}) {
    const module = String.fromCharCode(packet[REMOTE_MODULE_OFFSET]);
    const isValid = MODULE_PATTERN.test(module);
    if (isValid) {
      join(
        `${reflector} ${module}`,
        createStreamFunctions({protocol, reflector, module, send}),
      );
    }
    send(
      concatFields(packet.slice(0, RESULT_OFFSET), isValid ? 'ACK\0' : 'NAK\0'),
    );
  }

  return startRoomServer(options, client => packet => {
    if (protocol.isUnlinkPacket(packet)) {
      client.end();
    } else if (packet.length === linkRequestLength) {
      handleLinkRequest(packet, client);
    } else if (packet.length === keepAliveLength && client.hasJoined()) {
      client.send(concatFields(`${reflector}  \0`));
    }
  });
}

export const startDextraReflector = options =>
  startReflector(options, {
    protocol: DEXTRA,
    linkRequestLength: 11,
    keepAliveLength: 9,
  });

export const startDcsReflector = options =>
  startReflector(options, {
    protocol: DCS,
    linkRequestLength: 519,
    keepAliveLength: 17,
  });
