import {createLocalNetworkHosts} from '../../../dev/createLocalNetworkHosts';
import {createFakeAudioInput} from '../../../dev/fakes/createFakeAudioInput';
import {createFakeAudioOutput} from '../../../dev/fakes/createFakeAudioOutput';
import {createFakeDataPlatform} from '../../../dev/fakes/createFakeDataPlatform';
import {createFakeDeviceAdapters} from '../../../dev/fakes/createFakeDeviceAdapters';
import {createFakePttAdapters} from '../../../dev/fakes/createFakePttAdapters';
import {createFakeSerialPort} from '../../../dev/fakes/createFakeSerialPort';
import {
  findLocalServer,
  getLocalEndpoint,
  getLocalNetworkConfig,
} from '../../../dev/reflectors/localServers';
import {createServices} from '../../../src/services/createServices';
import {selectConnectionState} from '../../../src/store/connectionSlice';
import {formatServerAddress} from '../../../src/utils/serverAddress';
import {createVowel} from '../codecs';
import {createMemoryServer} from '../createMemoryServer';
import {
  advanceTime,
  advanceUntil,
  advanceUntilSettled,
} from '../radio/fakeTime';
import {SIMULATION_ADDRESS, startSimulation} from '../radio/startSimulation';
import {createFakeAccount} from './createFakeAccount';
import {createFunctionStub} from './createFunctionStub';

const OPERATOR_PROFILE = {
  callsign: 'N0CALL',
  licensed: true,
  gridSquare: 'EN34',
  dmrId: 3100000,
};
const SAMPLES_PER_SEC = 8000;

const runningApps = [];

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T18:40:00Z')});
});

afterEach(async () => {
  for (const {services, platform} of runningApps.splice(0)) {
    await advanceUntilSettled(services.close());
    const [error] = platform.crashReporting.capturedErrors;
    if (error) {
      throw error;
    }
  }
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Returns the target of `network` on which only the test's own stations talk. */
export function getQuietTarget(network = 'M17') {
  const target = {
    network,
    targetId: findLocalServer({network}).quietTargetId,
    name: 'Test room',
  };
  return {
    ...target,
    server: formatServerAddress(getLocalEndpoint(target, SIMULATION_ADDRESS)),
  };
}

/**
 * Starts the app's real services on fake adapters, a fake clock and in-memory
 * reflectors. `functions` maps a Cloud Function's name to its stand-in.
 */
export async function startTestApp({
  profile = OPERATOR_PROFILE,
  permissionStatuses,
  functions = {},
  adapters,
} = {}) {
  const simulation = await startSimulation();
  const {sockets, dns, http} = simulation.network;
  const playedBlocks = [];
  const platform = {
    ...createFakeDataPlatform(),
    ...createFakeDeviceAdapters({permissionStatuses}),
    ...createFakePttAdapters(),
    firebase: {},
    sockets,
    dns,
    http,
    serialPort: createFakeSerialPort(),
    audioInput: createFakeAudioInput(),
    audioOutput: createFakeAudioOutput({
      onEnqueue: ({samples}) => playedBlocks.push(samples),
    }),
    ...adapters,
  };
  const services = createServices(platform, {
    createAccount: () => createFakeAccount(profile),
    remote: createMemoryServer().remote,
    callFunction: createFunctionStub(functions, platform.connectivity),
    networkConfig: getLocalNetworkConfig(SIMULATION_ADDRESS),
    networkHosts: createLocalNetworkHosts({
      host: SIMULATION_ADDRESS.host,
      ports: {reflectors: SIMULATION_ADDRESS.portBase},
    }),
  });
  runningApps.push({services, platform});

  const getSession = () => services.session.state.getValue().services;
  const getState = () => selectConnectionState(getSession().store.getState());
  const waitForState = state => advanceUntil(() => getState() === state);
  if (profile) {
    await advanceUntil(() => getSession()?.logbook.state.getValue().isLoaded);
  }

  return {
    ...getSession(),
    services,
    platform,
    simulation,
    playedBlocks,
    getState,
    waitForState,

    async connectTo(target = getQuietTarget()) {
      getSession().radio.connect(target);
      await waitForState('CONNECTED');
      await advanceTime(100);
    },

    /** Starts another station's transmission on M17, and resolves once it is being received. */
    async startReception({callsign = 'G0XYZ', durationSec = 2} = {}) {
      const station = await simulation.connectRadio(getQuietTarget(), {
        station: {callsign},
      });
      station.speak(createVowel(140, durationSec * SAMPLES_PER_SEC));
      await waitForState('RX');
    },
  };
}
