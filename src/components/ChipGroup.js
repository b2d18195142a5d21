import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../theme/spacing';
import Chip from './Chip';

/** A single choice among `options`, each `{value, label}`. */
const ChipGroup = ({label, options, value, onChange, isScrollable = false}) => {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, isScrollable ? styles.padded : styles.wrapped]}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}>
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', columnGap: spacing.sm},
  wrapped: {flexWrap: 'wrap'},
  padded: {paddingHorizontal: spacing.lg},
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
});

export default ChipGroup;
