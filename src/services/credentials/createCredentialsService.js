import {CodedError} from '../../utils/CodedError';
import {createObservable} from '../../utils/createObservable';
import {registerSecret} from '../../utils/redactSecrets';
import {credentialSchema} from '../../utils/schemas';
import {ErrorCode} from '../constants';
import {parseInput} from '../validation/parseInput';
import {decryptText, encryptText} from './encryption';

/** Named secrets. `collection` holds only ciphertext; plaintext exists only in memory. */
export function createCredentialsService({
  collection,
  keyring,
  userId,
  diagnosticLog,
}) {
  const state = createObservable({
    isLocked: true,
    secrets: {},
    unreadableNames: [],
  });

  // Binds each ciphertext to its record, so that one network's password can
  // never be swapped in for another's.
  const getAssociatedText = name => `${userId}/${name}`;

  function encryptSecret(name, secret) {
    const {currentKeyId, keysById} = keyring.keys.getValue();
    if (!currentKeyId) {
      throw new CodedError(
        ErrorCode.SECRETS_LOCKED,
        'This device has no data key',
      );
    }
    return {
      id: name,
      keyId: currentKeyId,
      ...encryptText(secret, keysById[currentKeyId], getAssociatedText(name)),
    };
  }

  function decryptRecords() {
    const {currentKeyId, keysById} = keyring.keys.getValue();
    const secrets = {};
    const unreadableNames = [];
    for (const record of collection.getAll()) {
      const key = keysById[record.keyId];
      const secret =
        key && decryptText(record, key, getAssociatedText(record.id));
      if (secret) {
        registerSecret(secret);
        secrets[record.id] = secret;
      } else if (currentKeyId) {
        unreadableNames.push(record.id);
      }
    }
    state.setValue({isLocked: !currentKeyId, secrets, unreadableNames});
  }

  /** Lets the user's other devices read secrets that only this device has the key for. */
  function reencryptOutdatedRecords() {
    const {currentKeyId} = keyring.keys.getValue();
    const edits = Object.entries(state.getValue().secrets)
      .filter(([name]) => collection.get(name).keyId !== currentKeyId)
      .map(([name, secret]) => encryptSecret(name, secret));
    collection
      .rewriteMany(edits)
      .catch(error =>
        diagnosticLog.record('credentials', 'Re-encryption failed', error),
      );
  }

  function handleKeysChange() {
    decryptRecords();
    reencryptOutdatedRecords();
  }

  return {
    state,
    getSecret: name => state.getValue().secrets[name] ?? null,
    removeSecret: name => collection.remove(name),

    async setSecret(name, text) {
      const {secret} = parseInput(credentialSchema, {secret: text});
      await collection.put(encryptSecret(name, secret));
    },

    start() {
      collection.subscribe(decryptRecords);
      handleKeysChange();
      return keyring.keys.subscribe(handleKeysChange);
    },
  };
}
