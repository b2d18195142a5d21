import {createObservable} from '../../utils/createObservable';
import {deriveObservable} from '../../utils/deriveObservable';
import {omitEmptyFields} from '../../utils/omitEmptyFields';
import {AwardKind} from '../constants';

const SECONDS_PER_HOUR = 3600;

// In contacts, kilometres, grid squares, DXCC entities and hours.
const THRESHOLDS_BY_KIND = {
  [AwardKind.FIRST]: [1],
  [AwardKind.DISTANCE]: [500, 1000, 5000],
  [AwardKind.GRID]: [10, 50, 100],
  [AwardKind.COUNTRY]: [10, 25, 50],
  [AwardKind.TIME]: [1, 10, 100],
};

/** `earnedCollection` holds a record for each earned badge, and `airTimeCollection` one for each device. */
export function createAwardsService({
  earnedCollection,
  airTimeCollection,
  logbook,
  syncStatus,
  getDeviceId,
  diagnosticLog,
}) {
  const lastEarnedAwards = createObservable([]);
  const logFailure = error =>
    diagnosticLog.record('awards', 'Saving failed', error);

  function listAwards() {
    const totals = logbook.state.getValue();
    const transmitSeconds = airTimeCollection
      .getAll()
      .reduce((sum, {seconds}) => sum + seconds, 0);
    const valuesByKind = {
      [AwardKind.FIRST]: totals.contactCount,
      [AwardKind.DISTANCE]: totals.maxDistanceKm,
      [AwardKind.GRID]: totals.gridCount,
      [AwardKind.COUNTRY]: totals.countryCount,
      [AwardKind.TIME]: transmitSeconds / SECONDS_PER_HOUR,
    };
    return Object.entries(THRESHOLDS_BY_KIND).flatMap(([kind, thresholds]) =>
      thresholds.map(threshold => {
        const code = `${kind}_${threshold}`;
        const value = valuesByKind[kind];
        const {earnedAt = null, callsign = null} =
          earnedCollection.get(code) ?? {};
        const progress = earnedAt === null ? Math.min(1, value / threshold) : 1;
        return {code, kind, threshold, value, progress, earnedAt, callsign};
      }),
    );
  }

  const list = deriveObservable(
    [logbook.state, earnedCollection, airTimeCollection],
    listAwards,
  );

  /** `callsign` is that of the one contact that earned the badges, if there is one. */
  async function grantReachedAwards(callsign = null) {
    const earnedAt = Date.now();
    const awards = list
      .getValue()
      .filter(award => award.earnedAt === null && award.progress === 1);
    if (awards.length > 0) {
      await earnedCollection.putMany(
        awards.map(({code}) => omitEmptyFields({id: code, earnedAt, callsign})),
      );
      lastEarnedAwards.setValue(
        awards.map(award => ({...award, earnedAt, callsign})),
      );
    }
  }

  logbook.onSaved(contacts =>
    grantReachedAwards(
      contacts.length === 1 ? contacts[0].callsign : null,
    ).catch(logFailure),
  );

  return {
    list,
    /** `listener` receives all the badges that one action earned. */
    onEarned: lastEarnedAwards.subscribe,

    async addTransmitSeconds(seconds) {
      const id = getDeviceId();
      try {
        await airTimeCollection.put({
          id,
          seconds:
            (airTimeCollection.get(id)?.seconds ?? 0) + Math.max(0, seconds),
        });
        await grantReachedAwards();
      } catch (error) {
        logFailure(error);
      }
    },

    /**
     * A threshold can be reached by several devices together. That is checked
     * after the first sync, when the badges earned elsewhere have arrived.
     */
    start() {
      const unsubscribe = syncStatus.subscribe(
        ({isOnline, isSyncing, hasError}) => {
          if (isOnline && !isSyncing && !hasError) {
            unsubscribe();
            grantReachedAwards().catch(logFailure);
          }
        },
      );
      return unsubscribe;
    },
  };
}
