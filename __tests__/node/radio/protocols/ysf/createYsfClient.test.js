import {getSilenceFrame} from '../../../../../src/radio/codecs';
import {encodeVwVoiceChannel} from '../../../../../src/radio/fec/ysfVoiceChannel';
import {createStreamWriter} from '../../../../../src/radio/protocols/ysf/createStreamWriter';
import {
  DataType,
  FrameType,
  buildDataChannel,
  buildRadioFrame,
} from '../../../../../src/radio/protocols/ysf/radioFrames';
import {buildDataPacket} from '../../../../../src/radio/protocols/ysf/ysfPackets';
import {
  describeWholeStream,
  isListener,
  isLogin,
  isSender,
  isVoice,
  listHex,
  readCapture,
  replayToClient,
  toHex,
  writeStream,
} from '../../../../helpers/radio/captures';
import {
  advanceTime,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

const NAMES = {callsign: 'N0CALL', gateway: 'N0CALL'};
const RECORDED_RADIO_MODEL = 0x2b;
const {expected, clientRows, serverRows} = readCapture(
  'ysf/voiceData',
  isSender,
);

const replayRows = (rows, targetId = '12345') =>
  replayToClient(rows, {target: {network: 'YSF', targetId}});
const connect = targetId => replayRows(serverRows.filter(isLogin), targetId);

async function receiveStreams(rows, targetId) {
  const {heard, replay} = await connect(targetId);
  await replay(rows.map(({packet}) => ({packet, timeMs: 0})));
  return heard.streams;
}

describe('sending', () => {
  test('writes the recorded transmission byte for byte', () => {
    const packets = writeStream(
      send =>
        createStreamWriter({
          ...NAMES,
          radioModel: RECORDED_RADIO_MODEL,
          sendFrame: fields => send(buildDataPacket({...NAMES, ...fields})),
        }),
      expected.voiceFrames,
    );

    expect(packets).toEqual(listHex(clientRows.filter(isVoice)));
  });

  test('matches the recorded session, but for the 2 frames that name a radio model', async () => {
    const {client, sent, transmit} = await connect();

    transmit(expected.voiceFrames);
    await client.disconnect();

    expect(
      listHex(clientRows).filter(hex => !listHex(sent).includes(hex)),
    ).toHaveLength(2);
  });
});

describe('receiving', () => {
  /** The packet names no source, as from a gateway that lost the header. */
  function createVoiceRow(fich, ...channels) {
    const radioFrame = buildRadioFrame(
      {frameType: FrameType.VOICE, frameNumber: 0, dgId: 0, ...fich},
      ...channels,
    );
    return {
      packet: buildDataPacket({
        ...NAMES,
        callsign: '??????????',
        radioFrame,
        frameIndex: 1,
      }),
    };
  }

  test.each([
    ['ysf/voiceData', 'ambe-ysf'],
    ['ysf/voiceWide', 'imbe'],
  ])('reports the talker, frames and end of %s', async (name, codecId) => {
    const capture = readCapture(name, isListener);

    expect(await receiveStreams(capture.serverRows)).toMatchObject([
      describeWholeStream(capture.expected.voiceFrames, {
        codecId,
        talker: {callsign: 'N0CALL'},
      }),
    ]);
  });

  test('reads the talker and frames of V/D mode 1', async () => {
    const frames = [1, 2, 3, 4, 5].map(byte => Buffer.alloc(9, byte));
    const row = createVoiceRow(
      {dataType: DataType.VD_MODE_1, lastFrameNumber: 5},
      buildDataChannel('**********G0XYZ-ND  '),
      frames,
    );

    expect(await receiveStreams([row])).toMatchObject([
      {
        codecId: 'ambe-dmr',
        talker: {callsign: 'G0XYZ'},
        frames: frames.map(toHex),
      },
    ]);
  });

  test('plays only the last two blocks of a VW subheader', async () => {
    const frame = Buffer.alloc(11, 1);
    const row = createVoiceRow(
      {dataType: DataType.VOICE_WIDE, lastFrameNumber: 1},
      Array(5).fill([]),
      Array(5).fill(encodeVwVoiceChannel(frame)),
    );

    const [{frames}] = await receiveStreams([row]);

    expect(frames).toEqual(
      [...Array(3).fill(getSilenceFrame('imbe')), frame, frame].map(toHex),
    );
  });

  test('ignores a data transmission', async () => {
    const channel = buildDataChannel('x'.repeat(20));
    const row = createVoiceRow(
      {dataType: DataType.DATA, lastFrameNumber: 1},
      channel,
      channel,
    );

    expect(await receiveStreams([row])).toEqual([]);
  });

  test('plays only the first of two simultaneous talkers', async () => {
    expect(
      await receiveStreams(readCapture('ysf/twoTalkers', isVoice).serverRows),
    ).toMatchObject([
      describeWholeStream(expected.voiceFrames.slice(0, 5), {
        talker: {callsign: 'N0CALL'},
      }),
    ]);
  });
});

describe('DG-ID', () => {
  test.each([
    ['12345/20', 1],
    ['12345', 1],
    ['12345/21', 0],
  ])('%s hears %i streams from DG-ID 20', async (targetId, expectedCount) => {
    const {sent, transmit} = await connect('12345/20');

    transmit(expected.voiceFrames);

    expect(await receiveStreams(sent, targetId)).toHaveLength(expectedCount);
  });

  test('asks the user to key up, and sends only the poll', async () => {
    const {heard, sent} = await connect('12345/20');

    expect(heard.notices).toMatchObject([{code: 'KEY_UP_TO_JOIN'}]);
    expect(listHex(sent)).toEqual([clientRows[0].hex]);
  });
});

describe('failures', () => {
  test('stays linked to a reflector that mutes its callsign', async () => {
    const {heard, isConnected} = await replayRows(
      readCapture('ysf/mutedCallsign', isSender).serverRows,
    );

    expect(isConnected()).toBe(true);
    expect(heard.error).toBeNull();
  });

  test('reports a silent drop as CONNECTION_LOST', async () => {
    const {heard} = await replayRows(readCapture('ysf/timeout').serverRows);
    expect(heard.error).toBeNull();

    await advanceTime(35000);

    expect(heard.error.code).toBe('CONNECTION_LOST');
  });
});
