import {HttpsError} from 'firebase-functions/https';
import {z} from 'zod';
import {listReportPage, updateReport} from '../repositories/reports.js';
import {documentIdSchema, reportReplySchema} from '../schemas/index.js';
import {defineCallable} from './defineCallable.js';

const INBOX_ACCESS = {
  isMaintainerOnly: true,
  rateLimit: {name: 'inbox', maxCallCount: 120, windowSec: 60},
};

const reportKeySchema = z.object({
  userId: documentIdSchema,
  id: documentIdSchema,
});

async function changeReport(reportKey, changes) {
  if (!(await updateReport(reportKey, changes))) {
    throw new HttpsError('not-found', `Report ${reportKey.id} does not exist`);
  }
}

export const listReports = defineCallable(
  {
    ...INBOX_ACCESS,
    schema: z.object({
      cursor: reportKeySchema.extend({createdAt: z.int()}).nullish(),
    }),
  },
  ({cursor}) => listReportPage(cursor),
);

export const replyToReport = defineCallable(
  {...INBOX_ACCESS, schema: reportKeySchema.extend(reportReplySchema.shape)},
  ({reply, ...reportKey}) =>
    changeReport(reportKey, {reply, status: 'ANSWERED'}),
);

export const closeReport = defineCallable(
  {...INBOX_ACCESS, schema: reportKeySchema},
  reportKey => changeReport(reportKey, {status: 'CLOSED'}),
);
