import {Pressable, StyleSheet} from 'react-native';
import {useIsScreenReaderEnabled} from '../context/ScreenReaderContext';
import {useStyles} from '../hooks/useStyles';

/**
 * The base of every control: a role, pressed feedback and the focus ring's color.
 * `spokenLabel` names it only for a screen reader, since voice control needs the visible text.
 */
const Touchable = ({
  role = 'button',
  disabled = false,
  spokenLabel,
  style,
  ...pressableProps
}) => {
  const styles = useStyles(createStyles);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  return (
    <Pressable
      role={role}
      aria-label={isScreenReaderEnabled ? spokenLabel : undefined}
      disabled={disabled}
      tabIndex={0}
      style={({pressed}) => [
        styles.focusRing,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const createStyles = colors =>
  StyleSheet.create({
    focusRing: {outlineColor: colors.text},
    pressed: {opacity: 0.7},
    disabled: {opacity: 0.45},
  });

export default Touchable;
