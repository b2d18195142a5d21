import {getBaseCallsign, removeStationSuffix} from '../../utils/callsign';
import {compareBy} from '../../utils/compareBy';
import {createObservable} from '../../utils/createObservable';
import {MINUTE_MS} from '../../utils/durations';
import {
  HEARD_STATION_LIFETIME_MS,
  heardStationSchema,
  MAX_REPORTED_STATION_COUNT,
} from '../../utils/schemas';
import {shareConcurrentCalls} from '../../utils/shareConcurrentCalls';
import {updateObservable} from '../../utils/updateObservable';
import {LoadStatus} from '../constants';

const REPORT_INTERVAL_MS = MINUTE_MS;
const POLL_INTERVAL_MS = MINUTE_MS;

const getAgeMs = station => Math.max(0, Date.now() - station.heardAt);
const isCurrent = station => getAgeMs(station) < HEARD_STATION_LIFETIME_MS;

/** Gives each callsign its latest heard time and its latest position. */
function mergeStations(entries) {
  const stationsByCallsign = new Map();
  for (const {position, ...entry} of entries
    .filter(isCurrent)
    .sort(compareBy(({heardAt}) => heardAt))) {
    stationsByCallsign.set(entry.callsign, {
      ...stationsByCallsign.get(entry.callsign),
      ...entry,
      ...position,
    });
  }
  return [...stationsByCallsign.values()]
    .filter(station => station.latitude !== undefined)
    .sort(compareBy(({heardAt}) => -heardAt));
}

/** The M17 map's stations: those that this device hears, and the shared feed. */
export function createPositionsService({
  callFunction,
  getProfile,
  diagnosticLog,
}) {
  const state = createObservable({
    status: LoadStatus.LOADING,
    errorCode: null,
    stations: [],
  });
  const heardByCallsign = new Map();
  // Kept apart, so that a position ages from the time at which it was heard.
  const positionedByCallsign = new Map();
  const unreportedByCallsign = new Map();
  const pollTimers = new Set();
  let feedStations = [];
  let reportTimer = null;
  let isClosed = false;

  function publishStations(changes) {
    updateObservable(state, {
      ...changes,
      stations: mergeStations([
        ...feedStations,
        ...positionedByCallsign.values(),
        ...heardByCallsign.values(),
      ]),
    });
  }

  function reportStations() {
    const stations = [...unreportedByCallsign.values()]
      .filter(isCurrent)
      .slice(-MAX_REPORTED_STATION_COUNT)
      .map(station => ({...station, ageMs: getAgeMs(station)}));
    unreportedByCallsign.clear();
    reportTimer = null;
    if (stations.length > 0 && !isClosed) {
      reportTimer = setTimeout(reportStations, REPORT_INTERVAL_MS);
      callFunction('reportM17Stations', {stations}).catch(error =>
        diagnosticLog.record('positions', 'Report failed', error),
      );
    }
  }

  const refresh = shareConcurrentCalls(async () => {
    try {
      feedStations = await callFunction('listM17Stations');
      publishStations({status: LoadStatus.READY, errorCode: null});
    } catch (error) {
      const hasStations = state.getValue().stations.length > 0;
      publishStations({
        status: hasStations ? LoadStatus.READY : LoadStatus.ERROR,
        errorCode: error.code,
      });
    }
  });

  function isOwnCallsign(callsign) {
    return (
      getBaseCallsign(callsign) === getBaseCallsign(getProfile().callsign ?? '')
    );
  }

  return {
    state,
    refresh,

    addHeardStation({callsign, targetId, latitude, longitude}) {
      const {data: station} = heardStationSchema.safeParse({
        callsign: removeStationSuffix(callsign ?? ''),
        targetId,
        position: Number.isFinite(latitude) ? {latitude, longitude} : null,
      });
      // The user's own position is never sent, even when their radio transmits it.
      if (!station || isOwnCallsign(station.callsign)) {
        return;
      }
      const entry = {...station, heardAt: Date.now()};
      heardByCallsign.set(entry.callsign, entry);
      if (entry.position) {
        positionedByCallsign.set(entry.callsign, entry);
      }
      unreportedByCallsign.set(entry.callsign, {
        ...entry,
        position:
          entry.position ??
          unreportedByCallsign.get(entry.callsign)?.position ??
          null,
      });
      publishStations(entry.position && {status: LoadStatus.READY});
      if (reportTimer === null) {
        reportStations();
      }
    },

    /** Polls the feed until the returned function is called. */
    watch() {
      const timer = setInterval(refresh, POLL_INTERVAL_MS);
      pollTimers.add(timer);
      refresh();
      return () => {
        clearInterval(timer);
        pollTimers.delete(timer);
      };
    },

    close() {
      isClosed = true;
      clearTimeout(reportTimer);
      pollTimers.forEach(timer => clearInterval(timer));
    },
  };
}
