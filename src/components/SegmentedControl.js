import {StyleSheet, View} from 'react-native';
import {useStyles} from '../hooks/useStyles';
import {getFaintTint} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/spacing';
import AppText from './AppText';
import Touchable from './Touchable';

/** A single choice among a few `options`, each `{value, label}`. */
const SegmentedControl = ({label, options, value, onChange}) => {
  const styles = useStyles(createStyles);
  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={label}
      style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            <AppText
              variant="secondaryStrong"
              tone={isSelected ? 'accent' : 'textSecondary'}
              isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    control: {
      flexDirection: 'row',
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    segment: {
      flex: 1,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    selectedSegment: {
      borderColor: colors.accent,
      backgroundColor: getFaintTint(colors.accent),
    },
  });

export default SegmentedControl;
