import {openTestServices} from '../../helpers/openTestServices';

const STATION = {
  source: 'HamDB',
  name: 'Alex',
  grid: 'JN47',
  location: 'Zürich',
};

test.each([
  ['G0XYZ', 'England'],
  ['F/HB9XYZ', 'France'],
  ['W1AW/KH6', 'Hawaii'],
  ['n7tae d', 'United States'],
  ['DL0XYZ', 'Germany'],
  ['F/K0AZZ', 'France'],
  ['K0AZZ/VE3', 'Canada'],
  ['W1AW/7', 'United States'],
  ['PARROT', null],
  ['G0XYZ/MM', null],
])('offline, %s is in %s', async (callsign, country) => {
  const {lookup, platform} = await openTestServices();
  platform.connectivity.setOnline(false);

  expect(await lookup.lookUpCallsign(callsign)).toMatchObject({
    country,
    source: null,
    errorCode: 'OFFLINE',
  });
});

test('a station abroad keeps its name but not its home grid', async () => {
  const {lookup} = await openTestServices({
    functions: {lookUpCallsign: () => STATION},
  });

  expect(await lookup.lookUpCallsign('F/HB9XYZ')).toMatchObject({
    callsign: 'HB9XYZ',
    name: 'Alex',
    grid: null,
    country: 'France',
  });
});

test('forms of one callsign share one request', async () => {
  const lookUpCallsign = jest.fn(() => STATION);
  const {lookup} = await openTestServices({functions: {lookUpCallsign}});

  await Promise.all(
    ['HB9XYZ', 'hb9xyz/p', 'HB9XYZ-L'].map(lookup.lookUpCallsign),
  );

  expect(lookUpCallsign.mock.calls).toEqual([[{callsign: 'HB9XYZ'}]]);
});

test('a failed DMR ID look-up is tried again', async () => {
  const lookUpDmrId = jest
    .fn()
    .mockRejectedValueOnce(new Error('Unavailable'))
    .mockResolvedValue({callsign: 'G0XYZ'});
  const {lookup} = await openTestServices({functions: {lookUpDmrId}});

  expect(await lookup.lookUpDmrId(2340001)).toBeNull();
  expect(await lookup.lookUpDmrId(2340001)).toEqual({callsign: 'G0XYZ'});
});
