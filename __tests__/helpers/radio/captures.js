import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createFakeNetwork} from '../../../dev/fakes/createFakeNetwork';
import {PROTOCOLS} from '../../../src/radio/protocols';
import {TEST_SETTINGS, TEST_STATION} from './createTestRadio';
import {advanceTime} from './fakeTime';

const CAPTURE_DIRECTORY = path.join(__dirname, '../../fixtures/captures');
const SERVER_ADDRESS = '127.0.0.4';

export const toHex = bytes => Buffer.from(bytes).toString('hex');
export const listHex = rows => rows.map(({packet}) => toHex(packet));

// Row filters. In a recording, client A transmits and client B listens.
export const isSender = row => row.client === 'A' && !row.refusedAttempt;
export const isListener = row => row.client === 'B';
export const isRefused = row => row.refusedAttempt;
export const isLogin = row => ['connect', 'accept'].includes(row.kind);
export const isVoice = row => ['header', 'voice', 'end'].includes(row.kind);

/**
 * Reads a recorded exchange. Its first line names the programs at both ends and
 * holds `expected`; each further line is a packet. Where several clients took
 * part, `filterRow` picks one. Returns `{expected, rows, serverRows, clientRows}`.
 */
export function readCapture(name, filterRow = () => true) {
  const [{expected}, ...allRows] = readFileSync(
    path.join(CAPTURE_DIRECTORY, `${name}.jsonl`),
    'utf8',
  )
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  const rows = allRows
    .map(row => ({...row, packet: Buffer.from(row.hex, 'hex')}))
    .filter(filterRow);
  return {
    expected,
    rows,
    serverRows: rows.filter(row => row.direction === 'server_to_client'),
    clientRows: rows.filter(row => row.direction === 'client_to_server'),
  };
}

/** Returns a client listener and the `heard` object that it fills. */
export function createRecordingListener() {
  const heard = {streams: [], stationInfos: [], notices: [], error: null};
  const getStream = () => heard.streams[heard.streams.length - 1];
  const listener = {
    onStreamStart: ({codecId, talker}) =>
      heard.streams.push({
        codecId,
        talker: {...talker},
        frames: [],
        frameIndices: [],
        positions: [],
        hasEnded: false,
      }),
    onTalker: fields => Object.assign(getStream().talker, fields),
    onPosition: position => getStream().positions.push(position),
    onVoiceFrame(frameIndex, frame) {
      getStream().frameIndices.push(frameIndex);
      getStream().frames.push(toHex(frame));
    },
    onStreamEnd() {
      getStream().hasEnded = true;
    },
    onStationInfo: text => heard.stationInfos.push(text),
    onNotice: notice => heard.notices.push(notice),
    onClose(error) {
      heard.error ??= error;
    },
  };
  return {listener, heard};
}

/**
 * Starts connecting a real protocol client to a server that the test plays.
 * `sent` lists the client's `{packet, port}`. `heard.error` is the first failure,
 * whether `connect` rejected with it or the client closed with it.
 */
export async function startClient({
  target,
  station,
  settings,
  networkConfig = {},
  port = 17000,
  endpoint = {address: SERVER_ADDRESS, port},
  network = createFakeNetwork(),
}) {
  const {listener, heard} = createRecordingListener();
  const sent = [];
  const clientSockets = new Map();
  network.setRouter(({packet, source, destination}) => {
    clientSockets.set(destination.port, source);
    sent.push({packet, port: destination.port});
    return [];
  });
  const client = PROTOCOLS[target.network].createClient({
    platform: network,
    target,
    endpoint,
    station: {...TEST_STATION, ...station},
    settings: {...TEST_SETTINGS, ...settings},
    networkConfig,
    listener,
  });
  let isConnected = false;
  client.connect().then(() => {
    isConnected = true;
  }, listener.onClose);
  await advanceTime(0);

  /** A port that the client has not sent from is answered on the same number. */
  function deliver(packet, serverPort = port) {
    network.deliverDatagram({
      packet,
      source: {address: SERVER_ADDRESS, port: serverPort},
      destination: clientSockets.get(serverPort) ?? {
        address: '127.0.0.1',
        port: serverPort,
      },
    });
  }

  /** Delivers `rows` with their recorded spacing. */
  async function replay(rows, adaptPacket = packet => packet) {
    for (const [index, row] of rows.entries()) {
      deliver(adaptPacket(row.packet), row.port);
      await advanceTime((rows[index + 1] ?? row).timeMs - row.timeMs);
    }
  }

  function transmit(hexFrames) {
    client.startTransmit();
    hexFrames.forEach(hex => client.sendVoiceFrame(Buffer.from(hex, 'hex')));
    client.stopTransmit();
  }

  return {
    client,
    heard,
    sent,
    deliver,
    replay,
    transmit,
    isConnected: () => isConnected,
  };
}

/** Starts a client with the `options` of startClient, and delivers `rows` to it. */
export async function replayToClient(rows, options) {
  const fixture = await startClient(options);
  await fixture.replay(rows);
  return fixture;
}

/** Returns the hex packets that the writer `createWriter(send)` makes of `hexFrames`. */
export function writeStream(createWriter, hexFrames) {
  const hexPackets = [];
  const writer = createWriter(packet => hexPackets.push(toHex(packet)));
  hexFrames.forEach(hex => writer.addFrame(Buffer.from(hex, 'hex')));
  writer.finish();
  return hexPackets;
}

/** Returns the streams that the reader `createReader(listener)` finds in `hexPackets`. */
export function readStreams(createReader, hexPackets) {
  const {listener, heard} = createRecordingListener();
  const reader = createReader(listener);
  hexPackets.forEach(hex => reader.handlePacket(Buffer.from(hex, 'hex')));
  return heard.streams;
}

/** Describes a stream that delivered all of `frames` in order and then ended. */
export function describeWholeStream(frames, fields) {
  return {frames, frameIndices: [...frames.keys()], hasEnded: true, ...fields};
}

/** Makes `createRandomId(maxValue)` return `id`, to match a recorded stream. */
export function mockRandomId(id, maxValue) {
  jest.spyOn(Math, 'random').mockReturnValueOnce((id - 0.5) / maxValue);
}
