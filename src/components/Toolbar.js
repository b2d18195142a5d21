import {StyleSheet, View} from 'react-native';
import {readableColumn, spacing} from '../theme/spacing';

/** The controls that stay above a list or below a scrolling screen. */
const Toolbar = ({children}) => <View style={styles.toolbar}>{children}</View>;

const styles = StyleSheet.create({
  toolbar: {
    ...readableColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

export default Toolbar;
