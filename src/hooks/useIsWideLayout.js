import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme/spacing';

export function useIsWideLayout() {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
