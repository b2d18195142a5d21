import {
  describeConnectionError,
  describeConnectionState,
} from '../../messages/connectionMessages';
import {getShortTargetId} from '../../messages/targetMessages';
import {ConnectionState, RECONNECT_DELAYS_MS} from '../../radio/constants';
import {getNetwork} from '../../radio/networks';
import {formatDistance, joinParts} from '../../utils/formatText';
import {getStationLabel} from '../../utils/getStationLabel';

const describeStation = ({name, country, distanceKm}) =>
  joinParts(name, country, formatDistance(distanceKm));

function describeReception(target, talker) {
  const stationLabel = talker && getStationLabel(talker);
  return stationLabel
    ? {
        headline: stationLabel,
        detail: joinParts(describeStation(talker), talker.message),
        entry: talker,
      }
    : {headline: getShortTargetId(target), detail: target.name};
}

function describeQuiet(target, lastEntry) {
  const quietState = {label: 'Connected · quiet', tone: 'textSecondary'};
  if (lastEntry) {
    return {
      ...quietState,
      headline: getStationLabel(lastEntry),
      detail: joinParts('Last heard', lastEntry.name, lastEntry.country),
      entry: lastEntry,
    };
  }
  const detail = getNetwork(target.network).namesTalker
    ? 'No one heard yet'
    : 'Listening';
  return {...quietState, headline: getShortTargetId(target), detail};
}

function describeAttempt({target, reconnectAttempt, error}) {
  const detail =
    reconnectAttempt > 0
      ? joinParts(
          error && describeConnectionError(error, target).title,
          `Try ${reconnectAttempt} of ${RECONNECT_DELAYS_MS.length}`,
        )
      : getNetwork(target.network).label;
  return {headline: getShortTargetId(target), detail};
}

/** Returns the talker card's `label`, `tone`, `headline`, `detail` and loggable `entry`. */
export function describeActivity({connection, talker, lastEntry, ownCallsign}) {
  const {state, target} = connection;
  const stateDescription = describeConnectionState(connection);

  switch (state) {
    case ConnectionState.TX:
      return {...stateDescription, headline: ownCallsign};
    case ConnectionState.RX:
      return {...stateDescription, ...describeReception(target, talker)};
    case ConnectionState.CONNECTED:
      return describeQuiet(target, lastEntry);
    default:
      return {...stateDescription, ...describeAttempt(connection)};
  }
}
