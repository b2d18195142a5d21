import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from './admin.js';

// RadioID allows a short cache, but no mirror of its data.
const CACHE_LIFETIME_MS = 6 * 60 * 60 * 1000;

/** Resolves to the cached result for `key`, or else caches that of `findStation()`. */
export async function lookUpThroughCache(key, findStation) {
  const reference = firestore
    .collection('lookups')
    .doc(encodeURIComponent(key));
  const cached = (await reference.get()).data();
  if (cached && cached.expiresAt.toMillis() > Date.now()) {
    return cached.station;
  }
  const station = await findStation();
  await reference.set({
    station,
    expiresAt: Timestamp.fromMillis(Date.now() + CACHE_LIFETIME_MS),
  });
  return station;
}
