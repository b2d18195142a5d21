import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme/spacing';
import {useIsLandscapePhone} from './useIsLandscapePhone';

export function useIsWideLayout() {
  const {width} = useWindowDimensions();
  return !useIsLandscapePhone() && width >= sizes.wideBreakpoint;
}
