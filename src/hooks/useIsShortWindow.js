import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../theme/spacing';

export function useIsShortWindow() {
  const insets = useSafeAreaInsets();
  return (
    useWindowDimensions().height - insets.top - insets.bottom <
    sizes.shortBreakpoint
  );
}
