import {useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsLandscapePhone} from '../hooks/useIsLandscapePhone';
import {sizes, spacing} from '../theme/spacing';
import Chip from './Chip';

/** A single choice among `options`, each `{value, label}`. Chips wrap unless `isScrollable` on a narrow window. */
const ChipGroup = ({label, options, value, onChange, isScrollable = false}) => {
  const scrollViewRef = useRef(null);
  const {width: windowWidth} = useWindowDimensions();
  const isOneLine =
    !useIsLandscapePhone() && isScrollable && windowWidth < sizes.readableWidth;

  const scrollToChip = ({x, width}) =>
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, x + width + spacing.xl - windowWidth),
      animated: false,
    });

  const chips = (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={label}
      style={[styles.chips, isOneLine ? styles.padded : styles.wrapped]}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onLayout={({nativeEvent}) =>
            option.value === value && scrollToChip(nativeEvent.layout)
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (!isOneLine) {
    return chips;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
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
