import {CodedError} from '../../../utils/CodedError';
import {ErrorCode} from '../../constants';

const HTTP_OK = 200;
const HTTP_TOO_MANY_REQUESTS = 429;
/** The service admits one request per second. */
const RATE_LIMIT_DELAY_MS = 1100;
const TOKEN_PATTERN = /^[\w-]{1,128}$/;

const createUnavailableError = problem =>
  new CodedError(ErrorCode.AUTH_SERVICE_UNAVAILABLE, `AppAuth: ${problem}`);

function parseReply({status, body}) {
  if (status !== HTTP_OK) {
    throw createUnavailableError(`HTTP status ${status}`);
  }
  try {
    return JSON.parse(body);
  } catch {
    // The parser's message quotes the body, which may repeat the password.
    throw createUnavailableError('the reply is not JSON');
  }
}

/**
 * Resolves to an AllStarLink AppAuth token, valid for one call attempt.
 * `waitBeforeRetry(delayMs)` rejects if the attempt is abandoned.
 */
export async function fetchAppAuthToken({
  http,
  url,
  callsign,
  password,
  clientId,
  waitBeforeRetry,
}) {
  const postLogin = () =>
    http
      .request({
        method: 'POST',
        url,
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify({
          username: callsign,
          password,
          'client-id': clientId,
        }),
      })
      .catch(error => {
        throw createUnavailableError(error.message);
      });

  let response = await postLogin();
  if (response.status === HTTP_TOO_MANY_REQUESTS) {
    await waitBeforeRetry(RATE_LIMIT_DELAY_MS);
    response = await postLogin();
  }
  const reply = parseReply(response);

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
