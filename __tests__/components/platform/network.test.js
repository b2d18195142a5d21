import {routeLoopbackToHost} from '../../../dev/phone/routeLoopbackToHost';
import {flushPromises, startPhone} from './native/startPhone';

const SERVER = {address: '192.0.2.1', port: 17000};
const BYTES = Uint8Array.of(1, 2, 3);
const BASE64 = 'AQID';

let phone;

beforeEach(() => {
  phone = startPhone();
});

describe('a UDP socket', () => {
  let nativeUdp;
  let openUdpSocket;
  let listeners;

  const finishSend = error => nativeUdp.send.mock.lastCall.at(-1)(error);

  beforeEach(() => {
    nativeUdp = phone.native.UdpSockets;
    listeners = {onMessage: jest.fn(), onError: jest.fn()};
    ({openUdpSocket} = require('../../../src/platform/network/openUdpSocket'));
    // The library logs each step in a development build.
    jest.spyOn(console, 'log').mockImplementation(() => {});
  });

  test('binds the given local port', async () => {
    await openUdpSocket({...listeners, localPort: 5198});

    expect(nativeUdp.bind.mock.lastCall.slice(1, 3)).toEqual([5198, '0.0.0.0']);
  });

  test('sends only the given view of its bytes', async () => {
    const socket = await openUdpSocket(listeners);

    socket.send(Uint8Array.of(9, ...BYTES, 9).subarray(1, 4), SERVER);

    expect(nativeUdp.send).toHaveBeenCalledWith(
      0,
      BASE64,
      SERVER.port,
      SERVER.address,
      expect.any(Function),
    );
  });

  test('delivers a packet with its sender', async () => {
    await openUdpSocket(listeners);

    phone.emitEvent('udp-0-data', {data: BASE64, ...SERVER, ts: '1'});

    expect(listeners.onMessage).toHaveBeenCalledWith(
      Buffer.from(BYTES),
      SERVER,
    );
  });

  test('reports a failed send as an Error', async () => {
    (await openUdpSocket(listeners)).send(BYTES, SERVER);

    finishSend({code: 'sendError', message: 'ENETUNREACH'});
    await flushPromises();

    expect(listeners.onError).toHaveBeenCalledWith(new Error('ENETUNREACH'));
  });

  test('closes once, after its last packet has left', async () => {
    const socket = await openUdpSocket(listeners);
    socket.send(BYTES, SERVER);
    socket.close();
    await flushPromises();
    expect(nativeUdp.close).not.toHaveBeenCalled();

    finishSend();
    await socket.close();

    expect(nativeUdp.close).toHaveBeenCalledTimes(1);
  });

  test('rejects and closes if its port is in use', async () => {
    nativeUdp.bind.mockImplementation((...args) =>
      args.at(-1)({message: 'EADDRINUSE'}),
    );

    await expect(openUdpSocket(listeners)).rejects.toThrow('EADDRINUSE');
    expect(nativeUdp.close).toHaveBeenCalled();
  });

  test('reaches the local servers from the Android emulator', async () => {
    const loopbackServer = {address: '127.0.0.1', port: 9450};
    const socket = await routeLoopbackToHost({
      sockets: {openUdpSocket},
    }).sockets.openUdpSocket(listeners);

    socket.send(BYTES, loopbackServer);
    phone.emitEvent('udp-0-data', {
      data: BASE64,
      address: '10.0.2.2',
      port: 9450,
    });

    expect(nativeUdp.send.mock.lastCall.slice(2, 4)).toEqual([
      9450,
      '10.0.2.2',
    ]);
    expect(listeners.onMessage).toHaveBeenCalledWith(
      Buffer.from(BYTES),
      loopbackServer,
    );
  });
});

