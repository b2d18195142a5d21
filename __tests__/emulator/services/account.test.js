import {doc, serverTimestamp, setDoc} from 'firebase/firestore';
import {FIREBASE_CONFIG, LOOPBACK_HOST} from '../../../dev/emulators/constants';
import {waitForValue, waitUntilSynced} from '../../../dev/waitForValue';
import {createAccountService} from '../../../src/services/account/createAccountService';
import {
  admin,
  PASSWORD,
  ports,
  readUserDocuments,
  startClient,
  startNewUser,
  startSignedInDevice,
} from '../../helpers/emulatorClients';

const LICENCE = {callsign: 'N0CALL', licensed: true};
const TARGET = {network: 'M17', targetId: 'M17-ABC C', name: 'Club'};

afterEach(() => jest.restoreAllMocks());

describe('sign-in', () => {
  test('a new account needs a profile', async () => {
    const {account, login} = await startNewUser();

    expect(account.state.getValue()).toMatchObject({
      status: 'NEEDS_PROFILE',
      user: {email: login.email, isMaintainer: false},
    });
  });

  test('a wrong password is refused', async () => {
    const {login} = await startNewUser();
    const {account} = await startClient();

    await expect(
      account.signIn({...login, password: 'wrong'}),
    ).rejects.toMatchObject({code: 'WRONG_LOGIN'});
    expect(account.state.getValue().status).toBe('SIGNED_OUT');
  });

  test('an email address has only one account', async () => {
    const {login} = await startNewUser();
    const {account} = await startClient();

    await expect(account.createAccount(login)).rejects.toMatchObject({
      code: 'EMAIL_IN_USE',
    });
  });

  test('a password reset sends a link', async () => {
    const {account, login} = await startNewUser();

    await account.sendPasswordReset(login);

    const response = await fetch(
      `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${FIREBASE_CONFIG.projectId}/oobCodes`,
    );
    expect((await response.json()).oobCodes).toContainEqual(
      expect.objectContaining({
        email: login.email,
        requestType: 'PASSWORD_RESET',
      }),
    );
  });

  test('a password reset does not reveal an unknown address', async () => {
    const {account} = await startClient();

    await expect(
      account.sendPasswordReset({email: 'nobody@example.org'}),
    ).resolves.toBeUndefined();
  });

  test('a restart shows the cached profile without waiting for Firebase', async () => {
    const {account, platform, diagnosticLog} = await startNewUser();
    await account.saveProfile(LICENCE);
    platform.connectivity.setOnline(false);
    const restartedAccount = createAccountService({platform, diagnosticLog});

    await restartedAccount.start();
    restartedAccount.stop();

    expect(restartedAccount.state.getValue()).toMatchObject({
      status: 'READY',
      profile: LICENCE,
    });
  });

  test('the diagnostic log does not pass to the device’s next user', async () => {
    const {account, diagnosticLog, login} = await startNewUser();
    diagnosticLog.record('radio', `Connected to ${TARGET.targetId}`);
    await account.signOut();

    await account.createAccount({...login, email: `next-${login.email}`});

    expect(diagnosticLog.getText()).not.toContain(TARGET.targetId);
  });

  test('pending edits wait for their own user’s next sign-in', async () => {
    const first = await startNewUser();
    first.platform.connectivity.setOnline(false);
    await first.favorites.add(TARGET);
    await first.account.signOut();
    first.platform.connectivity.setOnline(true);

    const otherUser = await startNewUser({device: first.platform});
    await otherUser.account.signOut();
    const sameUser = await startSignedInDevice(first.login, {
      device: first.platform,
    });
    await waitUntilSynced(sameUser.sync);

    expect(otherUser.favorites.list.getValue()).toEqual([]);
    expect(sameUser.favorites.list.getValue()).toMatchObject([
      {...TARGET, syncState: 'SYNCED'},
    ]);
  });
});

