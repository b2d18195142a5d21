import {MAX_CONTACT_LENGTHS} from '../schemas/index.js';

const UPLOADED = {errorMessage: null, isFatal: false};
export const NO_ANSWER = {
  errorMessage: 'QRZ Logbook did not answer. Try again later.',
  isFatal: true,
};

/** QRZ echoes a key with or without its hyphens, in any case. */
function removeKey(text, apiKey) {
  const keyCharacters = apiKey.match(/[a-z0-9]/gi) ?? [];
  const keyPattern = new RegExp(
    `(?<![a-z0-9])${keyCharacters.join('[^a-z0-9]*')}(?![a-z0-9])`,
    'gi',
  );
  return text.replace(keyPattern, '');
}

/**
 * `errorMessage` is null if the contact is in the logbook, also as a duplicate.
 * `isFatal` means that every further record would fail the same way.
 */
export function parseInsertResponse(body, apiKey) {
  const fields = new URLSearchParams(body.trim());
  const result = fields.get('RESULT') ?? fields.get('STATUS');
  if (result === null) {
    return NO_ANSWER;
  }
  const reason = fields.get('REASON') ?? '';
  if (result === 'OK' || result === 'REPLACE' || /duplicate/i.test(reason)) {
    return UPLOADED;
  }
  const message = removeKey(`${reason} ${fields.get('EXTENDED') ?? ''}`, apiKey)
    .replace(/\s+/g, ' ')
    .replace(/[, ]+$/, '')
    .trim();
  return {
    errorMessage:
      message.slice(0, MAX_CONTACT_LENGTHS.uploadError) ||
      'QRZ Logbook refused the contact.',
    isFatal: result === 'AUTH' || /invalid api key/i.test(reason),
  };
}
