import {DAY_MS} from '../../../src/utils/durations';
import {openTestServices} from '../../helpers/openTestServices';

const STATION = {
  callsign: 'G0XYZ',
  targetId: 'M17-ABC C',
  latitude: 51,
  longitude: -2,
};

async function openPositions(feed = []) {
  const reports = [];
  const {positions} = await openTestServices({
    functions: {
      listM17Stations: () => feed,
      reportM17Stations: ({stations}) =>
        reports.push(stations.map(({callsign}) => callsign)),
    },
  });
  return {positions, reports};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stations are reported at most once a minute', async () => {
  const {positions, reports} = await openPositions();

  ['G0AAA', 'G0BBB', 'G0CCC'].forEach(callsign =>
    positions.addHeardStation({...STATION, callsign}),
  );
  await jest.advanceTimersByTimeAsync(59_999);
  expect(reports).toEqual([['G0AAA']]);
  await jest.advanceTimersByTimeAsync(1);

  expect(reports).toEqual([['G0AAA'], ['G0BBB', 'G0CCC']]);
});

test('the user’s own position is never reported', async () => {
  const {positions, reports} = await openPositions();

  positions.addHeardStation({...STATION, callsign: 'N0CALL/M'});
  await jest.advanceTimersByTimeAsync(60_000);

  expect(reports).toEqual([]);
});

test('a station without a position is not on the map', async () => {
  const {positions} = await openPositions();

  positions.addHeardStation({callsign: 'G0XYZ', targetId: 'M17-ABC C'});

  expect(positions.state.getValue().stations).toEqual([]);
});

test('a station has the feed’s position and this device’s later heard time', async () => {
  const {positions} = await openPositions([
    {
      callsign: 'G0XYZ',
      heardAt: Date.now() - 5000,
      position: {latitude: 1, longitude: 2},
    },
  ]);
  await positions.refresh();

  positions.addHeardStation({callsign: 'G0XYZ D', targetId: 'M17-ABC C'});

  expect(positions.state.getValue().stations).toMatchObject([
    {callsign: 'G0XYZ', latitude: 1, heardAt: Date.now()},
  ]);
});

test('a position expires although its station is heard again without one', async () => {
  const {positions} = await openPositions();
  positions.addHeardStation(STATION);
  jest.setSystemTime(Date.now() + DAY_MS);

  positions.addHeardStation({callsign: 'G0XYZ', targetId: 'M17-ABC C'});

  expect(positions.state.getValue().stations).toEqual([]);
});
