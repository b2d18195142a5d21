import {createSelector} from '@reduxjs/toolkit';
import {ConnectionState} from '../../radio/constants';
import {
  selectActiveTarget,
  selectConnection,
  selectConnectionState,
} from '../../store/connectionSlice';
import {selectTalker} from '../../store/heardSlice';
import {subscribeToSelector} from '../../store/subscribeToSelector';
import {combineCleanups} from '../../utils/combineCleanups';
import {joinParts} from '../../utils/formatText';
import {getStationLabel} from '../../utils/getStationLabel';

const TEXTS_BY_STATE = {
  [ConnectionState.CONNECTING]: 'Connecting',
  [ConnectionState.CONNECTED]: 'Connected',
  [ConnectionState.RX]: 'Receiving',
  [ConnectionState.TX]: 'On air',
  [ConnectionState.DISCONNECTING]: 'Disconnecting',
};

const selectText = createSelector(
  [selectConnectionState, selectTalker],
  (state, talker) =>
    joinParts(
      TEXTS_BY_STATE[state],
      talker && getStationLabel(talker),
      talker?.name,
    ),
);

const selectUsesMicrophone = state => !selectConnection(state).gateReason;

const selectNotification = createSelector(
  [selectActiveTarget, selectText, selectUsesMicrophone],
  (target, text, usesMicrophone) =>
    target && {title: target.name, text, usesMicrophone},
);

/** Runs Android's foreground service for as long as a target is active. */
export function bindForegroundService({
  connection,
  store,
  platform: {foregroundService},
}) {
  return combineCleanups(
    subscribeToSelector(store, selectNotification, notification =>
      notification
        ? foregroundService.show(notification)
        : foregroundService.hide(),
    ),
    foregroundService.onDisconnectRequest(() => connection.disconnect()),
  );
}
