import {httpsCallable} from 'firebase/functions';
import {CodedError} from '../../utils/CodedError';
import {ErrorCode} from '../constants';
import {withCodedErrors} from './convertFirebaseError';

// Above the functions' own timeout of 120 s.
const CALL_TIMEOUT_MS = 130_000;

export function assertOnline(connectivity) {
  if (!connectivity.getValue().isOnline) {
    throw new CodedError(ErrorCode.OFFLINE, 'The device is offline');
  }
}

/** Returns `callFunction(name, request, timeoutMs)`, which resolves to a Cloud Function's response. */
export function createFunctionCaller({firebase, connectivity}) {
  return withCodedErrors(async (name, request, timeoutMs = CALL_TIMEOUT_MS) => {
    assertOnline(connectivity);
    const callable = httpsCallable(firebase.functions, name, {
      timeout: timeoutMs,
    });
    return (await callable(request ?? {})).data;
  });
}
