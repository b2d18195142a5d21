import {restrictToLocalServers} from '../../../dev/restrictToLocalServers';

const OUTSIDE_ADDRESS = '192.0.2.1';

/** The wrapped adapters are mocks, so nothing leaves even if the guard fails. */
function createFixture() {
  const passThrough = jest.fn();
  const adapters = restrictToLocalServers({
    sockets: {
      openUdpSocket: async () => ({send: passThrough}),
      openTcpSocket: passThrough,
    },
    dns: {resolveHost: passThrough},
    http: {request: passThrough},
  });
  return {...adapters, passThrough};
}

test('sends datagrams to local addresses only', async () => {
  const {sockets, passThrough} = createFixture();
  const onError = jest.fn();
  const socket = await sockets.openUdpSocket({onError});

  socket.send([1], {address: OUTSIDE_ADDRESS, port: 1});
  socket.send([2], {address: '127.0.0.1', port: 1});

  expect(passThrough.mock.calls).toEqual([
    [[2], {address: '127.0.0.1', port: 1}],
  ]);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('refuses a TCP connection to another address', async () => {
  await expect(
    createFixture().sockets.openTcpSocket({address: OUTSIDE_ADDRESS}),
  ).rejects.toThrow('is not among');
});

test('refuses to look up another host', async () => {
  await expect(
    createFixture().dns.resolveHost('reflector.example'),
  ).rejects.toThrow('is not among');
});

test.each([
  'https://api.example/',
  'http://127.0.0.1.example/',
  'http://127.0.0.1@api.example/',
  'http://127.0.0.1:80@api.example/',
])('refuses the URL %s', async url => {
  await expect(createFixture().http.request({url})).rejects.toThrow(
    'is not among',
  );
});

test('passes a local request on', async () => {
  const {http, passThrough} = createFixture();

  await http.request({url: 'http://127.0.0.1:9000/auth'});

  expect(passThrough).toHaveBeenCalledTimes(1);
});
