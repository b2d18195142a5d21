import {useEffect} from 'react';

/** Fills a form's empty `secret` field when `savedSecret` arrives, by sync or by unlocking. */
export function useSavedSecret({getValues, resetField}, savedSecret) {
  useEffect(() => {
    if (savedSecret && getValues('secret') === '') {
      resetField('secret', {defaultValue: savedSecret});
    }
  }, [getValues, resetField, savedSecret]);
}
