import {getSilenceFrame} from '../../../../../src/radio/codecs';
import {
  createStreamReader,
  createStreamWriter,
} from '../../../../../src/radio/protocols/p25/streams';
import {
  describeWholeStream,
  isListener,
  isLogin,
  isSender,
  isVoice,
  listHex,
  readCapture,
  readStreams,
  replayToClient,
  toHex,
  writeStream,
} from '../../../../helpers/radio/captures';
import {installFakeTimers} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

const {expected, clientRows, serverRows} = readCapture('p25/voice', isSender);

const connect = () =>
  replayToClient(serverRows.filter(isLogin), {
    target: {network: 'P25', targetId: '10200'},
    station: {dmrId: 1234567},
  });

test('matches the recorded client byte for byte, from link to unlink', async () => {
  const {client, sent, transmit} = await connect();

  transmit(expected.voiceFrames);
  await client.disconnect();

  expect(listHex(sent)).toEqual(
    listHex(clientRows.filter(row => row.kind !== 'keep_alive')),
  );
});

test('pads a transmission with silence to the end of an LDU2', async () => {
  const {sent, transmit} = await connect();
  const frames = expected.voiceFrames.slice(0, 3);

  transmit(frames);

  const padding = Array(15).fill(toHex(getSilenceFrame('imbe')));
  expect(readStreams(createStreamReader, listHex(sent))).toMatchObject([
    describeWholeStream([...frames, ...padding]),
  ]);
});

test.each([
  ['p25/voice', 90, {dmrId: 1234567}],
  ['p25/twoTalkers', 3, {}],
])(
  'reports the talker, frames and end of %s',
  async (name, frameCount, talker) => {
    const {heard, replay} = await connect();

    await replay(readCapture(name, isListener).serverRows.filter(isVoice));

    expect(heard.streams).toMatchObject([
      describeWholeStream(expected.voiceFrames.slice(0, frameCount), {
        codecId: 'imbe',
        talker,
      }),
    ]);
  },
);

test('starts a stream for the next talker when a terminator was lost', () => {
  const packets = [2340001, 5050001].flatMap(dmrId =>
    writeStream(
      send => createStreamWriter({talker: {dmrId}, talkgroup: 10200, send}),
      expected.voiceFrames,
    ).slice(0, -1),
  );

  expect(readStreams(createStreamReader, packets)).toMatchObject([
    {talker: {dmrId: 2340001}},
    {talker: {dmrId: 5050001}},
  ]);
});
