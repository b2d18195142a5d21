import {useCallback} from 'react';
import {useServices} from '../context/ServicesContext';
import {Route} from '../navigation/constants';
import {useOpenTab} from './useOpenTab';

/** Returns `connectTo(target)`, which also shows the Connect tab. */
export function useConnect() {
  const {radio} = useServices();
  const openTab = useOpenTab();

  return useCallback(
    target => {
      radio.connect(target);
      openTab(Route.CONNECT);
    },
    [radio, openTab],
  );
}
