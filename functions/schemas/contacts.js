import {z} from 'zod';
import {
  allowBlank,
  createOptionalTextSchema,
  createRequiredTextSchema,
  gridSchema,
  networkSchema,
  stationCallsignSchema,
} from './fields.js';
import {dateSchema, utcTimeOfDaySchema} from './times.js';

export const BANDS = [
  '2m',
  '70cm',
  '1.25m',
  '33cm',
  '23cm',
  '4m',
  '6m',
  '10m',
  '12m',
  '15m',
  '17m',
  '20m',
  '30m',
  '40m',
  '60m',
  '80m',
  '160m',
];
export const MODES = [
  'FM',
  'DMR',
  'C4FM',
  'DSTAR',
  'M17',
  'P25',
  'SSB',
  'AM',
  'CW',
  'FT8',
];

/** firestore.rules holds the same limits. */
export const MAX_CONTACT_LENGTHS = {
  mode: 32,
  targetId: 32,
  band: 16,
  rstSent: 16,
  rstRcvd: 16,
  name: 120,
  country: 80,
  notes: 4000,
  callsign: 32,
  uploadError: 500,
  extraAdif: 20_000,
};

export const MAX_UPLOAD_BATCH_SIZE = 20;

export const contactSchema = z.object({
  callsign: stationCallsignSchema,
  qsoStart: z.int('Enter when the contact started.'),
  qsoEnd: allowBlank(z.int()),
  mode: createRequiredTextSchema(MAX_CONTACT_LENGTHS.mode, 'Choose a mode.'),
  network: allowBlank(networkSchema),
  targetId: createOptionalTextSchema(MAX_CONTACT_LENGTHS.targetId),
  band: createOptionalTextSchema(MAX_CONTACT_LENGTHS.band),
  rstSent: createOptionalTextSchema(MAX_CONTACT_LENGTHS.rstSent),
  rstRcvd: createOptionalTextSchema(MAX_CONTACT_LENGTHS.rstRcvd),
  name: createOptionalTextSchema(MAX_CONTACT_LENGTHS.name),
  grid: allowBlank(gridSchema),
  country: createOptionalTextSchema(MAX_CONTACT_LENGTHS.country),
  notes: createOptionalTextSchema(MAX_CONTACT_LENGTHS.notes),
});

/** A contact as the form holds it, with its start as UTC `date` and `time` text. */
export const contactFormSchema = contactSchema
  .omit({qsoStart: true, qsoEnd: true})
  .extend({date: dateSchema, time: utcTimeOfDaySchema})
  .transform(({date, time, ...fields}) => ({
    ...fields,
    qsoStart: Date.parse(`${date}T${time}:00Z`),
  }));
