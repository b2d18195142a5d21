import {openBuiltInCodecStage} from '../../audio/builtInCodecStage';
import {getNetwork} from '../../networks';
import {CodecSetting} from './constants';
import {createDevicePool} from './createDevicePool';
import {openHardwareCodecStage} from './openHardwareCodecStage';

/** `getSettings()` returns `{codec, ambeHost, ambePort}`. */
export function createAmbeHardware({platform, getSettings}) {
  const {acquireDevice} = createDevicePool(platform);

  return {
    /** For createConnection. The settings are read once per connection. */
    openCodecStage({target, onNotice}) {
      const settings = getSettings();
      const usesHardware =
        settings.codec !== CodecSetting.BUILTIN &&
        getNetwork(target.network).supportsAmbeHardware;
      return usesHardware
        ? openHardwareCodecStage(acquireDevice(settings), onNotice)
        : openBuiltInCodecStage();
    },

    /** Resolves to the chip's product ID, or rejects with an AmbeErrorCode. */
    async testDevice(settings = getSettings()) {
      const {devicePromise, release} = acquireDevice(settings);
      try {
        const device = await devicePromise;
        return await device.probe();
      } finally {
        release();
      }
    },
  };
}
