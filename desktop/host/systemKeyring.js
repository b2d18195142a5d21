import {AsyncEntry} from '@napi-rs/keyring';
import {CodedError} from '../../src/utils/CodedError';

const SERVICE_NAME = 'Overlink';
// Without this, Linux falls back to the kernel keyring, which forgets at reboot.
const ENTRY_OPTIONS = {linux: {store: 'secret-service'}};

async function accessEntry(key, operation) {
  try {
    return await operation(new AsyncEntry(SERVICE_NAME, key, ENTRY_OPTIONS));
  } catch (error) {
    throw new CodedError(
      'KEYRING_UNAVAILABLE',
      `System keyring access failed: ${error.message}`,
    );
  }
}

export const systemKeyring = {
  getSecret: async key =>
    (await accessEntry(key, entry => entry.getPassword())) ?? null,
  setSecret: (key, text) => accessEntry(key, entry => entry.setPassword(text)),
  deleteSecret: key => accessEntry(key, entry => entry.deleteCredential()),
};
