import {collection, limit, orderBy, query} from 'firebase/firestore';
import {onServerSnapshot} from '../firebase/onServerSnapshot';

/** Calls `onDocument` with the most recently written document at `path`, or with undefined. */
export function watchLatestDocument({firestore, path, onDocument, onError}) {
  return onServerSnapshot(
    query(
      collection(firestore, path),
      orderBy('serverUpdatedAt', 'desc'),
      limit(1),
    ),
    snapshot => onDocument(snapshot.docs[0]),
    onError,
  );
}
