import {useCallback} from 'react';
import {useToast} from '../context/ToastContext';
import {getErrorMessage} from '../messages/errorMessages';

/** Returns `showError(error)`, for the `catch` of an action that has no form. */
export function useErrorToast() {
  const showToast = useToast();
  return useCallback(
    error => showToast({tone: 'error', message: getErrorMessage(error)}),
    [showToast],
  );
}
