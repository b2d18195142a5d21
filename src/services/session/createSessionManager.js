import {createObservable} from '../../utils/createObservable';
import {AccountStatus} from '../constants';

const NO_SESSION = {services: null, error: null};

/** Keeps one session open for whichever user is signed in. */
export function createSessionManager({account, openSession, reportError}) {
  const state = createObservable(NO_SESSION);
  let openedSession = null;
  let openedUserId = null;
  let pendingUpdate = Promise.resolve();

  function getReadyUserId() {
    const {status, user} = account.state.getValue();
    return status === AccountStatus.READY ? user.id : null;
  }

  async function switchSession(userId) {
    if (userId === openedUserId) {
      return;
    }
    const previousSession = openedSession;
    openedSession = null;
    openedUserId = null;
    state.setValue(NO_SESSION);
    await previousSession?.close();
    if (userId !== null) {
      openedSession = await openSession(userId);
      openedUserId = userId;
      state.setValue({services: openedSession, error: null});
    }
  }

  function queueSwitch(getUserId) {
    pendingUpdate = pendingUpdate
      .then(() => switchSession(getUserId()))
      .catch(error => {
        reportError(error);
        state.setValue({services: null, error});
      });
    return pendingUpdate;
  }

  const updateSession = () => queueSwitch(getReadyUserId);
  const unsubscribe = account.state.subscribe(updateSession);

  return {
    state,
    retry: updateSession,
    close() {
      unsubscribe();
      return queueSwitch(() => null);
    },
  };
}
