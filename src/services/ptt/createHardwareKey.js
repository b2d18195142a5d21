import {combineCleanups} from '../../utils/combineCleanups';
import {createObservable} from '../../utils/createObservable';

export function createHardwareKey({
  platform: {hardwareKeys},
  settings,
  deviceSettings,
  isListening,
  setPressed,
  reportError,
}) {
  const state = createObservable({keyName: null, isLearning: false});
  let capturedKeyCodes = [];
  let pressedKeyCode = null;
  let isLearning = false;

  /** A key learned on another kind of device leaves this device's own key in use. */
  function getLearnedKeyCode() {
    const {pttKeyCode} = settings.values.getValue();
    if (!pttKeyCode) {
      return null;
    }
    return hardwareKeys.getKeyName(pttKeyCode)
      ? pttKeyCode
      : (deviceSettings.values.getValue().learnedKeyCode ?? null);
  }

  function captureKeys(keyCodes) {
    capturedKeyCodes = keyCodes;
    hardwareKeys.captureKeys(keyCodes);
    // The release of a key that is no longer captured would never arrive.
    if (pressedKeyCode !== null && !keyCodes.includes(pressedKeyCode)) {
      pressedKeyCode = null;
      setPressed(false);
    }
  }

  function applySettings() {
    const keyCode = getLearnedKeyCode();
    captureKeys(
      isListening.getValue()
        ? [keyCode, hardwareKeys.defaultKeyCode].filter(Boolean)
        : [],
    );
    state.setValue({
      keyName: keyCode && hardwareKeys.getKeyName(keyCode),
      isLearning,
    });
  }

  function setLearning(shouldLearn) {
    isLearning = shouldLearn;
    hardwareKeys.setLearning(shouldLearn);
    applySettings();
  }

  const saveKeyCode = keyCode =>
    Promise.all([
      settings.update({pttKeyCode: keyCode}),
      deviceSettings.update({learnedKeyCode: keyCode}),
    ]);

  function handleKey({keyCode, isPressed}) {
    if (isLearning && isPressed) {
      setLearning(false);
      saveKeyCode(keyCode).catch(reportError);
    } else if (capturedKeyCodes.includes(keyCode)) {
      pressedKeyCode = isPressed ? keyCode : null;
      setPressed(isPressed);
    }
  }

  applySettings();

  return {
    state,
    hasDefaultKey: hardwareKeys.defaultKeyCode !== null,
    startLearning: () => setLearning(true),
    stopLearning: () => setLearning(false),
    forgetKey: () => saveKeyCode(null),
    close: combineCleanups(
      hardwareKeys.onKey(handleKey),
      ...[settings.values, deviceSettings.values, isListening].map(source =>
        source.subscribe(applySettings),
      ),
      () => captureKeys([]),
    ),
  };
}
