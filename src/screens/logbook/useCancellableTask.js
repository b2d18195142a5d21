import {useEffect, useRef, useState} from 'react';
import {useMutation} from '@tanstack/react-query';

/** A mutation for `runTask({signal, onProgress})`, which is aborted on unmount. */
export function useCancellableTask(runTask, mutationKey) {
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationKey,
    mutationFn: () => {
      controllerRef.current = new AbortController();
      setProgress(null);
      return runTask({
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      });
    },
  });

  return {...mutation, progress};
}
