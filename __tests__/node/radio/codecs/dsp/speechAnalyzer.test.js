import {
  createSpeechAnalyzer,
  measureHarmonicity,
} from '../../../../../src/radio/codecs/dsp/speechAnalyzer';
import {
  createNoise,
  createVowel,
  splitBlocks,
} from '../../../../helpers/codecs';

const analyzeLastFrame = samples =>
  splitBlocks(samples, 160)
    .map(createSpeechAnalyzer({maxPeriod: 160}).analyzeFrame)
    .pop();

test.each([55, 70, 98, 133, 180, 245, 310, 390])(
  'finds a pitch of %d Hz within 1%%',
  pitchHz => {
    const {period} = analyzeLastFrame(createVowel(pitchHz, 800));

    expect(Math.abs(8000 / period / pitchHz - 1)).toBeLessThan(0.01);
  },
);

test('rates a vowel as harmonic', () => {
  expect(
    measureHarmonicity(analyzeLastFrame(createVowel(150, 800)), 0, 1000),
  ).toBeCloseTo(1, 1);
});

test('rates noise as not harmonic', () => {
  expect(
    measureHarmonicity(analyzeLastFrame(createNoise(800, 5000)), 0, 4000),
  ).toBeLessThan(0.4);
});
