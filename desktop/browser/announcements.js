import {createObservable} from '../../src/utils/createObservable';

/** A browser cannot detect a screen reader, so a setting drives `isScreenReaderEnabled`. */
export function createAnnouncements() {
  const isScreenReaderEnabled = createObservable(false);
  const liveRegion = document.getElementById('announcements');
  // The first call starts loading the voices.
  speechSynthesis.getVoices();

  return {
    canDetectScreenReader: false,
    isScreenReaderEnabled,

    announce(text) {
      if (
        isScreenReaderEnabled.getValue() ||
        speechSynthesis.getVoices().length === 0
      ) {
        liveRegion.replaceChildren(
          Object.assign(document.createElement('p'), {textContent: text}),
        );
      } else {
        speechSynthesis.speak(new SpeechSynthesisUtterance(text));
      }
    },

    stop: () => speechSynthesis.cancel(),
  };
}
