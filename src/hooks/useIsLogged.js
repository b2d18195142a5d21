import {useSyncExternalStore} from 'react';
import {useServices} from '../context/ServicesContext';

/** Whether the logbook already has a contact for the heard `entry`. */
export function useIsLogged(entry) {
  const {logbook} = useServices();
  return useSyncExternalStore(logbook.state.subscribe, () =>
    logbook.isLogged(entry),
  );
}
