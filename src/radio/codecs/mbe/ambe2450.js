// AMBE+2 at 2450 bit/s (TIA-102.BABA-1), the vocoder of DMR and of Fusion's DN mode.
import {gatherBits, readBits, scatterBits, writeBits} from '../../fec/bits';
import {
  GOLAY_23,
  GOLAY_24,
  addScrambling,
  createUnprotectedWord,
  createVoiceChannelCode,
} from '../../fec/voiceChannelCode';
import {createRange} from '../dsp/math';
import {
  createAmbePitch,
  createAmbeSpectrum,
  createAmbeVoicing,
} from './ambeModel';
import {createMbeCodec} from './codec';
import {FrameType, readIndices, writeIndices} from './frameFields';
import * as tables from './tables/ambe2450';
import {
  CALL_PROGRESS_TONES_HZ,
  DTMF_KEYPAD,
  KNOX_KEYPAD,
  createToneQuantizer,
  listKeypadTones,
} from './tones';

const DATA_LENGTH = 7;
// Bits 40 to 43 are in the order of radios; the standard puts b3's last bit at 40.
const BIT_INDICES_BY_FIELD = [
  [0, 1, 2, 3, 37, 38, 39],
  [4, 5, 6, 7, 35],
  [8, 9, 10, 11, 36],
  [12, 13, 14, 15, 16, 17, 18, 19, 43],
  [20, 21, 22, 23, 40, 41, 42],
  [24, 25, 26, 27, 44],
  [28, 29, 30, 45],
  [31, 32, 33, 46],
  [34, 47, 48],
];

const PITCHES = createRange(-4.322605, 120, -0.0220427).map(createAmbePitch);
const SILENCE_PITCH_INDICES = [124, 125];
const SILENCE_VOICING_INDICES = createRange(16, 8);
const SILENCE_PITCH = {fundamentalRadians: Math.PI / 16, harmonicCount: 15};
// A voicing index beyond the table means noise on this grid, whatever the pitch index.
const NOISE_PITCH = {fundamentalRadians: 2.81 / 56, harmonicCount: 56};
// The other patterns repeat these, and radios give them extra meanings.
const ENCODABLE_VOICING_INDICES = [16, 14, 12, 11, 10, 9, 8, 7, 6, 5, 4, 2, 0];

const TONE_MARKER = 0b111111;
const TONE_MARKER_WIDTH = 6;
const TONE_ID_WIDTH = 8;
// The identifier is sent four times.
const TONE_ID_OFFSETS = [12, 20, 28, 36];
const TONE_LEVEL_BITS = [6, 7, 8, 9, 10, 11, 44];
const TONE_KEYS = '0123456789ABCD*#';

const {quantizeTone, dequantizeTone} = createToneQuantizer({
  dualTonesHz: [
    ...listKeypadTones(DTMF_KEYPAD, TONE_KEYS),
    ...listKeypadTones(KNOX_KEYPAD, TONE_KEYS),
    ...CALL_PROGRESS_TONES_HZ,
  ],
  levelsDb: createRange(-92.82, 128, 0.711),
});

function packTone({toneId, levelIndex}) {
  const data = new Uint8Array(DATA_LENGTH);
  writeBits(data, 0, TONE_MARKER_WIDTH, TONE_MARKER);
  TONE_ID_OFFSETS.forEach(offset =>
    writeBits(data, offset, TONE_ID_WIDTH, toneId),
  );
  scatterBits(data, TONE_LEVEL_BITS, levelIndex);
  return data;
}

function parseData(data) {
  if (readBits(data, 0, TONE_MARKER_WIDTH) === TONE_MARKER) {
    const tone = dequantizeTone({
      toneId: readBits(data, TONE_ID_OFFSETS[0], TONE_ID_WIDTH),
      levelIndex: gatherBits(data, TONE_LEVEL_BITS),
    });
    return {type: tone ? FrameType.TONE : FrameType.ERASURE, tone};
  }
  const indices = readIndices(data, BIT_INDICES_BY_FIELD);
  const [pitchIndex, voicingIndex] = indices;
  if (pitchIndex < PITCHES.length) {
    return {type: FrameType.VOICE, indices};
  }
  const isSilence =
    SILENCE_PITCH_INDICES.includes(pitchIndex) &&
    SILENCE_VOICING_INDICES.includes(voicingIndex);
  return {type: isSilence ? FrameType.SILENCE : FrameType.ERASURE, indices};
}

function decodePitch([pitchIndex, voicingIndex]) {
  if (pitchIndex >= PITCHES.length) {
    return SILENCE_PITCH;
  }
  return voicingIndex < tables.VOICING_PATTERNS.length
    ? PITCHES[pitchIndex]
    : NOISE_PITCH;
}

const format = {
  packData: indices => writeIndices(indices, BIT_INDICES_BY_FIELD, DATA_LENGTH),
  parseData,
  quantizeTone,
  packTone,
  ...createAmbeSpectrum(tables),
  ...createAmbeVoicing(tables.VOICING_PATTERNS, ENCODABLE_VOICING_INDICES),
  pitches: PITCHES,
  unvoicedPitchIndex: 119,
  decodePitch,
  gainLevels: tables.GAIN_LEVELS,
  gainPrediction: 0.5,
  getPredictionCoefficient: () => 0.65,
};

const dmrChannelCode = createVoiceChannelCode(
  [GOLAY_24, addScrambling(GOLAY_23), createUnprotectedWord(25)],
  index => 4 * (index % 18) + Math.floor(index / 18),
);

/** 49 bits, padded with zeros; the Fusion protocol adds its own error protection. */
export const ambeYsf = createMbeCodec(format);

/** 72 bits with error protection. */
export const ambeDmr = createMbeCodec({...format, channelCode: dmrChannelCode});
