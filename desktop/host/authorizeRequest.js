import {timingSafeEqual} from 'node:crypto';

const REQUEST_PATH_PATTERN = /^\/([0-9a-f]+)\/([^/?]*)(?:\?.*)?$/;

/**
 * Returns the resource name of a request for `/TOKEN/NAME`, or null if its
 * Host, Origin or token is not the host's own. Browsers omit Origin when they
 * load a page, so only a WebSocket request must carry it.
 */
export function authorizeRequest({headers, url}, {host, token}) {
  const [, requestToken, resourceName] = REQUEST_PATH_PATTERN.exec(url) ?? [];
  const isOriginAllowed =
    headers.origin === `http://${host}` ||
    (headers.origin === undefined && headers.upgrade === undefined);
  const isTokenValid =
    requestToken?.length === token.length &&
    timingSafeEqual(Buffer.from(requestToken), Buffer.from(token));

  return headers.host === host && isOriginAllowed && isTokenValid
    ? resourceName
    : null;
}
