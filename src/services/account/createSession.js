import {doc} from 'firebase/firestore';
import {createObservable} from '../../utils/createObservable';
import {AccountStatus} from '../constants';
import {createStoredValue} from '../createStoredValue';
import {listenWithRetry} from '../firebase/listenWithRetry';
import {onServerSnapshot} from '../firebase/onServerSnapshot';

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
export function createSession({platform, diagnosticLog, onProfileMissing}) {
  const state = createObservable(LOADING_STATE);
  const cache = createStoredValue(platform.keyValueStorage, 'session');
  let stopProfileListener = null;

  const logFailure = error =>
    diagnosticLog.record('account', 'Session update failed', error);
  const isCurrentUser = userId => state.getValue().user?.id === userId;
  const getProfileReference = userId =>
    doc(platform.firebase.firestore, 'users', userId);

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

  function listenToProfile(userId) {
    return listenWithRetry(
      (onValue, onError) =>
        onServerSnapshot(getProfileReference(userId), onValue, onError),
      {
        onValue: snapshot =>
          snapshot.exists()
            ? setProfile(userId, snapshot.data())
            : onProfileMissing(userId).catch(logFailure),
        onError: logFailure,
      },
    );
  }

  function stopListening() {
    stopProfileListener?.();
    stopProfileListener = null;
  }

  return {
    state,
    getProfileReference,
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
      stopProfileListener = listenToProfile(uid);
      return refreshRole(firebaseUser).catch(logFailure);
    },

    end() {
      stopListening();
      state.setValue(SIGNED_OUT_STATE);
      return cache.remove().catch(logFailure);
    },
  };
}
