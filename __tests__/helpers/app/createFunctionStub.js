import {ErrorCode} from '../../../src/services/constants';
import {assertOnline} from '../../../src/services/firebase/createFunctionCaller';
import {CodedError} from '../../../src/utils/CodedError';

/** Returns a `callFunction` that answers from `functions`, by Cloud Function name. */
export function createFunctionStub(functions, connectivity) {
  return async (name, request) => {
    assertOnline(connectivity);
    if (!functions[name]) {
      throw new CodedError(
        ErrorCode.PROVIDER_UNAVAILABLE,
        `The test has no stand-in for ${name}`,
      );
    }
    return functions[name](request);
  };
}
