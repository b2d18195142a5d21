import EventEmitter from 'eventemitter3';
import {onFocusLost} from '../focusLoss';
import {isControl, isInDialog, isTextEntry} from './eventTargets';

// The learned key syncs between devices. The offset keeps the browser's codes
// apart from Android's, so that a phone's key never keys the PC.
const KEY_CODE_OFFSET = 0x20000;
const SPACE_KEY_CODE = KEY_CODE_OFFSET + 32;
const F1_CODE = 112;
const F24_CODE = 135;
const KEY_NAMES = {
  17: 'Ctrl',
  19: 'Pause',
  32: 'Space',
  45: 'Insert',
  145: 'Scroll Lock',
};
const UNLEARNABLE_KEY_PATTERN =
  /^(Tab|Enter|Escape|Shift|Alt|Meta|CapsLock|Arrow.*| )$/;
const NON_TYPING_KEY_PATTERN = /^(F\d+|Pause|ScrollLock)$/;

function getKeyName(keyCode) {
  const browserCode = keyCode - KEY_CODE_OFFSET;
  if (browserCode < 0) {
    return null;
  }
  if (browserCode >= F1_CODE && browserCode <= F24_CODE) {
    return `F${browserCode - F1_CODE + 1}`;
  }
  const character = String.fromCharCode(browserCode);
  return (
    KEY_NAMES[browserCode] ??
    `Key ${/[0-9A-Z]/.test(character) ? character : browserCode}`
  );
}

function belongsToFocusedElement({key, target}) {
  if (isTextEntry(target)) {
    return !NON_TYPING_KEY_PATTERN.test(key);
  }
  return key === ' ' && (isControl(target) || isInDialog(target));
}

const isKeyCombination = event =>
  event.metaKey || event.altKey || (event.ctrlKey && event.key !== 'Control');

export function createHardwareKeys() {
  const emitter = new EventEmitter();
  const pressedKeyCodes = new Set();
  let capturedKeyCodes = [];
  let isLearning = false;

  function shouldCapture(event, keyCode) {
    if (event.repeat || isKeyCombination(event)) {
      return false;
    }
    return isLearning
      ? !UNLEARNABLE_KEY_PATTERN.test(event.key)
      : capturedKeyCodes.includes(keyCode) && !belongsToFocusedElement(event);
  }

  function handleKeyDown(event) {
    // macOS sends no keyup for a key that is released while Command is down.
    if (event.key === 'Meta') {
      releaseAllKeys();
    }
    const keyCode = KEY_CODE_OFFSET + event.keyCode;
    if (shouldCapture(event, keyCode)) {
      pressedKeyCodes.add(keyCode);
      emitter.emit('key', {keyCode, isPressed: true});
    }
    if (pressedKeyCodes.has(keyCode)) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  }

  function releaseKey(keyCode) {
    if (pressedKeyCodes.delete(keyCode)) {
      emitter.emit('key', {keyCode, isPressed: false});
    }
  }

  function releaseAllKeys() {
    pressedKeyCodes.forEach(releaseKey);
  }

  window.addEventListener('keydown', handleKeyDown, {capture: true});
  window.addEventListener(
    'keyup',
    event => releaseKey(KEY_CODE_OFFSET + event.keyCode),
    {capture: true},
  );
  onFocusLost(releaseAllKeys);

  return {
    defaultKeyCode: SPACE_KEY_CODE,
    getKeyName,
    captureKeys(keyCodes) {
      capturedKeyCodes = keyCodes;
    },
    setLearning(shouldLearn) {
      isLearning = shouldLearn;
    },
    onKey(listener) {
      emitter.on('key', listener);
      return () => emitter.off('key', listener);
    },
  };
}
