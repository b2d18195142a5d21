import {getNetwork} from '../../radio/networks';

/** Returns the `{username, secret}` that logs in to `target`, or null. */
export function getCredential({credentials, servers}, target) {
  const login = getNetwork(target.network).credential?.isPerServer
    ? servers.findByTarget(target)
    : {username: null, secret: credentials.getSecret(target.network)};
  return login?.secret
    ? {username: login.username, secret: login.secret}
    : null;
}
