import {waitUntilSynced} from '../../../dev/waitForValue';
import {formatRecord} from '../../helpers/adifRecords';
import {openTestServices} from '../../helpers/openTestServices';

const CONTACT = {callsign: 'G0XYZ', qsoStart: 0, mode: 'FM'};

const getAward = ({awards}, code) =>
  awards.list.getValue().find(award => award.code === code);
const runPendingWork = () => new Promise(setImmediate);

async function openAwards(options) {
  const services = await openTestServices(options);
  const announcements = [];
  services.awards.onEarned(awards =>
    announcements.push(awards.map(({code}) => code)),
  );
  await waitUntilSynced(services.sync);
  return {...services, announcements};
}

test('there are 13 badges, all locked at first', async () => {
  const {awards} = await openAwards();

  expect(awards.list.getValue().map(({earnedAt}) => earnedAt)).toEqual(
    Array(13).fill(null),
  );
});

test('the first contact is announced once, and names its station', async () => {
  const services = await openAwards();

  await services.logbook.save(CONTACT);
  await services.logbook.save({...CONTACT, callsign: 'W1AW'});
  await runPendingWork();

  expect(services.announcements).toEqual([['FIRST_1']]);
  expect(getAward(services, 'FIRST_1').callsign).toBe('G0XYZ');
});

test('another device shows the badge without announcing it', async () => {
  const first = await openAwards();
  const second = await openAwards({server: first.server});

  await first.logbook.save(CONTACT);
  await runPendingWork();

  expect(getAward(second, 'FIRST_1').earnedAt).toBe(
    getAward(first, 'FIRST_1').earnedAt,
  );
  expect(second.announcements).toEqual([]);
});

test('a large import is one announcement', async () => {
  const services = await openAwards();
  const prefixes = ['G', 'F', 'DL', 'I', 'EA', 'JA', 'VK', 'ZL', 'PY', 'VE'];
  const records = Array.from({length: 300}, (_, index) =>
    formatRecord({
      CALL: `${prefixes[index % 10]}3XYZ`,
      QSO_DATE: `${2000 + index}0101`,
      GRIDSQUARE: `JN${10 + Math.floor(index / 5)}`,
    }),
  );
  services.platform.files.setPickedFile({
    name: 'log.adi',
    bytes: Buffer.from(records.join('')),
  });

  await services.adif.importFile();
  await runPendingWork();

  expect(services.announcements).toEqual([
    [
      'FIRST_1',
      'DISTANCE_500',
      'DISTANCE_1000',
      'DISTANCE_5000',
      'GRID_10',
      'GRID_50',
      'COUNTRY_10',
    ],
  ]);
});

test('progress counts four-character grids and DXCC entities', async () => {
  const services = await openAwards();

  await services.logbook.save({...CONTACT, grid: 'IO81aa', country: 'England'});
  await services.logbook.save({
    ...CONTACT,
    callsign: 'M0XYZ',
    grid: 'IO81xx',
    country: 'United Kingdom',
  });

  expect(getAward(services, 'GRID_10')).toMatchObject({
    value: 1,
    progress: 0.1,
  });
  expect(getAward(services, 'COUNTRY_10')).toMatchObject({
    value: 1,
    progress: 0.1,
  });
});

test('a badge stays earned after its contact is deleted', async () => {
  const services = await openAwards();
  const {id} = await services.logbook.save(CONTACT);

  await services.logbook.remove([id]);

  expect(getAward(services, 'FIRST_1')).toMatchObject({
    earnedAt: expect.any(Number),
    progress: 1,
  });
});

test('time on air is the sum over devices', async () => {
  const first = await openAwards();
  const second = await openAwards({server: first.server});
  await Promise.all([
    first.awards.addTransmitSeconds(1000),
    second.awards.addTransmitSeconds(2000),
  ]);
  await runPendingWork();

  await first.awards.addTransmitSeconds(600);

  expect(first.announcements).toEqual([['TIME_1']]);
});
