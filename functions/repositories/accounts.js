import {auth, firestore} from './admin.js';

const NEW_PROFILE = {
  version: 1,
  callsign: null,
  licensed: false,
  dmrId: null,
  gridSquare: null,
};

const getUserReference = userId => firestore.collection('users').doc(userId);
const getDeletionReference = userId =>
  firestore.collection('deletedAccounts').doc(userId);

export async function getProfile(userId) {
  return (await getUserReference(userId).get()).data() ?? null;
}

export function updateProfile(userId, changes) {
  const reference = getUserReference(userId);
  return firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    const updatedAt = Math.max(Date.now(), (stored?.updatedAt ?? 0) + 1);
    const profile = {
      ...NEW_PROFILE,
      createdAt: updatedAt,
      ...stored,
      ...changes,
      updatedAt,
    };
    transaction.set(reference, profile);
    return profile;
  });
}

export async function isAccountDeleted(userId) {
  return (await getDeletionReference(userId).get()).exists;
}

/**
 * An ID token stays valid for up to an hour after revocation, so the marker,
 * which the rules and the handlers check, is written first.
 */
export async function deleteAccountData(userId) {
  await getDeletionReference(userId).set({deletedAt: Date.now()});
  await firestore.recursiveDelete(getUserReference(userId));
  await auth.revokeRefreshTokens(userId);
}
