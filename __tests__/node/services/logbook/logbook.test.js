import {waitForValue} from '../../../../dev/waitForValue';
import {DAY_MS} from '../../../../src/utils/durations';
import {formatRecord} from '../../../helpers/adifRecords';
import {
  openTestServices,
  restartTestServices,
} from '../../../helpers/openTestServices';

const START = Date.parse('2027-01-08T12:00:30Z');
const CONTACT = {callsign: 'g0xyz', qsoStart: START, mode: 'DMR', grid: 'io81'};
const HEARD_ENTRY = {
  network: 'M17',
  targetId: 'M17-ABC C',
  callsign: 'G0XYZ',
  startedAt: START,
  durationSec: 14,
};

const listItems = (logbook, query) =>
  logbook
    .search(query)
    .items.map(item => (item.isDayHeader ? item.contactCount : item.callsign));

describe('contacts', () => {
  test('a new contact gets its country, distance and station', async () => {
    const {logbook} = await openTestServices();

    expect(await logbook.save(CONTACT)).toMatchObject({
      callsign: 'G0XYZ',
      country: 'England',
      distanceKm: expect.closeTo(6300, -2),
      stationCallsign: 'N0CALL',
      uploadState: 'LOCAL',
    });
  });

  test('the list is grouped by UTC day, newest first, also after a restart', async () => {
    const services = await openTestServices();
    for (const [callsign, offsetMs] of [
      ['G0BBB', 0],
      ['G0CCC', -DAY_MS],
      ['G0AAA', 1000],
    ]) {
      await services.logbook.save({
        ...CONTACT,
        callsign,
        qsoStart: START + offsetMs,
      });
    }

    const {logbook} = await restartTestServices(services);

    expect(listItems(logbook)).toEqual([2, 'G0AAA', 'G0BBB', 1, 'G0CCC']);
  });

  test.each(['py2', 'JOSE', 'brazil', '70cm'])(
    'search finds "%s"',
    async query => {
      const {logbook} = await openTestServices();
      await logbook.save(CONTACT);
      await logbook.save({
        ...CONTACT,
        callsign: 'PY2XYZ',
        name: 'José',
        band: '70cm',
      });

      expect(listItems(logbook, query)).toEqual([1, 'PY2XYZ']);
    },
  );

  test.each([
    [
      'a new callsign changes the country',
      {callsign: 'DL0XYZ'},
      {dxccCode: 230, country: 'Germany'},
    ],
    ['a new grid changes the distance', {grid: 'EN34'}, {distanceKm: 0}],
    [
      'the same minute keeps the seconds',
      {qsoStart: START - 30_000},
      {qsoStart: START},
    ],
    [
      'a new start moves the end',
      {qsoStart: START + DAY_MS},
      {qsoEnd: START + DAY_MS + 5000},
    ],
  ])('editing: %s', async (description, changes, expected) => {
    const {logbook} = await openTestServices();
    const {id} = await logbook.save({...CONTACT, qsoEnd: START + 5000});

    expect(await logbook.save({id, ...changes})).toMatchObject(expected);
  });

  test('editing a note after moving house keeps the distance', async () => {
    const {logbook, account} = await openTestServices({
      profile: {gridSquare: null},
    });
    const {id} = await logbook.save(CONTACT);
    await account.saveProfile({gridSquare: 'IO81'});
    await logbook.fillMissingDistances();
    await account.saveProfile({gridSquare: 'EN34'});

    const contact = await logbook.save({id, notes: 'Edited'});

    expect(contact.distanceKm).toBe(0);
  });

  test('removing a contact updates the totals', async () => {
    const {logbook} = await openTestServices();
    const {id} = await logbook.save(CONTACT);

    await logbook.remove([id]);

    expect(logbook.state.getValue()).toMatchObject({
      contactCount: 0,
      countryCount: 0,
      gridCount: 0,
      maxDistanceKm: 0,
    });
  });

  test('Undo restores a removed contact', async () => {
    const {logbook} = await openTestServices();
    const {updatedAt, syncState, ...fields} = await logbook.save({
      ...CONTACT,
      notes: 'Kept',
    });

    await logbook.restore(await logbook.remove([fields.id]));

    expect(logbook.getContact(fields.id)).toMatchObject(fields);
  });

  test('setting a grid square gives earlier contacts their distance', async () => {
    const {logbook, account} = await openTestServices({
      profile: {gridSquare: null},
    });
    await logbook.save(CONTACT);

    account.state.setValue({
      ...account.state.getValue(),
      profile: {gridSquare: 'IO82'},
    });

    expect(
      (await waitForValue(logbook.state, state => state.maxDistanceKm > 0))
        .maxDistanceKm,
    ).toBe(111.1);
  });
});

