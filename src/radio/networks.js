import {
  parseDmrTarget,
  parseDstarTarget,
  parseEchoLinkTarget,
  parseFcsTarget,
  parseM17Target,
  parseNodeTarget,
  parseP25Target,
  parseYsfTarget,
} from './targetSyntax';

const describeModule = targetId => targetId.replace(' ', ' · module ');
const describeNode = targetId => `Node ${targetId}`;
const describeTalkgroup = targetId =>
  targetId.endsWith('#')
    ? `Private call ${targetId.slice(0, -1)}`
    : `TG ${targetId}`;

const DEFAULTS = {
  describeTargetId: targetId => targetId,
  // The targetId ends in a space and a module letter.
  hasModules: false,
  // The targetId may end in a slash and a DG-ID.
  hasDgId: false,
  // No directory gives an address, so every target carries `server`.
  requiresServer: false,
  // The user's saved servers are the directory.
  listsSavedServers: false,
  // Any of several master servers reaches every target.
  hasMasters: false,
  usesDmrIdSuffix: false,
  // A user without a callsign may connect and listen.
  allowsListener: false,
  requiresDmrId: false,
  // {usernameLabel?, secretLabel, isPerServer?, help}, where a login is needed.
  credential: null,
  namesTalker: true,
  hasPositions: false,
  supportsAmbeHardware: false,
  supportsDtmf: false,
  supportsFullDuplex: false,
  supportsProxy: false,
};

const DMR = {
  family: 'DMR',
  targetNoun: 'talkgroup',
  targetExample: '91',
  targetHint: 'End the number with # for a private call.',
  parseTargetId: parseDmrTarget,
  describeTargetId: describeTalkgroup,
  defaultPort: 62031,
  codecId: 'ambe-dmr',
  requiresDmrId: true,
  supportsAmbeHardware: true,
  mode: 'DMR',
};

const FUSION = {
  family: 'Fusion',
  codecId: 'ambe-ysf',
  supportsAmbeHardware: true,
  mode: 'C4FM',
};

const IAX2 = {
  targetNoun: 'node',
  targetExample: '1999',
  parseTargetId: parseNodeTarget,
  describeTargetId: describeNode,
  defaultPort: 4569,
  codecId: 'ulaw',
  namesTalker: false,
  supportsDtmf: true,
  supportsFullDuplex: true,
  mode: 'FM',
};

/**
 * One row per network, in display order. `family` is the badge that related
 * networks share, `codecId` the transmit codec and `mode` the logbook mode.
 */
