import {
  DPLUS,
  DplusTag,
  LoginResult,
} from '../../../src/radio/protocols/dstar/dplus';
import {concatFields, hasTag} from '../../../src/radio/protocols/packetFields';
import {startRoomServer} from '../startRoomServer';
import {createStreamFunctions} from './createStreamFunctions';

const REFLECTOR = 'REF001';
const MODULES = [...'ABCEQ'];

/** A DPlus login names no module, so each client receives them all. */
function handleLogin({send, join}) {
  MODULES.forEach(module =>
    join(
      `${REFLECTOR} ${module}`,
      createStreamFunctions({
        protocol: DPLUS,
        reflector: REFLECTOR,
        module,
        send,
      }),
    ),
  );
  send(concatFields(DplusTag.LOGIN_REPLY, LoginResult.READ_WRITE));
}

export function startDplusReflector(options) {
  return startRoomServer(options, client => packet => {
    if (hasTag(packet, DplusTag.LINK)) {
      client.send(packet);
    } else if (hasTag(packet, DplusTag.LOGIN)) {
      handleLogin(client);
    } else if (hasTag(packet, DplusTag.KEEP_ALIVE) && client.hasJoined()) {
      client.send(packet);
    } else if (hasTag(packet, DplusTag.UNLINK)) {
      client.end();
    }
  });
}
