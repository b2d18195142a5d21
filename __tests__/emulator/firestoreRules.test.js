import {randomUUID} from 'node:crypto';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import {FIREBASE_CONFIG, LOOPBACK_HOST} from '../../dev/emulators/constants';
import {getPorts} from '../../dev/ports';
import {DEFAULT_SETTINGS} from '../../src/services/settings/constants';
import {MAX_CONTACT_LENGTHS, NETWORK_IDS} from '../../src/utils/schemas';

const DENIED = {code: 'permission-denied'};
const TARGET = {network: 'M17', targetId: 'M17-ABC C', name: 'Club'};
const ENCRYPTED = {keyId: 'a1', nonce: 'bm9uY2U=', ciphertext: 'c2VjcmV0'};
const WRAPPED_KEY = {
  ...ENCRYPTED,
  version: 1,
  salt: 'c2FsdA==',
  iterationCount: 600_000,
};
const CONTACT = {callsign: 'G0XYZ', qsoStart: 1, uploadState: 'LOCAL'};
const REPORT = {text: 'No audio', logAttached: false, createdAt: 1};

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

let environment;
let userId;
let owner;
let otherUser;
let signedOutUser;

const stampRecord = fields => ({
  version: 1,
  deleted: false,
  updatedAt: Date.now(),
  serverUpdatedAt: serverTimestamp(),
  ...fields,
});
const getReference = (client, path) => doc(client, `users/${userId}/${path}`);
const writeRecord = (client, path, fields) =>
  setDoc(getReference(client, path), stampRecord(fields));
const writeAsServer = (path, data) =>
  environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), path), data),
  );

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: FIREBASE_CONFIG.projectId,
    firestore: {host: LOOPBACK_HOST, port: getPorts().firestore},
  });
  // A maintainer too reads other users' data only through Cloud Functions.
  otherUser = environment
    .authenticatedContext('other-user', {maintainer: true})
    .firestore();
  signedOutUser = environment.unauthenticatedContext().firestore();
});

beforeEach(() => {
  userId = randomUUID();
  owner = environment.authenticatedContext(userId).firestore();
});

afterAll(() => environment.cleanup());

describe.each(RECORDS)('$path', ({path, fields, invalid, oversized}) => {
  test('the owner writes and lists it', async () => {
    await writeRecord(owner, path, fields);

    const {docs} = await getDocs(
      collection(owner, `users/${userId}/${path.split('/')[0]}`),
    );

    expect(docs.map(snapshot => snapshot.data())).toMatchObject([fields]);
  });

  test('another user can neither read nor write it', async () => {
    await expect(getDoc(getReference(otherUser, path))).rejects.toMatchObject(
      DENIED,
    );
    await expect(writeRecord(otherUser, path, fields)).rejects.toMatchObject(
      DENIED,
    );
  });

  test('a signed-out user can neither read nor write it', async () => {
    await expect(
      getDoc(getReference(signedOutUser, path)),
    ).rejects.toMatchObject(DENIED);
    await expect(
      writeRecord(signedOutUser, path, fields),
    ).rejects.toMatchObject(DENIED);
  });

  test.each([
    ['an unknown field', {secret: 'plaintext'}],
    ['an invalid value', invalid],
    ['an oversized field', {[oversized]: 'x'.repeat(5001)}],
  ])('%s is denied', async (description, changes) => {
    await expect(
      writeRecord(owner, path, {...fields, ...changes}),
    ).rejects.toMatchObject(DENIED);
  });

  test('a deleted account cannot write it', async () => {
    await writeAsServer(`deletedAccounts/${userId}`, {deletedAt: 1});

    await expect(writeRecord(owner, path, fields)).rejects.toMatchObject(
      DENIED,
    );
  });
});

