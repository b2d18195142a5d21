import {CodedError} from '../../../utils/CodedError';
import {ErrorCode} from '../../constants';

const HTTP_OK = 200;
const TOKEN_PATTERN = /^[\w-]{1,128}$/;

/** Resolves to an AllStarLink AppAuth token, valid for one call attempt. */
export async function fetchAppAuthToken({
  http,
  url,
  callsign,
  password,
  clientId,
}) {
  const createUnavailableError = problem =>
    new CodedError(ErrorCode.AUTH_SERVICE_UNAVAILABLE, `${url}: ${problem}`);

  let reply;
  try {
    const {status, body} = await http.request({
      method: 'POST',
      url,
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({
        username: callsign,
        password,
        'client-id': clientId,
      }),
    });
    if (status !== HTTP_OK) {
      throw new Error(`HTTP status ${status}`);
    }
    reply = JSON.parse(body);
  } catch (error) {
    throw createUnavailableError(error.message);
  }

  // The service refuses a login with HTTP status 200.
  if (reply?.status === false) {
    throw new CodedError(
      ErrorCode.LOGIN_REFUSED,
      `AppAuth refused the login of ${callsign}`,
    );
  }
  const token = reply?.['auth-token'];
  if (typeof token !== 'string' || !TOKEN_PATTERN.test(token)) {
    throw createUnavailableError('the reply has no valid auth-token');
  }
  return token;
}
