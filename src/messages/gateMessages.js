import {Route} from '../navigation/constants';
import {GateReason} from '../radio/constants';
import {getNetwork} from '../radio/networks';

/**
 * Explains a GateReason on the network of `target`: `status` for a settings
 * row, `pttLabel` for the locked PTT, `message` for a banner, and the screen that fixes it.
 */
export function describeGateReason(gateReason, target) {
  const {id: networkId, label} = getNetwork(target.network);
  const stationRoute = [Route.STATION];
  const loginRoute = [Route.NETWORK_LOGIN, {networkId}];

  return {
    [GateReason.LICENCE_REQUIRED]: {
      pttLabel: 'Transmit requires licence',
      actionLabel: 'Add your callsign',
      route: stationRoute,
    },
    [GateReason.CALLSIGN_REQUIRED]: {
      status: 'Needs callsign',
      pttLabel: 'Transmit requires callsign',
      message: `${label} needs your callsign, even to listen. M17 is open to all listeners.`,
      actionLabel: 'Add callsign',
      route: stationRoute,
    },
    [GateReason.DMR_ID_REQUIRED]: {
      status: 'Needs DMR ID',
      pttLabel: 'Transmit requires DMR ID',
      message: `${label} needs your DMR ID. Registering at radioid.net is free.`,
      actionLabel: 'Add DMR ID',
      route: stationRoute,
    },
    [GateReason.CREDENTIAL_REQUIRED]: {
      status: 'Needs password',
      pttLabel: 'Transmit requires password',
      message: `${label} needs your own password before you can connect.`,
      actionLabel: 'Add password',
      route: loginRoute,
    },
    [GateReason.SERVER_REQUIRED]: {
      status: 'No server',
      pttLabel: 'Transmit requires server',
      message: `${label} needs a server to connect through.`,
      actionLabel: 'Add server',
      route: [Route.SERVER_FORM, {networkId}],
    },
    [GateReason.MICROPHONE_UNAVAILABLE]: {
      pttLabel: 'Transmit requires microphone',
      actionLabel: 'Allow the microphone',
      route: null,
    },
  }[gateReason];
}
