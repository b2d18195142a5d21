import {startFakeApis} from '../apis/startFakeApis';
import {assertPortsAvailable} from '../assertPortsAvailable';
import {LOOPBACK_HOST} from './constants';
import {startEmulators} from './startEmulators';

/** Starts the emulators, with fake APIs in place of every external service. */
export async function startBackend({ports, host = LOOPBACK_HOST}) {
  await assertPortsAvailable([ports.apis]);
  const apis = await startFakeApis({ports, reflectorHost: host});
  try {
    const emulators = await startEmulators({
      host,
      ports,
      environment: apis.environment,
    });
    let stopping = null;
    return {
      logPath: emulators.logPath,
      stop: () => (stopping ??= Promise.all([emulators.stop(), apis.stop()])),
    };
  } catch (error) {
    await apis.stop();
    throw error;
  }
}
