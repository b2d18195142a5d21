import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  writeBatch,
} from 'firebase/firestore/lite';
import {CodedError} from '../../utils/CodedError';
import {ErrorCode} from '../constants';
import {withCodedErrors} from '../firebase/convertFirebaseError';
import {watchLatestDocument} from './watchLatestDocument';

const FORMAT_VERSION = 1;
const REQUEST_TIMEOUT_MS = 60_000;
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

/** A request that never ends would stop its collection's sync. */
function defineRequest(sendRequest) {
  return withCodedErrors(async (...parameters) => {
    let timer;
    const timeout = new Promise((resolve, reject) => {
      timer = setTimeout(
        () =>
          reject(
            new CodedError(
              ErrorCode.OFFLINE,
              `No answer in ${REQUEST_TIMEOUT_MS} ms`,
            ),
          ),
        REQUEST_TIMEOUT_MS,
      );
    });
    try {
      return await Promise.race([sendRequest(...parameters), timeout]);
    } finally {
      clearTimeout(timer);
    }
  });
}

/**
 * The sync engine's access to the collections under users/{userId}. Reads and
 * writes use Firestore Lite, because the engine has its own cache and queue.
 */
export function createFirestoreRemote({
  firebase: {firestore, firestoreLite},
  userId,
}) {
  const getPath = name => `users/${userId}/${name}`;
  const getCollection = name => collection(firestoreLite, getPath(name));

  return {
    watchLatestCursor: (name, onCursor, onError) =>
      watchLatestDocument({
        firestore,
        path: getPath(name),
        onDocument: snapshot => onCursor(getCursor(snapshot)),
        onError,
      }),

    fetchPage: defineRequest(async (name, cursor, pageSize) => {
      const {docs} = await getDocs(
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

    fetchRecord: defineRequest(async (name, id) => {
      const snapshot = await getDoc(doc(getCollection(name), id));
      return snapshot.exists() ? getRecord(snapshot) : null;
    }),

    /** Writes all of `records` or none. */
    writeRecords: defineRequest((name, records) => {
      const batch = writeBatch(firestoreLite);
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
    fetchServerTime: defineRequest(async () => {
      const reference = doc(getCollection('clock'), 'current');
      await setDoc(reference, {serverTime: serverTimestamp()});
      const acknowledgedAt = Date.now();
      const snapshot = await getDoc(reference);
      const serverTime = snapshot.get('serverTime');
      return serverTime.toMillis() + (Date.now() - acknowledgedAt);
    }),
  };
}
