import {ConnectionEvent} from '../../radio/constants';
import {selectActiveTarget} from '../../store/connectionSlice';
import {subscribeToSelector} from '../../store/subscribeToSelector';
import {combineCleanups} from '../../utils/combineCleanups';

/** Feeds both sides to the recorder, and stops it when the target is left. */
export function bindRecorder({connection, store, recorder, reportError}) {
  return combineCleanups(
    connection.on(ConnectionEvent.RECEIVED_AUDIO, samples =>
      recorder.writeSamples('rx', samples),
    ),
    connection.on(ConnectionEvent.TRANSMITTED_AUDIO, samples =>
      recorder.writeSamples('tx', samples),
    ),
    subscribeToSelector(store, selectActiveTarget, () =>
      recorder.stop().catch(reportError),
    ),
  );
}
