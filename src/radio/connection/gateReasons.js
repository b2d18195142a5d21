import {GateReason} from '../constants';
import {getNetwork} from '../networks';

function hasCredential(network, {credential}) {
  const needsUsername = Boolean(network.credential.usernameLabel);
  return Boolean(credential?.secret && (!needsUsername || credential.username));
}

/** Returns the GateReason that bars `station` from `target`, or null. */
export function getConnectGateReason(target, station) {
  const network = getNetwork(target.network);
  if (network.requiresServer && !target.server) {
    return GateReason.SERVER_REQUIRED;
  }
  if (!network.allowsListener && !station.callsign) {
    return GateReason.CALLSIGN_REQUIRED;
  }
  if (network.requiresDmrId && !station.dmrId) {
    return GateReason.DMR_ID_REQUIRED;
  }
  if (network.credential && !hasCredential(network, station)) {
    return GateReason.CREDENTIAL_REQUIRED;
  }
  return null;
}

/**
 * Returns the GateReason that locks PTT, or null. `target` is null while none
 * is chosen.
 */
export function getTransmitGateReason(target, station) {
  if (!station.licensed || !station.callsign) {
    return GateReason.LICENCE_REQUIRED;
  }
  return target ? getConnectGateReason(target, station) : null;
}
