import {useServices} from '../context/ServicesContext';
import {useObservable} from './useObservable';

export function useAccount() {
  return useObservable(useServices().account.state);
}

export function useProfile() {
  return useAccount().profile;
}
