import {
  parseCallook,
  parseHamDb,
} from '../../../functions/providers/lookupParsers';
import {parseInsertResponse} from '../../../functions/providers/parseInsertResponse';

const API_KEY = 'AB12-CD34-EF56-0789';

test.each([
  ['RESULT=OK&LOGID=1&COUNT=1', null, false],
  [
    'STATUS=FAIL&REASON=Unable to add QSO to database: duplicate&EXTENDED=',
    null,
    false,
  ],
  [
    'STATUS=AUTH&RESULT=AUTH&REASON=invalid api key\n&EXTENDED=',
    'invalid api key',
    true,
  ],
  [
    'RESULT=FAIL&REASON=invalid api key ab12cd34ef560789',
    'invalid api key',
    true,
  ],
  [
    'RESULT=FAIL&REASON=Unable to add QSO.&EXTENDED=outside date range,',
    'Unable to add QSO. outside date range',
    false,
  ],
  [
    '<html>Bad gateway</html>',
    'QRZ Logbook did not answer. Try again later.',
    true,
  ],
])('QRZ response %j', (body, errorMessage, isFatal) => {
  expect(parseInsertResponse(body, API_KEY)).toEqual({errorMessage, isFatal});
});

test('callook’s UPDATING is a failure, not a miss', () => {
  expect(() => parseCallook('{"status": "UPDATING"}')).toThrow('UPDATING');
});

test('HamDB’s NOT_FOUND fields are a miss', () => {
  expect(
    parseHamDb(
      '{"hamdb": {"callsign": {"call": "NOT_FOUND", "name": "NOT_FOUND"}}}',
    ),
  ).toBeNull();
});

test('a name in capitals is recased, and an unusable grid is dropped', () => {
  const callsign = {
    call: 'N0CALL',
    fname: 'ANNE-MARIE',
    name: "O'NEIL",
    grid: 'Unknown',
  };

  expect(parseHamDb(JSON.stringify({hamdb: {callsign}}))).toMatchObject({
    name: "Anne-Marie O'Neil",
    grid: null,
  });
});
