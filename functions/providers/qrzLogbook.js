import {NO_ANSWER, parseInsertResponse} from './parseInsertResponse.js';
import {requestText} from './requestText.js';

const TIMEOUT_MS = 15_000;
// Leaves one request's time before the function's timeout of 120 s, which would lose every result.
const BATCH_TIMEOUT_MS = 90_000;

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

/** Resolves to one result of parseInsertResponse for each ADIF record. */
export async function insertRecords(apiKey, records) {
  const deadline = Date.now() + BATCH_TIMEOUT_MS;
  const results = [];
  let result = null;
  for (const record of records) {
    if (!result?.isFatal) {
      result =
        Date.now() < deadline ? await insertRecord(apiKey, record) : NO_ANSWER;
    }
    results.push(result);
  }
  return results;
}
