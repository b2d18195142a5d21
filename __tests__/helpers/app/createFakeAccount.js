import {AccountStatus} from '../../../src/services/constants';
import {generateDataKey} from '../../../src/services/credentials/encryption';
import {createObservable} from '../../../src/utils/createObservable';

const USER = {id: 'user-1', email: 'op@example.org', isMaintainer: false};
const SIGNED_OUT_STATE = {
  status: AccountStatus.SIGNED_OUT,
  user: null,
  profile: null,
};

/** Stands in for the account service, which needs Firebase. A null `profile` starts signed out. */
export function createFakeAccount(profile) {
  const state = createObservable({
    ...SIGNED_OUT_STATE,
    status: AccountStatus.LOADING,
  });
  const {keyId, key} = generateDataKey();
  const keyring = {
    keys: createObservable({currentKeyId: keyId, keysById: {[keyId]: key}}),
    load: async () => {},
  };

  const signOut = async () => state.setValue(SIGNED_OUT_STATE);
  const saveProfile = async changes =>
    state.setValue({
      status: AccountStatus.READY,
      user: USER,
      profile: {...state.getValue().profile, ...changes},
    });

  return {
    state,
    saveProfile,
    signOut,
    start: () => (profile ? saveProfile(profile) : signOut()),
    stop() {},
    createAccount: async () =>
      state.setValue({
        status: AccountStatus.NEEDS_PROFILE,
        user: USER,
        profile: null,
      }),
    getKeyring: () => keyring,
    onSessionEnd: () => () => {},
  };
}
