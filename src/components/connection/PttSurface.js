import {Pressable, StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {radii} from '../../theme/spacing';

/** The round button of a PTT. `ptt` comes from `usePtt`. */
const PttSurface = ({ptt, size, children}) => {
  const {colors} = useTheme();
  const appearance = {
    width: size,
    height: size,
    backgroundColor: colors[ptt.fill],
    outlineColor: colors.text,
  };

  return (
    <Pressable
      {...ptt.pressableProps}
      style={({pressed}) => [
        styles.button,
        appearance,
        pressed && styles.pressed,
      ]}>
      {children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'box-only',
  },
  pressed: {transform: [{scale: 0.98}]},
});

export default PttSurface;
