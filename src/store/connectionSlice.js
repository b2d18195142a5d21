import {createSlice} from '@reduxjs/toolkit';
import {ConnectionState} from '../radio/constants';

const INACTIVE_STATES = [ConnectionState.IDLE, ConnectionState.ERROR];

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {state: ConnectionState.IDLE, target: null},
  reducers: {
    setConnectionStatus: (_connection, action) => action.payload,
  },
  selectors: {
    selectConnection: connection => connection,
    selectConnectionState: connection => connection.state,
    selectIsTransmitting: connection => connection.state === ConnectionState.TX,
    /** The target from the first connection attempt until idle or failed. */
    selectActiveTarget: connection =>
      INACTIVE_STATES.includes(connection.state) ? null : connection.target,
  },
});

export const {setConnectionStatus} = connectionSlice.actions;
export const {
  selectConnection,
  selectConnectionState,
  selectIsTransmitting,
  selectActiveTarget,
} = connectionSlice.selectors;