describe('deletion', () => {
  test.each(RECORDS.filter(record => record.isRemovable))(
    '$path accepts a tombstone',
    async ({path}) => {
      await expect(
        writeRecord(owner, path, {deleted: true}),
      ).resolves.toBeUndefined();
    },
  );

  test.each(RECORDS.filter(record => !record.isRemovable))(
    '$path accepts no tombstone',
    async ({path}) => {
      await expect(
        writeRecord(owner, path, {deleted: true}),
      ).rejects.toMatchObject(DENIED);
    },
  );

  test('a document cannot be deleted outright', async () => {
    await writeRecord(owner, 'contacts/1', CONTACT);

    await expect(
      deleteDoc(getReference(owner, 'contacts/1')),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('timestamps', () => {
  test('an older updatedAt cannot overwrite a newer one', async () => {
    await writeRecord(owner, 'contacts/1', {...CONTACT, updatedAt: 2000});

    await expect(
      writeRecord(owner, 'contacts/1', {...CONTACT, updatedAt: 1999}),
    ).rejects.toMatchObject(DENIED);
  });

  test('the same updatedAt can be written again', async () => {
    await writeRecord(owner, 'contacts/1', {...CONTACT, updatedAt: 2000});

    await expect(
      writeRecord(owner, 'contacts/1', {...CONTACT, updatedAt: 2000}),
    ).resolves.toBeUndefined();
  });

  test('an updatedAt 6 minutes ahead is denied', async () => {
    await expect(
      writeRecord(owner, 'contacts/1', {
        ...CONTACT,
        updatedAt: Date.now() + 360_000,
      }),
    ).rejects.toMatchObject(DENIED);
  });

  test('a serverUpdatedAt chosen by the client is denied', async () => {
    await expect(
      writeRecord(owner, 'contacts/1', {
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
      writeRecord(owner, 'contacts/1', {
        ...CONTACT,
        ...otherFields,
        ...Object.fromEntries(texts),
      }),
    ).resolves.toBeUndefined();
  });

  test('every setting is accepted', async () => {
    const writes = Object.entries(DEFAULT_SETTINGS).map(([name, value]) =>
      writeRecord(owner, `settings/${name}`, {value}),
    );

    await expect(Promise.all(writes)).resolves.toHaveLength(writes.length);
  });

  test('every network is accepted', async () => {
    const writes = NETWORK_IDS.map(network =>
      writeRecord(owner, `contacts/${network}`, {...CONTACT, network}),
    );

    await expect(Promise.all(writes)).resolves.toHaveLength(11);
  });

  test.each([29, 601])('a time-out of %i s is denied', async value => {
    await expect(
      writeRecord(owner, 'settings/txTimeoutSec', {value}),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('profile', () => {
  test('only the owner reads it', async () => {
    await writeAsServer(`users/${userId}`, {licensed: false});

    expect((await getDoc(getReference(owner, ''))).data()).toEqual({
      licensed: false,
    });
    await expect(getDoc(getReference(otherUser, ''))).rejects.toMatchObject(
      DENIED,
    );
    await expect(getDoc(getReference(signedOutUser, ''))).rejects.toMatchObject(
      DENIED,
    );
  });

  test('the owner cannot create it', async () => {
    await expect(
      setDoc(getReference(owner, ''), {callsign: 'W1AW', licensed: true}),
    ).rejects.toMatchObject(DENIED);
  });

  test.each([{licensed: true}, {callsign: 'W1AW'}, {maintainer: true}])(
    'the owner cannot set %j',
    async changes => {
      await writeAsServer(`users/${userId}`, {licensed: false});

      await expect(
        updateDoc(getReference(owner, ''), changes),
      ).rejects.toMatchObject(DENIED);
    },
  );

  test('a licence cannot be stored as a setting', async () => {
    await expect(
      writeRecord(owner, 'settings/licensed', {value: true}),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('bug reports', () => {
  test.each([{reply: 'Fixed'}, {status: 'ANSWERED'}])(
    'a new report cannot carry %j',
    async forged => {
      await expect(
        writeRecord(owner, 'bugReports/1', {...REPORT, ...forged}),
      ).rejects.toMatchObject(DENIED);
    },
  );

  test.each([{reply: 'Fixed'}, {status: 'CLOSED'}, {text: 'Other'}])(
    'a sent report cannot be changed to %j',
    async forged => {
      await writeRecord(owner, 'bugReports/1', {...REPORT, updatedAt: 1});

      await expect(
        writeRecord(owner, 'bugReports/1', {
          ...REPORT,
          updatedAt: 1,
          ...forged,
        }),
      ).rejects.toMatchObject(DENIED);
    },
  );

  test('the same report can be sent twice', async () => {
    await writeRecord(owner, 'bugReports/1', {...REPORT, updatedAt: 1});

    await expect(
      writeRecord(owner, 'bugReports/1', {...REPORT, updatedAt: 1}),
    ).resolves.toBeUndefined();
  });
});

describe.each([
  {path: 'keys/current', data: WRAPPED_KEY, invalid: {iterationCount: 1000}},
  {
    path: 'clock/current',
    data: {serverTime: serverTimestamp()},
    invalid: {serverTime: 1},
  },
])('$path', ({path, data, invalid}) => {
  test('the owner writes it', async () => {
    await expect(
      setDoc(getReference(owner, path), data),
    ).resolves.toBeUndefined();
  });

  test('another user can neither read nor write it', async () => {
    await expect(getDoc(getReference(otherUser, path))).rejects.toMatchObject(
      DENIED,
    );
    await expect(
      setDoc(getReference(otherUser, path), data),
    ).rejects.toMatchObject(DENIED);
  });

  test('an invalid value is denied', async () => {
    await expect(
      setDoc(getReference(owner, path), {...data, ...invalid}),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('server data', () => {
  test.each([
    'directories/M17',
    'directories/M17/pages/1',
    'nets/1',
    'm17Stations/G0XYZ',
    'lookups/1',
    'users/USER/rateLimits/lookup',
  ])('a client can neither read nor write %s', async path => {
    const reference = doc(owner, path.replace('USER', userId));

    await expect(getDoc(reference)).rejects.toMatchObject(DENIED);
    await expect(setDoc(reference, {})).rejects.toMatchObject(DENIED);
  });

  test('a user cannot remove their deletion marker', async () => {
    await writeAsServer(`deletedAccounts/${userId}`, {deletedAt: 1});

    await expect(
      deleteDoc(doc(owner, `deletedAccounts/${userId}`)),
    ).rejects.toMatchObject(DENIED);
  });

  test('an unknown collection is denied', async () => {
    await expect(
      writeRecord(owner, 'roles/maintainer', {}),
    ).rejects.toMatchObject(DENIED);
  });
});
