import {createFakeSerialPort} from '../../../../../dev/fakes/createFakeSerialPort';
import {
  SERVER_SETTINGS,
  UNREACHABLE_SETTINGS,
  USB_SETTINGS,
  createAmbeFixture,
} from '../../../../helpers/createAmbeFixture';
import {
  advanceTime,
  advanceUntilSettled,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

async function runDeviceTest(options) {
  const {hardware} = await createAmbeFixture(options);
  return advanceUntilSettled(hardware.testDevice());
}

test("returns a server's product ID", async () => {
  expect(await runDeviceTest()).toBe('AMBE3000R');
});

test.each([460800, 230400])(
  'finds a stick at %d baud',
  async deviceBaudRate => {
    const serialPort = createFakeSerialPort({deviceBaudRate});

    expect(await runDeviceTest({settings: USB_SETTINGS, serialPort})).toBe(
      'AMBE3000R',
    );
  },
);

test('repeats a lost probe', async () => {
  const {hardware, network} = await createAmbeFixture();
  const outageEndsAt = Date.now() + 100;
  network.setRouter(() => (Date.now() < outageEndsAt ? [] : [0]));

  expect(await advanceUntilSettled(hardware.testDevice())).toBe('AMBE3000R');
});

test.each([
  ['the built-in codec', 'AMBE_NOT_CONFIGURED', {settings: {codec: 'BUILTIN'}}],
  [
    'a server without a host',
    'AMBE_NOT_CONFIGURED',
    {settings: {...SERVER_SETTINGS, ambeHost: null}},
  ],
  [
    'an unknown host',
    'AMBE_UNKNOWN_HOST',
    {settings: {...SERVER_SETTINGS, ambeHost: 'ambe.invalid'}},
  ],
  ['a silent server', 'AMBE_NO_ANSWER', {settings: UNREACHABLE_SETTINGS}],
  [
    'a platform without USB',
    'AMBE_PORT_UNAVAILABLE',
    {settings: USB_SETTINGS, serialPort: null},
  ],
  [
    'another serial device',
    'AMBE_NO_ANSWER',
    {
      settings: USB_SETTINGS,
      serialPort: createFakeSerialPort({deviceBaudRate: 9600}),
    },
  ],
])('rejects %s with %s', async (_, code, options) => {
  await expect(runDeviceTest(options)).rejects.toMatchObject({code});
});

test('rejects an unplugged stick with AMBE_PORT_UNAVAILABLE', async () => {
  const serialPort = createFakeSerialPort();
  serialPort.unplug();

  await expect(
    runDeviceTest({settings: USB_SETTINGS, serialPort}),
  ).rejects.toMatchObject({code: 'AMBE_PORT_UNAVAILABLE'});
});

test('ignores a reply from another address', async () => {
  const {hardware, network} = await createAmbeFixture();
  network.setRouter(datagram => {
    if (datagram.source.port === SERVER_SETTINGS.ambePort) {
      datagram.source = {...datagram.source, address: '127.0.0.9'};
    }
    return [0];
  });

  await expect(
    advanceUntilSettled(hardware.testDevice()),
  ).rejects.toMatchObject({code: 'AMBE_NO_ANSWER'});
});

test('closes the serial port afterwards', async () => {
  const serialPort = createFakeSerialPort();

  await runDeviceTest({settings: USB_SETTINGS, serialPort});
  await advanceTime(0);

  expect(serialPort.isOpen()).toBe(false);
});