describe('logging from Heard', () => {
  test('an entry makes a complete contact', async () => {
    const {logbook} = await openTestServices();

    expect(await logbook.logHeardEntries([HEARD_ENTRY])).toMatchObject([
      {
        callsign: 'G0XYZ',
        qsoStart: START,
        qsoEnd: START + 14_000,
        mode: 'M17',
        network: 'M17',
        targetId: 'M17-ABC C',
      },
    ]);
    expect(logbook.isLogged(HEARD_ENTRY)).toBe(true);
  });

  test('each station is logged once, also on a double tap', async () => {
    const {logbook} = await openTestServices();
    const entries = [
      HEARD_ENTRY,
      {...HEARD_ENTRY, startedAt: START + 600_000},
      {...HEARD_ENTRY, callsign: 'W1AW'},
      {...HEARD_ENTRY, callsign: null},
    ];

    await Promise.all([
      logbook.logHeardEntries(entries),
      logbook.logHeardEntries(entries),
    ]);

    expect(logbook.state.getValue().contactCount).toBe(2);
  });

  test('the same station on the next day is a new contact', async () => {
    const {logbook} = await openTestServices();
    await logbook.logHeardEntries([HEARD_ENTRY]);

    expect(logbook.isLogged({...HEARD_ENTRY, startedAt: START + DAY_MS})).toBe(
      false,
    );
  });

  test('the look-up fills only empty fields', async () => {
    const {logbook} = await openTestServices({
      functions: {lookUpCallsign: () => ({name: 'Samuel', grid: 'IO81'})},
    });

    const [{id}] = await logbook.logHeardEntries([
      {...HEARD_ENTRY, name: 'Sam'},
    ]);
    await waitForValue(logbook.state, state => state.gridCount === 1);

    expect(logbook.getContact(id)).toMatchObject({name: 'Sam', grid: 'IO81'});
  });
});

describe('ADIF files', () => {
  const FILE = {
    name: 'log.adi',
    bytes: Buffer.from(formatRecord() + formatRecord({CALL: 'W1AW'})),
  };

  test('a picked file is imported', async () => {
    const {adif, logbook, platform} = await openTestServices();
    platform.files.setPickedFile(FILE);

    expect(await adif.importFile()).toMatchObject({
      fileName: 'log.adi',
      importedCount: 2,
    });
    expect(logbook.state.getValue().contactCount).toBe(2);
  });

  test('a cancelled import changes nothing', async () => {
    const {adif, logbook, platform} = await openTestServices();
    platform.files.setPickedFile(FILE);
    const controller = new AbortController();
    const onProgress = fraction => fraction > 0.5 && controller.abort();

    await expect(
      adif.importFile({onProgress, signal: controller.signal}),
    ).rejects.toMatchObject({code: 'CANCELLED'});
    expect(logbook.state.getValue().contactCount).toBe(0);
  });

  test('an oversized file is refused without being read', async () => {
    const {adif, platform} = await openTestServices();
    jest
      .spyOn(platform.files, 'pickFile')
      .mockResolvedValue({name: 'video.mp4', size: 4e9});

    await expect(adif.importFile()).rejects.toMatchObject({
      code: 'FILE_TOO_LARGE',
    });
  });

  test('the shared export holds every contact', async () => {
    const {adif, logbook, platform} = await openTestServices();
    for (let day = 0; day < 30; day++) {
      await logbook.save({...CONTACT, qsoStart: START + day * DAY_MS});
    }

    await adif.exportFile();

    platform.files.setPickedFile(platform.files.sharedFiles[0]);
    expect(await adif.importFile()).toMatchObject({
      importedCount: 0,
      duplicateCount: 30,
    });
  });
});
