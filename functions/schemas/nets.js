import {z} from 'zod';
import {
  allowBlank,
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  networkSchema,
  targetIdSchema,
} from './fields.js';
import {dateSchema, timeOfDaySchema} from './times.js';

export const REMINDER_LEAD_RANGE_MIN = {min: 5, max: 120};

export const netSchema = z.object({
  name: createRequiredTextSchema(120, 'Enter the net’s name.'),
  network: networkSchema,
  targetId: targetIdSchema,
  server: createOptionalTextSchema(260),
  // 0 is Sunday, in `timeZone`.
  weekdays: z
    .array(z.int().min(0).max(6))
    .min(1, 'Choose at least one day.')
    .max(7),
  localTime: timeOfDaySchema,
  timeZone: createRequiredTextSchema(64, 'Choose a time zone.'),
  durationMin: allowBlank(
    createIntegerSchema(
      {min: 5, max: 1440},
      'Enter a length from 5 to 1440 minutes.',
    ),
  ),
  description: createOptionalTextSchema(1000),
});

export const reminderSchema = z.object({
  leadMin: createIntegerSchema(
    REMINDER_LEAD_RANGE_MIN,
    `Choose from ${REMINDER_LEAD_RANGE_MIN.min} to ${REMINDER_LEAD_RANGE_MIN.max} minutes.`,
  ),
});

export const planSchema = z.object({
  netId: createRequiredTextSchema(128, 'Choose a net.'),
  date: dateSchema,
  notes: createOptionalTextSchema(4000),
});
