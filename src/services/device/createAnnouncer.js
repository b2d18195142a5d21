const MAX_DEFERRED_COUNT = 3;

/** Speaks through the screen reader or text-to-speech, but never into a transmission. */
export function createAnnouncer(announcements) {
  let isTransmitting = false;
  let deferredTexts = [];

  function announce(text) {
    if (isTransmitting) {
      deferredTexts = [...deferredTexts, text].slice(-MAX_DEFERRED_COUNT);
    } else {
      announcements.announce(text);
    }
  }

  return {
    canDetectScreenReader: announcements.canDetectScreenReader,
    isScreenReaderEnabled: announcements.isScreenReaderEnabled,
    announce,

    /** For text that sighted users read on screen. */
    announceToScreenReader(text) {
      if (announcements.isScreenReaderEnabled.getValue()) {
        announce(text);
      }
    },

    suspendSpeech() {
      isTransmitting = true;
      announcements.stop();
    },

    resumeSpeech() {
      isTransmitting = false;
      if (deferredTexts.length > 0) {
        announce(deferredTexts.join('. '));
        deferredTexts = [];
      }
    },
  };
}
