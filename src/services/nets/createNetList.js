import {combineCleanups} from '../../utils/combineCleanups';
import {createObservable} from '../../utils/createObservable';
import {MINUTE_MS} from '../../utils/durations';
import {onReconnect} from '../../utils/onReconnect';
import {shareConcurrentCalls} from '../../utils/shareConcurrentCalls';
import {updateObservable} from '../../utils/updateObservable';
import {LoadStatus} from '../constants';

const MAX_AGE_MS = 15 * MINUTE_MS;

/** The maintainer's list of nets: cached, and refreshed when the app comes to the foreground. */
export function createNetList({
  platform,
  callFunction,
  storedValue,
  diagnosticLog,
}) {
  const state = createObservable({
    status: LoadStatus.LOADING,
    isRefreshing: false,
    errorCode: null,
    fetchedAt: null,
    nets: [],
  });

  const logFailure = error =>
    diagnosticLog.record('nets', 'Loading failed', error);

  const refresh = shareConcurrentCalls(async () => {
    const hasList = state.getValue().fetchedAt !== null;
    updateObservable(state, {
      isRefreshing: true,
      status: hasList ? LoadStatus.READY : LoadStatus.LOADING,
    });
    try {
      const list = {
        nets: await callFunction('listNets'),
        fetchedAt: Date.now(),
      };
      updateObservable(state, {
        ...list,
        status: LoadStatus.READY,
        errorCode: null,
        isRefreshing: false,
      });
      await storedValue.write(list).catch(logFailure);
    } catch (error) {
      logFailure(error);
      updateObservable(state, {
        status: hasList ? LoadStatus.READY : LoadStatus.ERROR,
        errorCode: error.code,
        isRefreshing: false,
      });
    }
  });

  function refreshIfStale() {
    const {fetchedAt, errorCode} = state.getValue();
    if (errorCode || Math.abs(Date.now() - fetchedAt) > MAX_AGE_MS) {
      refresh();
    }
  }

  return {
    state,
    refresh,

    async load() {
      const list = await storedValue.read().catch(logFailure);
      if (list) {
        updateObservable(state, {...list, status: LoadStatus.READY});
      }
    },

    start() {
      refresh();
      return combineCleanups(
        onReconnect(platform.connectivity, refreshIfStale),
        platform.appState.subscribe(
          appState => appState === 'active' && refreshIfStale(),
        ),
      );
    },
  };
}
