import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';
import {withCodedErrors} from '../firebase/convertFirebaseError';
import {onServerSnapshot} from '../firebase/onServerSnapshot';

const FORMAT_VERSION = 1;
const MICROS_PER_SECOND = 1_000_000;
const NANOS_PER_MICRO = 1000;

function getCursor(snapshot) {
  if (!snapshot) {
    return null;
  }
  const {seconds, nanoseconds} = snapshot.get('serverUpdatedAt');
  return {
    serverMicros:
      seconds * MICROS_PER_SECOND + Math.floor(nanoseconds / NANOS_PER_MICRO),
    id: snapshot.id,
  };
}

function startAfterCursor({serverMicros, id}) {
  const seconds = Math.floor(serverMicros / MICROS_PER_SECOND);
  const nanoseconds = (serverMicros % MICROS_PER_SECOND) * NANOS_PER_MICRO;
  return startAfter(new Timestamp(seconds, nanoseconds), id);
}

function getRecord(snapshot) {
  const {version, serverUpdatedAt, ...fields} = snapshot.data();
  return {id: snapshot.id, ...fields};
}

/** The sync engine's access to the collections under users/{userId}. */
export function createFirestoreRemote({firestore, userId}) {
  const getCollection = name => collection(firestore, 'users', userId, name);

  return {
    watchLatestCursor: (name, onCursor, onError) =>
      onServerSnapshot(
        query(
          getCollection(name),
          orderBy('serverUpdatedAt', 'desc'),
          limit(1),
        ),
        snapshot => onCursor(getCursor(snapshot.docs[0])),
        onError,
      ),

    fetchPage: withCodedErrors(async (name, cursor, pageSize) => {
      const {docs} = await getDocsFromServer(
        query(
          getCollection(name),
          orderBy('serverUpdatedAt'),
          orderBy(documentId()),
          ...(cursor ? [startAfterCursor(cursor)] : []),
          limit(pageSize),
        ),
      );
      return {records: docs.map(getRecord), cursor: getCursor(docs.at(-1))};
    }),

    fetchRecord: withCodedErrors(async (name, id) => {
      const snapshot = await getDocFromServer(doc(getCollection(name), id));
      return snapshot.exists() ? getRecord(snapshot) : null;
    }),

    /** Writes all of `records` or none. */
    writeRecords: withCodedErrors((name, records) => {
      const batch = writeBatch(firestore);
      for (const {id, ...fields} of records) {
        batch.set(doc(getCollection(name), id), {
          ...fields,
          version: FORMAT_VERSION,
          serverUpdatedAt: serverTimestamp(),
        });
      }
      return batch.commit();
    }),

    /** The result is early by at most the time that an acknowledgement takes to arrive. */
    fetchServerTime: withCodedErrors(async () => {
      const reference = doc(getCollection('clock'), 'current');
      await setDoc(reference, {serverTime: serverTimestamp()});
      const acknowledgedAt = Date.now();
      const snapshot = await getDocFromServer(reference);
      const serverTime = snapshot.get('serverTime', {
        serverTimestamps: 'previous',
      });
      return serverTime.toMillis() + (Date.now() - acknowledgedAt);
    }),
  };
}
