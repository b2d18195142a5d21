import {z} from 'zod';
import {
  findStationByCallsign,
  findStationByDmrId,
} from '../providers/lookup.js';
import {lookUpThroughCache} from '../repositories/lookupCache.js';
import {dmrIdSchema, stationCallsignSchema} from '../schemas/index.js';
import {defineCallable} from './defineCallable.js';

const rateLimit = {name: 'lookup', maxCallCount: 600, windowSec: 3600};

export const lookUpCallsign = defineCallable(
  {schema: z.object({callsign: stationCallsignSchema}), rateLimit},
  ({callsign}) =>
    lookUpThroughCache(`callsign-${callsign}`, () =>
      findStationByCallsign(callsign),
    ),
);

export const lookUpDmrId = defineCallable(
  {schema: z.object({dmrId: dmrIdSchema}), rateLimit},
  ({dmrId}) =>
    lookUpThroughCache(`dmrId-${dmrId}`, () => findStationByDmrId(dmrId)),
);
