import {z} from 'zod';
import {stationCallsignSchema, targetIdSchema} from './fields.js';

export const MAX_REPORTED_STATION_COUNT = 50;
export const HEARD_STATION_LIFETIME_MS = 24 * 60 * 60 * 1000;

export const heardStationSchema = z.object({
  callsign: stationCallsignSchema,
  targetId: targetIdSchema,
  position: z
    .object({
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
    })
    .nullable(),
});

/** Each station carries an age, not a time, because a device's clock can be wrong. */
export const stationReportSchema = z.object({
  stations: z
    .array(
      heardStationSchema.extend({
        ageMs: z.int().min(0).max(HEARD_STATION_LIFETIME_MS),
      }),
    )
    .min(1)
    .max(MAX_REPORTED_STATION_COUNT),
});