describe('profile', () => {
  test('a saved profile reaches another device', async () => {
    const first = await startNewUser();
    const second = await startSignedInDevice(first.login);
    await waitUntilSynced(second.sync);

    await first.account.saveProfile({callsign: ' n0call/p ', licensed: true});

    const {profile} = await waitForValue(
      second.account.state,
      ({status}) => status === 'READY',
    );
    expect(profile).toMatchObject({callsign: 'N0CALL/P', licensed: true});
  });

  test('a change keeps the fields that it does not name', async () => {
    const {account} = await startNewUser();
    await account.saveProfile({...LICENCE, gridSquare: 'en34'});

    await account.saveProfile({dmrId: '3100000'});

    expect(account.state.getValue().profile).toMatchObject({
      ...LICENCE,
      gridSquare: 'EN34',
      dmrId: 3100000,
    });
  });

  test.each([
    {callsign: 'ABC', licensed: true},
    {callsign: null, licensed: true},
    {callsign: 'W1AW'},
  ])('the server refuses %j', async licence => {
    const {callFunction} = await startNewUser();

    await expect(callFunction('saveProfile', {licence})).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });
});

describe('deletion', () => {
  async function startUserWithData() {
    const user = await startNewUser();
    await user.account.saveProfile(LICENCE);
    await user.credentials.setSecret('ASL', 'network-password');
    await user.logbook.save({callsign: 'G0XYZ', qsoStart: 1, mode: 'FM'});
    await user.nets.refresh();
    await user.reminders.set(user.nets.state.getValue().nets[0].id, 10);
    await user.recorder.start(TARGET);
    user.recorder.writeSamples('rx', new Int16Array(160));
    await waitUntilSynced(user.sync);
    return user;
  }

  test('removes the user and all their server data', async () => {
    const {account, userId} = await startUserWithData();

    await account.deleteAccount({password: PASSWORD});

    expect(await readUserDocuments(userId)).toEqual({});
    await expect(admin.auth.getUser(userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('removes the user’s storage, keychain entry, recordings and reminders', async () => {
    const {account, platform} = await startUserWithData();

    await account.deleteAccount({password: PASSWORD});

    expect(account.state.getValue().status).toBe('SIGNED_OUT');
    expect([...platform.keyValueStorage.items.keys()]).toEqual(['nets']);
    expect(platform.secureStorage.secrets.size).toBe(0);
    expect(platform.files.contents.size).toBe(0);
    expect(platform.notifications.getScheduled()).toEqual([]);
  });

  test('waits as long as the function may run', async () => {
    const {account} = await startNewUser();
    const startTimer = jest.spyOn(global, 'setTimeout');

    await account.deleteAccount({password: PASSWORD});

    expect(startTimer).toHaveBeenCalledWith(expect.any(Function), 540_000);
  });

  test('a wrong password deletes nothing', async () => {
    const {account, userId} = await startNewUser();

    await expect(
      account.deleteAccount({password: 'wrong'}),
    ).rejects.toMatchObject({code: 'WRONG_LOGIN'});
    expect(Object.keys(await readUserDocuments(userId))).toContain(
      `users/${userId}/keys/current`,
    );
  });

  test('a second device with a valid ID token cannot write anything back', async () => {
    const first = await startNewUser();
    const second = await startClient();
    await second.account.signIn(first.login);
    second.account.stop();

    await first.account.deleteAccount({password: PASSWORD});

    const reference = doc(
      second.platform.firebase.firestore,
      `users/${first.userId}/clock/current`,
    );
    await expect(
      setDoc(reference, {serverTime: serverTimestamp()}),
    ).rejects.toMatchObject({code: 'permission-denied'});
    await expect(
      second.callFunction('saveProfile', {licence: LICENCE}),
    ).rejects.toMatchObject({code: 'ACCOUNT_DELETED'});
  });

  test('a second device signs out and erases its copy', async () => {
    const first = await startUserWithData();
    const second = await startSignedInDevice(first.login);
    await waitUntilSynced(second.sync);
    const signedOut = new Promise(resolve =>
      second.platform.firebase.auth.onAuthStateChanged(
        user => !user && resolve(),
      ),
    );

    await first.account.deleteAccount({password: PASSWORD});
    await signedOut;

    expect(
      [...second.platform.keyValueStorage.items.keys()].join(),
    ).not.toContain(first.userId);
    expect(second.platform.secureStorage.secrets.size).toBe(0);
  });

  test('the next sign-in finishes an interrupted deletion', async () => {
    const first = await startNewUser();
    await first.stop();
    await admin.firestore
      .doc(`deletedAccounts/${first.userId}`)
      .set({deletedAt: Date.now()});
    const {account} = await startClient();

    await expect(account.signIn(first.login)).rejects.toMatchObject({
      code: 'ACCOUNT_DELETED',
    });

    expect(await readUserDocuments(first.userId)).toEqual({});
    await expect(admin.auth.getUser(first.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });
});
