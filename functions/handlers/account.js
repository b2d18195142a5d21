import {HttpsError} from 'firebase-functions/https';
import {deleteAccountData, updateProfile} from '../repositories/accounts.js';
import {DELETION_TIMEOUT_SEC, profileChangeSchema} from '../schemas/index.js';
import {defineCallable} from './defineCallable.js';

const MAX_SIGN_IN_AGE_SEC = 300;

export const saveProfile = defineCallable(
  {
    schema: profileChangeSchema,
    rateLimit: {name: 'profile', maxCallCount: 30, windowSec: 60},
  },
  ({licence, station}, auth) =>
    updateProfile(auth.uid, {...licence, ...station}),
);

export const deleteAccount = defineCallable(
  // An interrupted deletion is finished by calling again.
  {allowsDeletedAccount: true, options: {timeoutSeconds: DELETION_TIMEOUT_SEC}},
  async (input, auth) => {
    if (Date.now() / 1000 - auth.token.auth_time > MAX_SIGN_IN_AGE_SEC) {
      throw new HttpsError(
        'unauthenticated',
        `The last sign-in is more than ${MAX_SIGN_IN_AGE_SEC} s old`,
      );
    }
    await deleteAccountData(auth.uid);
  },
);
