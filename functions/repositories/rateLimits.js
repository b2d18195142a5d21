import {firestore} from './admin.js';

/** Counts one call in a fixed window. Resolves to false if the window is already full. */
export function consumeRateLimit(userId, {name, maxCallCount, windowSec}) {
  const reference = firestore.doc(`users/${userId}/rateLimits/${name}`);
  return firestore.runTransaction(async transaction => {
    const now = Date.now();
    const stored = (await transaction.get(reference)).data();
    const counter =
      stored?.windowEndsAt > now
        ? stored
        : {callCount: 0, windowEndsAt: now + windowSec * 1000};
    if (counter.callCount >= maxCallCount) {
      return false;
    }
    transaction.set(reference, {...counter, callCount: counter.callCount + 1});
    return true;
  });
}
