import {convertBytesToSamples} from '../../../../../src/radio/audio/wav';
import {createHarmonicModel} from '../../../../../src/radio/codecs/dsp/harmonicModel';
import {ambeDstar} from '../../../../../src/radio/codecs/mbe/ambe2400';
import {ambeDmr} from '../../../../../src/radio/codecs/mbe/ambe2450';
import {enhanceMagnitudes} from '../../../../../src/radio/codecs/mbe/enhanceMagnitudes';
import {imbe} from '../../../../../src/radio/codecs/mbe/imbe';
import {createParameterDecoder} from '../../../../../src/radio/codecs/mbe/parameterDecoder';
import {
  createRandomFrames,
  decodeFrames,
  readCodecFixture,
  splitFrames,
} from '../../../../helpers/codecs';
import {compareSignals} from '../../../../helpers/stoi';

const readRows = name =>
  String(readCodecFixture(name))
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

describe.each([
  ['ambe-dmr', 'dmr', ambeDmr.format],
  ['ambe-dstar', 'dstar', ambeDstar.format],
  ['imbe', 'imbe', imbe.format],
])('%s', (codecId, suffix, format) => {
  const readFrames = name =>
    splitFrames(codecId, readCodecFixture(`${name}.${suffix}.bin`));

  test.each(['hts1a', 'hts2a'])(
    "decodes %s to the reference decoder's parameters",
    name => {
      const frames = readFrames(name);
      const decodeParameters = createParameterDecoder(format);
      const model = createHarmonicModel();

      readRows(`${name}.${suffix}.jsonl`).forEach(expected => {
        const {indices, log2Magnitudes} = decodeParameters(
          frames[expected.frameIndex],
          model,
        );
        const magnitudeErrors = expected.log2Magnitudes.map((value, index) =>
          Math.abs(value - log2Magnitudes[index]),
        );

        expect(indices).toEqual(expected.quantizerIndices);
        expect(
          model.fundamentalRadians / expected.fundamentalRadians,
        ).toBeCloseTo(1, 3);
        expect(model.voicing.slice(0, model.harmonicCount).join('')).toBe(
          expected.voicing,
        );
        expect(Math.max(...magnitudeErrors)).toBeLessThan(0.01);
      });
    },
  );

  test("matches the reference decoder's audio in intelligibility and level", () => {
    const expectedSamples = convertBytesToSamples(
      readCodecFixture(`hts1a.${suffix}.raw`),
    );

    const {stoi, levelDb} = compareSignals(
      expectedSamples,
      decodeFrames(codecId, readFrames('hts1a')),
    );

    expect(stoi).toBeGreaterThan(0.94);
    expect(Math.abs(levelDb)).toBeLessThan(1);
  });

  test('decodes random frames to finite magnitudes', () => {
    const decodeParameters = createParameterDecoder(format);
    const model = createHarmonicModel();

    const invalidFrames = createRandomFrames(codecId, 3000).filter(frame => {
      if (decodeParameters(frame, model).type === 'voice') {
        enhanceMagnitudes(model);
      }
      return !model.magnitudes.every(Number.isFinite);
    });

    expect(invalidFrames).toEqual([]);
  });
});
