import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';
import {Route} from '../navigation/constants';

/** Returns `openTab(tabName)`, which first closes the screens above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    tabName => navigation.navigate(Route.TABS, {screen: tabName}, {pop: true}),
    [navigation],
  );
}
