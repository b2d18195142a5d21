import {MAX_CONTACT_LENGTHS} from '../schemas/index.js';
import {requestText} from './requestText.js';

const TIMEOUT_MS = 15_000;
const UPLOADED = {errorMessage: null, isFatal: false};
const NO_ANSWER = {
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

/** Resolves to one result of parseInsertResponse for each ADIF record. */
export async function insertRecords(apiKey, records) {
  const results = [];
  for (const record of records) {
    const previousResult = results.at(-1);
    results.push(
      previousResult?.isFatal
        ? previousResult
        : await insertRecord(apiKey, record),
    );
  }
  return results;
}

function insertRecord(apiKey, record) {
  const form = {KEY: apiKey, ACTION: 'INSERT', ADIF: record};
  return requestText({
    urlName: 'QRZ_LOGBOOK_URL',
    form,
    timeoutMs: TIMEOUT_MS,
  }).then(
    body => parseInsertResponse(body, apiKey),
    () => NO_ANSWER,
  );
}
