import {createAudioInput} from './createAudioInput';
import {createPlayback} from './createPlayback';
import {createSessionController} from './createSessionController';

const CONNECTION_HOLDER = 'connection';

/** Returns the audioInput, audioOutput and audioSession adapters on one system's `driver`. */
export function createPhoneAudio({driver, reportError}) {
  const playback = createPlayback();
  const session = createSessionController({driver, playback, reportError});

  function openStream() {
    const stream = playback.openStream();
    session.acquire(stream).catch(reportError);
    return {
      ...stream,
      close() {
        stream.close();
        session.release(stream);
      },
    };
  }

  return {
    audioInput: createAudioInput(session),
    audioOutput: {openStream},
    audioSession: {
      routes: session.routes,
      microphones: null,
      selectRoute: session.selectRoute,
      activate: () => session.acquire(CONNECTION_HOLDER, {shouldReclaim: true}),
      deactivate: () => session.release(CONNECTION_HOLDER),
      onInterruption: listener =>
        session.isInterrupted.subscribe(isInterrupted =>
          listener(isInterrupted),
        ),
    },
  };
}