describe('a TCP socket', () => {
  let listeners;
  let opening;

  const emitSocketEvent = (eventName, fields) =>
    phone.emitEvent(eventName, {id: 0, ...fields});

  function acceptConnection() {
    emitSocketEvent('connect', {connection: {}});
    return opening;
  }

  beforeEach(() => {
    listeners = {onData: jest.fn(), onClose: jest.fn()};
    opening =
      require('../../../src/platform/network/openTcpSocket').openTcpSocket({
        ...SERVER,
        timeoutMs: 5000,
        ...listeners,
      });
  });

  test('connects with a timeout', () => {
    expect(phone.native.TcpSockets.connect.mock.calls).toMatchObject([
      [0, SERVER.address, SERVER.port, {connectTimeout: 5000}],
    ]);
  });

  test('rejects a refused connection', async () => {
    emitSocketEvent('error', {error: 'ECONNREFUSED'});

    await expect(opening).rejects.toThrow('ECONNREFUSED');
  });

  test('delivers received bytes', async () => {
    await acceptConnection();

    emitSocketEvent('data', {data: BASE64});

    expect(listeners.onData).toHaveBeenCalledWith(Buffer.from(BYTES));
  });

  test('closes after its last write', async () => {
    const socket = await acceptConnection();
    socket.write(BYTES);
    socket.close();
    await flushPromises();
    expect(phone.native.TcpSockets.write).toHaveBeenCalledWith(0, BASE64, 0);
    expect(phone.native.TcpSockets.destroy).not.toHaveBeenCalled();

    emitSocketEvent('written', {msgId: 0});
    await flushPromises();

    expect(phone.native.TcpSockets.destroy).toHaveBeenCalled();
  });

  test('writes nothing after the server has ended the connection', async () => {
    const socket = await acceptConnection();
    emitSocketEvent('end');

    socket.write(BYTES);

    expect(phone.native.TcpSockets.write).not.toHaveBeenCalled();
  });

  test('reports one close, with the error that caused it', async () => {
    await acceptConnection();

    emitSocketEvent('error', {error: 'ECONNRESET'});
    emitSocketEvent('close');

    expect(listeners.onClose.mock.calls).toEqual([[new Error('ECONNRESET')]]);
  });
});

describe.each(['android', 'ios'])('host resolution on %s', os => {
  test.each([
    [['2001:db8::1', '192.0.2.1'], '192.0.2.1'],
    [['64:ff9b::c000:201'], '64:ff9b::c000:201'],
  ])('chooses among %j the address %s', async (addresses, expectedAddress) => {
    startPhone(os).native.OverlinkHostResolver.listAddresses.mockReturnValue(
      addresses,
    );
    const {dns} = require('../../../src/platform/network/dns');

    expect(await dns.resolveHost('reflector.example')).toBe(expectedAddress);
  });
});

describe('an HTTP request', () => {
  const url = 'https://auth.example/';
  const sendRequest = request =>
    require('../../../src/platform/network/http').http.request(request);

  test('goes to the module that follows no redirect', async () => {
    const headers = {'Content-Type': 'application/json'};

    await sendRequest({method: 'POST', url, headers, body: '{}'});

    expect(phone.native.OverlinkHttp.sendRequest).toHaveBeenCalledWith(
      'POST',
      url,
      headers,
      '{}',
      15_000,
    );
  });

  test('passes empty values for missing headers and body', async () => {
    await sendRequest({method: 'GET', url});

    expect(phone.native.OverlinkHttp.sendRequest).toHaveBeenCalledWith(
      'GET',
      url,
      {},
      '',
      15_000,
    );
  });
});

test('connectivity reports a change of network, but not of signal strength', async () => {
  const connectivity =
    require('../../../src/platform/network/connectivity').createConnectivity();
  await flushPromises();
  const values = [];
  connectivity.subscribe(value => values.push(value));

  [
    {type: 'wifi', isConnected: true, details: {strength: 40}},
    {type: 'cellular', isConnected: true},
    {type: 'none', isConnected: false},
  ].forEach(state => phone.emitEvent('netInfo.networkStatusDidChange', state));

  expect(values).toEqual([
    {isOnline: true, networkType: 'cellular'},
    {isOnline: false, networkType: 'none'},
  ]);
});
