import {
  buildChannelPacket,
  buildRatePacket,
  buildSpeechPacket,
  createPacketReader,
  parseChannelData,
  parsePacket,
  parseSpeechData,
} from '../../../../../src/radio/codecs/ambe3000/packets';
import {createProductIdRequest} from '../../../../../src/radio/codecs/ambe3000/requests';
import {readBit, writeBit} from '../../../../../src/radio/fec/bits';
import {readCapture} from '../../../../helpers/radio/captures';

const {expected, rows} = readCapture('ambe3000/requests');
const findPacket = note => rows.find(row => row.note.startsWith(note)).packet;
const speechPacket = rows[2].packet;

test("builds libserialdv's product ID request", () => {
  expect(createProductIdRequest().packet).toEqual(findPacket('PRODID'));
});

describe.each([
  ['ambe-dstar', 'D-Star'],
  ['ambe-dmr', 'DMR'],
  ['ambe-ysf', 'YSF DN'],
])('%s', (codecId, label) => {
  test("builds libserialdv's rate request", () => {
    expect(buildRatePacket(codecId)).toEqual(findPacket(`${label} RATEP`));
  });

  test("rebuilds libserialdv's channel packet", () => {
    const packet = findPacket(`${label} channel`);

    expect(
      buildChannelPacket(
        codecId,
        parseChannelData(codecId, parsePacket(packet).data),
      ),
    ).toEqual(packet);
  });
});

test('reads big-endian samples', () => {
  expect([
    ...parseSpeechData(parsePacket(speechPacket).data).subarray(0, 8),
  ]).toEqual(expected.firstSamples);
});

test("rebuilds libserialdv's speech packet", () => {
  expect(
    buildSpeechPacket(parseSpeechData(parsePacket(speechPacket).data)),
  ).toEqual(speechPacket);
});

test.each([
  [18, 1],
  [36, 2],
  [1, 3],
  [48, 38],
  [35, 48],
])('sends ambe-ysf bit %d as channel bit %d', (frameBit, channelBit) => {
  const frame = new Uint8Array(7);
  writeBit(frame, frameBit, 1);

  expect(
    readBit(buildChannelPacket('ambe-ysf', frame).subarray(6), channelBit),
  ).toBe(1);
});

test('rejects channel data of another rate', () => {
  expect(
    parseChannelData('ambe-ysf', parsePacket(findPacket('DMR channel')).data),
  ).toBeNull();
});

test.each([
  '',
  '61',
  '61000000',
  '6100020030',
  '610001003000',
  '6200010030',
  '6100010330',
])('rejects the datagram "%s"', hex => {
  expect(parsePacket(Buffer.from(hex, 'hex'))).toBeNull();
});

describe('the serial packet reader', () => {
  const packet = buildChannelPacket('ambe-dmr', new Uint8Array(9).fill(0x61));

  function readPackets(chunks) {
    const packets = [];
    chunks.forEach(
      createPacketReader(parsedPacket => packets.push(parsedPacket)),
    );
    return packets;
  }

  test('joins single bytes, with start bytes in the payload', () => {
    expect(readPackets([...packet].map(byte => Buffer.of(byte)))).toEqual([
      parsePacket(packet),
    ]);
  });

  test('splits packets that arrive together', () => {
    expect(readPackets([Buffer.concat([packet, packet])])).toHaveLength(2);
  });

  test('skips noise before a packet', () => {
    expect(readPackets([Buffer.from('00ff61ffff61', 'hex'), packet])).toEqual([
      parsePacket(packet),
    ]);
  });
});
