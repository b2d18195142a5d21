import {ProviderError} from '../ProviderError.js';
import {requestParsed} from '../requestText.js';

async function downloadFrom({urlName, path, getHeaders, parse}, minRowCount) {
  const rows = await requestParsed(
    {urlName, path, headers: getHeaders?.()},
    parse,
  );
  if (rows.length < minRowCount) {
    throw new ProviderError(
      `${urlName} gave ${rows.length} rows; at least ${minRowCount} are expected`,
    );
  }
  return rows;
}

/** Rejects a list of fewer than `minRowCount` rows. An error page parses as an empty list. */
export async function downloadRows(source, minRowCount) {
  try {
    return await downloadFrom(source, minRowCount);
  } catch (error) {
    if (!source.fallback) {
      throw error;
    }
    return downloadFrom(source.fallback, minRowCount);
  }
}
