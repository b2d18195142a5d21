import {SOFTWARE_NAME} from '../../constants';
import {createUdpClient} from '../createUdpClient';
import {removeCallsignSuffix} from '../packetFields';
import {DCS} from './dcs';
import {DEXTRA} from './dextra';
import {DPLUS} from './dplus';
import {createStreamReader, createStreamWriter} from './streams';

const PROTOCOLS_BY_PREFIX = {REF: DPLUS, XRF: DEXTRA, DCS, XLX: DCS};
const PREFIX_LENGTH = 3;
const MESSAGE = `via ${SOFTWARE_NAME}`;

export function createDstarClient(options) {
  const {target, station, listener} = options;
  const [name, module] = target.targetId.split(' ');
  const protocol = PROTOCOLS_BY_PREFIX[name.slice(0, PREFIX_LENGTH)];
  const route = {
    callsign: removeCallsignSuffix(station.callsign),
    reflector: protocol.reflectorPrefix + name.slice(PREFIX_LENGTH),
    module,
  };

  return createUdpClient(options, {
    packetIntervalMs: 20,
    keepAliveIntervalMs: protocol.keepAliveIntervalMs,
    logIn: link => protocol.logIn(link, route, listener),
    buildKeepAlive: () => protocol.buildKeepAlive(route),
    buildLogout: () => protocol.buildUnlink(route),
    isDropNotice: protocol.isUnlinkPacket,
    reader: createStreamReader({protocol, route, listener}),
    createWriter: send =>
      createStreamWriter({
        protocol,
        route,
        callsign: station.callsign,
        message: MESSAGE,
        send,
      }),
  });
}
