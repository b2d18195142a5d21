import {
  closeSync,
  constants,
  openSync,
  writeFileSync,
  writeSync,
} from 'node:fs';
import {nodeDns, nodeSockets} from '../../../../desktop/host/nodeSockets';
import {startEchoLinkDirectory} from '../../../../dev/reflectors/echolink/startEchoLinkDirectory';
import {nodeTransport} from '../../../../dev/reflectors/nodeTransport';
import {startFrameClock} from '../../../../dev/startFrameClock';
import {
  convertBytesToSamples,
  convertSamplesToBytes,
} from '../../../../src/radio/audio/wav';
import {createTestRadio} from '../../../helpers/radio/createTestRadio';
import {
  createTemporaryDirectory,
  startProgram,
  waitUntil,
} from '../../../helpers/radio/peerPrograms';
import {
  concatSamples,
  createTone,
  measureToneMs,
} from '../../../helpers/radio/signals';

// Both ends need ports 5198 and 5199, so each has its own loopback address.
const CLIENT_ADDRESS = '127.0.0.2';
const SVXLINK_ADDRESS = '127.0.0.3';
const DIRECTORY_ADDRESS = '127.0.0.4';
// SvxLink's simulated radio exchanges 16 kHz PCM over UDP.
const RECEIVER_AUDIO = {address: SVXLINK_ADDRESS, port: 10002};
const TRANSMITTER_AUDIO = {address: CLIENT_ADDRESS, port: 10003};
const CARD_SAMPLE_RATE = 16000;
const SQUELCH_OPEN_COMMAND = 'O';

const formatConfig = squelchPath => `
[GLOBAL]
LOGICS=SimplexLogic
CARD_SAMPLE_RATE=${CARD_SAMPLE_RATE}
CARD_CHANNELS=1
[SimplexLogic]
TYPE=Simplex
RX=Rx1
TX=Tx1
MODULES=ModuleEchoLink
CALLSIGN=N0TEST
EVENT_HANDLER=/usr/share/svxlink/events.tcl
[Rx1]
TYPE=Local
AUDIO_DEV=udp:${RECEIVER_AUDIO.address}:${RECEIVER_AUDIO.port}
AUDIO_CHANNEL=0
SQL_DET=PTY
PTY_PATH=${squelchPath}
DTMF_DEC_TYPE=INTERNAL
[Tx1]
TYPE=Local
AUDIO_DEV=udp:${TRANSMITTER_AUDIO.address}:${TRANSMITTER_AUDIO.port}
AUDIO_CHANNEL=0
PTT_TYPE=NONE
[ModuleEchoLink]
NAME=EchoLink
ID=2
SERVERS=${DIRECTORY_ADDRESS}
CALLSIGN=N0TEST-R
PASSWORD=example
SYSOPNAME=Example
LOCATION=Example Town
DESCRIPTION="Example station"
BIND_ADDR=${SVXLINK_ADDRESS}
MAX_QSOS=4
MAX_CONNECTIONS=5
`;

const files = createTemporaryDirectory();
const transmittedBlocks = [];
let directory;
let audioSocket;
let svxlink;
let radio;

const isSvxLinkIdle = () =>
  radio.connection.getState() === 'CONNECTED' &&
  svxlink
    .getOutput()
    .match(/transmitter \w+/g)
    ?.pop() !== 'transmitter ON';

beforeAll(async () => {
  directory = await startEchoLinkDirectory({
    transport: nodeTransport,
    host: DIRECTORY_ADDRESS,
    port: 5200,
    password: 'example',
    stations: [
      {
        callsign: 'N0CALL',
        location: '',
        nodeNumber: 1,
        address: CLIENT_ADDRESS,
      },
      {
        callsign: 'N0TEST-R',
        location: '',
        nodeNumber: 2,
        address: SVXLINK_ADDRESS,
      },
    ],
  });
  audioSocket = await nodeSockets.openUdpSocket({
    localAddress: TRANSMITTER_AUDIO.address,
    localPort: TRANSMITTER_AUDIO.port,
    onMessage: bytes => transmittedBlocks.push(convertBytesToSamples(bytes)),
    onError: console.error,
  });
  const configPath = files.getPath('svxlink.conf');
  writeFileSync(configPath, formatConfig(files.getPath('squelch')));
  svxlink = await startProgram('svxlink', [`--config=${configPath}`]);
  await waitUntil(() => svxlink.getOutput().includes('status changed to ON'));

  radio = createTestRadio({
    network: {sockets: nodeSockets, dns: nodeDns},
    networkConfig: {
      localAddress: CLIENT_ADDRESS,
      echoLinkDirectoryServers: [DIRECTORY_ADDRESS],
    },
  });
  await radio.connection.connect({network: 'ECHOLINK', targetId: 'N0TEST-R'});
  // SvxLink greets each caller.
  await waitUntil(() => radio.events.TALKER_END.length > 0);
});

beforeEach(() => waitUntil(isSvxLinkIdle));

afterAll(async () => {
  await radio?.connection.disconnect();
  await Promise.all([
    svxlink?.stop(),
    audioSocket?.close(),
    directory?.close(),
  ]);
  files.remove();
});

test('shows the station’s name and information', () => {
  expect(radio.events.TALKER_END[0]).toMatchObject({
    callsign: 'N0TEST-R',
    name: 'Example',
  });
  expect(radio.connection.stationInfo.getValue()).toContain('N0CALL');
});

test('SvxLink transmits our audio', async () => {
  radio.speak(createTone(1000, 1500));
  await waitUntil(
    () => radio.events.TRANSMIT_END.length > 0 && isSvxLinkIdle(),
  );

  expect(
    measureToneMs(concatSamples(transmittedBlocks), 1000, CARD_SAMPLE_RATE),
  ).toBeGreaterThan(1300);
});

test('we hear what SvxLink receives', async () => {
  const block = convertSamplesToBytes(
    createTone(600, 20, {sampleRate: CARD_SAMPLE_RATE}),
  );
  const measureHeardMs = () =>
    measureToneMs(concatSamples(radio.events.RECEIVED_AUDIO), 600);

  // SvxLink can miss a single command, so it is repeated.
  const squelch = openSync(
    files.getPath('squelch'),
    constants.O_WRONLY | constants.O_NOCTTY,
  );
  const stopTone = startFrameClock(20, () => {
    writeSync(squelch, SQUELCH_OPEN_COMMAND);
    audioSocket.send(block, RECEIVER_AUDIO);
  });
  await waitUntil(() => measureHeardMs() >= 1000).finally(stopTone);
  closeSync(squelch);

  expect(radio.connection.talker.getValue()).toMatchObject({
    callsign: 'N0TEST-R',
  });
});
