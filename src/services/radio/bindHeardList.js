import {ConnectionEvent} from '../../radio/constants';
import {getNetwork} from '../../radio/networks';
import {selectActiveTarget} from '../../store/connectionSlice';
import {
  addStationDetails,
  endTalker,
  selectHeardTarget,
  setHeardTarget,
  setTalker,
} from '../../store/heardSlice';
import {subscribeToSelector} from '../../store/subscribeToSelector';
import {combineCleanups} from '../../utils/combineCleanups';

// A brief key-up would otherwise read 0:00.
const MIN_DURATION_SEC = 1;

const omitUnknownFields = fields =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([, value]) => value !== null && value !== undefined,
    ),
  );

/** Publishes each talker to the store, then adds what a lookup finds. */
export function bindHeardList({connection, store, lookup, positions}) {
  const addDetails = (stationKey, fields) =>
    store.dispatch(
      addStationDetails({stationKey, details: omitUnknownFields(fields)}),
    );

  async function lookUpStation(stationKey, talker) {
    const dmrUser = talker.dmrId
      ? await lookup.lookUpDmrId(talker.dmrId)
      : null;
    const callsign = dmrUser?.callsign ?? talker.callsign;
    if (!callsign) {
      return;
    }
    addDetails(stationKey, {
      callsign,
      name: dmrUser?.name,
      country: lookup.getCountry(callsign),
    });
    const {name, distanceKm} = await lookup.lookUpCallsign(callsign);
    addDetails(stationKey, {
      name: dmrUser?.name ?? name ?? talker.name,
      distanceKm,
    });
  }

  function handleTalker(talker) {
    const {callsign, dmrId, name, message, position, startedAt} = talker;
    const stationKey = dmrId?.toString() ?? callsign;
    const fields = {
      callsign,
      dmrId,
      alias: name,
      message,
      lat: position?.latitude,
      lon: position?.longitude,
    };
    store.dispatch(
      setTalker({stationKey, startedAt, ...omitUnknownFields(fields)}),
    );
    lookUpStation(stationKey, talker);

    const {network, targetId} = selectHeardTarget(store.getState());
    if (callsign && getNetwork(network).hasPositions) {
      positions.addHeardStation({callsign, targetId, ...position});
    }
  }

  function handleTarget(target) {
    if (target) {
      store.dispatch(setHeardTarget(target));
      // Loading the country table later would interrupt the first talker.
      lookup.loadCountries();
    }
  }

  return combineCleanups(
    subscribeToSelector(store, selectActiveTarget, handleTarget),
    connection.on(ConnectionEvent.TALKER_START, handleTalker),
    connection.on(ConnectionEvent.TALKER_UPDATE, handleTalker),
    connection.on(ConnectionEvent.TALKER_END, ({durationMs}) =>
      store.dispatch(
        endTalker(Math.max(MIN_DURATION_SEC, Math.round(durationMs / 1000))),
      ),
    ),
  );
}
