import {StyleSheet, View} from 'react-native';
import {useStyles} from '../hooks/useStyles';
import {radii} from '../theme/spacing';

/** `fraction` runs from 0 to 1. */
const ProgressBar = ({label, fraction}) => {
  const styles = useStyles(createStyles);
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    track: {borderRadius: radii.pill, backgroundColor: colors.border},
    fill: {height: 6, borderRadius: radii.pill, backgroundColor: colors.accent},
  });

export default ProgressBar;
