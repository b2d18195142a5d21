import {useServices} from '../context/ServicesContext';
import {useObservable} from './useObservable';

export function useSavedServers(networkId) {
  return useObservable(useServices().servers.list).filter(
    ({network}) => network === networkId,
  );
}
