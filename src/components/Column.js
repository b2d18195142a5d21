import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/spacing';

/** Lays children out vertically. With `isFlexible` it takes the free space. */
const Column = ({gap, isFlexible = false, style, ...viewProps}) => (
  <View
    style={[isFlexible && styles.flexible, {gap: spacing[gap]}, style]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  flexible: {flex: 1},
});

export default Column;
