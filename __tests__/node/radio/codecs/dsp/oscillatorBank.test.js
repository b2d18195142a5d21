import {createOscillatorBank} from '../../../../../src/radio/codecs/dsp/oscillatorBank';

const RADIANS = Math.PI / 10;

function renderSteadySubframe(amplitude) {
  const bank = createOscillatorBank();
  const samples = new Int16Array(160);
  [0, 80].forEach(offset => {
    bank.addSinusoid(amplitude, RADIANS, RADIANS * offset);
    bank.renderSubframe(samples, offset);
  });
  return samples.subarray(80);
}

function getMaxDeviation(samples, amplitude) {
  return Math.max(
    ...Array.from(samples, (sample, index) =>
      Math.abs(sample - amplitude * Math.cos(RADIANS * index)),
    ),
  );
}

test('joins subframes into one continuous sinusoid', () => {
  expect(getMaxDeviation(renderSteadySubframe(10000), 10000)).toBeLessThan(2);
});

test('scales an overloaded sinusoid down without distorting it', () => {
  expect(getMaxDeviation(renderSteadySubframe(100000), 32000)).toBeLessThan(2);
});
