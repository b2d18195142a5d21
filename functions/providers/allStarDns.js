import {NODATA, NOTFOUND} from 'node:dns';
import {Resolver} from 'node:dns/promises';
import {getSetting} from '../config.js';
import {ProviderError} from './ProviderError.js';

/** Resolves to the `{host, port}` in the node's SRV record, or to null if it is not registered. */
export async function resolveNodeService(node) {
  const resolver = new Resolver({timeout: 2000, tries: 2});
  const dnsServer = getSetting('DNS_SERVER');
  if (dnsServer) {
    resolver.setServers([dnsServer]);
  }
  try {
    const [{name, port}] = await resolver.resolveSrv(
      `_iax._udp.${node}.nodes.allstarlink.org`,
    );
    return {host: name, port};
  } catch (error) {
    if (error.code === NOTFOUND || error.code === NODATA) {
      return null;
    }
    throw new ProviderError(
      `The SRV query for node ${node} failed: ${error.code}`,
    );
  }
}
