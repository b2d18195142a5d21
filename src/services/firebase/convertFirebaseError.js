import {CodedError} from '../../utils/CodedError';
import {ErrorCode} from '../constants';

const CODES_BY_FIREBASE_CODE = {
  'auth/email-already-in-use': ErrorCode.EMAIL_IN_USE,
  'auth/invalid-credential': ErrorCode.WRONG_LOGIN,
  'auth/invalid-email': ErrorCode.WRONG_LOGIN,
  'auth/network-request-failed': ErrorCode.OFFLINE,
  'auth/password-does-not-meet-requirements': ErrorCode.WEAK_PASSWORD,
  'auth/requires-recent-login': ErrorCode.SESSION_EXPIRED,
  'auth/too-many-requests': ErrorCode.RATE_LIMITED,
  'auth/user-disabled': ErrorCode.ACCOUNT_DISABLED,
  'auth/user-not-found': ErrorCode.WRONG_LOGIN,
  'auth/user-token-expired': ErrorCode.SESSION_EXPIRED,
  'auth/weak-password': ErrorCode.WEAK_PASSWORD,
  'auth/wrong-password': ErrorCode.WRONG_LOGIN,
  'functions/deadline-exceeded': ErrorCode.OFFLINE,
  'functions/failed-precondition': ErrorCode.ACCOUNT_DELETED,
  // The SDK reports an unanswered request as "internal", so the handlers report
  // their own failures as "unknown".
  'functions/internal': ErrorCode.OFFLINE,
  'functions/invalid-argument': ErrorCode.INVALID_INPUT,
  'functions/not-found': ErrorCode.NOT_FOUND,
  'functions/permission-denied': ErrorCode.FORBIDDEN,
  'functions/resource-exhausted': ErrorCode.RATE_LIMITED,
  'functions/unauthenticated': ErrorCode.SESSION_EXPIRED,
  'functions/unavailable': ErrorCode.PROVIDER_UNAVAILABLE,
  // Firestore's codes have no prefix.
  'invalid-argument': ErrorCode.INVALID_INPUT,
  'permission-denied': ErrorCode.FORBIDDEN,
  unavailable: ErrorCode.OFFLINE,
};

export function convertFirebaseError(error) {
  if (error instanceof CodedError) {
    return error;
  }
  const code = CODES_BY_FIREBASE_CODE[error.code] ?? ErrorCode.SERVER_ERROR;
  return new CodedError(code, error.message, error.details ?? {});
}

/** Wraps the async `operation` so that it rejects only with a CodedError. */
export function withCodedErrors(operation) {
  return async function runOperation(...parameters) {
    try {
      return await operation(...parameters);
    } catch (error) {
      throw convertFirebaseError(error);
    }
  };
}
