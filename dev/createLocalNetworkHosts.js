import {getLocalEndpoint} from './reflectors/localServers';

/** The `networkHosts` that lead every target to its network's local reflector. */
export function createLocalNetworkHosts({host, ports}) {
  return {
    getHost: () => host,
    getPort: target =>
      getLocalEndpoint(target, {host, portBase: ports.reflectors}).port,
  };
}
