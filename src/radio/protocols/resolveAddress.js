import {CodedError} from '../../utils/CodedError';
import {ErrorCode} from '../constants';

/** Rejects with UNKNOWN_HOST if `host` has no address. */
export async function resolveAddress(dns, host) {
  try {
    return await dns.resolveHost(host);
  } catch (error) {
    throw new CodedError(
      ErrorCode.UNKNOWN_HOST,
      `Cannot resolve host ${host}: ${error.message}`,
      {host},
    );
  }
}
