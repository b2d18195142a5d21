import {createServices} from '../src/services/createServices';
import {createLocalNetworkHosts} from './createLocalNetworkHosts';
import {connectEmulators} from './emulators/connectEmulators';
import {getLocalNetworkConfig} from './reflectors/localServers';
import {restrictToLocalServers} from './restrictToLocalServers';

/** The app's services on `platform`, reaching only the emulators and reflectors at `host`. */
export function createLocalServices(
  platform,
  {host, ports, firebaseHost = host},
) {
  connectEmulators(platform.firebase, {host: firebaseHost, ports});
  return createServices(
    {...platform, ...restrictToLocalServers(platform, [host])},
    {
      networkConfig: getLocalNetworkConfig({host, portBase: ports.reflectors}),
      networkHosts: createLocalNetworkHosts({host, ports}),
    },
  );
}
