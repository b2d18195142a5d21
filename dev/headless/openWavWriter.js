import {closeSync, openSync, writeSync} from 'node:fs';
import {
  WAV_HEADER_LENGTH,
  convertSamplesToBytes,
  createWavHeader,
} from '../../src/radio/audio/wav';

/** The file is a valid WAV file after every `write`. */
export function openWavWriter(filePath) {
  const file = openSync(filePath, 'w');
  let dataByteCount = 0;

  const writeAt = (bytes, position) =>
    writeSync(file, bytes, 0, bytes.length, position);

  writeAt(createWavHeader(0), 0);
  return {
    write(samples) {
      const position = WAV_HEADER_LENGTH + dataByteCount;
      dataByteCount += writeAt(convertSamplesToBytes(samples), position);
      writeAt(createWavHeader(dataByteCount), 0);
    },
    close: () => closeSync(file),
  };
}
