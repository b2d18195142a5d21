import {HttpsError, onCall} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import {ProviderError} from '../providers/ProviderError.js';
import {isAccountDeleted} from '../repositories/accounts.js';
import {consumeRateLimit} from '../repositories/rateLimits.js';

const DEFAULT_OPTIONS = {maxInstances: 5, timeoutSeconds: 120};

async function assertCaller(auth, isMaintainerOnly, allowsDeletedAccount) {
  if (!auth) {
    throw new HttpsError(
      'unauthenticated',
      'The request has no valid ID token',
    );
  }
  if (isMaintainerOnly && auth.token.maintainer !== true) {
    throw new HttpsError(
      'permission-denied',
      'The maintainer claim is required',
    );
  }
  if (!allowsDeletedAccount && (await isAccountDeleted(auth.uid))) {
    throw new HttpsError(
      'failed-precondition',
      `Account ${auth.uid} is deleted`,
    );
  }
}

function parseRequest(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    const field = path.join('.');
    throw new HttpsError(
      'invalid-argument',
      `Invalid ${field || 'request'}: ${message}`,
      {field, message},
    );
  }
  return result.data;
}

async function assertWithinRateLimit(userId, rateLimit) {
  if (!(await consumeRateLimit(userId, rateLimit))) {
    const {name, maxCallCount, windowSec} = rateLimit;
    throw new HttpsError(
      'resource-exhausted',
      `${name} allows ${maxCallCount} calls in ${windowSec} s`,
    );
  }
}

function convertToHttpsError(error) {
  if (error instanceof HttpsError) {
    return error;
  }
  if (error instanceof ProviderError) {
    logger.warn(error.message);
    return new HttpsError('unavailable', error.message);
  }
  // Only the stack is logged: an error's properties can hold a request with a key.
  logger.error(error.stack);
  // The client SDK uses "internal" for an unanswered request.
  return new HttpsError('unknown', 'The function failed');
}

/**
 * Defines a callable function that checks the caller, parses the request with
 * `schema` and applies `rateLimit` before `handleRequest(input, auth)` runs.
 */
export function defineCallable(
  {
    schema = z.object({}),
    rateLimit,
    isMaintainerOnly = false,
    allowsDeletedAccount = false,
    options,
  },
  handleRequest,
) {
  return onCall({...DEFAULT_OPTIONS, ...options}, async ({auth, data}) => {
    try {
      await assertCaller(auth, isMaintainerOnly, allowsDeletedAccount);
      const input = parseRequest(schema, data);
      if (rateLimit) {
        await assertWithinRateLimit(auth.uid, rateLimit);
      }
      return await handleRequest(input, auth);
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}
