import fc from 'fast-check';
import {
  LOCAL_SERVERS,
  findLocalServer,
} from '../../../../dev/reflectors/localServers';
import {PROTOCOLS} from '../../../../src/radio/protocols';
import {TEST_STATION} from '../../../helpers/radio/createTestRadio';
import {
  advanceTime,
  advanceUntil,
  advanceUntilSettled,
  installFakeTimers,
} from '../../../helpers/radio/fakeTime';
import {
  addServer,
  startQuietSimulation,
} from '../../../helpers/radio/startSimulation';

installFakeTimers();

const RELEASE_TAIL_MS = 60;
const SOURCES = ['screen', 'key'];
const TARGETS = LOCAL_SERVERS.map(({network, echoTargetId}) =>
  addServer({network, targetId: echoTargetId}),
);

const createAction = (name, ...values) =>
  fc.tuple(
    fc.constant(name),
    fc.constantFrom(...values),
    fc.constantFrom(0, 3, 70, 700),
  );
const actionsArbitrary = fc.array(
  fc.oneof(
    {weight: 3, arbitrary: createAction('connect', ...TARGETS)},
    {weight: 3, arbitrary: createAction('press', ...SOURCES)},
    {weight: 3, arbitrary: createAction('release', ...SOURCES)},
    createAction('disconnect', null),
    createAction('reconnectNow', null),
    createAction('setOnline', true, false),
    createAction('setProxy', null, {isPublic: true}),
  ),
  {minLength: 3, maxLength: 10},
);

/** Wraps every protocol so that `onVoiceFrame` sees each frame sent. */
function observeProtocols(onVoiceFrame) {
  const observeClient = client => ({
    ...client,
    sendVoiceFrame(frame) {
      onVoiceFrame();
      client.sendVoiceFrame(frame);
    },
  });
  return Object.fromEntries(
    Object.entries(PROTOCOLS).map(([networkId, protocol]) => [
      networkId,
      {
        ...protocol,
        createClient: options => observeClient(protocol.createClient(options)),
      },
    ]),
  );
}

/** Runs `actions`, winds down, and returns everything that should be zero. */
async function runActions(actions) {
  const simulation = await startQuietSimulation();
  let transmitAllowedUntil = -Infinity;
  let unrequestedFrameCount = 0;
  const radio = simulation.createRadio({
    getStation: target => ({
      ...TEST_STATION,
      credential: findLocalServer(target).credential,
    }),
    protocols: observeProtocols(() => {
      unrequestedFrameCount += Date.now() > transmitAllowedUntil ? 1 : 0;
    }),
  });
  const {connection} = radio;
  const handlers = {
    connect: connection.connect,
    disconnect: connection.disconnect,
    reconnectNow: connection.reconnectNow,
    press(source) {
      connection.pressPtt(source);
      if (connection.getState() === 'TX') {
        transmitAllowedUntil = Infinity;
      }
    },
    release(source) {
      transmitAllowedUntil = Math.min(
        transmitAllowedUntil,
        Date.now() + RELEASE_TAIL_MS,
      );
      connection.releasePtt(source);
    },
    setOnline(isOnline) {
      simulation.network.setRouter(() => (isOnline ? [1] : []));
      radio.connectivity.setOnline(isOnline);
    },
    setProxy(proxy) {
      radio.settings.echoLinkProxy = proxy;
    },
  };
  connection.on('TRANSMIT_END', () => {
    transmitAllowedUntil = -Infinity;
  });

  for (const [name, value, pauseMs] of actions) {
    handlers[name](value);
    if (pauseMs > 0) {
      await advanceTime(pauseMs);
    }
  }
  SOURCES.forEach(handlers.release);
  await advanceUntil(() => !['TX', 'RX'].includes(connection.getState()));
  await advanceUntilSettled(connection.disconnect());
  await simulation.close();
  await advanceTime(10);

  return {
    unrequestedFrameCount,
    exceptionCount: radio.crashReporting.captureError.mock.calls.length,
    socketCount: simulation.network.getOpenSocketCount(),
    timerCount: jest.getTimerCount(),
    audioStreamCount: radio.audioOutput.getOpenStreamCount(),
    microphoneCount: Number(radio.audioInput.isRunning()),
  };
}

test('random use never transmits without a press, sticks or leaks', async () => {
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions => {
      jest.clearAllTimers();

      const counts = await runActions(actions);

      expect(Object.entries(counts).filter(([, count]) => count !== 0)).toEqual(
        [],
      );
    }),
    {seed: 17, numRuns: 1000},
  );
});
