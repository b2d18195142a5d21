import {randomInt} from 'node:crypto';
import {startLocalReflectors} from '../../../dev/reflectors/startLocalReflectors';

const MAX_ATTEMPT_COUNT = 10;

/** Runs the local servers on real sockets. Resolves to `{host, portBase, close}`. */
export async function startReflectorsOnFreePorts(attemptCount = 1) {
  const address = {host: '127.0.0.1', portBase: 100 * randomInt(120, 190)};
  try {
    return {...address, ...(await startLocalReflectors(address))};
  } catch (error) {
    if (error.code !== 'EADDRINUSE' || attemptCount === MAX_ATTEMPT_COUNT) {
      throw error;
    }
    return startReflectorsOnFreePorts(attemptCount + 1);
  }
}
