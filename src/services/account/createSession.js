import {doc, getDocFromServer} from 'firebase/firestore';
import {createObservable} from '../../utils/createObservable';
import {AccountStatus} from '../constants';
import {listenWithRetry} from '../firebase/listenWithRetry';
import {onServerSnapshot} from '../firebase/onServerSnapshot';
import {createStoredValue} from '../storage/createStoredValue';

const LOADING_STATE = {
  status: AccountStatus.LOADING,
  user: null,
  profile: null,
};
const SIGNED_OUT_STATE = {...LOADING_STATE, status: AccountStatus.SIGNED_OUT};

/**
 * The signed-in user and their profile, kept current by a listener and cached
 * so that the app opens without waiting for the network.
 */
export function createSession({platform, diagnosticLog, onAccountDeleted}) {
  const state = createObservable(LOADING_STATE);
  const cache = createStoredValue(platform.keyValueStorage, 'session');
  const stopFunctions = [];

  const logFailure = error =>
    diagnosticLog.record('account', 'Session update failed', error);
  const isCurrentUser = userId => state.getValue().user?.id === userId;
  const getProfileReference = userId =>
    doc(platform.firebase.firestore, 'users', userId);
  const getDeletionReference = userId =>
    doc(platform.firebase.firestore, 'deletedAccounts', userId);

  function publishState({user, profile}) {
    const status = profile ? AccountStatus.READY : AccountStatus.NEEDS_PROFILE;
    const nextState = {status, user, profile};
    if (JSON.stringify(nextState) !== JSON.stringify(state.getValue())) {
      state.setValue(nextState);
      cache.write({user, profile}).catch(logFailure);
    }
  }

  /** Ignores a profile that is not newer than the current one. */
  function setProfile(userId, profile) {
    const {user, profile: currentProfile} = state.getValue();
    if (
      isCurrentUser(userId) &&
      profile.updatedAt > (currentProfile?.updatedAt ?? 0)
    ) {
      publishState({user, profile});
    }
  }

  async function refreshRole(firebaseUser) {
    const {claims} = await firebaseUser.getIdTokenResult();
    if (isCurrentUser(firebaseUser.uid)) {
      const {user, profile} = state.getValue();
      publishState({
        user: {...user, isMaintainer: claims.maintainer === true},
        profile,
      });
    }
  }

  function listenToDocument(reference, onData) {
    return listenWithRetry(
      (onValue, onError) => onServerSnapshot(reference, onValue, onError),
      {
        onValue: snapshot => snapshot.exists() && onData(snapshot.data()),
        onError: logFailure,
      },
    );
  }

  function stopListening() {
    stopFunctions.splice(0).forEach(stopListener => stopListener());
  }

  return {
    state,
    fetchProfile: async userId =>
      (await getDocFromServer(getProfileReference(userId))).data(),
    isAccountDeleted: async userId =>
      (await getDocFromServer(getDeletionReference(userId))).exists(),
    setProfile,
    stopListening,

    async restoreFromCache() {
      const cached = await cache.read().catch(logFailure);
      if (cached) {
        publishState(cached);
      }
    },

    begin(firebaseUser, profile = null) {
      const {uid, email} = firebaseUser;
      if (!isCurrentUser(uid)) {
        publishState({user: {id: uid, email, isMaintainer: false}, profile});
      }
      stopListening();
      stopFunctions.push(
        listenToDocument(getProfileReference(uid), data =>
          setProfile(uid, data),
        ),
        listenToDocument(getDeletionReference(uid), () =>
          onAccountDeleted(uid).catch(logFailure),
        ),
      );
      return refreshRole(firebaseUser).catch(logFailure);
    },

    end() {
      stopListening();
      state.setValue(SIGNED_OUT_STATE);
      return cache.remove().catch(logFailure);
    },
  };
}