export const NETWORKS = [
  {
    ...IAX2,
    id: 'ASL',
    label: 'AllStarLink',
    family: 'AllStar',
    credential: {
      secretLabel: 'AllStarLink password',
      help: 'Use the password of your validated account at allstarlink.org. Your callsign is the user name.',
    },
  },
  {
    ...DMR,
    id: 'DMR_BM',
    label: 'BrandMeister',
    defaultPort: 54006,
    hasMasters: true,
    credential: {
      secretLabel: 'Hotspot security password',
      help: 'Set a hotspot security password in SelfCare at brandmeister.network. It is not your website password.',
    },
  },
  {
    ...DMR,
    id: 'DMR_TGIF',
    label: 'TGIF',
    usesDmrIdSuffix: true,
    credential: {
      secretLabel: 'Hotspot security key',
      help: 'Copy your hotspot security key from User Security at tgif.network.',
    },
  },
  {
    ...DMR,
    id: 'DMR_OTHER',
    label: 'Other DMR',
    usesDmrIdSuffix: true,
    requiresServer: true,
    credential: {
      secretLabel: 'Hotspot password',
      isPerServer: true,
      help: 'FreeDMR, DMR+ and club servers each have their own hotspot password. The server’s website or owner gives it.',
    },
  },
  {
    id: 'ECHOLINK',
    label: 'EchoLink',
    family: 'EchoLink',
    targetNoun: 'station',
    targetExample: '*ECHOTEST*',
    targetHint: 'A callsign, a conference name or a node number.',
    parseTargetId: parseEchoLinkTarget,
    defaultPort: 5198,
    codecId: 'gsm',
    supportsProxy: true,
    mode: 'FM',
    credential: {
      secretLabel: 'EchoLink password',
      help: 'Use the password of your EchoLink callsign. It must be validated at echolink.org first.',
    },
  },
  {
    id: 'M17',
    label: 'M17',
    family: 'M17',
    targetNoun: 'reflector',
    targetExample: 'M17-M17 C',
    parseTargetId: parseM17Target,
    describeTargetId: describeModule,
    hasModules: true,
    defaultPort: 17000,
    codecId: 'codec2-3200',
    allowsListener: true,
    hasPositions: true,
    mode: 'M17',
  },
  {
    ...FUSION,
    id: 'YSF',
    label: 'YSF',
    targetNoun: 'reflector',
    targetExample: '12345',
    targetHint: 'Add /20 for DG-ID 20.',
    parseTargetId: parseYsfTarget,
    describeTargetId: targetId => `YSF ${targetId.replace('/', ' · DG-ID ')}`,
    hasDgId: true,
    defaultPort: 42000,
  },
  {
    ...FUSION,
    id: 'FCS',
    label: 'FCS',
    targetNoun: 'room',
    targetExample: 'FCS00290',
    parseTargetId: parseFcsTarget,
    defaultPort: 62500,
  },
  {
    id: 'DSTAR',
    label: 'D-Star',
    family: 'D-Star',
    targetNoun: 'reflector',
    targetExample: 'REF001 C',
    parseTargetId: parseDstarTarget,
    describeTargetId: describeModule,
    hasModules: true,
    defaultPort: 30051,
    portsByPrefix: {REF: 20001, XRF: 30001},
    notesByPrefix: {
      REF: 'REF reflectors need your callsign to be registered with D-Star, and some REF owners bar software clients.',
    },
    codecId: 'ambe-dstar',
    supportsAmbeHardware: true,
    mode: 'DSTAR',
  },
  {
    id: 'P25',
    label: 'P25',
    family: 'P25',
    targetNoun: 'talkgroup',
    targetExample: '10200',
    parseTargetId: parseP25Target,
    describeTargetId: describeTalkgroup,
    defaultPort: 41000,
    codecId: 'imbe',
    requiresDmrId: true,
    mode: 'P25',
  },
  {
    ...IAX2,
    id: 'IAX',
    label: 'IAX Direct',
    family: 'IAX',
    listsSavedServers: true,
    requiresServer: true,
    credential: {
      usernameLabel: 'User name',
      secretLabel: 'Secret',
      isPerServer: true,
      help: 'The node’s owner gives you its address, a user name and a secret.',
    },
  },
].map(network => ({...DEFAULTS, ...network}));

export const NETWORK_FAMILIES = [
  ...new Set(NETWORKS.map(({family}) => family)),
].map(family => ({
  family,
  networks: NETWORKS.filter(network => network.family === family),
}));

const NETWORKS_BY_ID = new Map(NETWORKS.map(network => [network.id, network]));
const PREFIX_LENGTH = 3;

/** Returns undefined for an unknown `networkId`. */
export function getNetwork(networkId) {
  return NETWORKS_BY_ID.get(networkId);
}

export function getDefaultPort({network, targetId}) {
  const {portsByPrefix, defaultPort} = getNetwork(network);
  return portsByPrefix?.[targetId.slice(0, PREFIX_LENGTH)] ?? defaultPort;
}

/** Returns what an operator should know before connecting, or null. */
export function getTargetNote({network, targetId}) {
  const {notesByPrefix} = getNetwork(network);
  return notesByPrefix?.[targetId.slice(0, PREFIX_LENGTH)] ?? null;
}

/** Equal keys mean the same destination. */
export function getTargetKey({network, targetId, server}) {
  return [network, targetId, server ?? ''].join('|');
}
