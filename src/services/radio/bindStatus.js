import {ConnectionState} from '../../radio/constants';
import {setConnectionStatus} from '../../store/connectionSlice';

/** Publishes the engine's status to the store and the diagnostic log. */
export function bindStatus({connection, store, diagnosticLog}) {
  return connection.status.subscribe((status, previousStatus) => {
    store.dispatch(setConnectionStatus(status));

    const {state, target, reconnectAttempt, error} = status;
    // Reception on a busy channel would push everything else out of the log.
    const involvesReception = [state, previousStatus.state].includes(
      ConnectionState.RX,
    );
    const hasStateChanged =
      state !== previousStatus.state && !involvesReception;
    if (hasStateChanged || error !== previousStatus.error) {
      diagnosticLog.record('radio', state, {
        network: target?.network,
        targetId: target?.targetId,
        reconnectAttempt,
        error: error?.message,
      });
    }
  });
}
