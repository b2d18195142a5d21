import path from 'node:path';
import {ConnectionEvent, ConnectionState} from '../../src/radio/constants';
import {createObservable} from '../../src/utils/createObservable';
import {formatServerAddress} from '../../src/utils/serverAddress';
import {LOOPBACK_HOST} from '../emulators/constants';
import {createFakeAudioInput} from '../fakes/createFakeAudioInput';
import {createHeadlessConnection} from '../headless/createHeadlessConnection';
import {readWavFile} from '../readWavFile';
import {
  findLocalServer,
  getLocalEndpoint,
  getLocalNetworkConfig,
} from '../reflectors/localServers';
import {STATIONS} from '../reflectors/stations';
import {waitForValue} from '../waitForValue';

const PTT_SOURCE = 'script';

export const SPEECH_WAV_PATH = path.resolve(
  __dirname,
  '../reflectors/clips/G0XYZ.wav',
);

/** Connects another operator's client to `target` on the local reflectors. */
export async function startRemoteStation({
  ports,
  target,
  station = STATIONS[0],
}) {
  const reflectors = {host: LOOPBACK_HOST, portBase: ports.reflectors};
  const {allStarAuthUrl, echoLinkDirectoryServers} =
    getLocalNetworkConfig(reflectors);
  const {credential} = findLocalServer(target);
  const server = formatServerAddress(getLocalEndpoint(target, reflectors));
  const audioInput = createFakeAudioInput();
  const speech = readWavFile(SPEECH_WAV_PATH);
  const connection = createHeadlessConnection(
    {
      callsign: station.callsign,
      dmrId: station.dmrId,
      username: credential?.username,
      password: credential?.secret,
      authUrl: allStarAuthUrl,
      directoryServer: echoLinkDirectoryServers[0],
      localAddress: LOOPBACK_HOST,
      localPort: 0,
    },
    audioInput,
  );

  const receivedSamples = [];
  const lastReception = createObservable(null);
  connection.on(ConnectionEvent.RECEIVED_AUDIO, samples =>
    receivedSamples.push(...samples),
  );
  connection.on(ConnectionEvent.TALKER_END, talker =>
    lastReception.setValue({
      talker,
      samples: Int16Array.from(receivedSamples.splice(0)),
    }),
  );

  const waitUntilQuiet = () =>
    waitForValue(
      connection.status,
      ({state}) => state === ConnectionState.CONNECTED,
    );
  const repeatSpeech = () => audioInput.speak(speech, repeatSpeech);

  connection.connect({...target, name: target.targetId, server});
  await waitUntilQuiet();

  return {
    async startTalking() {
      await waitUntilQuiet();
      connection.pressPtt(PTT_SOURCE);
      repeatSpeech();
    },
    async stopTalking() {
      connection.releasePtt(PTT_SOURCE);
      await waitUntilQuiet();
    },
    /** Resolves to the `talker` and `samples` of the last transmission heard. */
    waitForReception: () => waitForValue(lastReception, Boolean),
    close: () => connection.disconnect(),
  };
}
