import {CodedError} from '../../utils/CodedError';
import {onReconnect} from '../../utils/onReconnect';
import {createDirectoryList} from './createDirectoryList';
import {createSavedServerList} from './createSavedServerList';

/** A directory id is a network id or a DirectoryId. */
export function createDirectoryService({servers, ...dependencies}) {
  const lists = new Map([
    ['IAX', createSavedServerList({servers, networkId: 'IAX'})],
  ]);

  function openList(directoryId) {
    if (!lists.has(directoryId)) {
      lists.set(
        directoryId,
        createDirectoryList({...dependencies, directoryId}),
      );
    }
    return lists.get(directoryId);
  }

  function refreshFailedLists() {
    [...lists.values()]
      .filter(list => list.state.getValue().errorCode)
      .forEach(list => list.refresh());
  }

  return {
    getList: directoryId => openList(directoryId).state,
    load: directoryId => openList(directoryId).load(),
    refresh: directoryId => openList(directoryId).refresh(),
    start: () =>
      onReconnect(dependencies.platform.connectivity, refreshFailedLists),

    /**
     * Resolves to `selectRow(rows)`, and waits for the server only if the cached
     * list has no such row. Rejects if the server is then unreachable.
     */
    async findRow(directoryId, selectRow) {
      const list = openList(directoryId);
      await list.readCache();
      const cachedRow = selectRow(list.state.getValue().search());
      if (cachedRow) {
        list.load();
        return cachedRow;
      }
      await list.refresh();
      const {errorCode, search} = list.state.getValue();
      if (errorCode) {
        throw new CodedError(
          errorCode,
          `Directory ${directoryId} is unavailable`,
        );
      }
      return selectRow(search());
    },
  };
}
