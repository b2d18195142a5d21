import {useState} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../messages/errorMessages';

/**
 * A form validated by `schema`. `onSubmit` receives the parsed values; if it
 * rejects, the form keeps its input and exposes `errorMessage`.
 */
export function useAppForm({schema, defaultValues, onSubmit}) {
  const {
    control,
    formState,
    handleSubmit,
    getValues,
    setValue,
    setFocus,
    reset,
    resetField,
  } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [errorMessage, setErrorMessage] = useState(null);
  const [phase, setPhase] = useState('editing');
  const {isDirty, isSubmitting} = formState;

  /** Finishes the form through `action`, which may be a deletion instead of a save. */
  async function finishWith(action) {
    setErrorMessage(null);
    setPhase('finishing');
    try {
      await action();
      setPhase('finished');
    } catch (error) {
      setPhase('editing');
      setErrorMessage(getErrorMessage(error));
    }
  }

  const validateAndSubmit = handleSubmit(values =>
    finishWith(() => onSubmit(values)),
  );
  const submit = () => !isSubmitting && validateAndSubmit();

  return {
    control,
    getValues,
    setValue,
    setFocus,
    reset,
    resetField,
    submit,
    finishWith,
    errorMessage,
    isDirty,
    isSubmitting,
    isFinishing: phase === 'finishing',
    isFinished: phase === 'finished',
  };
}
