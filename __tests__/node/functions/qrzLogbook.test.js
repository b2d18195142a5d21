import axios from 'axios';
import {insertRecords} from '../../../functions/providers/qrzLogbook';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow QRZ Logbook gives the results so far before the function times out', async () => {
  process.env.QRZ_LOGBOOK_URL = 'stub:qrz';
  jest.spyOn(axios, 'request').mockImplementation(async () => {
    jest.advanceTimersByTime(10_000);
    return {data: 'RESULT=OK'};
  });

  const results = await insertRecords('key', Array(20).fill('<EOR>'));

  expect(results.map(({isFatal}) => isFatal)).toEqual([
    ...Array(9).fill(false),
    ...Array(11).fill(true),
  ]);
});
