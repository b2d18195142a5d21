import {createStreamWriter} from '../../../../../src/radio/protocols/ysf/createStreamWriter';
import {buildVoicePacket} from '../../../../../src/radio/protocols/ysf/fcsPackets';
import {
  describeWholeStream,
  isVoice,
  listHex,
  readCapture,
  replayToClient,
  writeStream,
} from '../../../../helpers/radio/captures';
import {installFakeTimers} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

const RECORDED_RADIO_MODEL = 0x2b;
const {expected, clientRows, serverRows} = readCapture('ysf/fcs');
const voiceRows = clientRows.filter(isVoice);

const connect = () =>
  replayToClient(serverRows.slice(0, 1), {
    target: {network: 'FCS', targetId: expected.room},
  });

test('writes the recorded transmission byte for byte', () => {
  const packets = writeStream(
    send =>
      createStreamWriter({
        callsign: 'N0CALL',
        gateway: 'N0CALL',
        radioModel: RECORDED_RADIO_MODEL,
        sendFrame: ({radioFrame}) =>
          send(buildVoicePacket(radioFrame, expected.room)),
      }),
    expected.voiceFrames,
  );

  expect(packets).toEqual(listHex(voiceRows));
});

test('matches the recorded session, but for the packets that name hardware', async () => {
  const {client, sent, transmit} = await connect();

  transmit(expected.voiceFrames);
  await client.disconnect();

  const unmatchedRows = clientRows.filter(
    ({hex}) => !listHex(sent).includes(hex),
  );
  expect(unmatchedRows.map(({kind}) => kind)).toEqual([
    'other',
    'voice',
    'voice',
  ]);
});

test('describes itself as Overlink, without a transmitter', async () => {
  const {sent} = await connect();

  expect(sent[1].packet.toString()).toBe(
    '000000000000000000AA00AAOverlink    3100001'.padEnd(100),
  );
});

test.each([
  ['with', 0],
  ['without', 1],
])(
  'reports the talker, frames and end %s the header',
  async (description, firstRowIndex) => {
    const {heard, replay} = await connect();

    await replay(voiceRows.slice(firstRowIndex));

    expect(heard.streams).toMatchObject([
      describeWholeStream(expected.voiceFrames, {talker: {callsign: 'N0CALL'}}),
    ]);
  },
);

test('numbers lost and late packets by their FICH', async () => {
  const {heard, replay} = await connect();

  await replay([6, 9, 8].map(index => ({...voiceRows[index], timeMs: 0})));

  expect(
    heard.streams[0].frameIndices.filter(index => index % 5 === 0),
  ).toEqual([0, 15, 10]);
});
