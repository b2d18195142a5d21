import {AccessibilityInfo, NativeModules, Platform} from 'react-native';
import Tts from 'react-native-tts';
import {createObservable} from '../utils/createObservable';

// A phone without a speech engine rejects every call. The screen shows the same text.
const ignoreSpeechFailure = () => {};

function interruptScreenReader() {
  if (Platform.OS === 'android') {
    NativeModules.OverlinkAccessibility.interruptScreenReader();
  } else {
    // VoiceOver has no stop call, but an unqueued announcement replaces its speech.
    AccessibilityInfo.announceForAccessibility(' ');
  }
}

/** Speaks through the screen reader while it is on, and through text-to-speech otherwise. */
export function createAnnouncements() {
  const isScreenReaderEnabled = createObservable(false);
  let stopCount = 0;

  AccessibilityInfo.isScreenReaderEnabled().then(
    isScreenReaderEnabled.setValue,
  );
  AccessibilityInfo.addEventListener(
    'screenReaderChanged',
    isScreenReaderEnabled.setValue,
  );

  async function speakText(text) {
    const initialStopCount = stopCount;
    await Tts.getInitStatus();
    // A transmission can begin while the speech engine starts.
    if (stopCount === initialStopCount) {
      await Tts.speak(text);
    }
  }

  return {
    canDetectScreenReader: true,
    isScreenReaderEnabled,

    announce(text) {
      if (isScreenReaderEnabled.getValue()) {
        AccessibilityInfo.announceForAccessibilityWithOptions(text, {
          queue: true,
        });
      } else {
        speakText(text).catch(ignoreSpeechFailure);
      }
    },

    stop() {
      stopCount++;
      Tts.stop(false).catch(ignoreSpeechFailure);
      if (isScreenReaderEnabled.getValue()) {
        interruptScreenReader();
      }
    },
  };
}
