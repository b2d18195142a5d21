/** The services and ports of the real networks. */
export const DEFAULT_NETWORK_CONFIG = {
  // The address that UDP sockets bind; undefined means every interface.
  localAddress: undefined,
  allStarAuthUrl: 'https://api.allstarlink.org/v1/appauth/request',
  echoLinkProxyFinderUrl: 'https://www.echolink.org/proxyFind.jsp',
  echoLinkDirectoryServers: [
    'servers.echolink.org',
    'naeast.echolink.org',
    'nasouth.echolink.org',
    'backup.echolink.org',
  ],
  // Audio ports. The control port is the next one, and 0 means any free ports.
  echoLinkStationPort: 5198,
  echoLinkLocalPort: 5198,
};
