import {gatherBits, packFields, scatterBits, unpackFields} from './bits';
import {
  decodeGolay23,
  decodeGolay24,
  encodeGolay23,
  encodeGolay24,
} from './golay';

export const GOLAY_23 = {
  dataBitCount: 12,
  bitCount: 23,
  encode: encodeGolay23,
  decode: decodeGolay23,
};

export const GOLAY_24 = {
  dataBitCount: 12,
  bitCount: 24,
  encode: encodeGolay24,
  decode: decodeGolay24,
};

export const createUnprotectedWord = bitCount => ({
  dataBitCount: bitCount,
  bitCount,
  encode: data => data,
  decode: data => ({data, errorCount: 0}),
});

export const addScrambling = word => ({...word, isScrambled: true});

/** Returns a function that yields the next `bitCount` bits of TIA-102.BABA's sequence. */
function createScrambler(firstWordData) {
  let state = 16 * firstWordData;
  return bitCount => {
    let mask = 0;
    for (let index = 0; index < bitCount; index++) {
      state = (173 * state + 13849) & 0xffff;
      mask = (mask << 1) | (state >> 15);
    }
    return mask;
  };
}

/**
 * Creates the error protection of an AMBE or IMBE frame: a sequence of `words`,
 * of which the first seeds the scrambling of others. Bit n of that sequence is
 * sent as bit `getWireIndex(n)`.
 */
export function createVoiceChannelCode(words, getWireIndex) {
  const dataWidths = words.map(word => word.dataBitCount);
  let codeBitCount = 0;
  const wireIndices = words.map(word =>
    Array.from({length: word.bitCount}, () => getWireIndex(codeBitCount++)),
  );
  const wordData = new Uint32Array(words.length);

  function encode(data) {
    const frame = new Uint8Array(codeBitCount / 8);
    unpackFields(data, dataWidths, wordData);
    const generateMask = createScrambler(wordData[0]);
    words.forEach((word, index) => {
      const mask = word.isScrambled ? generateMask(word.bitCount) : 0;
      scatterBits(
        frame,
        wireIndices[index],
        word.encode(wordData[index]) ^ mask,
      );
    });
    return frame;
  }

  /** `isValid` is false if the first word, on which the others depend, is uncorrectable. */
  function decode(frame) {
    const firstResult = words[0].decode(gatherBits(frame, wireIndices[0]));
    const generateMask = createScrambler(firstResult.data);
    let errorCount = firstResult.errorCount;
    wordData[0] = firstResult.data;
    for (let index = 1; index < words.length; index++) {
      const word = words[index];
      const mask = word.isScrambled ? generateMask(word.bitCount) : 0;
      const result = word.decode(gatherBits(frame, wireIndices[index]) ^ mask);
      wordData[index] = result.data;
      errorCount += result.errorCount;
    }
    return {
      data: packFields(wordData, dataWidths),
      errorCount,
      isValid: firstResult.isValid !== false,
    };
  }

  return {encode, decode};
}
