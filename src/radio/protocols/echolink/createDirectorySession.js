import {CodedError} from '../../../utils/CodedError';
import {ErrorCode, isTransientError} from '../../constants';
import {createDirectoryTransport} from './createDirectoryTransport';
import {
  LIST_REQUEST,
  LoginStatus,
  buildChallengeLogin,
  buildPlainLogin,
  hasListEnded,
  parseNamedFields,
  searchStationList,
} from './directoryMessages';

/** A login lasts about 7 minutes, so one failed renewal does no harm. */
const RENEWAL_INTERVAL_MS = 3 * 60 * 1000;
const LOGOFF_TIMEOUT_MS = 1500;

const LOGIN_RESULT_ERROR_CODES = new Map([
  ['bad-password', ErrorCode.LOGIN_REFUSED],
  ['not-validated', ErrorCode.CALLSIGN_NOT_VALIDATED],
  ['barred', ErrorCode.CALLSIGN_BARRED],
]);
/** A plain login is always answered OK, and refused by a notice in the list. */
const REFUSAL_NOTICES = [
  {pattern: /INCORRECT PASSWORD/i, code: ErrorCode.LOGIN_REFUSED},
  {
    pattern: /NOT (\w+ ){0,2}VALIDATED/i,
    code: ErrorCode.CALLSIGN_NOT_VALIDATED,
  },
];

const isAccepted = reply => reply.startsWith('OK');
const hasBlankLine = reply => reply.includes('\n\n');

/**
 * The user's presence in the EchoLink directory, which stations check before they
 * accept a call. `account` is `{callsign, password, location}`. Unless
 * `isTransportTrusted`, the password is only ever sent hashed with a challenge.
 */
export function createDirectorySession({
  sockets,
  dns,
  servers,
  account,
  isTransportTrusted,
  onRefused,
}) {
  const transport = createDirectoryTransport({sockets, dns, servers});
  let renewalTimer = null;
  let isClosed = false;

  function sendRequest(request, isComplete) {
    if (isClosed) {
      throw new CodedError(ErrorCode.DIRECTORY_UNAVAILABLE, 'Session closed');
    }
    return transport.sendRequest(request, isComplete);
  }

  async function sendPlainLogin() {
    const request = buildPlainLogin(account, LoginStatus.ONLINE);
    if (!isAccepted(await sendRequest(request, isAccepted))) {
      throw new CodedError(
        ErrorCode.DIRECTORY_UNAVAILABLE,
        'Login reply is not OK',
      );
    }
  }

  async function requestLoginResult(challenge) {
    const request = buildChallengeLogin(account, challenge);
    return parseNamedFields(await sendRequest(request, hasBlankLine));
  }

  async function sendChallengeLogin() {
    const firstReply = await requestLoginResult();
    const {result} = firstReply.challenge
      ? await requestLoginResult(firstReply.challenge)
      : firstReply;
    if (result !== 'success') {
      throw new CodedError(
        LOGIN_RESULT_ERROR_CODES.get(result) ?? ErrorCode.DIRECTORY_UNAVAILABLE,
        `Login result is ${result}`,
      );
    }
  }

  const sendLogin = isTransportTrusted ? sendPlainLogin : sendChallengeLogin;

  function renewLogin() {
    sendLogin().catch(error => {
      if (!isTransientError(error.code)) {
        onRefused(error);
      }
    });
  }

  /** Best effort: a login that is not withdrawn expires. */
  async function logOff() {
    const timer = setTimeout(transport.abortRequests, LOGOFF_TIMEOUT_MS);
    const request = buildPlainLogin(account, LoginStatus.OFFLINE);
    await transport.sendRequest(request, isAccepted).catch(() => null);
    clearTimeout(timer);
  }

  return {
    async logIn() {
      await sendLogin();
      if (!isClosed) {
        renewalTimer = setInterval(renewLogin, RENEWAL_INTERVAL_MS);
      }
    },

    /** Resolves to `{callsign, address, isBusy}`, or null if it is not online. */
    async findStation(targetId) {
      const reply = await sendRequest(LIST_REQUEST, hasListEnded);
      const list = searchStationList(reply, targetId);
      if (!list) {
        throw new CodedError(
          ErrorCode.DIRECTORY_UNAVAILABLE,
          'The station list is incomplete',
        );
      }
      const {station, noticeText} = list;
      const refusal = REFUSAL_NOTICES.find(({pattern}) =>
        pattern.test(noticeText),
      );
      if (refusal) {
        throw new CodedError(
          refusal.code,
          `A directory notice matches ${refusal.pattern}`,
        );
      }
      return station;
    },

    async close() {
      isClosed = true;
      clearInterval(renewalTimer);
      transport.abortRequests();
      // Only the plain login has a known form for logging off.
      if (renewalTimer !== null && isTransportTrusted) {
        await logOff();
      }
    },
  };
}
