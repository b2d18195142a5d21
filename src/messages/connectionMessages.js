import {Route} from '../navigation/constants';
import {
  ConnectionState,
  GateReason,
  RECONNECT_DELAYS_MS,
} from '../radio/constants';
import {getNetwork} from '../radio/networks';
import {describeGateReason} from './gateMessages';

const STATE_DESCRIPTIONS = {
  [ConnectionState.IDLE]: {label: 'Not connected', tone: 'textSecondary'},
  [ConnectionState.CONNECTING]: {label: 'Connecting', tone: 'warning'},
  [ConnectionState.CONNECTED]: {label: 'Connected', tone: 'receive'},
  [ConnectionState.RX]: {label: 'Receiving', tone: 'receive'},
  [ConnectionState.TX]: {label: 'On air', tone: 'transmit'},
  [ConnectionState.DISCONNECTING]: {label: 'Disconnecting', tone: 'warning'},
  [ConnectionState.ERROR]: {label: 'Connection failed', tone: 'error'},
};

export function describeConnectionState({state, reconnectAttempt}) {
  const isReconnecting =
    state === ConnectionState.CONNECTING && reconnectAttempt > 0;
  return isReconnecting
    ? {label: 'Reconnecting', tone: 'warning'}
    : STATE_DESCRIPTIONS[state];
}

function listErrorDescriptions(target, {host, reason}) {
  const {id: networkId, label, targetNoun} = getNetwork(target.network);
  const quotedReason = reason ? ` It said: “${reason}”.` : '';
  const loginAction = {
    actionLabel: 'Check login',
    route: [Route.NETWORK_LOGIN, {networkId}],
  };
  const proxyAction = {actionLabel: 'Proxy settings', route: [Route.PROXY]};

  return {
    OFFLINE: [
      'You’re offline',
      'Turn on Wi-Fi or mobile data, then try again.',
    ],
    ADDRESS_UNAVAILABLE: [
      'Address unavailable',
      `Overlink couldn’t look up this ${targetNoun}’s address. Try again in a moment.`,
    ],
    UNKNOWN_TARGET: [
      'Not in the directory',
      `Check the ${targetNoun}, or enter it again with its server address.`,
    ],
    UNKNOWN_HOST: [
      'Server not found',
      `${host ?? 'This server'} has no address. Check the spelling.`,
    ],
    NO_ANSWER: [
      'No answer',
      'The server may be down, or this Wi-Fi may block it. Try again, or try mobile data.',
    ],
    NO_DIRECT_ANSWER: [
      'No direct answer',
      'Mobile data and some routers block EchoLink’s replies. A proxy gets around that.',
    ],
    CONNECTION_LOST: [
      'Connection lost',
      `Overlink tried ${RECONNECT_DELAYS_MS.length} times to reconnect. Check your connection, then try again.`,
    ],
    SOCKET_FAILED: [
      'Network port unavailable',
      `Close any other ${label} app on this device, then try again.`,
    ],
    LOGIN_REFUSED: [
      'Login refused',
      `${label} didn’t accept your login. Check your password.`,
      loginAction,
    ],
    LINK_REFUSED: [
      'Link refused',
      `The server refused your callsign or this ${targetNoun}.${quotedReason} Check both, or ask its owner.`,
    ],
    TOKEN_REFUSED: [
      'Node refused your login',
      'This node may not accept app users. Try again, or ask its owner.',
    ],
    UNKNOWN_NODE: [
      'No such node',
      'The server doesn’t have this node. Check the number.',
    ],
    CALLER_REFUSED: [
      'Call refused',
      `The ${targetNoun} didn’t take your call.${quotedReason} Check its number, or ask its owner for access.`,
    ],
    CODEC_UNSUPPORTED: [
      'Audio format not offered',
      'Ask the node’s owner to allow the ulaw codec.',
    ],
    AUTH_SERVICE_UNAVAILABLE: [
      'Login service unavailable',
      `${label}’s login service isn’t answering. Try again in a few minutes.`,
    ],
    DIRECTORY_UNAVAILABLE: [
      'Directory unavailable',
      `${label}’s directory isn’t answering. Try again in a few minutes.`,
    ],
    STATION_OFFLINE: [
      'Station offline',
      `This station isn’t logged in to ${label} now. Try again later.`,
    ],
    STATION_BUSY: [
      'Station busy',
      'This station isn’t taking calls now. Try again later.',
    ],
    CALLSIGN_NOT_VALIDATED: [
      'Callsign not validated',
      'Validate your callsign at echolink.org, then try again.',
    ],
    CALLSIGN_BARRED: [
      'Callsign barred',
      `${label} has barred this callsign. Contact its support team.`,
    ],
    PROXY_UNAVAILABLE: [
      'Proxy unavailable',
      'The proxy is busy or down. Try again, or choose another.',
      proxyAction,
    ],
    PROXY_LOGIN_REFUSED: [
      'Proxy password refused',
      'Check the proxy’s password.',
      proxyAction,
    ],
    PROXY_ACCESS_DENIED: [
      'Proxy access denied',
      'This proxy doesn’t allow your callsign. Choose another.',
      proxyAction,
    ],
    NO_PUBLIC_PROXY: [
      'No public proxy is free',
      'Try again in a minute, or set a proxy of your own.',
      proxyAction,
    ],
    CLOSED_BY_PEER: [
      'The other end disconnected',
      `The ${targetNoun} ended the connection.${quotedReason} You can connect again.`,
    ],
    INTERNAL_ERROR: [
      'Couldn’t connect',
      'Try again. If it keeps happening, report a bug from Settings.',
    ],
  };
}

/** Returns `{title, message}` and, where a screen fixes the cause, `actionLabel` and `route`. */
export function describeConnectionError({code, details}, target) {
  const gateDescription = describeGateReason(code, target);
  if (gateDescription) {
    // Saving a server would not add it to `target`; the details screen does.
    const serverAction = code === GateReason.SERVER_REQUIRED && {
      actionLabel: 'Choose server',
      route: [Route.TARGET_DETAILS, {row: target}],
    };
    return {
      ...gateDescription,
      ...serverAction,
      title: 'One more thing needed',
    };
  }
  const descriptions = listErrorDescriptions(target, details ?? {});
  const [title, message, action] =
    descriptions[code] ?? descriptions.INTERNAL_ERROR;
  return {title, message, ...action};
}
