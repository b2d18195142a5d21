import {createFakeNetwork} from '../../dev/fakes/createFakeNetwork';
import {createFakeSerialPort} from '../../dev/fakes/createFakeSerialPort';
import {startAmbeServer} from '../../dev/servers/ambeServer';
import {createAmbeHardware} from '../../src/radio/codecs/ambe3000/createAmbeHardware';

export const SERVER_SETTINGS = {
  codec: 'AMBE_SERVER',
  ambeHost: '127.0.0.1',
  ambePort: 2460,
};
export const UNREACHABLE_SETTINGS = {...SERVER_SETTINGS, ambePort: 2461};
export const USB_SETTINGS = {codec: 'AMBE_USB'};

/** AMBE hardware on a platform that has both a fake server and a fake stick. */
export async function createAmbeFixture({
  settings = SERVER_SETTINGS,
  serialPort = createFakeSerialPort(),
} = {}) {
  const network = createFakeNetwork();
  const {sockets, dns} = network;
  const server = await startAmbeServer({
    sockets,
    host: SERVER_SETTINGS.ambeHost,
    port: SERVER_SETTINGS.ambePort,
  });
  const hardware = createAmbeHardware({
    platform: {sockets, dns, serialPort},
    getSettings: () => settings,
  });
  const {chip} = settings === USB_SETTINGS && serialPort ? serialPort : server;
  return {network, server, serialPort, chip, hardware};
}
