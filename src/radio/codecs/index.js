import {Buffer} from 'buffer';
import {addConcealment} from './concealment';

// `load` defers each codec's code and tables until its first use.
const CODECS = {
  ulaw: {
    samplesPerFrame: 160,
    bytesPerFrame: 160,
    silenceHex: 'ff'.repeat(160),
    load: () => require('./ulaw').ulaw,
  },
  gsm: {
    samplesPerFrame: 160,
    bytesPerFrame: 33,
    silenceHex: `d820a2e15a${'50004924924924'.repeat(4)}`,
    load: () => require('./gsm').gsm,
  },
  'codec2-3200': {
    samplesPerFrame: 160,
    bytesPerFrame: 8,
    silenceHex: '010009439ce42108',
    load: () => require('./codec2').codec2Mode3200,
  },
  'codec2-1600': {
    samplesPerFrame: 320,
    bytesPerFrame: 8,
    silenceHex: '010004002575ddf2',
    load: () => require('./codec2').codec2Mode1600,
  },
  'ambe-dmr': {
    samplesPerFrame: 160,
    bytesPerFrame: 9,
    silenceHex: 'b9e881526173002a6b',
    load: () => require('./mbe/ambe2450').ambeDmr,
  },
  'ambe-ysf': {
    samplesPerFrame: 160,
    bytesPerFrame: 7,
    silenceHex: 'f801a99f8ce080',
    load: () => require('./mbe/ambe2450').ambeYsf,
  },
  'ambe-dstar': {
    samplesPerFrame: 160,
    bytesPerFrame: 9,
    silenceHex: '9e8d3288261a3f61e8',
    load: () => require('./mbe/ambe2400').ambeDstar,
  },
  imbe: {
    samplesPerFrame: 160,
    bytesPerFrame: 11,
    silenceHex: '040cfd7bfb7df27b3d9e44',
    load: () => require('./mbe/imbe').imbe,
  },
};

export const CODEC_IDS = Object.keys(CODECS);

function getCodec(codecId) {
  if (!CODEC_IDS.includes(codecId)) {
    throw new RangeError(`Unknown codecId: ${codecId}`);
  }
  return CODECS[codecId];
}

function assertLength(name, array, expectedLength) {
  if (array.length !== expectedLength) {
    throw new RangeError(
      `${name}.length is ${array.length}, expected ${expectedLength}`,
    );
  }
}

/** Returns a codec's frame sizes without loading it. */
export function getFrameFormat(codecId) {
  const {samplesPerFrame, bytesPerFrame} = getCodec(codecId);
  return {samplesPerFrame, bytesPerFrame};
}

/** Returns the frame that the codec's networks use as silence and padding. */
export function getSilenceFrame(codecId) {
  return new Uint8Array(Buffer.from(getCodec(codecId).silenceHex, 'hex'));
}

/**
 * Creates the encoder of one stream. `encodeFrame` takes an Int16Array at 8 kHz
 * and returns a new Uint8Array in wire format.
 */
export function createEncoder(codecId) {
  const {samplesPerFrame, bytesPerFrame, load} = getCodec(codecId);
  const encoder = load().createEncoder();
  return {
    samplesPerFrame,
    bytesPerFrame,
    encodeFrame(samples) {
      assertLength('samples', samples, samplesPerFrame);
      return encoder.encodeFrame(samples);
    },
  };
}

/**
 * Creates the decoder of one stream. `decodeFrame`, and `concealFrame` for a
 * lost frame, return a new Int16Array at 8 kHz.
 */
export function createDecoder(codecId) {
  const {samplesPerFrame, bytesPerFrame, load} = getCodec(codecId);
  const decoder = addConcealment(load().createDecoder(), samplesPerFrame);
  return {
    samplesPerFrame,
    bytesPerFrame,
    decodeFrame(frame) {
      assertLength('frame', frame, bytesPerFrame);
      return decoder.decodeFrame(frame);
    },
    concealFrame: decoder.concealFrame,
  };
}
