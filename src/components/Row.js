import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/spacing';

/** Lays children out horizontally. `gap` names a spacing step. */
const Row = ({gap = 'sm', style, ...viewProps}) => (
  <View style={[styles.row, {gap: spacing[gap]}, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});

export default Row;
