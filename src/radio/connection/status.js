import {ConnectionState} from '../constants';

/** TX outranks RX, and both exist only while the link is up. */
function deriveState(linkState, session) {
  if (linkState !== ConnectionState.CONNECTED) {
    return linkState;
  }
  if (session.getTransmission()) {
    return ConnectionState.TX;
  }
  return session.receiver.getTalker() ? ConnectionState.RX : linkState;
}

/** Combines the state of the link and of the audio into the public status. */
export function deriveStatus(linkStatus, session, gateReason) {
  const {client, state, ...publicFields} = linkStatus;
  return {
    ...publicFields,
    state: deriveState(state, session),
    gateReason,
    isFullDuplex: session?.isFullDuplex() ?? false,
    transmission: session?.getTransmission() ?? null,
  };
}

export function isSameStatus(first, second) {
  return Object.keys(first).every(key => first[key] === second[key]);
}

/** Equal keys mean that a server would see the same login. */
export function getLoginKey(station) {
  const {callsign, licensed, dmrId, dmrIdSuffix, credential} = station;
  return JSON.stringify([callsign, licensed, dmrId, dmrIdSuffix, credential]);
}
