import {StyleSheet, View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {useTheme} from '../context/ThemeContext';

/** Draws `fraction` (0 to 1) of a ring around `children`. */
const ProgressRing = ({
  size,
  strokeWidth,
  fraction,
  tone = 'accent',
  children,
}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.container, {width: size, height: size}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <CircularProgress
          size={size}
          width={strokeWidth}
          fill={fraction * 100}
          rotation={0}
          lineCap="round"
          tintColor={colors[tone]}
          backgroundColor={colors.surfaceRaised}
        />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
});

export default ProgressRing;
