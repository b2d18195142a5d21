import {z} from 'zod';
import {insertRecords} from '../providers/qrzLogbook.js';
import {credentialSchema, MAX_UPLOAD_BATCH_SIZE} from '../schemas/index.js';
import {defineCallable} from './defineCallable.js';

const MAX_RECORD_LENGTH = 100_000;

/** `apiKey` is used for this request only; it is never stored or logged. */
export const uploadContacts = defineCallable(
  {
    schema: z.object({
      apiKey: credentialSchema.shape.secret,
      records: z
        .array(z.string().max(MAX_RECORD_LENGTH))
        .min(1)
        .max(MAX_UPLOAD_BATCH_SIZE),
    }),
    rateLimit: {name: 'upload', maxCallCount: 120, windowSec: 60},
  },
  ({apiKey, records}) => insertRecords(apiKey, records),
);
