import fc from 'fast-check';
import {getFrameFormat} from '../../../../src/radio/codecs';
import {
  describeWholeStream,
  readStreams,
  toHex,
  writeStream,
} from '../../../helpers/radio/captures';
import {installFakeTimers} from '../../../helpers/radio/fakeTime';
import {createRandom} from '../../../helpers/radio/startSimulation';
import {STREAM_FORMATS} from '../../../helpers/radio/streamFormats';

installFakeTimers();

beforeEach(() => {
  jest.spyOn(Math, 'random').mockImplementation(createRandom(17));
});

const FIRST_TALKER = {callsign: 'G0XYZ', dmrId: 2340001};
const SECOND_TALKER = {callsign: 'VK2XYZ', dmrId: 5050001};

/** A multiple of 90 frames fills whole packets and superframes in every protocol. */
function createTransmission({codecId, createWriter}, talker, frameCount = 90) {
  const frames = Array.from({length: frameCount}, (_, index) => {
    const frame = Buffer.alloc(getFrameFormat(codecId).bytesPerFrame);
    frame.writeUInt32BE(talker.dmrId + index);
    return toHex(frame);
  });
  return {
    frames,
    packets: writeStream(send => createWriter(talker, send), frames),
  };
}

describe.each(STREAM_FORMATS)('$name', format => {
  test('numbers the frames of a long transmission consecutively', () => {
    const {frames, packets} = createTransmission(format, FIRST_TALKER, 900);

    expect(readStreams(format.createReader, packets)).toMatchObject([
      describeWholeStream(frames),
    ]);
  });

  test('never throws, and delivers only whole frames, whatever the packets', () => {
    const {packets} = createTransmission(format, FIRST_TALKER);
    const damagedArbitrary = fc
      .tuple(
        fc.constantFrom(...packets),
        fc.nat(160),
        fc.uint8Array(),
        fc.option(fc.nat(160), {freq: 2}),
      )
      .map(([hex, offset, bytes, length]) => {
        const packet = Buffer.from(hex, 'hex');
        Buffer.from(bytes).copy(packet, offset % packet.length);
        return packet.subarray(0, length ?? packet.length);
      });
    const packetArbitrary = fc.oneof(
      {weight: 5, arbitrary: damagedArbitrary},
      fc.uint8Array({maxLength: 160, size: 'max'}),
    );

    fc.assert(
      fc.property(
        fc.array(packetArbitrary.map(toHex), {minLength: 30}),
        hexPackets => {
          for (const {codecId, frames} of readStreams(
            format.createReader,
            hexPackets,
          )) {
            const {bytesPerFrame} = getFrameFormat(codecId);
            expect(
              frames.filter(hex => hex.length !== 2 * bytesPerFrame),
            ).toEqual([]);
          }
        },
      ),
      {seed: 17, numRuns: 60},
    );
  });
});

test.each(STREAM_FORMATS.filter(({namesStream}) => namesStream))(
  '$name keeps a second talker out of the first’s stream',
  format => {
    const first = createTransmission(format, FIRST_TALKER);
    const second = createTransmission(format, SECOND_TALKER);

    const interleavedPackets = first.packets.flatMap((packet, index) => [
      packet,
      second.packets[index],
    ]);

    expect(readStreams(format.createReader, interleavedPackets)).toMatchObject([
      describeWholeStream(first.frames),
    ]);
  },
);
