import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {connectionSlice} from './connectionSlice';
import {heardSlice} from './heardSlice';

export function createStore() {
  return configureStore({reducer: combineSlices(connectionSlice, heardSlice)});
}
