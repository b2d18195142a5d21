import {getDefaultPort} from '../../radio/networks';

const FCS_SERVER_NAME_LENGTH = 6;

const NAMING_RULES = {
  ASL: targetId => `${targetId}.nodes.allstarlink.org`,
  DMR_TGIF: () => 'tgif.network',
  // FCS00290 is room 90 on fcs002.
  FCS: targetId =>
    `${targetId.slice(0, FCS_SERVER_NAME_LENGTH).toLowerCase()}.xreflector.net`,
};

/** The parts of a target's address that no directory supplies. */
export const NETWORK_HOSTS = {
  getHost: ({network, targetId}) => NAMING_RULES[network](targetId),
  getPort: getDefaultPort,
};
