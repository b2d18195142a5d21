import {createFakeNetwork} from '../../../../../dev/fakes/createFakeNetwork';
import {createDirectorySession} from '../../../../../src/radio/protocols/echolink/createDirectorySession';
import {
  buildPlainLogin,
  searchStationList,
} from '../../../../../src/radio/protocols/echolink/directoryMessages';
import {readCapture} from '../../../../helpers/radio/captures';
import {
  advanceTime,
  advanceUntilSettled,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';
import {startSimulation} from '../../../../helpers/radio/startSimulation';

installFakeTimers();

const ACCOUNT = {
  callsign: 'N0CALL',
  password: 'example',
  location: 'Example Town',
};
const listTexts = rows => rows.map(({packet}) => packet.toString('latin1'));
const formatList = (...lines) =>
  ['@@@', lines.length / 4, ...lines, '+++'].join('\n');

/** A session whose server answers successive requests with `replies`. */
async function createSession(replies, options) {
  const network = createFakeNetwork();
  const requests = [];
  await network.transport.listenTcp({
    host: '127.0.0.1',
    port: 5200,
    acceptClient: client => ({
      onData(bytes) {
        client.write(Buffer.from(replies[requests.length], 'latin1'));
        requests.push(bytes.toString('latin1'));
        client.close();
      },
    }),
  });
  const session = createDirectorySession({
    ...network,
    servers: ['127.0.0.1'],
    account: ACCOUNT,
    isTransportTrusted: true,
    ...options,
  });
  return {session, requests};
}

describe('session', () => {
  test('logs in and lists with the requests of SvxLink', async () => {
    jest.setSystemTime(new Date(2027, 0, 1, 3, 28));
    const {serverRows, clientRows} = readCapture('echolink/directory');
    const {session, requests} = await createSession(listTexts(serverRows));

    await advanceUntilSettled(session.logIn());
    const station = await advanceUntilSettled(session.findStation('N0CALL-R'));

    expect(requests).toEqual(listTexts(clientRows));
    expect(station.address).toBe('127.0.0.3');
  });

  test('moves on from a server that is down', async () => {
    const {session, requests} = await createSession(['OK'], {
      servers: ['127.0.0.9', '127.0.0.1'],
    });

    await advanceUntilSettled(session.logIn());

    expect(requests).toHaveLength(1);
  });

  test('renews the login before it expires, and logs off on close', async () => {
    const {session, requests} = await createSession(['OK', 'OK', 'OK']);

    await advanceUntilSettled(session.logIn());
    await advanceTime(5 * 60000);
    await advanceUntilSettled(session.close());

    expect(requests.map(request => /ONLINE|OFF-V/.exec(request)[0])).toEqual([
      'ONLINE',
      'ONLINE',
      'OFF-V',
    ]);
  });

  test('does not take a captive portal’s reply for a wrong password', async () => {
    const {session} = await createSession(['HTTP/1.1 400 Bad Request']);

    await expect(advanceUntilSettled(session.logIn())).rejects.toMatchObject({
      code: 'DIRECTORY_UNAVAILABLE',
    });
  });

  test('does not take a truncated list for an absent station', async () => {
    const {session} = await createSession(['@@@\n2\nN0CALL\n']);

    await expect(
      advanceUntilSettled(session.findStation('G0XYZ')),
    ).rejects.toMatchObject({code: 'DIRECTORY_UNAVAILABLE'});
  });

  test.each([
    ['bad-password', 'LOGIN_REFUSED'],
    ['not-validated', 'CALLSIGN_NOT_VALIDATED'],
    ['barred', 'CALLSIGN_BARRED'],
    ['bad-data', 'DIRECTORY_UNAVAILABLE'],
  ])('reports the challenge login result %s as %s', async (result, code) => {
    const {session} = await createSession(
      [
        'LOGIN-RESULT\nresult: challenge\nchallenge: abc\n\n',
        `LOGIN-RESULT\nresult: ${result}\n\n`,
      ],
      {isTransportTrusted: false},
    );

    await expect(advanceUntilSettled(session.logIn())).rejects.toMatchObject({
      code,
    });
  });
});

describe('messages', () => {
  test('finds a station by node number', () => {
    const list = formatList(
      'G0XYZ-R',
      'Bristol [ON 12:00]',
      '200001',
      '127.0.0.3',
    );

    expect(searchStationList(list, '200001').station.callsign).toBe('G0XYZ-R');
  });

  test('reads the status from the last brackets of a location', () => {
    const list = formatList(
      'G0XYZ-R',
      '[BUSY] Street [ON 12:00]',
      '200001',
      '127.0.0.3',
    );

    expect(searchStationList(list, 'G0XYZ-R').station.isBusy).toBe(false);
  });

  test('keeps a line break in a field from adding a line', () => {
    const request = buildPlainLogin(
      {...ACCOUNT, password: 'a\rb', location: 'c\rd'},
      'ONLINE',
    );

    expect(request.match(/\r/g)).toHaveLength(3);
  });
});

describe('connecting', () => {
  const createTarget = targetId => ({network: 'ECHOLINK', targetId});

  test.each([
    ['LOGIN_REFUSED', '*QUIET*', {station: {credential: {secret: 'wrong'}}}],
    ['STATION_OFFLINE', 'K1XYZ-R', {}],
    [
      'DIRECTORY_UNAVAILABLE',
      '*QUIET*',
      {networkConfig: {echoLinkDirectoryServers: ['127.0.0.9']}},
    ],
  ])('fails with %s', async (code, targetId, options) => {
    const {connectRadio} = await startSimulation();

    const {getStatus} = await connectRadio(createTarget(targetId), options);

    expect(getStatus()).toMatchObject({state: 'ERROR', error: {code}});
  });

  test('explains an unanswered call by the station’s busy flag', async () => {
    const {network, connectRadio} = await startSimulation();
    network.setRouter(() => []);

    const {getStatus} = await connectRadio(createTarget('PY2XYZ'));

    expect(getStatus().error.code).toBe('STATION_BUSY');
  });
});
