import {createFakeDataPlatform} from '../../../dev/fakes/createFakeDataPlatform';
import {waitForValue, waitUntilSynced} from '../../../dev/waitForValue';
import {
  admin,
  PASSWORD,
  readUserDocuments,
  startNewUser,
  startSignedInDevice,
} from '../../helpers/emulatorClients';

const SECRET = 'hotspot-pässword';
const NEW_PASSWORD = 'account-password-2';

async function startUserWithSecret() {
  const user = await startNewUser();
  await user.credentials.setSecret('DMR_BM', SECRET);
  await waitUntilSynced(user.sync);
  return user;
}

async function startSyncedDevice(login, options) {
  const device = await startSignedInDevice(login, options);
  await waitUntilSynced(device.sync);
  return device;
}

/** Sets a new password without the app, as the reset link does. */
async function resetPassword(user) {
  await user.account.signOut();
  await admin.auth.updateUser(user.userId, {password: NEW_PASSWORD});
  return {...user.login, password: NEW_PASSWORD};
}

test('a secret is usable on a second device after sign-in alone', async () => {
  const {login} = await startUserWithSecret();

  const second = await startSyncedDevice(login);

  expect(second.getCredential({network: 'DMR_BM', targetId: '91'})).toEqual({
    username: null,
    secret: SECRET,
  });
});

test('Firestore and key-value storage hold no secret, password or data key', async () => {
  const {userId, platform, account} = await startUserWithSecret();
  const dataKeys = Object.values(
    account.getKeyring(userId).keys.getValue().keysById,
  );

  const storedText = JSON.stringify([
    await readUserDocuments(userId),
    [...platform.keyValueStorage.items],
  ]);

  expect(storedText).toContain('ciphertext');
  for (const text of [
    SECRET,
    Buffer.from(SECRET).toString('base64'),
    PASSWORD,
    ...dataKeys,
  ]) {
    expect(storedText).not.toContain(text);
  }
});

test('two devices that first sign in at the same time get one data key', async () => {
  const {login, userId} = await startNewUser();
  await admin.firestore.doc(`users/${userId}/keys/current`).delete();

  const devices = await Promise.all([
    startSignedInDevice(login),
    startSignedInDevice(login),
  ]);

  const [firstKeys, secondKeys] = devices.map(({account}) =>
    account.getKeyring(userId).keys.getValue(),
  );
  expect(firstKeys).toEqual(secondKeys);
});

test('secrets survive a password change', async () => {
  const {account, login} = await startUserWithSecret();

  await account.changePassword({
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  });

  const second = await startSyncedDevice({...login, password: NEW_PASSWORD});
  expect(second.credentials.getSecret('DMR_BM')).toBe(SECRET);
});

describe('after a password reset', () => {
  test('a device that holds the data key wraps it again', async () => {
    const first = await startUserWithSecret();
    const newLogin = await resetPassword(first);

    await startSyncedDevice(newLogin, {device: first.platform});

    expect(
      (await startSyncedDevice(newLogin)).credentials.getSecret('DMR_BM'),
    ).toBe(SECRET);
  });

  test('a new device asks for the secrets again and keeps everything else', async () => {
    const first = await startUserWithSecret();
    await first.settings.update({txTimeoutSec: 60});
    await waitUntilSynced(first.sync);

    const second = await startSyncedDevice(await resetPassword(first));

    expect(second.credentials.state.getValue()).toEqual({
      isLocked: false,
      secrets: {},
      unreadableNames: ['DMR_BM'],
    });
    expect(second.settings.values.getValue().txTimeoutSec).toBe(60);
  });

  test('an old device that signs in later restores the secrets', async () => {
    const first = await startUserWithSecret();
    const newLogin = await resetPassword(first);
    const second = await startSyncedDevice(newLogin);

    await startSyncedDevice(newLogin, {device: first.platform});

    const {secrets} = await waitForValue(
      second.credentials.state,
      state => state.unreadableNames.length === 0,
    );
    expect(secrets).toEqual({DMR_BM: SECRET});
  });
});

test('without a keychain, secrets work for the session', async () => {
  const {login} = await startUserWithSecret();
  const refuseAccess = () => Promise.reject(new Error('No keyring'));
  const device = {
    ...createFakeDataPlatform(),
    secureStorage: {getSecret: refuseAccess, setSecret: refuseAccess},
  };

  const {credentials} = await startSyncedDevice(login, {device});

  expect(credentials.getSecret('DMR_BM')).toBe(SECRET);
});

test('the password unlocks a device that lost its data key', async () => {
  const {account, credentials, userId} = await startUserWithSecret();
  await account.getKeyring(userId).erase();
  await expect(credentials.setSecret('ASL', 'other')).rejects.toMatchObject({
    code: 'SECRETS_LOCKED',
  });

  await account.unlockSecrets({password: PASSWORD});

  expect(credentials.getSecret('DMR_BM')).toBe(SECRET);
});
