import {AppState} from 'react-native';
import {createObservable} from '../../utils/createObservable';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {createRouteSelector} from './routes';

/**
 * Holds the system's audio session for as long as it has a holder: a
 * connection, the microphone or an output stream.
 */
export function createSessionController({driver, playback, reportError}) {
  const holders = new Set();
  const isInterrupted = createObservable(false);
  const routeSelector = createRouteSelector(driver);
  const enqueueTask = createTaskQueue();
  let isActive = false;
  let releaseTimer = null;

  const runTask = task => enqueueTask(task).catch(reportError);
  const updateRoutes = () => routeSelector.updateRoutes(isActive);

  async function interruptSession() {
    isActive = false;
    isInterrupted.setValue(true);
    await playback.suspend();
  }

  async function startSession() {
    if (isActive || holders.size === 0) {
      return;
    }
    if (!(await driver.activate())) {
      await interruptSession();
      return;
    }
    isActive = true;
    routeSelector.resetAppliedRoute();
    // Audio on the wrong route is better than none.
    await updateRoutes().catch(reportError);
    if (isInterrupted.getValue()) {
      playback.clearStreams();
    }
    try {
      await playback.resume();
    } catch (error) {
      await interruptSession();
      throw error;
    }
    isInterrupted.setValue(false);
  }

  async function stopUnusedSession() {
    if (holders.size > 0 || !(isActive || isInterrupted.getValue())) {
      return;
    }
    isActive = false;
    isInterrupted.setValue(false);
    await playback.suspend();
    await driver.deactivate();
    await updateRoutes();
  }

  async function handleInterruption(hasBegun) {
    if (!hasBegun) {
      await startSession();
    } else if (isActive) {
      await interruptSession();
    }
  }

  driver.onRoutesChange(() => runTask(updateRoutes));
  driver.onInterruption(hasBegun =>
    runTask(() => handleInterruption(hasBegun)),
  );
  // Neither system reports an end when another app's playback took the session.
  AppState.addEventListener(
    'change',
    state => state === 'active' && runTask(startSession),
  );
  runTask(updateRoutes);

  return {
    routes: routeSelector.routes,
    isInterrupted,

    /** Leaves an interruption in place unless `shouldReclaim` is set. */
    acquire(holder, {shouldReclaim = false} = {}) {
      holders.add(holder);
      return enqueueTask(async () => {
        if (shouldReclaim || !isInterrupted.getValue()) {
          await startSession();
        }
      });
    },

    async release(holder) {
      holders.delete(holder);
      if (driver.releaseDelayMs === 0) {
        await runTask(stopUnusedSession);
      } else {
        clearTimeout(releaseTimer);
        releaseTimer = setTimeout(
          () => runTask(stopUnusedSession),
          driver.releaseDelayMs,
        );
      }
    },

    selectRoute(routeId) {
      routeSelector.setSelectedId(routeId);
      return enqueueTask(updateRoutes);
    },
  };
}
