import {AdifParser} from 'adif-parser-ts';
import fc from 'fast-check';
import {
  formatAdifHeader,
  formatAdifRecord,
} from '../../../../src/services/logbook/adif/formatAdif';
import {createContact} from '../../../../src/services/logbook/applyContactEdit';
import {importAdif} from '../../../../src/services/logbook/importAdif';
import {BANDS, MODES, NETWORK_IDS} from '../../../../src/utils/schemas';
import {formatRecord} from '../../../helpers/adifRecords';

const CONTACT = {callsign: 'G0XYZ', qsoStart: 0};

const importOne = async text =>
  (await importAdif({bytes: Buffer.from(text)})).contacts[0];
const readWithOtherParser = contact =>
  AdifParser.parseAdi(formatAdifHeader(0) + formatAdifRecord(contact).trim())
    .records;

test('export then import loses no field', async () => {
  const fragments = fc.oneof(
    fc.constantFrom(
      '<EOR>',
      '<CALL:4>',
      '&',
      '\n',
      '\r\n',
      ' ',
      '//',
      'é',
      '📻',
    ),
    fc.string({unit: 'grapheme', maxLength: 2}),
  );
  const createText = maxLength =>
    fc
      .string({unit: fragments, maxLength: 8})
      .filter(text => text.length <= maxLength);
  const time = fc
    .integer({min: 0, max: 2 ** 31})
    .map(seconds => seconds * 1000);
  const inputArbitrary = fc.record(
    {
      callsign: fc.constantFrom('G0XYZ', 'F/HB9XYZ/P', 'GB100RSGB', 'W1AW-R'),
      qsoStart: time,
      qsoEnd: time,
      mode: fc.constantFrom(...MODES, 'USB', 'FT4', 'Own mode'),
      network: fc.constantFrom(...NETWORK_IDS),
      targetId: createText(32),
      band: fc.constantFrom(...BANDS),
      rstSent: createText(16),
      rstRcvd: createText(16),
      name: createText(120),
      grid: fc.constantFrom('IO81', 'FN31pr', 'QF56od55'),
      country: createText(80),
      notes: createText(4000),
    },
    {requiredKeys: ['callsign', 'qsoStart', 'mode']},
  );
  const property = fc.asyncProperty(inputArbitrary, async input => {
    const contact = createContact(input, {
      callsign: 'N0CALL',
      gridSquare: 'EN34',
    });

    expect(
      await importOne(formatAdifHeader(0) + formatAdifRecord(contact)),
    ).toEqual({...contact, id: expect.any(String)});
  });

  await fc.assert(property, {seed: 73, numRuns: 400});
});

test.each([
  {FREQ: '14.074', QSL_RCVD: 'Y', APP_OTHER_DATA: '[{"a":"<b>"}]'},
  {GRIDSQUARE: 'VERTICAL'},
  {MODE: 'SSB', SUBMODE: 'LSB'},
  {NOTES: 'Only notes'},
  {COMMENT: 'Short', NOTES: 'Long\ntext'},
  {NAME: 'x'.repeat(200)},
])('imported fields %j are exported unchanged', async fields => {
  const [record] = readWithOtherParser(await importOne(formatRecord(fields)));

  expect(Object.keys(fields).map(name => record[name.toLowerCase()])).toEqual(
    Object.values(fields),
  );
});

test.each([
  [
    {network: 'DMR_BM', mode: 'DMR'},
    {mode: 'DIGITALVOICE', submode: 'DMR', prop_mode: 'INTERNET'},
  ],
  [
    {network: 'YSF', mode: 'C4FM'},
    {mode: 'DIGITALVOICE', submode: 'C4FM'},
  ],
  [
    {network: 'P25', mode: 'P25'},
    {mode: 'DIGITALVOICE', comment: 'P25'},
  ],
  [
    {network: 'ECHOLINK', mode: 'FM'},
    {mode: 'FM', prop_mode: 'ECH'},
  ],
])('%j is exported as %j', (fields, expected) => {
  expect(readWithOtherParser({...CONTACT, ...fields})).toMatchObject([
    expected,
  ]);
});

test('tags in a note stay text for another parser', () => {
  const notes = '<EOR><CALL:4>W1AW & more';

  expect(readWithOtherParser({...CONTACT, notes})).toMatchObject([
    {call: 'G0XYZ', comment: notes},
  ]);
});

test('a parser that counts characters still finds the field after accented text', () => {
  const [record] = readWithOtherParser({
    ...CONTACT,
    name: '山田 José',
    grid: 'PM95',
  });

  expect([record.name.trim(), record.gridsquare]).toEqual([
    '山田 José',
    'PM95',
  ]);
});
