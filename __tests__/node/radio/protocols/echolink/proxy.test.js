import fc from 'fast-check';
import {createFakeNetwork} from '../../../../../dev/fakes/createFakeNetwork';
import {
  LOCAL_PASSWORD,
  PORT_OFFSETS,
} from '../../../../../dev/reflectors/localServers';
import {listProxies} from '../../../../../src/radio/protocols/echolink/listProxies';
import {
  buildProxyMessage,
  parseProxyMessages,
} from '../../../../../src/radio/protocols/echolink/proxyMessages';
import {readCapture, startClient} from '../../../../helpers/radio/captures';
import {
  advanceTime,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';
import {
  concatSamples,
  createTone,
  measureToneMs,
} from '../../../../helpers/radio/signals';
import {
  SIMULATION_ADDRESS,
  startSimulation,
} from '../../../../helpers/radio/startSimulation';

installFakeTimers();

const ECHO_TARGET = {network: 'ECHOLINK', targetId: '*ECHOTEST*'};
const LOCAL_PROXY = `127.0.0.1:${SIMULATION_ADDRESS.portBase + PORT_OFFSETS.echoLinkProxy}`;

/** Plays the proxy's recorded segments to a client, split into single bytes. */
async function replayProxy(name) {
  const {expected, serverRows, clientRows} = readCapture(`echolink/${name}`);
  const network = createFakeNetwork();
  const written = [];
  let proxySocket;
  await network.transport.listenTcp({
    host: '127.0.0.1',
    port: 8100,
    acceptClient(socket) {
      proxySocket = socket;
      return {onData: bytes => written.push(bytes)};
    },
  });
  const fixture = await startClient({
    network,
    target: {network: 'ECHOLINK', targetId: '*EXAMPLE*'},
    endpoint: null,
    station: {callsign: 'N0CALL-L'},
    settings: {
      echoLinkProxy: {server: '127.0.0.1', password: expected.clientPassword},
    },
    networkConfig: {echoLinkDirectoryServers: ['127.0.0.1']},
  });
  // The recorded client used the plain login, which a public proxy never gets.
  const loginResult = buildProxyMessage({
    type: 2,
    data: Buffer.from('LOGIN-RESULT\nresult: success\n\n'),
  });
  for (const {packet} of serverRows) {
    const segment = String(packet).endsWith('OK') ? loginResult : packet;
    segment.forEach(byte => proxySocket.write([byte]));
    await advanceTime(10);
  }
  return {...fixture, written, recorded: clientRows.map(({packet}) => packet)};
}

describe('with the recorded OpenELP', () => {
  test('logs in and opens the directory as SvxLink does', async () => {
    const {written, recorded} = await replayProxy('proxySession');

    expect(written.slice(0, 2)).toEqual(recorded.slice(0, 2));
  });

  test('reaches the conference', async () => {
    const {isConnected, heard} = await replayProxy('proxySession');

    expect(isConnected()).toBe(true);
    expect(heard.stationInfos[0]).toContain('Example banner');
  });

  test('reports a wrong proxy password as PROXY_LOGIN_REFUSED', async () => {
    expect((await replayProxy('proxyRefusal')).heard.error.code).toBe(
      'PROXY_LOGIN_REFUSED',
    );
  });

  test('rebuilds every message of SvxLink byte for byte', () => {
    const packets = readCapture('echolink/proxySession')
      .clientRows.slice(1)
      .map(({packet}) => packet);

    const {messages} = parseProxyMessages(Buffer.concat(packets));

    expect(messages.map(buildProxyMessage)).toEqual(packets);
  });
});

describe('with the local proxy', () => {
  test.each([
    ['public', {isPublic: true}],
    ['private', {server: LOCAL_PROXY, password: LOCAL_PASSWORD}],
  ])(
    'carries audio both ways through a %s proxy',
    async (label, echoLinkProxy) => {
      const {connectRadio} = await startSimulation();
      const {speak, events} = await connectRadio(ECHO_TARGET, {
        settings: {echoLinkProxy},
      });

      speak(createTone(600, 1000));
      await advanceTime(5000);

      expect(
        measureToneMs(concatSamples(events.RECEIVED_AUDIO), 600),
      ).toBeGreaterThan(900);
    },
  );

  test.each([
    ['found', {isPublic: true}],
    ['typed', {server: LOCAL_PROXY, password: 'public'}],
  ])(
    'never sends the password through a %s public proxy',
    async (label, echoLinkProxy) => {
      const {network, connectRadio} = await startSimulation();
      const {openTcpSocket} = network.transport;
      let write;
      jest
        .spyOn(network.sockets, 'openTcpSocket')
        .mockImplementation(async options => {
          const socket = await openTcpSocket(options);
          write = jest.spyOn(socket, 'write');
          return socket;
        });

      const {connection} = await connectRadio(ECHO_TARGET, {
        settings: {echoLinkProxy},
        isMicrophonePermitted: () => false,
      });
      await advanceTime(5 * 60000);
      connection.disconnect();
      await advanceTime(5000);

      const writtenText = Buffer.concat(write.mock.calls.flat())
        .toString('latin1')
        .toLowerCase();
      expect(writtenText).toContain('hashed-password');
      expect(writtenText).not.toContain(LOCAL_PASSWORD);
    },
  );

  test.each([
    [
      'PROXY_LOGIN_REFUSED',
      {settings: {echoLinkProxy: {server: LOCAL_PROXY, password: 'wrong'}}},
    ],
    [
      'PROXY_UNAVAILABLE',
      {settings: {echoLinkProxy: {server: '127.0.0.9', password: 'x'}}},
    ],
    [
      'NO_PUBLIC_PROXY',
      {
        settings: {echoLinkProxy: {isPublic: true}},
        networkConfig: {echoLinkProxyFinderUrl: 'http://127.0.0.9/'},
      },
    ],
  ])('fails with %s', async (code, options) => {
    const {connectRadio} = await startSimulation();

    const {getStatus} = await connectRadio(ECHO_TARGET, options);

    expect(getStatus()).toMatchObject({state: 'ERROR', error: {code}});
  });
});

test('lists free public proxies, nearest first', async () => {
  const entries = [
    ['127.0.0.2', 'Ready', 900],
    ['127.0.0.3', 'Busy', 10],
    ['127.0.0.4', 'Ready', 80],
  ].map(
    ([address, status, distance]) =>
      `<proxy><address>${address}</address><port>8100</port><status>${status}</status><distance>${distance}</distance></proxy>`,
  );
  const http = {
    request: async () => ({
      status: 200,
      body: `<proxylist>${entries.join('')}</proxylist>`,
    }),
  };

  const proxies = await listProxies({setting: {isPublic: true}, http});

  expect(proxies.map(({host}) => host)).toEqual(['127.0.0.4', '127.0.0.2']);
});

test('parses arbitrary bytes without throwing', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 60, size: 'max'}), bytes => {
      expect(() => parseProxyMessages(Buffer.from(bytes))).not.toThrow();
    }),
    {seed: 17, numRuns: 500},
  );
});
