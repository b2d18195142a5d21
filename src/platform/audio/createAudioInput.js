import {AudioRecorder} from 'react-native-audio-api';

// The library's resampler aliases on Android, so the radio engine decimates to 8 kHz itself.
const CAPTURE_OPTIONS = {sampleRate: 48000, bufferLength: 960, channelCount: 1};

/** The recorder returns its failures instead of throwing them. */
function assertSuccess({status, message}) {
  if (status === 'error') {
    throw new Error(`Audio capture failed: ${message}`);
  }
}

export function createAudioInput(session) {
  let recorder = null;

  async function stopCapture() {
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    await recorder.stop();
    await session.release(recorder);
  }

  async function startCapture({onSamples, onError}) {
    recorder ??= new AudioRecorder();
    try {
      await session.acquire(recorder);
      recorder.onError(({message}) => onError(new Error(message)));
      assertSuccess(
        recorder.onAudioReady(CAPTURE_OPTIONS, ({buffer}) =>
          onSamples(buffer.getChannelData(0)),
        ),
      );
      assertSuccess(await recorder.start());
    } catch (error) {
      await stopCapture();
      throw error;
    }
  }

  return {
    sampleRate: CAPTURE_OPTIONS.sampleRate,
    start: startCapture,
    stop: stopCapture,
  };
}
