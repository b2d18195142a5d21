import {startFakeApis} from '../apis/startFakeApis';
import {assertPortsAvailable} from '../assertPortsAvailable';
import {FIREBASE_CONFIG, LOOPBACK_HOST} from './constants';
import {startEmulators} from './startEmulators';

/**
 * The emulator spawns a process for each call that arrives during a function's
 * cold start, and every client calls listNets as it opens.
 */
async function warmUpListNets({host, ports}) {
  const response = await fetch(
    `http://${host}:${ports.functions}/${FIREBASE_CONFIG.projectId}/us-central1/listNets`,
    {method: 'OPTIONS'},
  );
  await response.text();
}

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
    await warmUpListNets({host, ports});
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
