const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE = {
  OFFLINE:
    'Overlink can’t reach its server. Check your connection and try again.',
  RATE_LIMITED:
    'Too many tries in a short time. Wait a few minutes and try again.',
  INVALID_INPUT: 'Check what you entered and try again.',
  SESSION_EXPIRED: 'Your sign-in has expired. Sign out, then sign in again.',
  FORBIDDEN: 'Your account isn’t allowed to do this.',
  PROVIDER_UNAVAILABLE:
    'The service isn’t answering. Try again in a few minutes.',
  STORAGE_FAILED:
    'Overlink couldn’t save to this device. Free some space and try again.',

  WRONG_LOGIN: 'The email or password is wrong.',
  EMAIL_IN_USE:
    'That email already has an account. Sign in, or reset its password.',
  WEAK_PASSWORD: 'Choose a longer password that is harder to guess.',
  ACCOUNT_DISABLED: 'This account has been disabled.',
  ACCOUNT_DELETED: 'This account has been deleted.',
  SECRETS_LOCKED:
    'Unlock your network logins with your Overlink password first.',
  NOT_ADIF:
    'This isn’t an ADIF log. Export an .adi file from your logging program and choose that.',
  UTF16_FILE:
    'This file is saved as UTF-16 (“Unicode”). Save it as UTF-8 and import it again.',
  FILE_TOO_LARGE:
    'This file is over 50 MB. Export your log in parts and import each one.',
  CANCELLED: 'Cancelled. Nothing was changed.',
  UPLOAD_KEY_MISSING: 'Add your QRZ Logbook key first.',
  DEFAULT_BAND_MISSING:
    'QRZ needs a band for every contact. Choose a default band first.',
  CALLSIGN_MISSING: 'Add your callsign in Settings first.',
  RECORDING_UNREADABLE:
    'This recording can’t be read. Its file may have been removed.',
};

/** Returns the sentence that the user reads for a service's CodedError. */
export function getErrorMessage({code, details}) {
  return details?.message ?? MESSAGES_BY_CODE[code] ?? FALLBACK_MESSAGE;
}
