import {Timestamp} from 'firebase-admin/firestore';
import {HEARD_STATION_LIFETIME_MS} from '../schemas/index.js';
import {firestore} from './admin.js';

const MAX_LISTED_COUNT = 300;

const getStations = () => firestore.collection('m17Stations');

/** An older report changes nothing, and one without a position keeps the last position. */
export function saveHeardStations(stations) {
  const references = stations.map(({callsign}) =>
    getStations().doc(encodeURIComponent(callsign)),
  );
  return firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(...references);
    stations.forEach(({callsign, targetId, position, ageMs}, index) => {
      const stored = snapshots[index].data();
      const heardAt = Date.now() - ageMs;
      if (heardAt > (stored?.heardAt ?? 0)) {
        transaction.set(references[index], {
          ...stored,
          ...(position && {position, positionedAt: heardAt}),
          callsign,
          targetId,
          heardAt,
          expiresAt: Timestamp.fromMillis(heardAt + HEARD_STATION_LIFETIME_MS),
        });
      }
    });
  });
}

/** Most recently heard first. */
export async function listHeardStations() {
  const oldestTime = Date.now() - HEARD_STATION_LIFETIME_MS;
  const {docs} = await getStations()
    .where('heardAt', '>', oldestTime)
    .orderBy('heardAt', 'desc')
    .limit(MAX_LISTED_COUNT)
    .get();
  return docs.map(snapshot => {
    const {callsign, targetId, heardAt, position, positionedAt} =
      snapshot.data();
    return {
      callsign,
      targetId,
      heardAt,
      position: positionedAt > oldestTime ? position : null,
    };
  });
}
