import {convertSamplesToBytes} from '../../radio/audio/wav';
import {createObservable} from '../../utils/createObservable';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {SECOND_MS} from '../../utils/durations';
import {createStorageError} from '../storage/userStorage';
import {createMixer} from './createMixer';

const IDLE_STATE = {isRecording: false, startedAt: null};

/** Writes both sides of a contact to a WAV file as they arrive. */
export function createRecorder({recordings, files}) {
  const state = createObservable(IDLE_STATE);
  const lastError = createObservable(null);
  const enqueueTask = createTaskQueue();
  let activeSession = null;

  /** The first failed write stops the recording and keeps what was written. */
  function enqueueWrite(session, write) {
    return enqueueTask(async () => {
      try {
        if (!session.hasFailed) {
          await write();
        }
      } catch (error) {
        session.hasFailed = true;
        if (session === activeSession) {
          stop();
        }
        lastError.setValue(createStorageError(error));
      }
    });
  }

  async function start(target) {
    if (activeSession) {
      return;
    }
    const startedAt = Date.now();
    const mixer = createMixer(samples =>
      enqueueWrite(session, () =>
        files.appendBytes(
          session.recording.fileUri,
          convertSamplesToBytes(samples),
        ),
      ),
    );
    // Writes the end of a transmission without waiting for the next one.
    const flushTimer = setInterval(
      () => mixer.isIdle() && mixer.flush(),
      SECOND_MS,
    );
    const session = {mixer, flushTimer, recording: null, hasFailed: false};
    activeSession = session;
    state.setValue({isRecording: true, startedAt});
    await enqueueWrite(session, async () => {
      session.recording = await recordings.create(target, startedAt);
    });
  }

  /** Resolves to the recording, or to null if nothing was recorded. */
  async function stop() {
    const session = activeSession;
    activeSession = null;
    clearInterval(session?.flushTimer);
    session?.mixer.flush();
    state.setValue(IDLE_STATE);
    try {
      return await enqueueTask(() =>
        session?.recording ? recordings.finish(session.recording) : null,
      );
    } catch (error) {
      lastError.setValue(createStorageError(error));
      return null;
    }
  }

  return {
    state,
    start,
    stop,
    /** `side` is 'rx' or 'tx', and `samples` an Int16Array at 8 kHz. */
    writeSamples: (side, samples) => activeSession?.mixer.write(side, samples),
    onError: lastError.subscribe,
  };
}
