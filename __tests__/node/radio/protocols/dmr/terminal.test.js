// No server or recording of this protocol is public. The packets here are laid
// out from BrandMeister's Rewind.h, without the client's packet functions.
import {
  describeWholeStream,
  listHex,
  replayToClient,
  toHex,
} from '../../../../helpers/radio/captures';
import {
  advanceTime,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

const FRAMES = ['11', '22', '33'].map(byte => byte.repeat(9));
const GROUP_CALL = '00000000005b12d687000000';

const formatPacket = (typeAndFlags, sequenceNumber, payload = '') =>
  toHex('REWIND01') +
  typeAndFlags +
  toHex([sequenceNumber, 0, 0, 0, payload.length / 2, 0]) +
  payload;
const formatHeader = (sequenceNumber, call = GROUP_CALL) =>
  formatPacket('11090100', sequenceNumber, call);
const formatAudio = sequenceNumber =>
  formatPacket('20090100', sequenceNumber, FRAMES.join(''));
const formatEmbeddedData = (sequenceNumber, payload) =>
  formatPacket('27090100', sequenceNumber, payload);

const CHALLENGE = formatPacket('02000000', 0, 'fff62808');
const LOGIN_REPLIES = [
  CHALLENGE,
  formatPacket('00000000', 1),
  formatPacket('01090000', 2),
];
const TERMINATOR = formatPacket('12090100', 99);

const replayPackets = (hexPackets, targetId = '91') =>
  replayToClient(
    hexPackets.map(hex => ({timeMs: 0, packet: Buffer.from(hex, 'hex')})),
    {
      target: {network: 'DMR_BM', targetId},
      station: {
        dmrId: 1234567,
        dmrIdSuffix: 1,
        credential: {secret: 'example-password'},
      },
    },
  );

async function receiveStreams(...hexPackets) {
  const {heard} = await replayPackets([...LOGIN_REPLIES, ...hexPackets]);
  return heard.streams;
}

describe('sending', () => {
  test('logs in as Overlink with the unsuffixed ID, and subscribes', async () => {
    const {sent, isConnected} = await replayPackets(LOGIN_REPLIES);

    expect(listHex(sent)).toEqual([
      formatPacket('00000000', 0, `87d6120021${toHex('Overlink')}`),
      formatPacket(
        '03000000',
        1,
        'e742de7e02cb314bee14ebaeae41af382e627597708a9a600f103421948e5b53',
      ),
      formatPacket('01090000', 2, '070000005b000000'),
    ]);
    expect(isConnected()).toBe(true);
  });

  test('sends a header, audio padded with silence and a terminator', async () => {
    const {sent, transmit} = await replayPackets(LOGIN_REPLIES);

    transmit([...FRAMES, FRAMES[0]]);

    expect(listHex(sent.slice(3))).toEqual([
      formatHeader(0),
      formatAudio(1),
      formatPacket('20090100', 2, FRAMES[0] + 'b9e881526173002a6b'.repeat(2)),
      formatPacket('12090100', 3, GROUP_CALL),
    ]);
  });

  test('calls the parrot privately, without a subscription', async () => {
    const {sent, client} = await replayPackets(LOGIN_REPLIES, '9990');

    client.startTransmit();

    expect(listHex(sent.slice(2))).toEqual([
      formatHeader(0, '03000000270612d687000000'),
    ]);
  });
});

describe('receiving', () => {
  test('reports the talker, alias, frames and end', async () => {
    const alias = formatEmbeddedData(2, `04004c${toHex('N0CALL')}`);

    expect(
      await receiveStreams(
        formatHeader(0),
        formatAudio(1),
        alias,
        formatAudio(3),
        TERMINATOR,
      ),
    ).toMatchObject([
      describeWholeStream([...FRAMES, ...FRAMES], {
        talker: {dmrId: 1234567, callsign: 'N0CALL'},
      }),
    ]);
  });

  test('numbers lost and late audio by its position in the call', async () => {
    const [{frameIndices}] = await receiveStreams(
      formatAudio(1),
      formatEmbeddedData(3, GROUP_CALL),
      formatAudio(5),
      formatAudio(2),
    );

    expect(frameIndices).toEqual([0, 1, 2, 9, 10, 11, 3, 4, 5]);
  });

  test('names the talker of a call in progress from its embedded data', async () => {
    expect(
      await receiveStreams(formatAudio(7), formatEmbeddedData(8, GROUP_CALL)),
    ).toMatchObject([{talker: {dmrId: 1234567}}]);
  });

  test('starts the next call when a terminator was lost', async () => {
    const nextHeader = formatHeader(2, '00000000005b12d688000000');

    expect(
      await receiveStreams(formatHeader(0), formatAudio(1), nextHeader),
    ).toMatchObject([
      {talker: {dmrId: 1234567}, hasEnded: true},
      {talker: {dmrId: 1234568}},
    ]);
  });
});

describe('failures', () => {
  test.each([
    ['repeated challenges', Array(4).fill(CHALLENGE), 'LOGIN_REFUSED'],
    [
      'a challenge after the login',
      [...LOGIN_REPLIES, CHALLENGE],
      'CONNECTION_LOST',
    ],
    ['silence', [], 'NO_ANSWER'],
  ])('reports %s', async (description, hexPackets, expectedCode) => {
    const {heard} = await replayPackets(hexPackets);

    await advanceTime(8000);

    expect(heard.error.code).toBe(expectedCode);
  });
});
