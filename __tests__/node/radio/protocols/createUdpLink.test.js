import {createUdpLink} from '../../../../src/radio/protocols/createUdpLink';

const createLink = openUdpSocket =>
  createUdpLink({
    sockets: {openUdpSocket},
    endpoint: {address: '127.0.0.1', port: 17000},
  });

test('reports a port that cannot be bound as SOCKET_FAILED', async () => {
  const link = createLink(() => Promise.reject(new Error('EADDRINUSE')));

  await expect(link.open()).rejects.toMatchObject({code: 'SOCKET_FAILED'});
});

test('reports a failed send as NO_ANSWER', async () => {
  const link = createLink(async ({onError}) => ({
    send: () => onError(new Error('ENETUNREACH')),
  }));
  await link.open();

  await expect(link.request([0], () => true)).rejects.toMatchObject({
    code: 'NO_ANSWER',
    message: expect.stringContaining('ENETUNREACH'),
  });
});

test('closes a socket that opens after the link was closed', async () => {
  const socket = {close: jest.fn()};
  const link = createLink(async () => socket);

  await Promise.allSettled([link.open(), link.close()]);

  expect(socket.close).toHaveBeenCalledTimes(1);
});
