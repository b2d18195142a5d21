import {createFakeNetwork} from '../../../dev/fakes/createFakeNetwork';
import {
  findLocalServer,
  getLocalEndpoint,
  getLocalNetworkConfig,
} from '../../../dev/reflectors/localServers';
import {startLocalReflectors} from '../../../dev/reflectors/startLocalReflectors';
import {getNetwork} from '../../../src/radio/networks';
import {formatServerAddress} from '../../../src/utils/serverAddress';
import {createTestRadio} from './createTestRadio';
import {advanceTime, advanceUntilSettled} from './fakeTime';

export const SIMULATION_ADDRESS = {host: '127.0.0.1', portBase: 20000};
const SERVER_PORT_COUNT = 100;

export function isFromServer({source}) {
  return source.port < SIMULATION_ADDRESS.portBase + SERVER_PORT_COUNT;
}

/** Returns a seeded replacement for Math.random (a Lehmer generator). */
export function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 0x7fffffff;
    return state / 0x7fffffff;
  };
}

/** Runs every local server on an in-memory network, for use with fake timers. */
export async function startSimulation({scriptedStations} = {}) {
  const network = createFakeNetwork();
  const servers = await startLocalReflectors({
    ...SIMULATION_ADDRESS,
    transport: network.transport,
    scriptedStations,
  });

  const createRadio = options =>
    createTestRadio({
      network,
      resolveEndpoint: async target =>
        getLocalEndpoint(target, SIMULATION_ADDRESS),
      ...options,
      networkConfig: {
        ...getLocalNetworkConfig(SIMULATION_ADDRESS),
        ...options?.networkConfig,
      },
    });

  /** Resolves to a test radio whose first attempt has succeeded or failed. */
  async function connectRadio(target, options = {}) {
    const {credential} = findLocalServer(target);
    const radio = createRadio({
      ...options,
      station: {credential, ...options.station},
    });
    await advanceUntilSettled(radio.connection.connect(addServer(target)));
    await advanceTime(100);
    return radio;
  }

  return {network, createRadio, connectRadio, close: servers.close};
}

/** Without scripted stations, which a DPlus client would receive on any module. */
export function startQuietSimulation() {
  return startSimulation({scriptedStations: []});
}

/** Completes a target of a network that has no directory. */
export function addServer(target) {
  const server = formatServerAddress(
    getLocalEndpoint(target, SIMULATION_ADDRESS),
  );
  return getNetwork(target.network).requiresServer
    ? {...target, server}
    : target;
}
