import {doc, runTransaction} from 'firebase/firestore';
import {createObservable} from '../../utils/createObservable';
import {registerSecret} from '../../utils/redactSecrets';
import {getUserPath} from '../storage/userStorage';
import {generateDataKey, unwrapDataKey, wrapDataKey} from './encryption';

const EMPTY_KEYS = {version: 1, currentKeyId: null, keysById: {}};

/**
 * One user's data keys on this device. Superseded keys are kept, so that
 * secrets encrypted before a password reset can be recovered.
 */
export function createKeyring({platform, userId, diagnosticLog}) {
  const {firebase, secureStorage, keyDerivation} = platform;
  const keychainKey = getUserPath(userId, 'dataKeys');
  const keys = createObservable(EMPTY_KEYS);
  let loading = null;

  // Without a keychain the keys last until the app closes; they are never
  // written anywhere else.
  const logKeychainFailure = error =>
    diagnosticLog.record('keyring', 'Keychain access failed', error);

  function publishKeys(nextKeys) {
    Object.values(nextKeys.keysById).forEach(registerSecret);
    keys.setValue(nextKeys);
  }

  function load() {
    loading ??= secureStorage
      .getSecret(keychainKey)
      .then(text => publishKeys(JSON.parse(text) ?? EMPTY_KEYS))
      .catch(logKeychainFailure);
    return loading;
  }

  function findLocalKey(keyId) {
    const key = keys.getValue().keysById[keyId];
    return key ? {keyId, key} : null;
  }

  /** The transaction makes devices that sign in at the same time agree on one key. */
  function fetchOrCreateDataKey(password) {
    const reference = doc(
      firebase.firestore,
      'users',
      userId,
      'keys',
      'current',
    );
    return runTransaction(firebase.firestore, async transaction => {
      const wrappedKey = (await transaction.get(reference)).data();
      const unwrappedKey =
        wrappedKey &&
        (await unwrapDataKey(wrappedKey, password, keyDerivation));
      if (unwrappedKey) {
        return unwrappedKey;
      }
      // The account is new, or its password changed after the key was wrapped.
      const dataKey = findLocalKey(wrappedKey?.keyId) ?? generateDataKey();
      transaction.set(
        reference,
        await wrapDataKey(dataKey, password, keyDerivation),
      );
      return dataKey;
    });
  }

  return {
    keys,
    load,

    /** `password` must already be accepted by Firebase Authentication. */
    async unlock(password) {
      await load();
      const {keyId, key} = await fetchOrCreateDataKey(password);
      const {version, keysById} = keys.getValue();
      publishKeys({
        version,
        currentKeyId: keyId,
        keysById: {...keysById, [keyId]: key},
      });
      await secureStorage
        .setSecret(keychainKey, JSON.stringify(keys.getValue()))
        .catch(logKeychainFailure);
    },

    async erase() {
      keys.setValue(EMPTY_KEYS);
      await secureStorage.deleteSecret(keychainKey).catch(logKeychainFailure);
    },
  };
}
