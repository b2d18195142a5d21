import fc from 'fast-check';
import {importAdif} from '../../../../src/services/logbook/importAdif';
import {formatRecord} from '../../../helpers/adifRecords';

const START = Date.parse('2027-01-08T12:00Z');
const RECORD = formatRecord();

const importText = (text, options) =>
  importAdif({
    bytes: new Uint8Array(Buffer.from(text)),
    existingContacts: [],
    ...options,
  });
const importOne = async text => (await importText(text)).contacts[0];

test('5 records with one missing CALL and one duplicate give 3, 1 and 1', async () => {
  const text = ['W1AW', 'VK2XYZ', null, 'W1AW', 'DL0XYZ']
    .map(CALL => formatRecord({CALL}))
    .join('');

  expect(await importText(text)).toMatchObject({
    contacts: {length: 3},
    skippedCount: 1,
    duplicateCount: 1,
  });
});

describe('syntax', () => {
  test.each([
    [
      'a text header with an address in angle brackets',
      `Log of <op@example.org>, 1 < 2\n<EOH>\n${RECORD}`,
    ],
    [
      'a header that starts with a tag',
      `<ADIF_VER:5>3.1.8<PROGRAMID>X</PROGRAMID><eoh>${RECORD}`,
    ],
    [
      'a header field with a short length',
      `<PROGRAMVERSION:3>Version 1.7\n<EOH>${RECORD}`,
    ],
    ['a byte order mark', `\ufeff# Export\r\n<EOH>\r\n${RECORD}`],
    ['lower-case tags and values', RECORD.toLowerCase()],
    [
      'type indicators and no separators',
      '<CALL:5:S>G0XYZ<QSO_DATE:8:D>20270108<TIME_ON:6:T>120000<MODE:2:E>FM<EOR>',
    ],
    [
      'comments after values, and CRLF',
      RECORD.replaceAll(' ', ' // a comment\r\n'),
    ],
    ['zero-length fields', formatRecord({NAME: '', QTH: ''})],
    ['padded values', formatRecord({CALL: ' G0XYZ  ', MODE: 'FM '})],
    ['a slashed zero', formatRecord({CALL: 'GØXYZ'})],
    [
      'a date and time with separators',
      formatRecord({QSO_DATE: '2027-01-08', TIME_ON: '12:00:00'}),
    ],
    [
      'a length that runs into the next tag',
      RECORD.replace('<MODE:2>', '<MODE:5>'),
    ],
    [
      'a length that ends inside the callsign',
      RECORD.replace('<CALL:5>', '<CALL:4>'),
    ],
    [
      'a length that includes the next tag',
      RECORD.replace('<CALL:5>', '<CALL:21>'),
    ],
    [
      'a length that runs past the end of the file',
      RECORD.replace('<MODE:2>', '<MODE:20>'),
    ],
    ['a missing final EOR', RECORD.replace('<EOR>', '')],
    ['an end-of-file marker', `${RECORD}<APP_LoTW_EOF>\n`],
  ])('%s reads like the clean record', async (description, text) => {
    const expected = {...(await importOne(RECORD)), id: expect.any(String)};

    const {contacts, skippedCount} = await importText(text);

    expect({contacts, skippedCount}).toEqual({
      contacts: [expected],
      skippedCount: 0,
    });
  });

  test.each([
    ['bytes', text => Buffer.byteLength(text)],
    ['UTF-16 units', text => text.length],
    ['code points', text => [...text].length],
  ])('a length can count %s', async (unit, getLength) => {
    const name = 'José 山田 📻';

    expect(
      await importOne(`<NAME:${getLength(name)}>${name}${RECORD}`),
    ).toMatchObject({name, callsign: 'G0XYZ'});
  });

  test('tags inside a value stay text', async () => {
    const COMMENT = 'a > b <EOR> <CALL:4>W1AW <EOH>';

    expect((await importText(formatRecord({COMMENT}))).contacts).toMatchObject([
      {callsign: 'G0XYZ', notes: COMMENT},
    ]);
  });

  test('a note keeps its end when the file’s line endings were converted to CRLF', async () => {
    const text = formatRecord({NOTES: 'one\ntwo\nthree'}).replaceAll(
      '\n',
      '\r\n',
    );

    expect((await importOne(text)).notes).toBe('one\r\ntwo\r\nthree');
  });

  test('a record reads the same wherever a chunk boundary cuts it', async () => {
    const record = formatRecord({NAME: 'José', COMMENT: '<EOR>'});

    for (let offset = 0; offset <= record.length; offset++) {
      const {contacts} = await importText(' '.repeat(8192 - offset) + record);

      expect(contacts).toMatchObject([
        {callsign: 'G0XYZ', qsoStart: START, name: 'José', notes: '<EOR>'},
      ]);
    }
  });

  test('an ISO-8859-1 file imports every contact and counts the unreadable ones', async () => {
    const bytes = Buffer.from(
      formatRecord({NAME: 'Jürgen'}) + formatRecord({CALL: 'W1AW'}),
      'latin1',
    );

    expect(await importAdif({bytes})).toMatchObject({
      contacts: [{name: 'J\ufffdrgen'}, {callsign: 'W1AW'}],
      unreadableCount: 1,
    });
  });

  test.each([' ', ''])(
    'an ISO-8859-1 value with its UTF-8 length keeps the next field after "%s"',
    async separator => {
      const bytes = Buffer.from(
        `<NAME:15>Jürgen Müller${separator}${RECORD}`,
        'latin1',
      );

      expect((await importAdif({bytes})).contacts).toMatchObject([
        {callsign: 'G0XYZ', name: 'J\ufffdrgen M\ufffdller'},
      ]);
    },
  );

  test('damage never causes an exception', async () => {
    const property = fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(), fc.nat(255))),
      async changes => {
        const damaged = Buffer.from(
          formatRecord({
            CALL: 'W1AW',
            NAME: 'José',
            TIME_OFF: '1201',
            GRIDSQUARE: 'FN31',
          }),
        );
        changes.forEach(([index, byte]) =>
          damaged.writeUInt8(byte, index % damaged.length),
        );

        const {contacts} = await importAdif({
          bytes: Buffer.concat([Buffer.from(RECORD), damaged]),
        });

        expect(contacts[0].callsign).toBe('G0XYZ');
      },
    );

    await fc.assert(property, {seed: 73, numRuns: 300});
  });
});

