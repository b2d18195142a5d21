import {CodedError} from '../../src/utils/CodedError';
import {addListener} from './addListener';

async function findCharacteristic(server, profiles) {
  const services = await server.getPrimaryServices();
  for (const profile of profiles) {
    const service = services.find(({uuid}) => uuid === profile.serviceUuid);
    if (service) {
      return {
        profile,
        characteristic: await service.getCharacteristic(
          profile.characteristicUuid,
        ),
      };
    }
  }
  server.disconnect();
  throw new CodedError(
    'BUTTON_UNSUPPORTED',
    'The device has none of the services in profiles',
  );
}

/** PTT buttons through Web Bluetooth, where the browser's chooser does the scan. */
export function createBluetooth(bluetooth) {
  const chosenDevices = [];

  async function getDevice(deviceId) {
    // Only some browsers remember devices between launches.
    const rememberedDevices = (await bluetooth.getDevices?.()) ?? [];
    const device = [...chosenDevices, ...rememberedDevices].find(
      ({id}) => id === deviceId,
    );
    if (!device) {
      throw new Error(
        `Bluetooth device "${deviceId}" has not been chosen in this launch`,
      );
    }
    return device;
  }

  return {
    scan({serviceUuids, onDevice, onError}) {
      let isScanning = true;
      bluetooth
        .requestDevice({acceptAllDevices: true, optionalServices: serviceUuids})
        .then(
          device => {
            chosenDevices.push(device);
            if (isScanning) {
              onDevice({id: device.id, name: device.name});
            }
          },
          error => isScanning && onError(error),
        );
      return () => {
        isScanning = false;
      };
    },

    async connect(deviceId, {profiles, onValue, onDisconnect}) {
      const device = await getDevice(deviceId);
      const server = await device.gatt.connect();
      const {profile, characteristic} = await findCharacteristic(
        server,
        profiles,
      );
      await characteristic.startNotifications();

      const removeValueListener = addListener(
        characteristic,
        'characteristicvaluechanged',
        () => {
          const {buffer, byteOffset, byteLength} = characteristic.value;
          onValue(profile, new Uint8Array(buffer, byteOffset, byteLength));
        },
      );
      const removeDisconnectListener = addListener(
        device,
        'gattserverdisconnected',
        () => {
          disconnect();
          onDisconnect();
        },
      );

      function disconnect() {
        removeValueListener();
        removeDisconnectListener();
        server.disconnect();
      }

      return {disconnect};
    },
  };
}
