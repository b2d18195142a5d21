import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  Timestamp,
} from 'firebase/firestore';
import {DEFAULT_SETTINGS} from '../../../src/services/settings/constants';
import {MAX_CONTACT_LENGTHS, NETWORK_IDS} from '../../../src/utils/schemas';
import {
  DENIED,
  ENCRYPTED,
  getReference,
  REPORT,
  users,
  writeAsServer,
  writeRecord,
} from '../../helpers/rulesEnvironment';

const TARGET = {network: 'M17', targetId: 'M17-ABC C', name: 'Club'};
const CONTACT = {callsign: 'G0XYZ', qsoStart: 1, uploadState: 'LOCAL'};

// `invalid` changes one field to a wrong type or value, and `oversized` names a text field.
const RECORDS = [
  {
    path: 'settings/ambeHost',
    fields: {value: 'ambe.local'},
    invalid: {value: 5},
    oversized: 'value',
  },
  {
    path: 'credentials/ASL',
    fields: ENCRYPTED,
    invalid: {nonce: 5},
    oversized: 'ciphertext',
    isRemovable: true,
  },
  {
    path: 'servers/1',
    fields: {network: 'IAX', name: 'Home', host: 'node.local', port: 4569},
    invalid: {port: 70000},
    oversized: 'host',
    isRemovable: true,
  },
  {
    path: 'favorites/1',
    fields: {...TARGET, sortKey: 'a0'},
    invalid: {network: 'CB'},
    oversized: 'name',
    isRemovable: true,
  },
  {
    path: 'ownNets/1',
    fields: {...TARGET, weekdays: [1], localTime: '20:00', timeZone: 'UTC'},
    invalid: {weekdays: [7]},
    oversized: 'description',
    isRemovable: true,
  },
  {
    path: 'netReminders/1',
    fields: {netId: 'net', leadMin: 10, enabled: true},
    invalid: {leadMin: 4},
    oversized: 'netId',
    isRemovable: true,
  },
  {
    path: 'netPlans/1',
    fields: {netId: 'net', date: '2027-01-08'},
    invalid: {date: 'Friday'},
    oversized: 'notes',
    isRemovable: true,
  },
  {
    path: 'contacts/1',
    fields: CONTACT,
    invalid: {qsoStart: 'today'},
    oversized: 'notes',
    isRemovable: true,
  },
  {
    path: 'awards/FIRST_1',
    fields: {earnedAt: 1},
    invalid: {earnedAt: null},
    oversized: 'callsign',
  },
  {
    path: 'airTime/device',
    fields: {seconds: 1.5},
    invalid: {seconds: -1},
    oversized: 'seconds',
  },
  {
    path: 'bugReports/1',
    fields: REPORT,
    invalid: {logAttached: 'yes'},
    oversized: 'text',
  },
];

describe.each(RECORDS)('$path', ({path, fields, invalid, oversized}) => {
  test('the owner writes and lists it', async () => {
    await writeRecord(users.owner, path, fields);

    const {docs} = await getDocs(
      collection(users.owner, `users/${users.ownerId}/${path.split('/')[0]}`),
    );

    expect(docs.map(snapshot => snapshot.data())).toMatchObject([fields]);
  });

  test('another user can neither read nor write it', async () => {
    await expect(
      getDoc(getReference(users.otherUser, path)),
    ).rejects.toMatchObject(DENIED);
    await expect(
      writeRecord(users.otherUser, path, fields),
    ).rejects.toMatchObject(DENIED);
  });

  test('a signed-out user can neither read nor write it', async () => {
    await expect(
      getDoc(getReference(users.signedOutUser, path)),
    ).rejects.toMatchObject(DENIED);
    await expect(
      writeRecord(users.signedOutUser, path, fields),
    ).rejects.toMatchObject(DENIED);
  });

  test.each([
    ['an unknown field', {secret: 'plaintext'}],
    ['an invalid value', invalid],
    ['an oversized field', {[oversized]: 'x'.repeat(5001)}],
  ])('%s is denied', async (description, changes) => {
    await expect(
      writeRecord(users.owner, path, {...fields, ...changes}),
    ).rejects.toMatchObject(DENIED);
  });

  test('a deleted account cannot write it', async () => {
    await writeAsServer(`deletedAccounts/${users.ownerId}`, {deletedAt: 1});

    await expect(writeRecord(users.owner, path, fields)).rejects.toMatchObject(
      DENIED,
    );
  });
});

