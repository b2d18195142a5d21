import {CodedError} from '../../utils/CodedError';
import {compareBy} from '../../utils/compareBy';
import {parseServerAddress} from '../../utils/serverAddress';
import {DirectoryId, ErrorCode} from '../constants';
import {getListedId} from './getListedId';

const SRV_TIMEOUT_MS = 8000;
// DMR IDs and BrandMeister master ids both start with a mobile country code.
const getCountryCode = id => Number(String(id ?? 0).slice(0, 3));

/** Returns `resolveEndpoint(target)`, which resolves to `{host, port}`. */
export function createEndpointResolver({
  directory,
  settings,
  getProfile,
  callFunction,
  networkHosts,
  diagnosticLog,
}) {
  const applyNamingRule = target => ({host: networkHosts.getHost(target)});
  const parseServer = (server, target) =>
    parseServerAddress(server, networkHosts.getPort(target));

  function findListedRow({network, targetId}) {
    const listedId = getListedId(targetId);
    return directory.findRow(network, rows =>
      rows.find(row => row.targetId === listedId),
    );
  }

  /** Only the SRV record has a node's port; the A record serves nodes on the default port. */
  async function resolveAllStarNode(target) {
    const endpoint = await callFunction(
      'resolveAllStarNode',
      {node: target.targetId},
      SRV_TIMEOUT_MS,
    ).catch(error =>
      diagnosticLog.record('directory', 'SRV look-up failed', error),
    );
    return endpoint ?? applyNamingRule(target);
  }

  /** Without a chosen master, takes the one whose country code is nearest the user's. */
  function resolveBrandMeisterMaster(target) {
    const {brandMeisterServer} = settings.values.getValue();
    if (brandMeisterServer) {
      return parseServer(brandMeisterServer, target);
    }
    const ownCode = getCountryCode(getProfile().dmrId);
    const compareByProximity = compareBy(
      row => Math.abs(getCountryCode(row.targetId) - ownCode),
      row => row.idRank,
    );
    return directory.findRow(
      DirectoryId.BM_MASTERS,
      rows => [...rows].sort(compareByProximity)[0],
    );
  }

  const resolversByNetwork = {
    ASL: resolveAllStarNode,
    DMR_BM: resolveBrandMeisterMaster,
    DMR_TGIF: applyNamingRule,
    FCS: applyNamingRule,
  };

  return async function resolveEndpoint(target) {
    const resolveTarget = resolversByNetwork[target.network] ?? findListedRow;
    const endpoint = target.server
      ? parseServer(target.server, target)
      : await resolveTarget(target);
    if (!endpoint?.host) {
      throw new CodedError(
        ErrorCode.UNKNOWN_TARGET,
        `No address is known for ${target.network} ${target.targetId}`,
      );
    }
    return {
      host: endpoint.host,
      port: endpoint.port ?? networkHosts.getPort(target),
    };
  };
}
