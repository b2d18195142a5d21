import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme/spacing';

/** Whether the window is too low to stack controls, and wide enough to set them side by side. */
export function useIsLandscapePhone() {
  const {width, height} = useWindowDimensions();
  return (
    width >= sizes.landscapePhoneMinWidth &&
    height <= sizes.landscapePhoneMaxHeight
  );
}
