import {compareBy} from '../../utils/compareBy';
import {deriveObservable} from '../../utils/deriveObservable';
import {LoadStatus} from '../constants';
import {createDirectoryIndex} from './createDirectoryIndex';
import {INITIAL_LIST_STATE} from './createDirectoryList';

function createListState(savedServers) {
  const serversByNode = [...savedServers].sort(
    compareBy(({node}) => Number(node)),
  );
  const index = createDirectoryIndex(savedServers.length);
  for (const savedServer of savedServers) {
    const {network, node, name, server} = savedServer;
    index.addRow({
      network,
      targetId: node,
      name,
      description: server,
      server,
      idRank: serversByNode.indexOf(savedServer),
    });
  }
  return {
    ...INITIAL_LIST_STATE,
    status: LoadStatus.READY,
    rowCount: savedServers.length,
    search: index.search,
  };
}

/** The user's saved servers of one network, in the shape of a directory list. */
export function createSavedServerList({servers, networkId}) {
  const resolveAtOnce = async () => {};
  return {
    state: deriveObservable([servers.list], () =>
      createListState(
        servers.list.getValue().filter(({network}) => network === networkId),
      ),
    ),
    readCache: resolveAtOnce,
    load: resolveAtOnce,
    refresh: resolveAtOnce,
  };
}
