import {ConnectionEvent, ConnectionState} from '../../src/radio/constants';
import {createFakeAudioInput} from '../fakes/createFakeAudioInput';
import {createHeadlessConnection} from './createHeadlessConnection';
import {openWavWriter} from './openWavWriter';
import {readInputWav} from './readInputWav';

const PTT_SOURCE = 'headless';
/** Some servers accept voice only a moment after they confirm the link. */
const KEY_UP_DELAY_MS = 300;
const PTT_RETRY_INTERVAL_MS = 100;

function reportChanges(connection, onReport) {
  let lastReportText = null;

  function reportStatus() {
    const {state, error} = connection.status.getValue();
    const talker = connection.talker.getValue();
    const fields = {
      state,
      talker: talker && {callsign: talker.callsign, dmrId: talker.dmrId},
      ...(error && {error: {code: error.code, message: error.message}}),
    };
    if (JSON.stringify(fields) !== lastReportText) {
      lastReportText = JSON.stringify(fields);
      onReport(fields);
    }
  }

  connection.status.subscribe(reportStatus);
  connection.on(ConnectionEvent.TALKER_START, reportStatus);
  connection.on(ConnectionEvent.TALKER_UPDATE, reportStatus);
  connection.on(ConnectionEvent.TALKER_END, reportStatus);
}

/** Tries PTT until it is accepted. Returns a function that stops trying. */
function transmitOnce(connection, audioInput, samples) {
  const timer = setInterval(() => {
    const {since} = connection.status.getValue();
    if (Date.now() - since < KEY_UP_DELAY_MS) {
      return;
    }
    connection.togglePtt(PTT_SOURCE);
    if (connection.getState() === ConnectionState.TX) {
      clearInterval(timer);
      audioInput.speak(samples, () => connection.releasePtt(PTT_SOURCE));
    }
  }, PTT_RETRY_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Resolves after `durationSec`, on ERROR, or when `signal` aborts. */
async function waitForEnd(connection, {durationSec, signal}) {
  let timer;
  await new Promise(resolve => {
    timer = setTimeout(resolve, durationSec * 1000);
    signal?.addEventListener('abort', resolve);
    connection.status.subscribe(({state}) => {
      if (state === ConnectionState.ERROR) {
        resolve();
      }
    });
  });
  clearTimeout(timer);
}

/**
 * Connects, transmits `inputWavPath` and records to `outputWavPath`. `options`
 * are those of parseHeadlessOptions, and optionally an AbortSignal, `signal`.
 * `onReport` receives each change of state or talker. Resolves to whether the
 * link was up at the end.
 */
export async function runHeadlessClient(options, onReport) {
  const {network, targetId, server, inputWavPath, outputWavPath} = options;
  const inputSamples = inputWavPath ? readInputWav(inputWavPath) : null;
  const wavWriter = outputWavPath ? openWavWriter(outputWavPath) : null;
  const audioInput = createFakeAudioInput();
  const connection = createHeadlessConnection(options, audioInput);

  reportChanges(connection, onReport);
  connection.on(ConnectionEvent.RECEIVED_AUDIO, samples =>
    wavWriter?.write(samples),
  );
  const stopTrying =
    inputSamples && transmitOnce(connection, audioInput, inputSamples);
  const ended = waitForEnd(connection, options);
  connection.connect({network, targetId, name: targetId, server});
  await ended;

  const {CONNECTED, RX, TX} = ConnectionState;
  const wasLinked = [CONNECTED, RX, TX].includes(connection.getState());
  stopTrying?.();
  if (connection.getState() !== ConnectionState.ERROR) {
    await connection.disconnect();
  }
  wavWriter?.close();
  return wasLinked;
}
