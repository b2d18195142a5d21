import {createSerialPort} from '../../../desktop/browser/serialPort';

/** A Web Serial port that echoes what is written to it. */
function createEchoPort() {
  const {readable, writable} = new TransformStream();
  return {readable, writable, open: jest.fn(), close: jest.fn()};
}

test('asks the user for a port when none is permitted yet', async () => {
  const port = createEchoPort();

  await createSerialPort({
    getPorts: async () => [],
    requestPort: async () => port,
  }).open({baudRate: 460800});

  expect(port.open).toHaveBeenCalledWith({baudRate: 460800});
});

test('carries bytes in both directions', async () => {
  const serialPort = createSerialPort({
    getPorts: async () => [createEchoPort()],
  });

  const received = await new Promise(onData =>
    serialPort.open({onData}).then(link => link.write([0x61, 0x00])),
  );

  expect([...received]).toEqual([0x61, 0x00]);
});

test('releases both streams on close, so that the port can open at another baud rate', async () => {
  const port = createEchoPort();
  const link = await createSerialPort({getPorts: async () => [port]}).open({
    onError: jest.fn(),
  });

  await link.close();

  expect([port.readable.locked, port.writable.locked]).toEqual([false, false]);
});
