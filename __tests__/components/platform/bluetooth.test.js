import {BUTTON_PROFILES} from '../../../src/services/ptt/buttonProfiles';
import {flushPromises, startPhone} from './native/startPhone';

const DEVICE_ID = 'AA:BB:CC:00:11:22';
const PROFILE = BUTTON_PROFILES.at(-1);

let phone;
let nativeBle;
let bluetooth;
let listeners;

const connectButton = () =>
  bluetooth.connect(DEVICE_ID, {profiles: BUTTON_PROFILES, ...listeners});

function emitRead(error, characteristic) {
  const transactionId =
    nativeBle.monitorCharacteristicForDevice.mock.lastCall[3];
  phone.emitEvent('ReadEvent', [error, characteristic, transactionId]);
}

const emitDisconnection = () =>
  phone.emitEvent('DisconnectionEvent', [null, {id: DEVICE_ID}]);

beforeEach(() => {
  phone = startPhone();
  nativeBle = phone.native.BlePlx;
  nativeBle.servicesForDevice.mockResolvedValue([
    {id: 1, uuid: PROFILE.serviceUuid},
  ]);
  nativeBle.characteristicsForService.mockResolvedValue([
    {id: 2, uuid: PROFILE.characteristicUuid},
  ]);
  listeners = {
    onDevice: jest.fn(),
    onError: jest.fn(),
    onValue: jest.fn(),
    onDisconnect: jest.fn(),
  };
  bluetooth = require('../../../src/platform/ptt/bluetooth').createBluetooth();
});

test('Bluetooth is untouched without its permission', async () => {
  phone.native.RNPermissions.check.mockResolvedValue('denied');

  await expect(connectButton()).rejects.toThrow('permission is denied');
  expect(nativeBle.createClient).not.toHaveBeenCalled();
});

test('a scan reports devices by their advertised name until it stops', async () => {
  const stopScan = bluetooth.scan(listeners);
  await flushPromises();

  phone.emitEvent('ScanEvent', [
    null,
    {id: DEVICE_ID, name: null, localName: 'PTT-Z'},
  ]);
  stopScan();
  phone.emitEvent('ScanEvent', [null, {id: 'other', name: 'Other'}]);

  expect(listeners.onDevice.mock.calls).toEqual([
    [{id: DEVICE_ID, name: 'PTT-Z'}],
  ]);
});

test('a scan waits for Bluetooth to start', async () => {
  nativeBle.state.mockResolvedValue('Unknown');
  bluetooth.scan(listeners);
  await flushPromises();
  expect(nativeBle.startDeviceScan).not.toHaveBeenCalled();

  phone.emitEvent('StateChangeEvent', 'PoweredOn');
  await flushPromises();

  expect(nativeBle.startDeviceScan).toHaveBeenCalled();
});

test('a scan fails while Bluetooth is off', async () => {
  nativeBle.state.mockResolvedValue('PoweredOff');

  bluetooth.scan(listeners);
  await flushPromises();

  expect(listeners.onError).toHaveBeenCalledWith(
    new Error('The Bluetooth state is PoweredOff'),
  );
});

test('a value arrives with the profile that fits the button', async () => {
  await connectButton();

  emitRead(null, {value: btoa('ELET1')});

  expect(listeners.onValue).toHaveBeenCalledWith(PROFILE, Buffer.from('ELET1'));
});

test('a device without a known characteristic is refused and disconnected', async () => {
  nativeBle.characteristicsForService.mockResolvedValue([]);

  await expect(connectButton()).rejects.toMatchObject({
    code: 'BUTTON_UNSUPPORTED',
  });
  expect(nativeBle.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
});

test.each([
  ['the button disconnects', emitDisconnection],
  [
    'Bluetooth is switched off',
    () => phone.emitEvent('StateChangeEvent', 'PoweredOff'),
  ],
  ['notifications fail', () => emitRead('{"errorCode":403}', null)],
])('the link is reported lost once when %s', async (_, loseLink) => {
  await connectButton();

  loseLink();
  loseLink();

  expect(listeners.onDisconnect).toHaveBeenCalledTimes(1);
});

test('a requested disconnection is not reported as a loss', async () => {
  (await connectButton()).disconnect();

  emitDisconnection();

  expect(listeners.onDisconnect).not.toHaveBeenCalled();
});
