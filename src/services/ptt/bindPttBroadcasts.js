import {combineCleanups} from '../../utils/combineCleanups';

/** Any app can send these broadcasts, so they are opt-in and heard only while listening. */
export function bindPttBroadcasts({
  platform: {pttBroadcasts},
  deviceSettings,
  isListening,
  setPressed,
}) {
  let stopListening = null;

  function setRegistered(shouldRegister) {
    if (shouldRegister && !stopListening) {
      stopListening = pttBroadcasts.listen(setPressed);
    } else if (!shouldRegister && stopListening) {
      stopListening();
      stopListening = null;
      setPressed(false);
    }
  }

  const applySettings = () =>
    setRegistered(
      isListening.getValue() &&
        deviceSettings.values.getValue().isPttBroadcastEnabled,
    );

  return combineCleanups(
    isListening.subscribe(applySettings),
    deviceSettings.values.subscribe(applySettings),
    () => setRegistered(false),
  );
}
