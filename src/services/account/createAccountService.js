import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import {CodedError} from '../../utils/CodedError';
import {SECOND_MS} from '../../utils/durations';
import {registerSecret} from '../../utils/redactSecrets';
import {
  createAccountSchema,
  DELETION_TIMEOUT_SEC,
  passwordChangeSchema,
  passwordConfirmationSchema,
  passwordResetSchema,
  profileChangeSchema,
  signInSchema,
} from '../../utils/schemas';
import {ErrorCode} from '../constants';
import {createKeyring} from '../credentials/createKeyring';
import {withCodedErrors} from '../firebase/convertFirebaseError';
import {
  assertOnline,
  createFunctionCaller,
} from '../firebase/createFunctionCaller';
import {eraseUserStorage} from '../storage/userStorage';
import {parseInput} from '../validation/parseInput';
import {createSession} from './createSession';

/** Sign-in, the profile, the password and account deletion. */
export function createAccountService({platform, diagnosticLog}) {
  const {auth} = platform.firebase;
  const callFunction = createFunctionCaller(platform);
  const session = createSession({
    platform,
    diagnosticLog,
    onAccountDeleted: handleDeletionElsewhere,
  });
  const keyringsByUserId = new Map();
  const sessionEndListeners = new Set();
  let isAuthenticating = false;
  let stopAuthListener = null;
  let lastUserId = null;

  const logFailure = error =>
    diagnosticLog.record('account', 'Operation failed', error);

  const deleteServerData = () =>
    callFunction('deleteAccount', {}, DELETION_TIMEOUT_SEC * SECOND_MS);

  // A bug report must not show or send what the device's previous user did.
  session.state.subscribe(({user}) => {
    if (user && lastUserId && user.id !== lastUserId) {
      diagnosticLog.clear();
    }
    lastUserId = user?.id ?? lastUserId;
  });

  function getKeyring(userId) {
    if (!keyringsByUserId.has(userId)) {
      keyringsByUserId.set(
        userId,
        createKeyring({platform, userId, diagnosticLog}),
      );
    }
    return keyringsByUserId.get(userId);
  }

  async function endSession() {
    const closings = [...sessionEndListeners].map(listener => listener());
    await Promise.all([...closings, session.end()]);
    await platform.notifications.replaceScheduled([]);
  }

  function handleAuthChange(firebaseUser) {
    if (!firebaseUser) {
      endSession().catch(logFailure);
    } else if (!isAuthenticating) {
      session.begin(firebaseUser);
    }
  }

  async function eraseLocalData(userId) {
    await endSession();
    await getKeyring(userId).erase();
    await eraseUserStorage(platform, userId);
  }

  async function handleDeletionElsewhere(userId) {
    await eraseLocalData(userId);
    await signOut(auth);
  }

  async function beginSession(firebaseUser, password) {
    const userId = firebaseUser.uid;
    if (await session.isAccountDeleted(userId)) {
      // An earlier deletion was interrupted after the server data was removed.
      await deleteServerData();
      await finishDeletion(password);
      throw new CodedError(
        ErrorCode.ACCOUNT_DELETED,
        `Account ${userId} is deleted`,
      );
    }
    await getKeyring(userId).unlock(password);
    await session.begin(firebaseUser, await session.fetchProfile(userId));
  }

  /** Either the session begins with its data key and profile, or the user stays signed out. */
  async function authenticate(signInMethod, {email, password}) {
    assertOnline(platform.connectivity);
    isAuthenticating = true;
    try {
      const {user} = await signInMethod(auth, email, password);
      registerSecret(password);
      await beginSession(user, password);
    } catch (error) {
      await signOut(auth);
      throw error;
    } finally {
      isAuthenticating = false;
    }
  }

  async function reauthenticate(password) {
    assertOnline(platform.connectivity);
    const user = auth.currentUser;
    await reauthenticateWithCredential(
      user,
      EmailAuthProvider.credential(user.email, password),
    );
    registerSecret(password);
    return user;
  }

  async function finishDeletion(password) {
    const {uid, email} = auth.currentUser;
    await eraseLocalData(uid);
    isAuthenticating = true;
    try {
      // The function revoked this session's tokens, and deleteUser needs a valid one.
      const {user} = await signInWithEmailAndPassword(auth, email, password);
      await deleteUser(user);
    } finally {
      await signOut(auth);
      isAuthenticating = false;
    }
  }

  return {
    state: session.state,
    getKeyring,

    async start() {
      await session.restoreFromCache();
      stopAuthListener = onAuthStateChanged(auth, handleAuthChange);
    },

    stop() {
      stopAuthListener?.();
      session.stopListening();
    },

    /** The promise that `listener` returns is awaited before local data is erased. */
    onSessionEnd(listener) {
      sessionEndListeners.add(listener);
      return () => {
        sessionEndListeners.delete(listener);
      };
    },

    signIn: withCodedErrors(input =>
      authenticate(signInWithEmailAndPassword, parseInput(signInSchema, input)),
    ),

    createAccount: withCodedErrors(input =>
      authenticate(
        createUserWithEmailAndPassword,
        parseInput(createAccountSchema, input),
      ),
    ),

    sendPasswordReset: withCodedErrors(async input => {
      const {email} = parseInput(passwordResetSchema, input);
      assertOnline(platform.connectivity);
      await sendPasswordResetEmail(auth, email).catch(error => {
        // The result must not reveal whether the address has an account.
        if (error.code !== 'auth/user-not-found') {
          throw error;
        }
      });
    }),

    signOut: withCodedErrors(async () => {
      await endSession();
      await signOut(auth);
    }),

    /** `changes` holds callsign with licensed, gridSquare, dmrId, or any of these together. */
    saveProfile: withCodedErrors(async changes => {
      const {user, profile} = session.state.getValue();
      const hasAnyField = (...names) => names.some(name => name in changes);
      const request = parseInput(profileChangeSchema, {
        ...(hasAnyField('callsign', 'licensed') && {licence: changes}),
        ...(hasAnyField('gridSquare', 'dmrId') && {
          station: {...profile, ...changes},
        }),
      });
      session.setProfile(user.id, await callFunction('saveProfile', request));
    }),

    changePassword: withCodedErrors(async input => {
      const {currentPassword, newPassword} = parseInput(
        passwordChangeSchema,
        input,
      );
      const user = await reauthenticate(currentPassword);
      const keyring = getKeyring(user.uid);
      // The first unlock obtains the data key, and the second wraps it again.
      await keyring.unlock(currentPassword);
      await updatePassword(user, newPassword);
      registerSecret(newPassword);
      await keyring.unlock(newPassword);
    }),

    unlockSecrets: withCodedErrors(async input => {
      const {password} = parseInput(passwordConfirmationSchema, input);
      const user = await reauthenticate(password);
      await getKeyring(user.uid).unlock(password);
    }),

    deleteAccount: withCodedErrors(async input => {
      const {password} = parseInput(passwordConfirmationSchema, input);
      const user = await reauthenticate(password);
      // Otherwise this would look like a deletion made elsewhere.
      session.stopListening();
      try {
        await deleteServerData();
      } catch (error) {
        session.begin(user);
        throw error;
      }
      await finishDeletion(password);
    }),
  };
}
