import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {
  DENIED,
  ENCRYPTED,
  getReference,
  REPORT,
  users,
  writeAsServer,
  writeRecord,
} from '../../helpers/rulesEnvironment';

const WRAPPED_KEY = {
  ...ENCRYPTED,
  version: 1,
  salt: 'c2FsdA==',
  iterationCount: 600_000,
};

describe('profile', () => {
  test('only the owner reads it', async () => {
    await writeAsServer(`users/${users.ownerId}`, {licensed: false});

    expect((await getDoc(getReference(users.owner, ''))).data()).toEqual({
      licensed: false,
    });
    await expect(
      getDoc(getReference(users.otherUser, '')),
    ).rejects.toMatchObject(DENIED);
    await expect(
      getDoc(getReference(users.signedOutUser, '')),
    ).rejects.toMatchObject(DENIED);
  });

  test('the owner cannot create it', async () => {
    await expect(
      setDoc(getReference(users.owner, ''), {callsign: 'W1AW', licensed: true}),
    ).rejects.toMatchObject(DENIED);
  });

  test.each([{licensed: true}, {callsign: 'W1AW'}, {maintainer: true}])(
    'the owner cannot set %j',
    async changes => {
      await writeAsServer(`users/${users.ownerId}`, {licensed: false});

      await expect(
        updateDoc(getReference(users.owner, ''), changes),
      ).rejects.toMatchObject(DENIED);
    },
  );

  test('a licence cannot be stored as a setting', async () => {
    await expect(
      writeRecord(users.owner, 'settings/licensed', {value: true}),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('bug reports', () => {
  test.each([{reply: 'Fixed'}, {status: 'ANSWERED'}])(
    'a new report cannot carry %j',
    async forged => {
      await expect(
        writeRecord(users.owner, 'bugReports/1', {...REPORT, ...forged}),
      ).rejects.toMatchObject(DENIED);
    },
  );

  test.each([{reply: 'Fixed'}, {status: 'CLOSED'}, {text: 'Other'}])(
    'a sent report cannot be changed to %j',
    async forged => {
      await writeRecord(users.owner, 'bugReports/1', {...REPORT, updatedAt: 1});

      await expect(
        writeRecord(users.owner, 'bugReports/1', {
          ...REPORT,
          updatedAt: 1,
          ...forged,
        }),
      ).rejects.toMatchObject(DENIED);
    },
  );

  test('the same report can be sent twice', async () => {
    await writeRecord(users.owner, 'bugReports/1', {...REPORT, updatedAt: 1});

    await expect(
      writeRecord(users.owner, 'bugReports/1', {...REPORT, updatedAt: 1}),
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
      setDoc(getReference(users.owner, path), data),
    ).resolves.toBeUndefined();
  });

  test('another user can neither read nor write it', async () => {
    await expect(
      getDoc(getReference(users.otherUser, path)),
    ).rejects.toMatchObject(DENIED);
    await expect(
      setDoc(getReference(users.otherUser, path), data),
    ).rejects.toMatchObject(DENIED);
  });

  test('an invalid value is denied', async () => {
    await expect(
      setDoc(getReference(users.owner, path), {...data, ...invalid}),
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
    const reference = doc(users.owner, path.replace('USER', users.ownerId));

    await expect(getDoc(reference)).rejects.toMatchObject(DENIED);
    await expect(setDoc(reference, {})).rejects.toMatchObject(DENIED);
  });

  test('a user cannot remove their deletion marker', async () => {
    await writeAsServer(`deletedAccounts/${users.ownerId}`, {deletedAt: 1});

    await expect(
      deleteDoc(doc(users.owner, `deletedAccounts/${users.ownerId}`)),
    ).rejects.toMatchObject(DENIED);
  });

  test('an unknown collection is denied', async () => {
    await expect(
      writeRecord(users.owner, 'roles/maintainer', {}),
    ).rejects.toMatchObject(DENIED);
  });
});
