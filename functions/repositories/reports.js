import {FieldPath, FieldValue} from 'firebase-admin/firestore';
import {getProfile} from './accounts.js';
import {firestore} from './admin.js';

const PAGE_SIZE = 25;

const getReportReference = ({userId, id}) =>
  firestore.doc(`users/${userId}/bugReports/${id}`);

async function createInboxEntry(snapshot) {
  const userId = snapshot.ref.parent.parent.id;
  const {
    text,
    logAttached,
    createdAt,
    log = null,
    status = 'OPEN',
    reply = null,
  } = snapshot.data();
  const callsign = (await getProfile(userId))?.callsign ?? null;
  return {
    id: snapshot.id,
    userId,
    callsign,
    text,
    log,
    logAttached,
    status,
    reply,
    createdAt,
  };
}

/** Lists every user's reports, newest first, from after `cursor`. */
export async function listReportPage(cursor) {
  const query = firestore
    .collectionGroup('bugReports')
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(PAGE_SIZE + 1);
  const {docs} = await (
    cursor
      ? query.startAfter(cursor.createdAt, getReportReference(cursor))
      : query
  ).get();
  const reports = await Promise.all(
    docs.slice(0, PAGE_SIZE).map(createInboxEntry),
  );
  if (docs.length <= PAGE_SIZE) {
    return {reports, nextCursor: null};
  }
  const {userId, id, createdAt} = reports.at(-1);
  return {reports, nextCursor: {userId, id, createdAt}};
}

/** Stamps the change so that the user's devices pull it. Resolves to false if there is no such report. */
export function updateReport(reportKey, changes) {
  const reference = getReportReference(reportKey);
  return firestore.runTransaction(async transaction => {
    const report = (await transaction.get(reference)).data();
    if (!report) {
      return false;
    }
    transaction.update(reference, {
      ...changes,
      updatedAt: Math.max(Date.now(), report.updatedAt + 1),
      serverUpdatedAt: FieldValue.serverTimestamp(),
    });
    return true;
  });
}
