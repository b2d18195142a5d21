import {execFileSync} from 'node:child_process';
import {
  convertBytesToSamples,
  convertSamplesToBytes,
} from '../../../../src/radio/audio/wav';
import {
  decodeFrames,
  encodeSamples,
  runRoundTrip,
  splitFrames,
} from '../../../helpers/codecs';
import {scoreRecordings} from '../../../helpers/recordedSpeech';

describe.each(['3200', '1600'])('Codec2 %s', bitRate => {
  const codecId = `codec2-${bitRate}`;
  const runProgram = (command, input) =>
    execFileSync(command, [bitRate, '-', '-'], {input});
  const runC2enc = samples =>
    splitFrames(codecId, runProgram('c2enc', convertSamplesToBytes(samples)));
  const runC2dec = frames =>
    convertBytesToSamples(runProgram('c2dec', Buffer.concat(frames)));
  let referenceStoi;

  beforeAll(() => {
    referenceStoi = scoreRecordings(samples =>
      runC2dec(runC2enc(samples)),
    ).stoi;
  });

  test.each([
    [
      'our encoder to c2dec',
      samples => runC2dec(encodeSamples(codecId, samples)),
    ],
    [
      'c2enc to our decoder',
      samples => decodeFrames(codecId, runC2enc(samples)),
    ],
    ['our round trip', samples => runRoundTrip(codecId, samples)],
  ])(
    "%s is as intelligible as codec2's round trip, at the input's level",
    (_, processSamples) => {
      const {stoi, levelDb} = scoreRecordings(processSamples);

      expect(stoi).toBeGreaterThan(referenceStoi - 0.01);
      expect(Math.abs(levelDb)).toBeLessThan(1.5);
    },
  );
});
