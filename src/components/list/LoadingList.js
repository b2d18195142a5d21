import {StyleSheet, View} from 'react-native';
import {readableColumn, spacing} from '../../theme/spacing';
import SkeletonRows from './SkeletonRows';

/** Takes the place of a CardList while its items load. */
const LoadingList = ({label}) => (
  <View style={styles.container}>
    <SkeletonRows label={label} />
  </View>
);

const styles = StyleSheet.create({
  container: {
    ...readableColumn,
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
});

export default LoadingList;
