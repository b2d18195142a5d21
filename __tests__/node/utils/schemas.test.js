import {NETWORKS} from '../../../src/radio/networks';
import {
  contactFormSchema,
  licenceSchema,
  MODES,
  netSchema,
  NETWORK_IDS,
  savedServerSchema,
  stationSchema,
} from '../../../src/utils/schemas';

test('the schemas know every network and its mode', () => {
  expect([...NETWORK_IDS].sort()).toEqual(NETWORKS.map(({id}) => id).sort());
  expect(MODES).toEqual(expect.arrayContaining(NETWORKS.map(({mode}) => mode)));
});

test.each([
  [' w1aw ', 'W1AW'],
  ['K1A', 'K1A'],
  ['2E0XYZ/p', '2E0XYZ/P'],
  ['VK2FXYZ', 'VK2FXYZ'],
  ['NØCALL', 'N0CALL'],
  ['g0xyz / p', 'G0XYZ/P'],
  ['ＪＡ１ＸＹＺ', 'JA1XYZ'],
  ['\u200bW1AW\u00a0', 'W1AW'],
])('own callsign "%s" is %s', (callsign, expected) => {
  expect(licenceSchema.parse({callsign, licensed: true}).callsign).toBe(
    expected,
  );
});

test.each(['ABC', '123', 'W1', 'W1AW1', 'ABC1DEFG', 'F/HB9XYZ', 'W1AW/', ''])(
  'own callsign "%s" is refused',
  callsign => {
    expect(
      licenceSchema.safeParse({callsign, licensed: true}).error.issues,
    ).toMatchObject([{path: ['callsign']}]);
  },
);

test('a listener needs no callsign', () => {
  expect(licenceSchema.parse({callsign: '', licensed: false})).toEqual({
    callsign: null,
    licensed: false,
  });
});

test('a DMR ID with a hotspot suffix is refused with the cause', () => {
  expect(
    stationSchema.safeParse({dmrId: '310000001'}).error.issues[0].message,
  ).toMatch(/without a hotspot suffix/);
});

test('an IAX server needs a user name and a node', () => {
  const {error} = savedServerSchema.safeParse({
    network: 'IAX',
    name: 'Home',
    host: 'node.local',
    port: 4569,
    secret: 'secret',
  });

  expect(error.issues.map(({path}) => path[0])).toEqual(['username', 'node']);
});

test.each([
  ['2027-01-08', '09:30'],
  ['20270108', '0930'],
  ['2027/01/08', '9.30'],
  ['2027-1-8', '0930Z'],
  ['2027.01.08', '9:30 am UTC'],
])('the contact form reads %s %s as UTC', (date, time) => {
  expect(
    contactFormSchema.parse({callsign: 'G0XYZ', mode: 'FM', date, time})
      .qsoStart,
  ).toBe(Date.parse('2027-01-08T09:30Z'));
});

test.each(['2027-02-30', '01/02/2027'])(
  'the contact form refuses the date %s',
  date => {
    expect(
      contactFormSchema.safeParse({
        callsign: 'G0XYZ',
        mode: 'FM',
        date,
        time: '0930',
      }).error.issues,
    ).toMatchObject([{path: ['date']}]);
  },
);

test.each(['08/01/2027', '0027-01-08', '2027-02-30', '2027118'])(
  'the date %s is refused',
  date => {
    expect(
      contactFormSchema.safeParse({
        callsign: 'G0XYZ',
        mode: 'FM',
        date,
        time: '0930',
      }).error.issues,
    ).toMatchObject([{path: ['date']}]);
  },
);

test.each([
  ['8 pm', '20:00'],
  ['7:30PM', '19:30'],
  ['12:15 a.m.', '00:15'],
  ['12 pm', '12:00'],
])('a net at "%s" starts at %s', (text, expected) => {
  expect(netSchema.shape.localTime.parse(text)).toBe(expected);
});

test('a grid square and a DMR ID may hold spaces', () => {
  expect(
    stationSchema.parse({gridSquare: 'fn 31 PR', dmrId: '310 0000'}),
  ).toEqual({
    gridSquare: 'FN31pr',
    dmrId: 3100000,
  });
});
