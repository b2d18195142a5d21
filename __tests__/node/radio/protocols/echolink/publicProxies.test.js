import {PORT_OFFSETS} from '../../../../../dev/reflectors/localServers';
import {
  ProxyMessageType,
  SystemCode,
  buildProxyMessage,
} from '../../../../../src/radio/protocols/echolink/proxyMessages';
import {installFakeTimers} from '../../../../helpers/radio/fakeTime';
import {
  SIMULATION_ADDRESS,
  startSimulation,
} from '../../../../helpers/radio/startSimulation';

installFakeTimers();

const {host, portBase} = SIMULATION_ADDRESS;
const DENYING_PORT = 8100;
const WORKING_PORT = portBase + PORT_OFFSETS.echoLinkProxy;

function denyClient({write}) {
  write(Buffer.from('greeting'));
  return {
    onData: () =>
      write(
        buildProxyMessage({
          type: ProxyMessageType.SYSTEM,
          data: [SystemCode.ACCESS_DENIED],
        }),
      ),
  };
}

/** Resolves to the status after connecting while the finder lists `ports`. */
async function connectThroughPorts(ports) {
  const {network, connectRadio} = await startSimulation();
  await network.transport.listenTcp({
    host,
    port: DENYING_PORT,
    acceptClient: denyClient,
  });
  const entries = ports.map(
    port => `<proxy><address>${host}</address><port>${port}</port></proxy>`,
  );
  jest
    .spyOn(network.http, 'request')
    .mockResolvedValue({body: `<proxylist>${entries.join('')}</proxylist>`});
  const {getStatus} = await connectRadio(
    {network: 'ECHOLINK', targetId: '*QUIET*'},
    {settings: {echoLinkProxy: {isPublic: true}}},
  );
  return getStatus();
}

test('moves on from a public proxy that denies access', async () => {
  const {state} = await connectThroughPorts([DENYING_PORT, WORKING_PORT]);

  expect(state).toBe('CONNECTED');
});

test('reports NO_PUBLIC_PROXY when every proxy denies access', async () => {
  const {error} = await connectThroughPorts([DENYING_PORT]);

  expect(error.code).toBe('NO_PUBLIC_PROXY');
});
