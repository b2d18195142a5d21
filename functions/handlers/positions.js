import {
  listHeardStations,
  saveHeardStations,
} from '../repositories/m17Stations.js';
import {stationReportSchema} from '../schemas/index.js';
import {defineCallable} from './defineCallable.js';

export const reportM17Stations = defineCallable(
  // Each of a user's devices reports at most once a minute.
  {
    schema: stationReportSchema,
    rateLimit: {name: 'm17Report', maxCallCount: 4, windowSec: 60},
  },
  ({stations}) => saveHeardStations(stations),
);

export const listM17Stations = defineCallable(
  {rateLimit: {name: 'm17List', maxCallCount: 30, windowSec: 60}},
  listHeardStations,
);
