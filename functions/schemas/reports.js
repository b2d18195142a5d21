import {z} from 'zod';
import {createOptionalTextSchema, createRequiredTextSchema} from './fields.js';

export const MAX_DIAGNOSTIC_LOG_LENGTH = 100_000;

export const bugReportSchema = z.object({
  text: createRequiredTextSchema(5000, 'Describe what went wrong.'),
  log: createOptionalTextSchema(MAX_DIAGNOSTIC_LOG_LENGTH),
});

export const reportReplySchema = z.object({
  reply: createRequiredTextSchema(5000, 'Write a reply.'),
});
