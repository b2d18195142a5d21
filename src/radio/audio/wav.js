import {Buffer} from 'buffer';
import {SAMPLES_PER_MS, SAMPLE_RATE} from '../constants';

export const WAV_HEADER_LENGTH = 44;
const RIFF_PREFIX_LENGTH = 8;
const FORMAT_CHUNK_LENGTH = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;

/** The header of an 8 kHz, mono, 16-bit file with `dataByteCount` of audio. */
export function createWavHeader(dataByteCount) {
  const header = Buffer.alloc(WAV_HEADER_LENGTH);
  const riffLength = WAV_HEADER_LENGTH - RIFF_PREFIX_LENGTH + dataByteCount;
  let offset = header.write('RIFF');
  offset = header.writeUInt32LE(riffLength, offset);
  offset += header.write('WAVEfmt ', offset);
  offset = header.writeUInt32LE(FORMAT_CHUNK_LENGTH, offset);
  offset = header.writeUInt16LE(PCM_FORMAT, offset);
  offset = header.writeUInt16LE(CHANNEL_COUNT, offset);
  offset = header.writeUInt32LE(SAMPLE_RATE, offset);
  offset = header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, offset);
  offset = header.writeUInt16LE(BYTES_PER_SAMPLE, offset);
  offset = header.writeUInt16LE(8 * BYTES_PER_SAMPLE, offset);
  offset += header.write('data', offset);
  header.writeUInt32LE(dataByteCount, offset);
  return header;
}

// WAV data and every supported processor are little-endian, so the conversions
// below only copy.

export function convertSamplesToBytes(samples) {
  return new Uint8Array(samples.slice().buffer);
}

/** Ignores a trailing odd byte. */
export function convertBytesToSamples(bytes) {
  const sampleCount = Math.floor(bytes.length / BYTES_PER_SAMPLE);
  return new Int16Array(new Uint8Array(bytes).buffer, 0, sampleCount);
}

export function getWavDurationMs(fileByteCount) {
  const dataByteCount = Math.max(0, fileByteCount - WAV_HEADER_LENGTH);
  return dataByteCount / BYTES_PER_SAMPLE / SAMPLES_PER_MS;
}
