import {Buffer} from 'buffer';
import {BleManager, ScanMode, State} from 'react-native-ble-plx';
import {CodedError} from '../../utils/CodedError';
import {permissions} from '../permissions';

const TRANSIENT_STATES = [State.Unknown, State.Resetting];

// Ending a scan or a connection rejects if it has already ended.
const ignoreAlreadyEnded = () => {};

function waitForSettledState(manager) {
  return new Promise(resolve => {
    const subscription = manager.onStateChange(state => {
      if (!TRANSIENT_STATES.includes(state)) {
        subscription.remove();
        resolve(state);
      }
    }, true);
  });
}

async function findProfile(device, profiles) {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  for (const profile of profiles) {
    const service = services.find(({uuid}) => uuid === profile.serviceUuid);
    const characteristics = (await service?.characteristics()) ?? [];
    if (characteristics.some(({uuid}) => uuid === profile.characteristicUuid)) {
      return profile;
    }
  }
  throw new CodedError(
    'BUTTON_UNSUPPORTED',
    `Device ${device.id} has no characteristic in profiles`,
  );
}

export function createBluetooth() {
  let manager = null;

  /** The manager is created late, because creating it shows iOS's permission prompt. */
  async function prepareManager() {
    const permission = await permissions.check('bluetooth');
    if (permission !== 'granted') {
      throw new Error(`The Bluetooth permission is ${permission}`);
    }
    manager ??= new BleManager();
    const state = await waitForSettledState(manager);
    if (state !== State.PoweredOn) {
      throw new Error(`The Bluetooth state is ${state}`);
    }
  }

  return {
    /** Lists every device, because many buttons do not advertise their service. */
    scan({onDevice, onError}) {
      let isStopped = false;
      const handleError = error => !isStopped && onError(error);
      const handleResult = (error, device) =>
        error
          ? handleError(error)
          : onDevice({id: device.id, name: device.name ?? device.localName});

      async function startScan() {
        await prepareManager();
        if (!isStopped) {
          await manager.startDeviceScan(
            null,
            {scanMode: ScanMode.LowLatency},
            handleResult,
          );
        }
      }

      startScan().catch(handleError);
      return () => {
        isStopped = true;
        manager?.stopDeviceScan().catch(ignoreAlreadyEnded);
      };
    },

    async connect(deviceId, {profiles, onValue, onDisconnect}) {
      await prepareManager();
      const device = await manager.connectToDevice(deviceId);
      let subscriptions = [];
      let isConnected = true;

      function disconnect() {
        isConnected = false;
        subscriptions.forEach(subscription => subscription.remove());
        device.cancelConnection().catch(ignoreAlreadyEnded);
      }

      function handleLinkLoss() {
        if (isConnected) {
          disconnect();
          onDisconnect();
        }
      }

      const profile = await findProfile(device, profiles).catch(error => {
        disconnect();
        throw error;
      });
      subscriptions = [
        device.onDisconnected(handleLinkLoss),
        // iOS reports no disconnection when Bluetooth is switched off.
        manager.onStateChange(
          state => state !== State.PoweredOn && handleLinkLoss(),
        ),
        device.monitorCharacteristicForService(
          profile.serviceUuid,
          profile.characteristicUuid,
          (error, characteristic) =>
            error
              ? handleLinkLoss()
              : onValue(
                  profile,
                  Buffer.from(characteristic.value ?? '', 'base64'),
                ),
        ),
      ];
      return {disconnect};
    },
  };
}
