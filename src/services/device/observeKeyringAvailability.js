import {createObservable} from '../../utils/createObservable';

/** Returns an observable that turns false if secure storage cannot be read, as on a PC without a keyring. */
export function observeKeyringAvailability(secureStorage) {
  const isAvailable = createObservable(true);
  secureStorage
    .getSecret('availability')
    .catch(() => isAvailable.setValue(false));
  return isAvailable;
}
