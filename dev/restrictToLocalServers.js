// React Native's URL class is incomplete, so the host is matched by pattern.
// User information and backslashes do not match, and are therefore refused.
const URL_HOST_PATTERN = /^https?:\/\/([a-z0-9.-]+)(?::\d+)?(?:[/?#]|$)/i;

/**
 * Returns `{sockets, dns, http}` adapters that refuse every destination outside
 * `allowedAddresses`, so that development never reaches a real network.
 */
export function restrictToLocalServers(
  {sockets, dns, http},
  allowedAddresses = ['127.0.0.1'],
) {
  const isAllowed = host => allowedAddresses.includes(host);
  const createRefusal = host =>
    new Error(`${host} is not among ${allowedAddresses.join(', ')}`);

  function assertAllowed(host) {
    if (!isAllowed(host)) {
      throw createRefusal(host);
    }
  }

  return {
    sockets: {
      async openUdpSocket(options) {
        const socket = await sockets.openUdpSocket(options);
        return {
          send(bytes, destination) {
            if (isAllowed(destination.address)) {
              socket.send(bytes, destination);
            } else {
              options.onError(createRefusal(destination.address));
            }
          },
          close: () => socket.close(),
        };
      },

      async openTcpSocket(options) {
        assertAllowed(options.address);
        return sockets.openTcpSocket(options);
      },
    },

    dns: {
      async resolveHost(host) {
        const address = host === 'localhost' ? '127.0.0.1' : host;
        assertAllowed(address);
        return dns.resolveHost(address);
      },
    },

    http: {
      async request(options) {
        assertAllowed(URL_HOST_PATTERN.exec(options.url)?.[1] ?? options.url);
        return http.request(options);
      },
    },
  };
}
