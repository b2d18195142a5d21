import {randomBytes} from 'node:crypto';

/** Stands in for the AllStarLink portal. Each token admits one call. */
export function createAppAuthService(expectedPassword) {
  const unusedCallingNames = new Set();

  return {
    handleRequest(body) {
      const {username, password, 'client-id': clientId} = JSON.parse(body);
      const isValid = password === expectedPassword && Boolean(clientId);
      const token = isValid ? randomBytes(32).toString('hex') : null;
      if (token) {
        unusedCallingNames.add(`${token}/${username}`);
      }
      return JSON.stringify({status: isValid, 'auth-token': token});
    },

    /** `callingName` is `TOKEN/CALLSIGN`. */
    redeemToken: callingName => unusedCallingNames.delete(callingName),
  };
}
