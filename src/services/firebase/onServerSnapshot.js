import {onSnapshot} from 'firebase/firestore';
import {convertFirebaseError} from './convertFirebaseError';

/** onSnapshot without the snapshots that the server has not confirmed. */
export function onServerSnapshot(query, onValue, onError) {
  return onSnapshot(
    query,
    {includeMetadataChanges: true},
    snapshot => {
      if (!snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites) {
        onValue(snapshot);
      }
    },
    error => onError(convertFirebaseError(error)),
  );
}
