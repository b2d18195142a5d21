import {CodecSetting} from './constants';
import {openAmbeDevice} from './openAmbeDevice';

const getDeviceKey = ({codec, ambeHost, ambePort}) =>
  codec === CodecSetting.AMBE_SERVER ? `${ambeHost}:${ambePort}` : codec;

/**
 * Shares each device among its users, because a serial port opens only once and
 * a server answers only its most recent sender.
 */
export function createDevicePool(platform) {
  const entriesByKey = new Map();

  async function openAfter(previousEntry, settings) {
    await previousEntry?.closePromise;
    return openAmbeDevice(platform, settings);
  }

  /** Returns `{devicePromise, release}`. Call `release` exactly once. */
  function acquireDevice(settings) {
    const key = getDeviceKey(settings);
    let entry = entriesByKey.get(key);
    if (!entry?.userCount) {
      entry = {userCount: 0, devicePromise: openAfter(entry, settings)};
      entriesByKey.set(key, entry);
    }
    entry.userCount++;

    function release() {
      entry.userCount--;
      if (entry.userCount === 0) {
        // A failure to open has reached each user through devicePromise.
        entry.closePromise = entry.devicePromise.then(
          device => device.close(),
          () => {},
        );
      }
    }

    return {devicePromise: entry.devicePromise, release};
  }

  return {acquireDevice};
}
