import {CodedError} from '../../../utils/CodedError';
import {AmbeErrorCode} from './constants';
import {createRequestQueue} from './createRequestQueue';
import {PARITY_OFF_PACKET} from './packets';
import {createProductIdRequest} from './requests';
import {listTransportOpeners} from './transports';

const PROBE_ATTEMPT_COUNT = 3;

const createPortError = reason =>
  new CodedError(
    AmbeErrorCode.AMBE_PORT_UNAVAILABLE,
    `The AMBE port is unavailable: ${reason}`,
  );

/** Runs `attempts` in turn until one is answered. */
async function tryUntilAnswered([attempt, ...laterAttempts]) {
  try {
    return await attempt();
  } catch (error) {
    if (
      error.code !== AmbeErrorCode.AMBE_NO_ANSWER ||
      laterAttempts.length === 0
    ) {
      throw error;
    }
    return tryUntilAnswered(laterAttempts);
  }
}

async function openDeviceOn(openTransport) {
  const queue = createRequestQueue(packet => transport.write(packet));
  const transport = await openTransport({
    onPacket: queue.handlePacket,
    onError: error => queue.close(createPortError(error.message)),
  }).catch(error => {
    throw error.code in AmbeErrorCode ? error : createPortError(error.message);
  });

  function requestProductId() {
    transport.write(PARITY_OFF_PACKET);
    return new Promise((resolve, reject) =>
      queue.submit(createProductIdRequest(), resolve, reject),
    );
  }

  const probe = () =>
    tryUntilAnswered(Array(PROBE_ATTEMPT_COUNT).fill(requestProductId));

  async function close() {
    queue.close(createPortError('closed'));
    try {
      await transport.close();
    } catch {
      // An unplugged stick has no port left to close.
    }
  }

  try {
    await probe();
  } catch (error) {
    await close();
    throw error;
  }
  return {submit: queue.submit, probe, close};
}

/**
 * Resolves to `{submit, probe, close}` once the chip in `settings` has answered.
 * `probe()` resolves to its product ID. Failures have an AmbeErrorCode.
 */
export async function openAmbeDevice(platform, settings) {
  const openers = listTransportOpeners(platform, settings);
  return tryUntilAnswered(openers.map(opener => () => openDeviceOn(opener)));
}
