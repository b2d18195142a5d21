import {Pressable, StyleSheet} from 'react-native';
import {useStyles} from '../hooks/useStyles';

/** The base of every control: a role, pressed feedback and the focus ring's color. */
const Touchable = ({
  role = 'button',
  disabled = false,
  style,
  ...pressableProps
}) => {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role={role}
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
