import {createEncoder} from '../../../src/radio/codecs';
import {NETWORKS} from '../../../src/radio/networks';
import {CodedError} from '../../../src/utils/CodedError';
import {createTestRadio} from './createTestRadio';
import {advanceTime} from './fakeTime';

export const M17_TARGET = {network: 'M17', targetId: 'M17-M17 C'};
export const ASL_TARGET = {network: 'ASL', targetId: '1999'};

/**
 * A test radio whose protocol clients are mocks. While `server.errorCode` is set,
 * every login fails with it. `clients` lists one client per attempt.
 */
export function createEngineFixture({clientFields, ...options} = {}) {
  const clients = [];
  const server = {errorCode: null};

  function createClient({listener, target, station}) {
    const client = {
      listener,
      target,
      station,
      createdAt: Date.now(),
      packetIntervalMs: 20,
      minBufferMs: 60,
      async connect() {
        if (server.errorCode) {
          throw new CodedError(server.errorCode, 'Login failed');
        }
      },
      disconnect: jest.fn(async () => {}),
      startTransmit: jest.fn(),
      sendVoiceFrame: jest.fn(),
      stopTransmit: jest.fn(),
      sendDtmf: jest.fn(),
      drop: () =>
        listener.onClose(new CodedError('CONNECTION_LOST', 'Dropped')),
      ...clientFields,
    };
    clients.push(client);
    return client;
  }

  const protocols = Object.fromEntries(
    NETWORKS.map(({id}) => [id, {createClient}]),
  );
  return {...createTestRadio({protocols, ...options}), clients, server};
}

export async function createConnectedFixture({
  target = ASL_TARGET,
  ...options
} = {}) {
  const fixture = createEngineFixture(options);
  await fixture.connection.connect(target);
  await advanceTime(0);
  return {...fixture, client: fixture.clients[0]};
}

/** Starts a µ-law stream from `client`. `play` delivers samples in real time. */
export function startIncomingStream({listener}, talker = {callsign: 'G0XYZ'}) {
  const encoder = createEncoder('ulaw');
  let frameIndex = 0;
  listener.onStreamStart({codecId: 'ulaw', talker});
  return {
    async play(samples) {
      for (let offset = 0; offset < samples.length; offset += 160) {
        const frame = encoder.encodeFrame(
          samples.subarray(offset, offset + 160),
        );
        listener.onVoiceFrame(frameIndex++, frame);
        await advanceTime(20);
      }
    },
    skipFrame: () => frameIndex++,
    end: () => listener.onStreamEnd(),
  };
}
