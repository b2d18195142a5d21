const KEY_PATTERN = /^TEST-([A-Z0-9/]+)-\w+$/;

/** A key that the fake QRZ Logbook accepts for `callsign`. Each `bookId` is a separate logbook. */
export function getQrzKey(callsign, bookId = '0001') {
  return `TEST-${callsign}-${bookId}`;
}

/** Returns undefined for an invalid `key`. */
export function getKeyCallsign(key) {
  return KEY_PATTERN.exec(key)?.[1];
}
