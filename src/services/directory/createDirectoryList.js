import {createObservable} from '../../utils/createObservable';
import {shareConcurrentCalls} from '../../utils/shareConcurrentCalls';
import {updateObservable} from '../../utils/updateObservable';
import {LoadStatus} from '../constants';
import {createDirectoryCache} from './createDirectoryCache';

export const INITIAL_LIST_STATE = {
  status: LoadStatus.LOADING,
  isRefreshing: false,
  errorCode: null,
  fetchedAt: null,
  rowCount: 0,
  hasActivity: false,
  credit: null,
  search: () => [],
};

/** One directory that the server supplies: shown from the cache, then refreshed. */
export function createDirectoryList({
  platform,
  scheduler,
  callFunction,
  diagnosticLog,
  directoryId,
}) {
  const cache = createDirectoryCache({platform, scheduler, directoryId});
  const state = createObservable(INITIAL_LIST_STATE);
  let current = null;
  let isCached = false;
  let cacheReading = null;

  const logFailure = error =>
    diagnosticLog.record('directory', `Loading ${directoryId} failed`, error);

  function publishList({manifest, index}) {
    current = {manifest, index};
    updateObservable(state, {
      status: LoadStatus.READY,
      errorCode: null,
      fetchedAt: manifest.fetchedAt,
      rowCount: manifest.rowCount,
      credit: manifest.credit,
      hasActivity: index.hasActivity(),
      search: index.search,
    });
  }

  async function readCache() {
    const cached = await cache.read().catch(logFailure);
    if (cached) {
      isCached = true;
      publishList(cached);
    }
  }

  const readCacheOnce = () => (cacheReading ??= readCache());

  async function downloadList() {
    const knownRevision = isCached ? current.manifest.revision : null;
    const {pageText, ...fields} = await callFunction('getDirectory', {
      directoryId,
      knownRevision,
    });
    const manifest = {...fields, checkedAt: Date.now()};
    const {revision, pageCount} = manifest;
    if (revision === knownRevision) {
      publishList({manifest, index: current.index});
      await cache.writeManifest(manifest).catch(logFailure);
      return;
    }
    const pageTexts = [pageText];
    for (let pageIndex = 1; pageIndex < pageCount; pageIndex++) {
      pageTexts.push(
        await callFunction('getDirectoryPage', {
          directoryId,
          revision,
          pageIndex,
        }),
      );
    }
    const index = await cache.buildIndex(
      manifest,
      pageIndex => pageTexts[pageIndex],
    );
    isCached = await cache
      .write(manifest, pageTexts)
      .then(() => true, logFailure);
    publishList({manifest, index});
  }

  const refresh = shareConcurrentCalls(async () => {
    await readCacheOnce();
    updateObservable(state, {
      isRefreshing: true,
      status: current ? LoadStatus.READY : LoadStatus.LOADING,
    });
    try {
      await downloadList();
    } catch (error) {
      logFailure(error);
      updateObservable(state, {
        errorCode: error.code,
        status: current ? LoadStatus.READY : LoadStatus.ERROR,
      });
    }
    updateObservable(state, {isRefreshing: false});
  });

  return {
    state,
    refresh,
    readCache: readCacheOnce,

    async load() {
      await readCacheOnce();
      const isFresh =
        current &&
        Math.abs(Date.now() - current.manifest.checkedAt) <
          current.manifest.maxAgeMs;
      // While offline the refresh fails at once, which marks the list as cached.
      if (
        !isFresh ||
        state.getValue().errorCode ||
        !platform.connectivity.getValue().isOnline
      ) {
        await refresh();
      }
    },
  };
}
