import {useServices} from '../context/ServicesContext';
import {useCurrentTime} from './useCurrentTime';
import {useObservable} from './useObservable';

const CLOCK_INTERVAL_MS = 20_000;

/** Returns the nets service and the time, and renders again when either's answers may change. */
export function useNets() {
  const {nets} = useServices();
  return {
    nets,
    netsState: useObservable(nets.state),
    currentTime: useCurrentTime(CLOCK_INTERVAL_MS),
  };
}
