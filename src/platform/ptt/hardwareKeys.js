import {NativeModules} from 'react-native';
import EventEmitter from 'eventemitter3';
import KeyEvent from 'react-native-keyevent';

// PttKeyHandler.kt reports a key that has no key code as this offset plus its scan code.
const SCAN_CODE_OFFSET = 0x10000;
const FIRST_DESKTOP_KEY_CODE = 0x20000;
const SYMBOL_PREFIX = 'KEYCODE_';

function getKeyName(keyCode) {
  if (keyCode >= FIRST_DESKTOP_KEY_CODE) {
    return null;
  }
  if (keyCode >= SCAN_CODE_OFFSET) {
    return `Key ${keyCode - SCAN_CODE_OFFSET}`;
  }
  // The symbol of a manufacturer's own key is just its number.
  const symbol = NativeModules.OverlinkPttKeys.getKeySymbol(keyCode);
  if (!symbol.startsWith(SYMBOL_PREFIX)) {
    return `Key ${keyCode}`;
  }
  const words = symbol.slice(SYMBOL_PREFIX.length).replaceAll('_', ' ');
  return words[0] + words.slice(1).toLowerCase();
}

/** Android's keys. The native side drops repeats, and releases a key whose window loses focus. */
export function createHardwareKeys() {
  const {OverlinkPttKeys} = NativeModules;
  // react-native-keyevent holds only one listener for each direction.
  const emitter = new EventEmitter();
  KeyEvent.onKeyDownListener(({keyCode}) =>
    emitter.emit('key', {keyCode, isPressed: true}),
  );
  KeyEvent.onKeyUpListener(({keyCode}) =>
    emitter.emit('key', {keyCode, isPressed: false}),
  );

  return {
    defaultKeyCode: null,
    getKeyName,
    captureKeys: keyCodes => OverlinkPttKeys.captureKeys(keyCodes),
    setLearning: isLearning => OverlinkPttKeys.setLearning(isLearning),
    onKey(listener) {
      emitter.on('key', listener);
      return () => emitter.off('key', listener);
    },
  };
}