describe('fields', () => {
  test.each([
    [{TIME_ON: null, TIME_OFF: '1200'}, {qsoStart: START}],
    [{TIME_ON: null}, {qsoStart: Date.parse('2027-01-08T00:00Z')}],
    [
      {TIME_ON: '2359', TIME_OFF: '0001'},
      {qsoEnd: Date.parse('2027-01-09T00:01Z')},
    ],
    [
      {CALL: 'F/HB9XYZ'},
      {callsign: 'F/HB9XYZ', country: 'France', dxccCode: 227},
    ],
    [{CALL: 'GB100RSGB'}, {callsign: 'GB100RSGB'}],
    [
      {DXCC: '279', COUNTRY: 'SCOTLAND'},
      {dxccCode: 279, country: 'SCOTLAND'},
    ],
    [{MODE: 'DIGITALVOICE', SUBMODE: 'DMR'}, {mode: 'DMR'}],
    [{MODE: 'MFSK', SUBMODE: 'FT4'}, {mode: 'FT4'}],
    [{MODE: 'USB'}, {mode: 'SSB'}],
    [
      {GRIDSQUARE: 'io81QK', MY_GRIDSQUARE: 'IO81QK'},
      {grid: 'IO81qk', distanceKm: 0},
    ],
  ])('%j gives %j', async (fields, expected) => {
    expect(await importOne(formatRecord(fields))).toMatchObject(expected);
  });

  test.each([
    ['MISSING_CALL', formatRecord({CALL: null})],
    ['MISSING_DATE', formatRecord({QSO_DATE: null})],
    ['INVALID_CALL', formatRecord({CALL: 'X'.repeat(33)})],
    ['INVALID_DATE', formatRecord({QSO_DATE: '20270230'})],
    ['INVALID_DATE', formatRecord({QSO_DATE: '01/02/2027'})],
    ['INVALID_TIME', formatRecord({TIME_ON: '2561'})],
    ['TOO_LARGE', formatRecord({QSLMSG: 'x'.repeat(40_000)})],
    ['INCOMPLETE', RECORD.replace('<EOR>\n', '<NAME:')],
    ['INCOMPLETE', RECORD.replace('<EOR>\n', '<NAME:5>Hir')],
    ['INCOMPLETE', '<CALL:5>G0XYZ <QSO_DATE:8>20270108 '],
    ['INCOMPLETE', RECORD.replace('<MODE:2>', '<MODE:8>')],
  ])('skips a record as %s', async (reason, text) => {
    expect(await importText(text)).toMatchObject({
      contacts: [],
      skippedCount: 1,
      skipReasons: {[reason]: 1},
    });
  });

  test('a lost EOR does not mix two contacts', async () => {
    const text =
      formatRecord({CALL: 'W1AW', NAME: 'Hiram'}).replace('<EOR>', '') + RECORD;

    const {contacts, skipReasons} = await importText(text);

    expect(skipReasons).toEqual({INCOMPLETE: 1});
    expect(contacts.map(({callsign, name}) => [callsign, name])).toEqual([
      ['G0XYZ', undefined],
    ]);
  });
});