describe('deletion', () => {
  test.each(RECORDS.filter(record => record.isRemovable))(
    '$path accepts a tombstone',
    async ({path}) => {
      await expect(
        writeRecord(users.owner, path, {deleted: true}),
      ).resolves.toBeUndefined();
    },
  );

  test.each(RECORDS.filter(record => !record.isRemovable))(
    '$path accepts no tombstone',
    async ({path}) => {
      await expect(
        writeRecord(users.owner, path, {deleted: true}),
      ).rejects.toMatchObject(DENIED);
    },
  );

  test('a document cannot be deleted outright', async () => {
    await writeRecord(users.owner, 'contacts/1', CONTACT);

    await expect(
      deleteDoc(getReference(users.owner, 'contacts/1')),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('timestamps', () => {
  test('an older updatedAt cannot overwrite a newer one', async () => {
    await writeRecord(users.owner, 'contacts/1', {...CONTACT, updatedAt: 2000});

    await expect(
      writeRecord(users.owner, 'contacts/1', {...CONTACT, updatedAt: 1999}),
    ).rejects.toMatchObject(DENIED);
  });

  test('the same updatedAt can be written again', async () => {
    await writeRecord(users.owner, 'contacts/1', {...CONTACT, updatedAt: 2000});

    await expect(
      writeRecord(users.owner, 'contacts/1', {...CONTACT, updatedAt: 2000}),
    ).resolves.toBeUndefined();
  });

  test('an updatedAt 6 minutes ahead is denied', async () => {
    await expect(
      writeRecord(users.owner, 'contacts/1', {
        ...CONTACT,
        updatedAt: Date.now() + 360_000,
      }),
    ).rejects.toMatchObject(DENIED);
  });

  test('a serverUpdatedAt chosen by the client is denied', async () => {
    await expect(
      writeRecord(users.owner, 'contacts/1', {
        ...CONTACT,
        serverUpdatedAt: Timestamp.fromMillis(1),
      }),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('agreement with the schemas', () => {
  test('a contact with every field at its limit is accepted', async () => {
    const texts = Object.entries(MAX_CONTACT_LENGTHS).map(([name, length]) => [
      name,
      'é'.repeat(length),
    ]);
    const otherFields = {
      qsoEnd: 2,
      network: 'IAX',
      grid: 'FN31pr00aa',
      stationGrid: 'EN34',
      dxccCode: 1,
      distanceKm: 1.5,
    };

    await expect(
      writeRecord(users.owner, 'contacts/1', {
        ...CONTACT,
        ...otherFields,
        ...Object.fromEntries(texts),
      }),
    ).resolves.toBeUndefined();
  });

  test('every setting is accepted', async () => {
    const writes = Object.entries(DEFAULT_SETTINGS).map(([name, value]) =>
      writeRecord(users.owner, `settings/${name}`, {value}),
    );

    await expect(Promise.all(writes)).resolves.toHaveLength(writes.length);
  });

  test('every network is accepted', async () => {
    const writes = NETWORK_IDS.map(network =>
      writeRecord(users.owner, `contacts/${network}`, {...CONTACT, network}),
    );

    await expect(Promise.all(writes)).resolves.toHaveLength(11);
  });

  test.each([29, 601])('a time-out of %i s is denied', async value => {
    await expect(
      writeRecord(users.owner, 'settings/txTimeoutSec', {value}),
    ).rejects.toMatchObject(DENIED);
  });
});
