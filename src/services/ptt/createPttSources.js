import {selectActiveTarget} from '../../store/connectionSlice';
import {combineCleanups} from '../../utils/combineCleanups';
import {createObservable} from '../../utils/createObservable';
import {bindPttBroadcasts} from './bindPttBroadcasts';
import {createBackgroundPtt} from './createBackgroundPtt';
import {createBluetoothButton} from './createBluetoothButton';
import {createHardwareKey} from './createHardwareKey';

/** Routes every physical PTT to the radio or, during a test, only to the indicator. */
export function createPttSources(dependencies) {
  const {platform, store, radio} = dependencies;
  const pressedSources = new Set();
  const isAnyPressed = createObservable(false);
  // Keys and broadcasts are captured only while they have a use.
  const isListening = createObservable(false);
  let isTesting = false;

  const updateListening = () =>
    isListening.setValue(
      isTesting || selectActiveTarget(store.getState()) !== null,
    );

  function setSourcePressed(source, isPressed) {
    if (isPressed === pressedSources.has(source)) {
      return;
    }
    if (isPressed) {
      pressedSources.add(source);
      if (!isTesting) {
        radio.pressPtt(source);
      }
    } else {
      pressedSources.delete(source);
      radio.releasePtt(source);
    }
    isAnyPressed.setValue(pressedSources.size > 0);
  }

  const createSourceContext = source => ({
    ...dependencies,
    isListening,
    setPressed: isPressed => setSourcePressed(source, isPressed),
  });
  // One press of a side key can arrive as a key event and as a broadcast, so they are one source.
  const keyContext = createSourceContext('key');
  const hardwareKey = platform.hardwareKeys && createHardwareKey(keyContext);
  const bluetoothButton =
    platform.bluetooth &&
    createBluetoothButton(createSourceContext('bluetooth'));
  const backgroundPtt = platform.backgroundPtt && createBackgroundPtt(platform);

  function setTesting(shouldTest) {
    isTesting = shouldTest;
    updateListening();
  }

  return {
    hardwareKey,
    bluetoothButton,
    backgroundPtt,
    supportsBroadcasts: platform.pttBroadcasts !== null,
    isAnyPressed,

    /** Until the returned function is called, no physical PTT transmits. */
    startTest() {
      radio.unkey();
      setTesting(true);
      return () => setTesting(false);
    },

    close: combineCleanups(
      store.subscribe(updateListening),
      platform.pttBroadcasts && bindPttBroadcasts(keyContext),
      hardwareKey?.close,
      bluetoothButton?.close,
      backgroundPtt?.close,
    ),
  };
}
