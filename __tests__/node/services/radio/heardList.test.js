import {selectHeardEntries} from '../../../../src/store/heardSlice';
import {getQuietTarget, startTestApp} from '../../../helpers/app/startTestApp';

let app;

const getEntries = () => selectHeardEntries(app.store.getState());

async function receiveFrom(callsign) {
  await app.startReception({callsign, durationSec: 2});
  await app.waitForState('CONNECTED');
}

beforeEach(async () => {
  app = await startTestApp({
    functions: {
      lookUpCallsign: () => ({name: 'Alice', grid: 'IO81', source: 'HamDB'}),
    },
  });
  await app.connectTo();
  await receiveFrom('G0XYZ');
});

test('an entry has the duration and the looked-up details', () => {
  expect(getEntries()).toMatchObject([
    {callsign: 'G0XYZ', name: 'Alice', country: 'England', durationSec: 2},
  ]);
});

test('a station that talks again moves to the top without a second row', async () => {
  await receiveFrom('VK2XYZ');
  await receiveFrom('G0XYZ');

  expect(getEntries().map(({callsign}) => callsign)).toEqual([
    'G0XYZ',
    'VK2XYZ',
  ]);
});

test('the list is kept after a disconnect', async () => {
  app.radio.disconnect();
  await app.waitForState('IDLE');

  expect(getEntries()).toHaveLength(1);
});

test('another target starts with an empty list', async () => {
  await app.connectTo({...getQuietTarget(), targetId: 'M17-M17 E'});

  expect(getEntries()).toEqual([]);
});

test('a brief key-up lasts one second', async () => {
  await app.startReception({callsign: 'VK2XYZ', durationSec: 0.2});
  await app.waitForState('CONNECTED');

  expect(getEntries()[0]).toMatchObject({callsign: 'VK2XYZ', durationSec: 1});
});
