import {ErrorCode} from '../../constants';
import {removeCallsignSuffix} from '../packetFields';
import {APP_AUTH_USER} from './constants';
import {createIax2Client} from './createIax2Client';
import {fetchAppAuthToken} from './fetchAppAuthToken';

/** Calls any public node, with a token for the user's AllStarLink account. */
export function createAllStarClient(options) {
  const {platform, target, station, settings, networkConfig} = options;
  const callsign = removeCallsignSuffix(station.callsign);

  return createIax2Client(options, async waitBeforeRetry => {
    const token = await fetchAppAuthToken({
      http: platform.http,
      url: networkConfig.allStarAuthUrl,
      callsign,
      password: station.credential.secret,
      clientId: settings.appAuthClientId,
      waitBeforeRetry,
    });
    return {
      ...APP_AUTH_USER,
      // The node's dial plan reads the target node from the calling number.
      calledNumber: 's',
      callingNumber: target.targetId,
      callingName: `${token}/${callsign}`,
      // A node hangs up about 1.5 s after answering a call with a bad token.
      attachDelayMs: 3000,
      errorCodes: {
        // The secret is public, so the node's owner has turned this login off.
        wrongSecret: ErrorCode.LINK_REFUSED,
        notAttached: ErrorCode.TOKEN_REFUSED,
      },
    };
  });
}

/** Calls a node with a login that its owner has issued. */
export function createIaxDirectClient(options) {
  const {target, station} = options;

  return createIax2Client(options, () => ({
    username: station.credential.username,
    secret: station.credential.secret,
    calledNumber: target.targetId,
    callingNumber: '0',
    callingName: removeCallsignSuffix(station.callsign),
    // A node attaches the call about 1 s after answering it.
    attachDelayMs: 1500,
    errorCodes: {
      wrongSecret: ErrorCode.LOGIN_REFUSED,
      notAttached: ErrorCode.CALLER_REFUSED,
    },
  }));
}
