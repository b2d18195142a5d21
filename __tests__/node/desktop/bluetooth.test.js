import {createBluetooth} from '../../../desktop/browser/bluetooth';

const PROFILE = {
  serviceUuid: 'button-service',
  characteristicUuid: 'button-state',
};

function createWebBluetooth(serviceUuid) {
  const characteristic = Object.assign(new EventTarget(), {
    startNotifications: async () => {},
  });
  const server = {
    getPrimaryServices: async () => [
      {uuid: serviceUuid, getCharacteristic: async () => characteristic},
    ],
    disconnect() {},
  };
  const device = Object.assign(new EventTarget(), {
    id: 'device-1',
    gatt: {connect: async () => server},
  });
  return {characteristic, device, getDevices: async () => [device]};
}

async function connectButton(serviceUuid = PROFILE.serviceUuid) {
  const webBluetooth = createWebBluetooth(serviceUuid);
  const callbacks = {onValue: jest.fn(), onDisconnect: jest.fn()};
  await createBluetooth(webBluetooth).connect('device-1', {
    profiles: [PROFILE],
    ...callbacks,
  });
  return {...webBluetooth, ...callbacks};
}

test('reports a notified value with its profile', async () => {
  const {characteristic, onValue} = await connectButton();

  characteristic.value = new DataView(Uint8Array.of(1).buffer);
  characteristic.dispatchEvent(new Event('characteristicvaluechanged'));

  expect(onValue).toHaveBeenCalledWith(PROFILE, Uint8Array.of(1));
});

test('reports a lost link', async () => {
  const {device, onDisconnect} = await connectButton();

  device.dispatchEvent(new Event('gattserverdisconnected'));

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('refuses a device with no known service', async () => {
  await expect(connectButton('heart-rate')).rejects.toMatchObject({
    code: 'BUTTON_UNSUPPORTED',
  });
});
