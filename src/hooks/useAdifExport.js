import {useMutation} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {useErrorToast} from './useErrorToast';

/** Exports the logbook and opens the share sheet. */
export function useAdifExport({onSettled} = {}) {
  const {adif} = useServices();
  const {mutate, isPending} = useMutation({
    mutationFn: () => adif.exportFile(),
    onError: useErrorToast(),
    onSettled,
  });
  return {start: () => !isPending && mutate(), isRunning: isPending};
}
