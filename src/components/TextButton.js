import {StyleSheet} from 'react-native';
import {radii, sizes} from '../theme/spacing';
import AppText from './AppText';
import Touchable from './Touchable';

const TextButton = ({label, style, ...touchableProps}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, style]}
    {...touchableProps}>
    <AppText variant="secondaryStrong" tone="accent">
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

export default TextButton;
