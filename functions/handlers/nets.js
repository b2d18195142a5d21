import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import {readNets} from '../repositories/nets.js';
import {documentIdSchema, netSchema} from '../schemas/index.js';
import {defineCallable} from './defineCallable.js';

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

const listedNetSchema = netSchema.extend({
  id: documentIdSchema,
  timeZone: netSchema.shape.timeZone.refine(
    isTimeZone,
    'Not an IANA time zone',
  ),
  alternateTargets: z
    .array(netSchema.pick({network: true, targetId: true}))
    .default([]),
});

/** A net without a time zone is scheduled by `dayOfWeek` and `startUtc`. */
function applyUtcSchedule(net) {
  return net.timeZone
    ? net
    : {
        ...net,
        weekdays: [net.dayOfWeek],
        localTime: net.startUtc,
        timeZone: 'UTC',
      };
}

/** One mistyped net must not take the whole list down. */
function parseNet(net) {
  const {data, error} = listedNetSchema.safeParse(applyUtcSchedule(net));
  if (error) {
    logger.warn(`Net ${net.id} is not listed: ${z.prettifyError(error)}`);
  }
  return data;
}

export const listNets = defineCallable(
  {rateLimit: {name: 'nets', maxCallCount: 30, windowSec: 60}},
  async () => (await readNets()).map(parseNet).filter(Boolean),
);
