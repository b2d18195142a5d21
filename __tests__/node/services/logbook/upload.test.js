import {createFakeQrzLogbook} from '../../../../dev/apis/createFakeQrzLogbook';
import {getQrzKey} from '../../../../dev/apis/qrzKeys';
import {waitUntilSynced} from '../../../../dev/waitForValue';
import {formatRecord} from '../../../helpers/adifRecords';
import {openTestServices} from '../../../helpers/openTestServices';

const UPLOADED = {errorMessage: null, isFatal: false};
const BAD_KEY = {errorMessage: 'invalid api key', isFatal: true};

async function openWithContacts(contactCount, getResult = () => UPLOADED) {
  const uploadContacts = jest.fn(({records}) =>
    Promise.all(records.map(getResult)),
  );
  const services = await openTestServices({functions: {uploadContacts}});
  await services.credentials.setSecret('QRZ_KEY', 'qrz-key');
  await services.settings.update({defaultBand: '70cm'});
  for (let index = 0; index < contactCount; index++) {
    await services.logbook.save({
      callsign: 'G0XYZ',
      qsoStart: index * 60_000,
      mode: 'DMR',
    });
  }
  return {
    ...services,
    uploadContacts,
    ids: services.logbook.getUnuploadedIds(),
  };
}

test('asks for a key', async () => {
  const {upload, credentials, ids} = await openWithContacts(1);
  await credentials.removeSecret('QRZ_KEY');

  await expect(upload.uploadContacts(ids)).rejects.toMatchObject({
    code: 'UPLOAD_KEY_MISSING',
  });
});

test('asks for a default band if a contact has none', async () => {
  const {upload, settings, ids} = await openWithContacts(1);
  await settings.update({defaultBand: null});

  await expect(upload.uploadContacts(ids)).rejects.toMatchObject({
    code: 'DEFAULT_BAND_MISSING',
  });
});

test('the default band never replaces a contact’s own', async () => {
  const {upload, logbook, uploadContacts, ids} = await openWithContacts(2);
  await logbook.save({id: ids[0], band: '2m'});

  await upload.uploadContacts(ids);

  expect(uploadContacts.mock.calls[0][0].records).toEqual([
    expect.stringContaining('<BAND:2>2m'),
    expect.stringContaining('<BAND:4>70cm'),
  ]);
});

test('reports progress after each batch', async () => {
  const {upload, ids} = await openWithContacts(25);
  const onProgress = jest.fn();

  expect(await upload.uploadContacts(ids, {onProgress})).toEqual({
    uploadedCount: 25,
    failedCount: 0,
    errorMessage: null,
  });
  expect(onProgress.mock.calls.map(([{doneCount}]) => doneCount)).toEqual([
    20, 25,
  ]);
});

test('a refused key ends the upload', async () => {
  const {upload, ids} = await openWithContacts(25, () => BAD_KEY);

  expect(await upload.uploadContacts(ids)).toEqual({
    uploadedCount: 0,
    failedCount: 20,
    errorMessage: 'invalid api key',
  });
});

test('a retry clears the failure', async () => {
  const {upload, logbook, ids} = await openWithContacts(
    1,
    jest.fn().mockReturnValueOnce(BAD_KEY).mockReturnValue(UPLOADED),
  );
  await upload.uploadContacts(ids);

  await upload.uploadContacts(logbook.getUnuploadedIds());

  expect(logbook.getContact(ids[0]).uploadState).toBe('UPLOADED');
  expect(logbook.getContact(ids[0])).not.toHaveProperty('uploadError');
});

test('a contact deleted during its upload stays deleted', async () => {
  const {upload, logbook, ids} = await openWithContacts(1, () =>
    logbook.remove(ids).then(() => UPLOADED),
  );

  await upload.uploadContacts(ids);

  expect(logbook.getContact(ids[0])).toBeNull();
});

test('the fake QRZ Logbook refuses a record without a band', () => {
  const form = new URLSearchParams({
    KEY: getQrzKey('N0CALL'),
    ACTION: 'INSERT',
    ADIF: formatRecord({STATION_CALLSIGN: 'N0CALL'}),
  });

  expect(createFakeQrzLogbook()({form})).toMatch(
    /RESULT=FAIL.*cannot determine band/,
  );
});

test('an upload does not overwrite another device’s earlier offline edit', async () => {
  const first = await openWithContacts(1);
  await waitUntilSynced(first.sync);
  const second = await openTestServices({server: first.server});
  await waitUntilSynced(second.sync);
  second.platform.connectivity.setOnline(false);
  const savedAt = Date.now();
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(savedAt + 1000);
  await second.logbook.save({id: first.ids[0], notes: 'Edited offline'});

  getTime.mockReturnValue(savedAt + 2000);
  await first.upload.uploadContacts(first.ids);
  getTime.mockRestore();
  await waitUntilSynced(first.sync);
  second.platform.connectivity.setOnline(true);
  await waitUntilSynced(second.sync);

  expect(first.server.getRecords('contacts')).toMatchObject([
    {notes: 'Edited offline'},
  ]);
});
