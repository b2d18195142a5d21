import {Timestamp} from 'firebase-admin/firestore';
import {HEARD_STATION_LIFETIME_MS} from '../schemas/index.js';
import {firestore} from './admin.js';

// Most stations send no position, so those that do are listed by their own query.
const MAX_POSITIONED_COUNT = 200;
const MAX_HEARD_COUNT = 50;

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
  const queryLatest = (timeField, maxCount) =>
    getStations()
      .where(timeField, '>', oldestTime)
      .orderBy(timeField, 'desc')
      .limit(maxCount)
      .get();
  const queries = await Promise.all([
    queryLatest('heardAt', MAX_HEARD_COUNT),
    queryLatest('positionedAt', MAX_POSITIONED_COUNT),
  ]);
  const stationsById = new Map(
    queries
      .flatMap(({docs}) => docs)
      .map(snapshot => [snapshot.id, snapshot.data()]),
  );
  return [...stationsById.values()]
    .sort((first, second) => second.heardAt - first.heardAt)
    .map(({callsign, targetId, heardAt, position, positionedAt}) => ({
      callsign,
      targetId,
      heardAt,
      position: positionedAt > oldestTime ? position : null,
    }));
}
