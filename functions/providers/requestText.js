import axios from 'axios';
import {getSetting} from '../config.js';
import {ProviderError} from './ProviderError.js';

const DEFAULT_TIMEOUT_MS = 25_000;
// The largest list is about 1.5 MB.
const MAX_RESPONSE_SIZE = 32 * 1024 * 1024;
const PRODUCT = 'Overlink/1.0';

function getUserAgent() {
  const contactUrl = getSetting('CONTACT_URL');
  return contactUrl ? `${PRODUCT} (+${contactUrl})` : PRODUCT;
}

/** Requests `path` under the URL that the setting `urlName` holds; POSTs if there is a `form`. */
export async function requestText({
  urlName,
  path = '',
  headers,
  form,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  try {
    const response = await axios.request({
      method: form ? 'POST' : 'GET',
      url: getSetting(urlName) + path,
      headers: {'User-Agent': getUserAgent(), ...headers},
      data: form && new URLSearchParams(form),
      responseType: 'text',
      signal: AbortSignal.timeout(timeoutMs),
      maxContentLength: MAX_RESPONSE_SIZE,
    });
    return response.data;
  } catch (error) {
    throw new ProviderError(
      `The request to ${urlName} failed: ${error.message}`,
    );
  }
}

/** Resolves to `parseText(response)`. A response that cannot be parsed is a ProviderError. */
export async function requestParsed(request, parseText) {
  const text = await requestText(request);
  try {
    return parseText(text);
  } catch (error) {
    throw new ProviderError(
      `The response of ${request.urlName} is malformed: ${error.message}`,
    );
  }
}