describe('duplicates', () => {
  test.each([
    [{}, {TIME_ON: '120200'}, 1],
    [{}, {TIME_ON: '115800'}, 1],
    [{}, {TIME_ON: '120201'}, 0],
    [{}, {MODE: 'SSB'}, 0],
    [{}, {CALL: 'G0XYZ/P'}, 0],
    [{MODE: 'USB'}, {MODE: 'SSB'}, 1],
    [{MODE: 'C4FM'}, {MODE: 'DIGITALVOICE', SUBMODE: 'C4FM'}, 1],
    [{MODE: 'DSTAR'}, {MODE: 'DIGITALVOICE', SUBMODE: 'DMR'}, 0],
  ])('%j and %j make %i', async (first, second, expected) => {
    expect(
      (await importText(formatRecord(first) + formatRecord(second)))
        .duplicateCount,
    ).toBe(expected);
  });

  test.each([
    ['epoch milliseconds', START + 120_000],
    ['a Date', new Date(START)],
    ['ISO 8601 text', '2027-01-08T11:58:00Z'],
  ])(
    'an existing contact counts with its start as %s',
    async (description, qsoStart) => {
      const existingContacts = [{callsign: 'g0xyz', qsoStart, mode: 'FM'}];

      expect(await importText(RECORD, {existingContacts})).toMatchObject({
        contacts: [],
        duplicateCount: 1,
      });
    },
  );
});

test.each([
  ['NOT_ADIF', () => Buffer.from('Call,Date\nG0XYZ,2027-01-08\n')],
  [
    'NOT_ADIF',
    () => Buffer.from('<?xml version="1.0"?><ADX><CALL>G0XYZ</CALL></ADX>'),
  ],
  ['NOT_ADIF', () => new Uint8Array(0)],
  ['UTF16_FILE', () => Buffer.from(`\ufeff${RECORD}`, 'utf16le')],
  ['FILE_TOO_LARGE', () => new Uint8Array(50 * 1024 * 1024 + 1)],
])('refuses a file as %s', async (code, createBytes) => {
  await expect(importAdif({bytes: createBytes()})).rejects.toMatchObject({
    code,
  });
});
