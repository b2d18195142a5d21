import {
  readAddress,
  writeAddress,
} from '../../../../../src/radio/protocols/m17/address';
import {parseControlPacket} from '../../../../../src/radio/protocols/m17/controlPackets';
import {parsePosition} from '../../../../../src/radio/protocols/m17/position';
import {
  MAX_STREAM_ID,
  parseStreamPacket,
} from '../../../../../src/radio/protocols/m17/streamPackets';
import {
  isListener,
  isRefused,
  isSender,
  isVoice,
  listHex,
  mockRandomId,
  readCapture,
  replayToClient,
  toHex,
} from '../../../../helpers/radio/captures';
import {
  advanceTime,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

const TARGET = {network: 'M17', targetId: 'M17-TST B'};
const ACCEPT_ROWS = [{timeMs: 0, packet: Buffer.from('ACKN')}];
const replayRows = (rows, station) =>
  replayToClient(rows, {target: TARGET, station});

describe('sending', () => {
  test('matches the recorded client byte for byte, from CONN to DISC', async () => {
    const {expected, clientRows} = readCapture('m17/voice3200', isSender);
    const {client, sent, transmit, deliver} = await replayRows(ACCEPT_ROWS, {
      callsign: 'N0CALL  D',
    });
    mockRandomId(
      parseStreamPacket(clientRows[1].packet).streamId,
      MAX_STREAM_ID,
    );

    // The recorded client's last two frames are the terminator's silence.
    transmit(expected.voiceFrames.slice(0, -2));
    deliver(Buffer.from('50494e47001389f9baed', 'hex'));
    await client.disconnect();

    expect(listHex(sent)).toEqual(listHex(clientRows));
  });

  test('puts an odd last frame in the terminator', async () => {
    const {sent, transmit} = await replayRows(ACCEPT_ROWS);

    transmit(['1122334455667788']);

    const {isLastFrame, frames} = parseStreamPacket(sent[1].packet);
    expect(isLastFrame).toBe(true);
    expect(frames.map(toHex)).toEqual(['1122334455667788', '010009439ce42108']);
  });

  test.each([
    ['G0XYZ/P', 'G0XYZ/P'],
    ['VK2XYZ/QRP', 'VK2XYZ'],
  ])('transmits %s as %s', async (callsign, expected) => {
    const {sent, transmit} = await replayRows(ACCEPT_ROWS, {callsign});

    transmit([]);

    expect(parseStreamPacket(sent[1].packet).source).toBe(expected);
  });

  test('links a listener with LSTN and an SWL identifier', async () => {
    const {sent} = await replayRows([], {callsign: null, licensed: false});

    expect(parseControlPacket(sent[0].packet)).toEqual({
      type: 'LSTN',
      sender: expect.stringMatching(/^SWL\d{1,6}$/),
      module: 'B',
    });
  });
});

describe('receiving', () => {
  test.each([
    ['m17/voice3200', 'codec2-3200'],
    ['m17/voice1600', 'codec2-1600'],
  ])('reports the talker, frames and end of %s', async (name, codecId) => {
    const {expected, serverRows} = readCapture(
      name,
      row => isListener(row) && isVoice(row),
    );

    const {heard, replay} = await replayRows(ACCEPT_ROWS);
    await replay(serverRows);

    expect(heard.streams).toMatchObject([
      {
        codecId,
        talker: {callsign: 'N0CALL'},
        frames: expected.voiceFrames,
        frameIndices: [...expected.voiceFrames.keys()],
        hasEnded: true,
      },
    ]);
  });

  test.each([
    ['current', 0],
    ['earlier', 1],
  ])(
    'reports a position in the %s layout once',
    async (layout, streamIndex) => {
      const {expected, serverRows} = readCapture('m17/positions', isListener);

      const {heard} = await replayRows(serverRows);

      const [latitude, longitude] = expected.position.map(value =>
        expect.closeTo(value, 4),
      );
      expect(heard.streams[streamIndex].positions).toEqual([
        {latitude, longitude},
      ]);
    },
  );

  test('reads no position from a radio without a fix', () => {
    expect(parsePosition(Buffer.alloc(14))).toBeNull();
  });

  test('skips an encrypted stream', () => {
    const [{packet}] = readCapture('m17/voice3200', isVoice).serverRows;

    packet.writeUInt16BE(0x0015, 18);

    expect(parseStreamPacket(packet)).toBeNull();
  });
});

describe('failures', () => {
  test('reports NACK as LINK_REFUSED', async () => {
    const {serverRows} = readCapture('m17/voice3200', isRefused);

    const {heard} = await replayRows(serverRows);

    expect(heard.error.code).toBe('LINK_REFUSED');
  });

  test('repeats CONN before it reports NO_ANSWER', async () => {
    const {heard, sent} = await replayRows([]);

    await advanceTime(8000);

    expect(sent.length).toBeGreaterThanOrEqual(8);
    expect(heard.error.code).toBe('NO_ANSWER');
  });

  test('reports the reflector’s DISC as CONNECTION_LOST', async () => {
    const {heard} = await replayRows(
      readCapture('m17/silentClient').serverRows,
    );

    expect(heard.error).toMatchObject({
      code: 'CONNECTION_LOST',
      message: 'The server ended the session',
    });
  });
});

test.each([
  ['N0CALL', '00004b13d106'],
  ['#PARROT', 'ee6ba46df4b8'],
  ['@ALL', 'ffffffffffff'],
])('converts the address %s', (text, hex) => {
  const field = Buffer.alloc(6);

  writeAddress(field, 0, text);

  expect(toHex(field)).toBe(hex);
  expect(readAddress(field, 0)).toBe(text);
});
