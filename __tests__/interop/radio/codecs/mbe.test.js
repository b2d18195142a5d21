import {runRoundTrip} from '../../../helpers/codecs';
import {scoreRecordings} from '../../../helpers/recordedSpeech';

test.each([
  ['ambe-dmr', 0.897],
  ['ambe-dstar', 0.902],
  ['imbe', 0.908],
])(
  "%s exceeds mbelib-neo's STOI of %d on recorded speech, at the input's level",
  (codecId, referenceStoi) => {
    const {stoi, levelDb} = scoreRecordings(samples =>
      runRoundTrip(codecId, samples),
    );

    expect(stoi).toBeGreaterThan(referenceStoi);
    expect(Math.abs(levelDb)).toBeLessThan(1.5);
  },
);
