import {createFakeDataPlatform} from '../../../dev/fakes/createFakeDataPlatform';
import {waitForValue, waitUntilSynced} from '../../../dev/waitForValue';
import {createFirestoreRemote} from '../../../src/services/sync/createFirestoreRemote';
import {createSyncEngine} from '../../../src/services/sync/createSyncEngine';
import {createScheduler} from '../../../src/utils/createScheduler';
import {DAY_MS} from '../../../src/utils/durations';
import {
  admin,
  startNewUser,
  startSignedInDevice,
} from '../../helpers/emulatorClients';

const CONTACT = {callsign: 'G0XYZ', qsoStart: 1_800_000_000_000, mode: 'FM'};

const createContacts = count =>
  Array.from({length: count}, (_, index) => ({
    ...CONTACT,
    id: `contact-${index}`,
    uploadState: 'LOCAL',
  }));
const createRemote = ({platform, userId}) =>
  createFirestoreRemote({firebase: platform.firebase, userId});
const countServerContacts = async userId =>
  (await admin.firestore.collection(`users/${userId}/contacts`).get()).size;
const setOnline = (devices, isOnline) =>
  devices.forEach(device => device.platform.connectivity.setOnline(isOnline));

async function startTwoDevices() {
  const first = await startNewUser();
  const devices = [first, await startSignedInDevice(first.login)];
  await Promise.all(devices.map(device => waitUntilSynced(device.sync)));
  return devices;
}

async function saveOnBoth([first, second]) {
  const {id} = await first.logbook.save(CONTACT);
  await waitForValue(second.logbook.state, state => state.contactCount === 1);
  await waitUntilSynced(first.sync);
  return id;
}

test('offline changes to different settings both survive', async () => {
  const devices = await startTwoDevices();
  setOnline(devices, false);
  await devices[0].settings.update({theme: 'light'});
  await devices[1].settings.update({txTimeoutSec: 60});

  setOnline(devices, true);

  for (const {settings} of devices) {
    const values = await waitForValue(
      settings.values,
      ({theme, txTimeoutSec}) => theme !== 'dark' && txTimeoutSec !== 180,
    );
    expect(values).toMatchObject({theme: 'light', txTimeoutSec: 60});
  }
});

test('of two offline edits to one contact, the later wins even if it is pushed first', async () => {
  const [first, second] = await startTwoDevices();
  const id = await saveOnBoth([first, second]);
  setOnline([first, second], false);
  await first.logbook.save({id, notes: 'earlier'});
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  await second.logbook.save({id, notes: 'later'});
  clock.mockRestore();

  for (const device of [second, first]) {
    setOnline([device], true);
    await waitUntilSynced(device.sync);
  }

  expect(
    [first, second].map(device => device.logbook.getContact(id).notes),
  ).toEqual(['later', 'later']);
});

test('an offline delete stays deleted', async () => {
  const [first, second] = await startTwoDevices();
  const id = await saveOnBoth([first, second]);
  setOnline([first], false);
  await first.logbook.remove([id]);

  setOnline([first], true);
  await waitForValue(second.logbook.state, state => state.contactCount === 0);
  await waitUntilSynced(first.sync);

  expect([first, second].map(device => device.logbook.getContact(id))).toEqual([
    null,
    null,
  ]);
});

test('a reorder of favorites reaches the other device', async () => {
  const [first, second] = await startTwoDevices();
  for (const targetId of ['91', '92', '93']) {
    await first.favorites.add({network: 'DMR_BM', targetId});
  }

  await first.favorites.move(first.favorites.list.getValue()[2].id, 0);

  const favorites = await waitForValue(
    second.favorites.list,
    list => list.length === 3 && list[0].targetId === '93',
  );
  expect(favorites.map(({targetId}) => targetId)).toEqual(['93', '91', '92']);
});

test('an edit from a clock one day fast does not outrank a later edit', async () => {
  const user = await startNewUser();
  await waitUntilSynced(user.sync);
  const fastDevice = createSyncEngine({
    platform: createFakeDataPlatform(),
    scheduler: createScheduler(),
    diagnosticLog: user.diagnosticLog,
    userId: user.userId,
    remote: createRemote(user),
    collectionNames: ['settings'],
    getDeviceTime: () => Date.now() + DAY_MS,
  });
  await fastDevice.collections.settings.load();
  await fastDevice.collections.settings.put({id: 'theme', value: 'light'});
  fastDevice.start();
  await waitForValue(user.settings.values, ({theme}) => theme === 'light');
  await fastDevice.close();

  await user.settings.update({theme: 'system'});
  await waitUntilSynced(user.sync);

  expect(
    (
      await admin.firestore.doc(`users/${user.userId}/settings/theme`).get()
    ).get('value'),
  ).toBe('system');
});

test('a restart in the middle of a push loses and duplicates nothing', async () => {
  const user = await startNewUser();
  await user.close();
  const remote = createRemote(user);
  let signalCommit;
  const committed = new Promise(resolve => (signalCommit = resolve));
  // The first batch reaches the server, but its acknowledgement never arrives.
  const writeRecords = (name, records) =>
    new Promise(() =>
      remote
        .writeRecords(name, records)
        .then(() => name === 'contacts' && signalCommit()),
    );
  const interrupted = await user.openUserServices({
    remote: {...remote, writeRecords},
  });
  await interrupted.logbook.addContacts(createContacts(120));
  await committed;
  await interrupted.close();
  expect(await countServerContacts(user.userId)).toBe(50);

  const restarted = await user.openUserServices();
  await waitUntilSynced(restarted.sync);

  expect(await countServerContacts(user.userId)).toBe(120);
  expect(restarted.logbook.state.getValue().contactCount).toBe(120);
  expect(restarted.sync.status.getValue().pendingCount).toBe(0);
});

test('one rejected record does not block the rest', async () => {
  const {logbook, sync, userId} = await startNewUser();
  const [invalidContact, ...validContacts] = createContacts(5);

  await logbook.addContacts([
    {...invalidContact, notes: 'x'.repeat(5000)},
    ...validContacts,
  ]);

  expect(await waitUntilSynced(sync)).toMatchObject({
    pendingCount: 1,
    rejectedCount: 1,
  });
  expect(await countServerContacts(userId)).toBe(4);
});

test('a pull pages through records that share one server timestamp', async () => {
  const first = await startNewUser();
  await waitUntilSynced(first.sync);

  await createRemote(first).writeRecords(
    'contacts',
    createContacts(150).map(contact => ({
      ...contact,
      deleted: false,
      updatedAt: 1,
    })),
  );

  const {contactCount} = await waitForValue(
    first.logbook.state,
    state => state.contactCount > 100,
  );
  expect(contactCount).toBe(150);
});

test('a start with nothing changed pulls nothing', async () => {
  const first = await startNewUser();
  await first.logbook.addContacts(createContacts(10));
  await waitUntilSynced(first.sync);
  const second = await startSignedInDevice(first.login);
  await waitUntilSynced(second.sync);
  await second.close();
  const remote = createRemote(second);
  const fetchPage = jest.spyOn(remote, 'fetchPage');

  const restarted = await second.openUserServices({remote});
  await waitUntilSynced(restarted.sync);

  expect(restarted.logbook.state.getValue().contactCount).toBe(10);
  expect(fetchPage).not.toHaveBeenCalled();
});
